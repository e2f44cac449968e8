import {DEFAULT_CANDLE_COUNT} from '../constants/limits';
import {
  mapBatches,
  selectBatchPage,
  selectLastPlannedCount,
} from '../database/queries/batches';
import {selectBurnTests} from '../database/queries/burnTests';
import {selectMaterialsByIds} from '../database/queries/materials';
import {selectRecipeDetail} from '../database/queries/recipes';
import {selectLiveRecord} from '../database/queries/records';
import {AppError} from '../domain/AppError';
import {calculateActuals} from '../domain/batchActuals';
import {
  getInitialStatus,
  getStatusChangesForCompletion,
  getStatusChangesForCureDate,
} from '../domain/batchStatus';
import {toCalendarDate} from '../domain/dates';
import {createRecord, createVersion} from '../domain/recordVersions';
import {getReminderId} from '../domain/reminders';
import {createSnapshot} from '../domain/snapshot';

const LIST_PAGE_SIZE = 30;
const EDITABLE_FIELDS = [
  'actualYield',
  'wasteG',
  'notes',
  'pourDate',
  'cureDate',
  'firstTestDate',
  'photoUri',
];

/** Converts the form's toggles to reminder ids. An undefined toggle is unchanged. */
function getReminderChanges(batchId, {hasCureReminder, hasTestReminder}) {
  const changes = {};
  if (hasCureReminder !== undefined) {
    changes.cureReminderId = hasCureReminder
      ? getReminderId(batchId, 'cure')
      : null;
  }
  if (hasTestReminder !== undefined) {
    changes.testReminderId = hasTestReminder
      ? getReminderId(batchId, 'test')
      : null;
  }
  return changes;
}

export function createBatchService({
  database,
  clock,
  writer,
  entitlement,
  settings,
  reminders,
}) {
  const getToday = () => toCalendarDate(clock.now());

  /** The batch is already saved, so a reminder failure is a result and not an error. */
  async function finishWrite(batch) {
    const isReconciled = await reminders.reconcileReminders();
    const hasReminder = Boolean(batch.cureReminderId ?? batch.testReminderId);
    return {id: batch.id, hasReminderError: hasReminder && !isReconciled};
  }

  async function createBatch(fields) {
    const batch = await writer.runExclusive(async () => {
      const recipeDetail = await selectRecipeDetail(database, fields.recipeId);
      if (!recipeDetail) {
        throw new AppError(
          'notFound',
          `No live recipe has id ${fields.recipeId}`,
        );
      }
      const snapshot = createSnapshot({
        recipeDetail,
        candleCount: fields.plannedCount,
        isPaidTier: entitlement.isPaidTier(),
        currency: settings.getSettings().currency,
      });
      const status = getInitialStatus(fields.cureDate, getToday());
      const record = createRecord(
        {...fields, snapshot, status, statusBeforeComplete: null},
        createVersion(clock.now()),
      );
      Object.assign(record, getReminderChanges(record.id, fields));
      await writer.saveRecords([{type: 'batch', record}]);
      return record;
    });
    return finishWrite(batch);
  }

  async function changeBatch(id, getChanges) {
    return finishWrite(await writer.updateRecord('batch', id, getChanges));
  }

  function updateBatch({id, changes}) {
    return changeBatch(id, batch => ({
      ...Object.fromEntries(
        Object.entries(changes).filter(([name]) =>
          EDITABLE_FIELDS.includes(name),
        ),
      ),
      ...getReminderChanges(id, changes),
      ...(changes.cureDate &&
        getStatusChangesForCureDate(batch, changes.cureDate, getToday())),
    }));
  }

  /** Returns the batch with its burn tests and today's state of its recipe and materials, or null. */
  async function getBatchDetail(id) {
    const batch = await selectLiveRecord(database, 'batch', id);
    if (!batch) {
      return null;
    }
    const [burnTests, currentMaterials, recipe] = await Promise.all([
      selectBurnTests(database, id),
      selectMaterialsByIds(
        database,
        batch.snapshot.materials.map(material => material.id),
      ),
      selectLiveRecord(database, 'recipe', batch.recipeId),
    ]);
    return {
      batch: {...batch, burnTestCount: burnTests.length},
      burnTests,
      currentMaterials,
      hasRecipe: recipe !== null,
    };
  }

  function listMarginInsights() {
    entitlement.assertPaidTier();
    return mapBatches(database, {status: 'all'}, batch => ({
      ...batch,
      actuals: calculateActuals(batch),
    }));
  }

  return {
    createBatch,
    updateBatch,
    getBatchDetail,
    listMarginInsights,
    setBatchComplete: ({id, isComplete}) =>
      changeBatch(id, batch =>
        getStatusChangesForCompletion(batch, isComplete),
      ),
    deleteBatch: id => changeBatch(id, () => ({deleted: true})),
    listBatchPage: query =>
      selectBatchPage(database, {...query, limit: LIST_PAGE_SIZE}),
    getInitialCount: async recipeId =>
      (await selectLastPlannedCount(database, recipeId)) ??
      DEFAULT_CANDLE_COUNT,
  };
}
