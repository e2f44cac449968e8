import {STATUS_LABELS} from '../../src/constants/batches';
import {mapBatches, selectBatchPage} from '../../src/database/queries/batches';
import {getDisplayStatus} from '../../src/domain/batchStatus';
import {
  addBatch,
  addBurnTest,
  createFixture,
  TODAY,
} from '../helpers/testDevice';

/** Adds a batch for each combination of cure date, burn test and completion. */
async function createEveryStatus() {
  const fixture = await createFixture();
  for (const cureDate of [TODAY, '2027-01-12', '2027-01-25']) {
    for (const burnTestState of ['none', 'live', 'deleted']) {
      for (const isComplete of [false, true]) {
        const batch = await addBatch(fixture, {cureDate});
        const burnTest =
          burnTestState !== 'none' && (await addBurnTest(fixture, batch));
        if (burnTestState === 'deleted') {
          await fixture.app.burnTests.deleteBurnTest(burnTest.id);
        }
        await fixture.app.batches.setBatchComplete({id: batch.id, isComplete});
      }
    }
  }
  return fixture.services.database;
}

test.each([TODAY, '2027-01-12', '2027-02-01'])(
  'on %s, each filter agrees with the status chips',
  async today => {
    const database = await createEveryStatus();
    const listBatches = status =>
      mapBatches(database, {status, today}, batch => batch);
    const allBatches = await listBatches('all');
    for (const status of Object.keys(STATUS_LABELS)) {
      expect(await listBatches(status)).toEqual(
        allBatches.filter(batch => getDisplayStatus(batch, today) === status),
      );
    }
  },
);

test('pages run newest first, by pour date and then creation time', async () => {
  const fixture = await createFixture();
  const pourDates = [
    '2027-01-05',
    '2027-01-09',
    '2027-01-05',
    '2026-12-31',
    '2027-01-05',
  ];
  for (const [index, pourDate] of pourDates.entries()) {
    await addBatch(fixture, {pourDate, plannedCount: index + 1});
  }
  const pages = [];
  let cursor = null;
  do {
    const page = await selectBatchPage(fixture.services.database, {
      status: 'all',
      cursor,
      limit: 2,
    });
    pages.push(page.batches.map(batch => batch.plannedCount));
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages).toEqual([[2, 5], [3, 1], [4]]);
});

test('a page holds no snapshot', async () => {
  const fixture = await createFixture();
  await addBatch(fixture);
  const {batches} = await fixture.app.batches.listBatchPage({status: 'all'});
  expect(batches[0]).not.toHaveProperty('snapshot');
});
