import {v4 as createUuid} from 'uuid';
import {compareText} from './text';

/**
 * Returns the `{updatedAt, writeId}` for one write. `updatedAt` exceeds that of
 * every record in `previousRecords`, even if the clock went back.
 */
export function createVersion(now, previousRecords = []) {
  const earliestTimes = previousRecords.map(
    record => Date.parse(record.updatedAt) + 1,
  );
  return {
    updatedAt: new Date(
      Math.max(now.getTime(), ...earliestTimes),
    ).toISOString(),
    writeId: createUuid(),
  };
}

/**
 * Last writer wins. `writeId` breaks ties identically on every device, and for
 * every record of one write.
 */
export function isNewerVersion(record, otherRecord) {
  const order =
    compareText(record.updatedAt, otherRecord.updatedAt) ||
    compareText(record.writeId, otherRecord.writeId);
  return order > 0;
}

export function createRecord(fields, version, id = createUuid()) {
  return {
    ...fields,
    id,
    createdAt: version.updatedAt,
    deleted: false,
    ...version,
  };
}

export function reviseRecord(record, changes, now) {
  return {...record, ...changes, ...createVersion(now, [record])};
}
