import Papa from 'papaparse';
import {
  chooseChip,
  expectText,
  launchApp,
  openBatch,
  openTab,
  press,
} from '../helpers/appDriver';
import {addBatch, createFixture, TODAY} from '../helpers/testDevice';

async function launchWithTwoBatches(options) {
  const fixture = await createFixture(options);
  await addBatch(fixture, {plannedCount: 12});
  await addBatch(fixture, {plannedCount: 24, cureDate: TODAY});
  await launchApp(fixture);
  await openTab('Batches');
  return fixture.services;
}

async function launchBatch() {
  const fixture = await createFixture();
  await addBatch(fixture);
  await launchApp(fixture);
  await openBatch();
  return fixture.services;
}

function listPlannedCounts({contents}) {
  return Papa.parse(contents, {header: true}).data.map(
    row => row['Planned candles'],
  );
}

test('check 12: Export CSV from Batches opens the share sheet with one row per batch', async () => {
  const {sharedFiles} = await launchWithTwoBatches();
  await press('Export CSV');
  expect(sharedFiles).toMatchObject([
    {title: 'Pourbook-batches-2027-01-11.csv', mimeType: 'text/csv'},
  ]);
  expect(listPlannedCounts(sharedFiles[0])).toEqual(['24', '12']);
});

test('Batches exports only what the filter shows', async () => {
  const {sharedFiles} = await launchWithTwoBatches();
  await chooseChip('Curing');
  await press('Export CSV');
  expect(listPlannedCounts(sharedFiles[0])).toEqual(['12']);
});

test('an empty filter says that there is nothing to export', async () => {
  await launchWithTwoBatches();
  await chooseChip('Complete');
  await press('Export CSV');
  expectText('There are no batches to export in this list.');
});

test('on the free tier, a purchase continues the export', async () => {
  const {sharedFiles} = await launchWithTwoBatches({isPaidTier: false});
  await press('Unlock export');
  await press(/^Subscribe/);
  expect(sharedFiles).toHaveLength(1);
});

test('Batch detail exports its one row', async () => {
  const {sharedFiles} = await launchBatch();
  await press('Export CSV');
  expect(listPlannedCounts(sharedFiles[0])).toEqual(['12']);
});

test('Batch detail shares a PDF named after the batch', async () => {
  const {sharedFiles} = await launchBatch();
  await press('Export PDF');
  expect(sharedFiles).toMatchObject([
    {title: 'Cedar-amber-jar-2027-01-11.pdf', mimeType: 'application/pdf'},
  ]);
});

test('shows progress while the file is written', async () => {
  const {pdfRenderer} = await launchBatch();
  jest.spyOn(pdfRenderer, 'renderPdf').mockReturnValue(new Promise(() => {}));
  await press('Export PDF');
  expectText('Preparing your PDF…');
});

test('a failure is reported and can be retried', async () => {
  const {pdfRenderer, sharedFiles} = await launchBatch();
  jest
    .spyOn(pdfRenderer, 'renderPdf')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Export PDF');
  expectText('Couldn’t export the PDF.');
  await press('Try again');
  expect(sharedFiles).toHaveLength(1);
});
