import Papa from 'papaparse';
import {SAFETY_NOTICE} from '../../src/constants/messages';
import {
  addBatch,
  addBurnTest,
  addPhoto,
  createFixture,
  expireSubscription,
  PHOTO_BASE64,
} from '../helpers/testDevice';

async function readExport({app, services}, request) {
  const {path} = await app.exporter.createExportFile(request);
  return services.fileSystem.readFile(path);
}

async function exportCsv({
  name = 'Cedar',
  languageTag,
  weightUnit = 'g',
  ...batchFields
} = {}) {
  const fixture = await createFixture({
    recipe: {name},
    state: {locale: {languageTag}},
  });
  await fixture.app.settings.chooseSetting({
    name: 'weightUnit',
    value: weightUnit,
  });
  await addBurnTest(fixture, await addBatch(fixture, batchFields));
  const text = await readExport(fixture, {kind: 'listCsv', status: 'all'});
  const [row] = Papa.parse(text, {
    header: true,
    delimiter: languageTag === 'de-DE' ? ';' : ',',
  }).data;
  return {text, row};
}

describe('CSV', () => {
  test('holds the snapshot totals, the actual figures and the burn test count', async () => {
    expect((await exportCsv({actualYield: 11, wasteG: '85'})).row).toEqual({
      Recipe: 'Cedar',
      Status: 'Testing',
      'Pour date': '2027-01-11',
      'Cure date': '2027-01-25',
      'First test date': '2027-01-25',
      'Planned candles': '12',
      'Wax (g)': '2222.2',
      'Fragrance (g)': '177.8',
      Currency: 'USD',
      'Materials cost': '46.42',
      'Labor cost': '18.00',
      Overhead: '6.00',
      'Batch total': '70.42',
      'Planned cost per candle': '5.87',
      'Retail price': '16.67',
      'Wholesale price': '9.78',
      'Target margin (%)': '60.0',
      'Actual yield': '11',
      'Waste (g)': '85.0',
      'Actual cost per candle': '6.40',
      'Actual margin (%)': '56.8',
      'Burn tests': '1',
      Notes: '',
      'Batch ID': expect.stringMatching(/^[\w-]{36}$/),
    });
  });

  test('starts with a byte order mark and the headings, and ends lines with CRLF', async () => {
    expect((await exportCsv()).text).toMatch(/^\ufeffRecipe,[^\n]+\r\nCedar,/);
  });

  test('uses semicolons and decimal commas on a comma device', async () => {
    expect((await exportCsv({languageTag: 'de-DE'})).text).toContain(
      ';2222,2;177,8;EUR;46,42;',
    );
  });

  test('follows the weight unit', async () => {
    expect((await exportCsv({weightUnit: 'oz'})).row['Wax (oz)']).toBe('78.39');
  });

  test.each(['en-US', 'de-DE'])(
    'text parses back unchanged in %s',
    async languageTag => {
      const name = 'Crème "brûlée", 2; 🕯️';
      const notes = 'Line one\nLine "two";\r\nthree, 3.5 🔥';
      expect((await exportCsv({name, notes, languageTag})).row).toMatchObject({
        Recipe: name,
        Notes: notes,
      });
    },
  );

  test.each(['=SUM(A1)', '+1', '-5', '@cmd', '\t=1', '\r=1'])(
    '%j stays text',
    async text => {
      expect((await exportCsv({name: text, notes: text})).row).toMatchObject({
        Recipe: `'${text}`,
        Notes: `'${text}`,
      });
    },
  );

  test.each([
    ['en-US', '-327.2'],
    ['de-DE', '-327,2'],
  ])(
    'a negative margin stays a number in %s',
    async (languageTag, expected) => {
      expect(
        (await exportCsv({actualYield: 1, languageTag})).row[
          'Actual margin (%)'
        ],
      ).toBe(expected);
    },
  );

  test('is refused on the free tier', async () => {
    const fixture = await createFixture();
    await expireSubscription(fixture);
    await expect(
      readExport(fixture, {kind: 'listCsv', status: 'all'}),
    ).rejects.toMatchObject({code: 'paidTierRequired'});
  });
});

describe('PDF', () => {
  async function exportHtml(text, prepare = () => {}) {
    const fixture = await createFixture({recipe: {name: text}});
    await fixture.app.materials.updateMaterial({
      id: fixture.library.wax.id,
      changes: {name: text},
    });
    const batch = await addBatch(fixture, {
      notes: text,
      photoUri: await addPhoto(fixture),
    });
    await addBurnTest(fixture, batch, {notes: text, hotThrow: 0});
    await prepare(fixture);
    return readExport(fixture, {kind: 'batchPdf', batchId: batch.id});
  }

  test.each([
    ['a formula', '($5.868383 + $0.30) ÷ (1 − 3% − 60%)'],
    ['a burn test', 'Hot throw 0/5'],
    ['the photo', `src="data:image/jpeg;base64,${PHOTO_BASE64}"`],
    ['the safety notice', SAFETY_NOTICE],
  ])('includes %s', async (_, expected) => {
    expect(await exportHtml('Cedar')).toContain(expected);
  });

  test('escapes every user text', async () => {
    const html = await exportHtml('<script>alert(1)</script>');
    expect(html).not.toContain('<script');
    expect(html).toContain('<h1>&lt;script&gt;alert(1)&lt;/script&gt;</h1>');
  });

  test('refers to nothing on the network', async () => {
    expect(await exportHtml('Cedar')).not.toMatch(/https?:|url\(/);
  });

  test('says when a photo is missing', async () => {
    expect(
      await exportHtml('Cedar', ({app}) => app.photoFiles.deleteAllFiles()),
    ).toContain('The photo isn’t on this device.');
  });

  test('a name cannot lead the file out of the export directory', async () => {
    const fixture = await createFixture({
      recipe: {name: '../../Crème: 50% #1'},
    });
    const {path} = await fixture.app.exporter.createExportFile({
      kind: 'batchPdf',
      batchId: (await addBatch(fixture)).id,
    });
    expect(path).toBe('/cache/exports/Crème-50-1-2027-01-11.pdf');
  });
});
