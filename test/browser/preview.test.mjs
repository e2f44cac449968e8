import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, afterEach, before, beforeEach, test} from 'node:test';
import {launchChromium} from '../../scripts/browser/launchChromium.mjs';
import {createPhoneDriver} from '../../scripts/browser/phoneDriver.mjs';
import {startPreview} from '../../scripts/browser/startPreview.mjs';

let preview, browser, page, phone, consoleErrors;

before(async () => {
  preview = await startPreview();
  browser = await launchChromium();
});

after(async () => {
  await browser?.close();
  await preview?.close();
});

beforeEach(async () => {
  page = await browser.newPage({viewport: {width: 1000, height: 900}});
  // The first load of a fresh clone waits for Vite to bundle the dependencies.
  page.setDefaultTimeout(120000);
  consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  await page.goto(preview.url);
  phone = createPhoneDriver(page.frameLocator('#phone'));
});

afterEach(async () => {
  await page.close();
  assert.deepEqual(consoleErrors, []);
});

async function addMaterial(category, textsByLabel) {
  await phone.press('Add material');
  await phone.chooseFromMenu('Category', category);
  await phone.fill(textsByLabel);
  await phone.press('Save material');
}

async function chooseMaterial(buttonName, materialName) {
  await phone.press(buttonName);
  await phone.pressRow(materialName);
}

async function loadSampleData() {
  await page.getByRole('button', {name: 'Load sample data'}).click();
  await phone.waitForText('Coconut apricot');
}

test('a maker costs and scales a batch, and finds it after a reload', async () => {
  await phone.press('Accept');
  await addMaterial('Wax', {
    Name: 'Soy wax',
    'Package price': '45',
    Quantity: '10',
  });
  await addMaterial('Fragrance', {
    Name: 'Fig leaf',
    'Package price': '31',
    Quantity: '500',
  });
  await addMaterial('Vessel', {
    Name: 'Amber jar',
    'Package price': '21,60',
    Quantity: '12',
  });
  await phone.openTab('Recipes');
  await phone.press('Add recipe');
  await phone.fill({
    Name: 'Fig jar',
    'Fill weight': '200',
    'Fragrance load': '8',
    'Retail margin': '60',
  });
  await chooseMaterial('Wax: Choose', 'Soy wax');
  await chooseMaterial('Fragrance: Choose', 'Fig leaf');
  await chooseMaterial('Add item', 'Amber jar');
  await phone.press('Save recipe');
  await phone.fill({Candles: '24'});
  await phone.waitForText('4,444.4 g');
  await phone.press('Save batch');
  await phone.waitForText('New batch');
  await phone.press('Save batch');
  await phone.waitForText('24 planned');

  await page.reload();
  await phone.waitForText('$0.0045');
  await phone.openTab('Recipes');
  await phone.pressRow('Fig jar');
  await phone.waitForText('$85.24');
  await phone.waitForText('$8.88');
  assert.equal(await phone.findInput('Candles').inputValue(), '24');
});

test('a swipe reveals Delete', async () => {
  await loadSampleData();
  await phone.swipeLeft('Coconut apricot');
  await phone.press('Delete Coconut apricot');
  assert.equal(
    await phone.findText(/deleted$/).textContent(),
    'Coconut apricot deleted',
  );
});

test('the return key moves to the next field', async () => {
  await phone.press('Accept');
  await phone.press('Add material');
  await phone.findInput('Name').press('Enter');
  await page.keyboard.type('45');
  assert.equal(await phone.findInput('Package price').inputValue(), '45');
});

test('a refused save scrolls to the first error', async () => {
  await loadSampleData();
  await phone.openTab('Recipes');
  await phone.press('Add recipe');
  await phone.fill({Name: 'No wax', 'Wholesale margin': '40'});
  await page.waitForTimeout(500);
  await phone.press('Save recipe');
  const visibleRatio = await phone.findText('Choose a wax').evaluate(
    element =>
      new Promise(resolve => {
        setTimeout(
          () =>
            new IntersectionObserver(([entry]) =>
              resolve(entry.intersectionRatio),
            ).observe(element),
          1500,
        );
      }),
  );
  assert.equal(visibleRatio, 1);
});

test('a picked file is stored as a JPEG of 1600 px on its long edge', async () => {
  await loadSampleData();
  await phone.openTab('Batches');
  await phone.pressRow('Fig travel tin');
  await phone.press('Edit batch');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    phone.press('Library'),
  ]);
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="2000" height="4000"/>';
  await fileChooser.setFiles({
    name: 'pour.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(svg),
  });
  const image = page
    .frameLocator('#phone')
    .getByRole('button', {name: 'View pour photo'})
    .locator('img');
  assert.deepEqual(
    await image.evaluate(({naturalWidth, naturalHeight}) => [
      naturalWidth,
      naturalHeight,
    ]),
    [800, 1600],
  );
});

test('Export CSV downloads one row per batch', async () => {
  await loadSampleData();
  await phone.openTab('Batches');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.press('Export CSV'),
  ]);
  const [, ...rows] = (await readFile(await download.path(), 'utf8')).split(
    '\r\n',
  );
  assert.equal(rows.length, 4);
});
