import {fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {
  advanceTime,
  chooseChip,
  chooseFromMenu,
  expectNoText,
  expectScreen,
  expectText,
  fillFields,
  getInput,
  launchApp,
  launchFixture,
  listTexts,
  openRecipe,
  openTab,
  press,
  pressText,
  restartApp,
  runExternally,
  swipeToDelete,
} from '../helpers/appDriver';
import {
  addMaterial,
  createFixture,
  createTestDevice,
  createTestServices,
  listMaterialNames,
} from '../helpers/testDevice';

const KEYBOARD_EVENT = {
  endCoordinates: {screenX: 0, screenY: 500, width: 390, height: 344},
};
const WAX_TEXTS = {Name: 'Soy wax', 'Package price': '45.00', Quantity: '10'};

function emitKeyboardEvent(eventName) {
  return runExternally(() =>
    DeviceEventEmitter.emit(eventName, KEYBOARD_EVENT),
  );
}

async function openNewMaterialForm(options) {
  const device = await createTestDevice(options);
  await launchApp(device);
  await press('Add material');
  return device;
}

describe('first launch', () => {
  test('check 1: after the notice is accepted, every list shows its empty state', async () => {
    await launchApp({services: await createTestServices()});
    await press('Accept');
    expectText('Add your first material');
    await openTab('Recipes');
    expectText('Add your first recipe');
    await openTab('Batches');
    expectText('Scale a recipe to log a batch');
  });

  test('the accepted notice does not return after a restart', async () => {
    const device = {services: await createTestServices()};
    await launchApp(device);
    await press('Accept');
    await restartApp(device);
    expectScreen('Materials');
  });
});

describe('material form', () => {
  test('check 2: wax at 45.00 for 10 kg costs 0.0045 per g', async () => {
    await openNewMaterialForm();
    await fillFields(WAX_TEXTS);
    await press('Save material');
    expectScreen('Materials');
    expectText('Soy wax', '$0.0045', 'per g', 'Wax · $45.00 for 10 kg');
  });

  test('shows the live cost with its working and equivalents', async () => {
    await openNewMaterialForm();
    await fillFields({'Package price': '52', Quantity: '10'});
    expectText('$0.0052', '$52.00 ÷ 10,000 g', '$5.20 per kg', '$2.36 per lb');
  });

  test('repeats the cost above the keyboard only while it is open', async () => {
    await openNewMaterialForm();
    await fillFields(WAX_TEXTS);
    await emitKeyboardEvent('keyboardDidShow');
    expect(listTexts('$0.0045')).toHaveLength(2);
    await emitKeyboardEvent('keyboardDidHide');
    expect(listTexts('$0.0045')).toHaveLength(1);
  });

  test('reads a decimal comma and shows euros on a German device', async () => {
    await openNewMaterialForm({state: {locale: {languageTag: 'de-DE'}}});
    await fillFields({'Package price': '1.045,50 €', Quantity: '2,5'});
    expectText('0,4182 €', '1.045,50 € ÷ 2.500 g');
  });

  test.each([
    ['Name', '  ', 'Enter a name'],
    ['Name', 'x'.repeat(81), 'Keep the name to 80 characters'],
    ['Package price', '', 'Enter the package price'],
    ['Package price', '-3', 'This can’t be negative'],
    [
      'Package price',
      '1,250',
      'This could mean 1250 or 1.25. Type it as one of those.',
    ],
    ['Quantity', '0', 'Quantity must be more than 0'],
    [
      'Supplier (optional)',
      'x'.repeat(81),
      'Keep the supplier to 80 characters',
    ],
  ])(
    'refuses %s %p with its message and keeps the text',
    async (label, text, message) => {
      const device = await openNewMaterialForm();
      await fillFields({...WAX_TEXTS, [label]: text});
      await press('Save material');
      expectText(message);
      expect(getInput(label)).toHaveDisplayValue(text);
      expect(await listMaterialNames(device)).toEqual([]);
    },
  );

  test('refuses a name that differs only in case and spacing', async () => {
    await launchFixture();
    await press('Add material');
    await fillFields({...WAX_TEXTS, Name: ' SOY  container wax'});
    await press('Save material');
    expectText('You already have a material with this name');
  });

  test('the unit follows the category', async () => {
    await openNewMaterialForm();
    await chooseFromMenu('Category: Wax', 'Vessel');
    expect(screen.getByRole('button', {name: 'Unit: piece'})).toBeOnTheScreen();
  });

  test('does not offer pieces for wax', async () => {
    await openNewMaterialForm();
    await press('Unit: kg');
    expect(
      screen
        .getAllByRole('menuitem')
        .map(item => item.props.accessibilityLabel),
    ).toEqual(['g', 'kg', 'oz', 'lb']);
  });

  test('opens a wax that merged edits left in pieces', async () => {
    const device = await createTestDevice();
    await addMaterial(device, {unit: 'piece'});
    await launchApp(device);
    await pressText('Soy container wax');
    expect(screen.getByRole('button', {name: 'Unit: piece'})).toBeOnTheScreen();
  });

  test('converts a volume to grams', async () => {
    await openNewMaterialForm();
    await press('Sold by volume?');
    await chooseChip('US fl oz');
    await fillFields({Volume: '16', Density: '0.95'});
    await press('Use 449.52 g');
    expect(getInput('Quantity')).toHaveDisplayValue('449.52');
    expect(screen.getByRole('button', {name: 'Unit: g'})).toBeOnTheScreen();
  });

  test('suggests an earlier supplier', async () => {
    await launchFixture();
    await press('Add material');
    await fillFields({'Supplier (optional)': 'north'});
    await press('Northfield Wax Co.');
    expect(getInput('Supplier (optional)')).toHaveDisplayValue(
      'Northfield Wax Co.',
    );
  });

  test('previews a price change on each recipe before saving', async () => {
    await launchFixture();
    await pressText('Soy container wax');
    await fillFields({'Package price': '52'});
    expectText('Cedar amber jar', 'was $3.87', '$4.00', '+3.5%');
  });

  test('refuses to switch a used material from pieces to weight, naming the recipe', async () => {
    await launchFixture();
    await pressText('Amber jar');
    await chooseFromMenu('Unit: piece', 'kg');
    await press('Save material');
    expectText(
      'Cedar amber jar uses this material, so it can’t switch between weight and pieces.',
    );
  });

  test('duplicates a material', async () => {
    await launchFixture();
    await pressText('Amber jar');
    await chooseFromMenu('More actions', 'Duplicate');
    await press('Save material');
    expect(listTexts(/^Amber jar/)).toEqual(['Amber jar', 'Amber jar copy']);
  });

  test('a failed save keeps the input and can be retried', async () => {
    const {services} = await openNewMaterialForm();
    await fillFields(WAX_TEXTS);
    services.database.state.mode = 'failWrites';
    await press('Save material');
    expectText(/^Couldn’t save/);
    services.database.state.mode = 'normal';
    await press('Save material');
    expectText('Wax · $45.00 for 10 kg');
  });

  test('a double tap saves once', async () => {
    const device = await openNewMaterialForm();
    await fillFields(WAX_TEXTS);
    const saveButton = screen.getByRole('button', {name: 'Save material'});
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expectScreen('Materials');
    expect(await listMaterialNames(device)).toEqual(['Soy wax']);
  });

  test('keeps the input when the maker decides not to leave', async () => {
    await openNewMaterialForm();
    await fillFields({Name: 'Beeswax'});
    await press('Close');
    await press('Keep editing');
    expect(getInput('Name')).toHaveDisplayValue('Beeswax');
  });

  test('closes when the maker discards the changes', async () => {
    await openNewMaterialForm();
    await fillFields({Name: 'Beeswax'});
    await press('Close');
    await press('Discard');
    expectText('Add your first material');
  });
});

describe('material list', () => {
  const MATERIAL_NAMES =
    /^(Soy container wax|Cedar & smoke|Amber jar|Cotton wick|Crème wax)$/;

  async function launchWithSecondWax() {
    const fixture = await createFixture();
    await addMaterial(fixture, {name: 'Crème wax', packagePrice: '90'});
    await launchApp(fixture);
  }

  test.each([
    ['creme', ['Crème wax']],
    ['NORTHFIELD', ['Soy container wax']],
    ['jar amber', ['Amber jar']],
  ])('searching %p finds %p', async (query, expectedNames) => {
    await launchWithSecondWax();
    await fillFields({'Search name or supplier': query});
    expect(listTexts(MATERIAL_NAMES)).toEqual(expectedNames);
  });

  test('a search without results offers the whole list', async () => {
    await launchFixture();
    await fillFields({'Search name or supplier': '%'});
    await press('Show all materials');
    expect(listTexts(MATERIAL_NAMES)).toHaveLength(4);
  });

  test('a chip filters by category', async () => {
    await launchFixture();
    await chooseChip('Wicks');
    expect(listTexts(MATERIAL_NAMES)).toEqual(['Cotton wick']);
  });

  test('sorts each group by cost', async () => {
    await launchWithSecondWax();
    await chooseFromMenu('Sort materials', 'Lowest cost');
    expect(listTexts(MATERIAL_NAMES).slice(0, 2)).toEqual([
      'Soy container wax',
      'Crème wax',
    ]);
  });

  test('Undo brings back a deleted material', async () => {
    await launchWithSecondWax();
    await swipeToDelete('Crème wax');
    expectNoText('Crème wax');
    await press('Undo');
    expectText('Crème wax');
  });

  test('deleting a used material lists its recipes and can be cancelled', async () => {
    const fixture = await launchFixture();
    await swipeToDelete('Amber jar');
    expectText('• Cedar amber jar');
    await press('Cancel');
    expect(await listMaterialNames(fixture)).toContain('Amber jar');
  });

  test('a recipe whose material was deleted names it and shows no price', async () => {
    await launchFixture();
    await pressText('Cedar & smoke');
    await chooseFromMenu('More actions', 'Delete');
    await press('Delete');
    await openRecipe();
    expectText(/can’t be priced without Cedar & smoke/);
    expectNoText(/\$/);
  });
});
