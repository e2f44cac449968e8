import {selectLiveRecord} from '../database/queries/records';
import {AppError} from '../domain/AppError';
import {createRecord, createVersion} from '../domain/recordVersions';

export function createBurnTestService({database, clock, writer}) {
  function createBurnTest(fields) {
    return writer.runExclusive(async () => {
      if (!(await selectLiveRecord(database, 'batch', fields.batchId))) {
        throw new AppError(
          'notFound',
          `No live batch has id ${fields.batchId}`,
        );
      }
      const record = createRecord(fields, createVersion(clock.now()));
      await writer.saveRecords([{type: 'burnTest', record}]);
      return record;
    });
  }

  return {
    createBurnTest,
    updateBurnTest: ({id, changes}) =>
      writer.updateRecord('burnTest', id, () => changes),
    deleteBurnTest: id => writer.setDeleted('burnTest', id, true),
    restoreBurnTest: id => writer.setDeleted('burnTest', id, false),
  };
}
