import packageManifest from '../../package.json';
import {
  chooseChip,
  expectText,
  fillFields,
  launchApp,
  openBatch,
  openRecipe,
  openTab,
  press,
  pressText,
  restartApp,
} from '../helpers/appDriver';
import {addBatch, createFixture} from '../helpers/testDevice';

async function launchSettings(options) {
  const fixture = await createFixture(options);
  await addBatch(fixture);
  await launchApp(fixture);
  await openTab('Settings');
  return fixture;
}

async function chooseEuro() {
  await pressText('Currency');
  await fillFields({'Search code, name or country': 'germany'});
  await pressText('Euro');
}

test('a new currency relabels amounts without converting them, after a restart too', async () => {
  const fixture = await launchSettings();
  await chooseEuro();
  await restartApp(fixture);
  expectText('Wax · €45.00 for 10 kg');
});

test('a saved batch keeps its currency', async () => {
  await launchSettings();
  await chooseEuro();
  await openBatch();
  expectText('$5.87');
});

test('ounces apply to costs per unit', async () => {
  await launchSettings();
  await chooseChip('oz');
  await openTab('Materials');
  expectText('$0.1276', 'per oz');
});

test('ounces apply to the weights to pour', async () => {
  await launchSettings();
  await chooseChip('oz');
  await openRecipe();
  expectText('78.39 oz', '6.27 oz');
});

test('shows the version', async () => {
  await launchSettings();
  expectText(`Pourbook ${packageManifest.version}`);
});

test('the safety notice can be read again', async () => {
  await launchSettings();
  await pressText('Safety notice');
  expectText(/doesn’t certify a formula/);
});

describe('Delete all data', () => {
  test.each([
    [{}, /your private cloud and every device/],
    [{accountId: null}, /from this phone only/],
  ])(
    'with transport state %j, says what it removes',
    async (syncTransport, expectedText) => {
      await launchSettings({state: {syncTransport}});
      await pressText('Delete all data');
      expectText(expectedText);
    },
  );

  test('empties the lists', async () => {
    await launchSettings();
    await pressText('Delete all data');
    await press('Delete everything');
    await openTab('Materials');
    expectText('Add your first material');
  });

  test('deletes nothing when cancelled', async () => {
    await launchSettings();
    await pressText('Delete all data');
    await press('Cancel');
    await openTab('Materials');
    expectText('Soy container wax');
  });
});
