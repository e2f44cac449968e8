import {screen} from '@testing-library/react-native';
import {PRODUCT_IDS} from '../../src/constants/products';
import {
  chooseChip,
  chooseFromMenu,
  expectNoText,
  expectScreen,
  expectText,
  fillFields,
  getInput,
  launchApp,
  listTexts,
  openBatch,
  openRecipeForm,
  openTab,
  press,
  pressText,
  restartApp,
  returnToForeground,
} from '../helpers/appDriver';
import {
  addBatch,
  addMaterial,
  addMaterials,
  addRecipe,
  createFixture,
  createTestDevice,
  expireSubscription,
} from '../helpers/testDevice';

async function launchAtMaterialLimit(billing) {
  const device = await createTestDevice({isPaidTier: false, state: {billing}});
  await addMaterials(device, 5);
  await launchApp(device);
  return device;
}

describe('free limits', () => {
  test('check 4: with 5 materials, add opens the paywall and no form', async () => {
    await launchAtMaterialLimit();
    await press('Add material');
    expectText('Pourbook Pro', 'You’ve used all 5 free materials.');
    expect(
      screen.queryByText('New material', {includeHiddenElements: true}),
    ).toBeNull();
  });

  test('the list shows the usage', async () => {
    await launchAtMaterialLimit();
    expectText('5 of 5 free materials used');
  });

  test('Duplicate opens the paywall at the limit', async () => {
    await launchAtMaterialLimit();
    await pressText('Material 1');
    await chooseFromMenu('More actions', 'Duplicate');
    expectScreen('Pourbook Pro');
  });

  test('a purchase from a picker continues to the material form and back to the recipe', async () => {
    const fixture = await createFixture({isPaidTier: false});
    await addMaterial(fixture, {name: 'Fifth'});
    await launchApp(fixture);
    await openRecipeForm();
    await press(/^Wax:/);
    await press('New material');
    await press(/^Subscribe/);
    await fillFields({Name: 'Beeswax', 'Package price': '20', Quantity: '1'});
    await press('Save material');
    expect(
      screen.getByRole('button', {name: 'Wax: Beeswax'}),
    ).toBeOnTheScreen();
  });

  test('a third recipe opens the paywall', async () => {
    const fixture = await createFixture({isPaidTier: false});
    await addRecipe(fixture, fixture.library, {name: 'Second'});
    await launchApp(fixture);
    await openTab('Recipes');
    await press('Add recipe');
    expectText('You’ve used your 2 free recipes.');
  });

  test('buying from a lock unlocks the cost controls and keeps the input', async () => {
    await launchApp(await createFixture({isPaidTier: false}));
    await openRecipeForm();
    await fillFields({Name: 'Renamed'});
    await press('Labor, locked');
    await press(/^Subscribe/);
    expect(getInput('Labor time')).toHaveDisplayValue('60');
    expect(getInput('Name')).toHaveDisplayValue('Renamed');
  });

  test('after a lapse, a record above the limit is read-only and says why', async () => {
    const device = await createTestDevice();
    await addMaterials(device, 6);
    await launchApp(device);
    device.services.billing.expirePurchases();
    await returnToForeground();
    await pressText('Material 6');
    expectText(/^This material is read-only/);
    expectNoText('Save material');
  });

  test('a lapse while a form is open leads through the paywall to the save', async () => {
    const device = await createTestDevice();
    await addMaterials(device, 5);
    await launchApp(device);
    await press('Add material');
    await fillFields({Name: 'Beeswax', 'Package price': '20', Quantity: '1'});
    device.services.billing.expirePurchases();
    await returnToForeground();
    await press('Save material');
    await press(/^Subscribe/);
    expectText('Wax · $20.00 for 1 kg');
  });
});

describe('paywall', () => {
  test('lists the three products at the store’s prices', async () => {
    await launchAtMaterialLimit();
    await press('Add material');
    expect(listTexts(/^\$[\d.]+$/)).toEqual(['$29.99', '$3.99', '$69.99']);
  });

  test('a purchase closes it and continues the action', async () => {
    await launchAtMaterialLimit();
    await press('Add material');
    await chooseChip('Lifetime');
    await press('Buy for $69.99');
    expectScreen('New material');
  });

  test.each([
    ['cancel', /^Purchase cancelled/],
    ['fail', /^The purchase didn’t go through/],
    ['pending', /waiting for approval/],
  ])(
    'a purchase in mode %s shows a message and leaves the free tier',
    async (mode, message) => {
      await launchAtMaterialLimit({mode});
      await press('Add material');
      await press(/^Subscribe/);
      expectText(message);
      await press('Close');
      expectText('5 of 5 free materials used');
    },
  );

  test('a pending purchase that is approved later continues the action', async () => {
    const {services} = await launchAtMaterialLimit({mode: 'pending'});
    await press('Add material');
    await press(/^Subscribe/);
    services.billing.grantPurchase(PRODUCT_IDS.annual);
    await returnToForeground();
    expectScreen('New material');
  });

  test('an unavailable store can be tried again', async () => {
    const {services} = await launchAtMaterialLimit({mode: 'offline'});
    await press('Add material');
    expectText(/^The store isn’t available/);
    services.billing.state.mode = 'succeed';
    await press('Try again');
    expectText('$29.99');
  });

  test('says when there is nothing to restore', async () => {
    await launchAtMaterialLimit();
    await press('Add material');
    await press('Restore');
    expectText(/^No purchase to restore/);
  });
});

describe('entitlement', () => {
  test('check 11: after a reinstall, Restore activates a lifetime purchase and export buttons appear', async () => {
    const fixture = await createFixture({isPaidTier: false});
    await addBatch(fixture);
    fixture.services.billing.grantPurchase(PRODUCT_IDS.lifetime);
    fixture.services.billing.simulateReinstall();
    await launchApp(fixture);
    await openTab('Settings');
    expectText('Free plan');
    await pressText('Restore purchases');
    expectText('Lifetime access');
    await openBatch();
    expectText('Export CSV', 'Export PDF');
  });

  test.each(['offline', 'stall'])(
    'the paid tier survives a launch with the store in mode %s',
    async mode => {
      const device = await createTestDevice();
      await launchApp(device);
      device.services.billing.state.mode = mode;
      await restartApp(device);
      await openTab('Settings');
      expectText('Monthly plan');
    },
  );
});

describe('margin insights', () => {
  async function openInsights(fixture) {
    await launchApp(fixture);
    await openTab('Batches');
    await press('Margin insights');
  }

  test('flags 11 of 12, and not a batch that yields its plan', async () => {
    const fixture = await createFixture();
    await addBatch(fixture, {actualYield: 11});
    await addBatch(fixture, {actualYield: 12});
    await openInsights(fixture);
    expectText('1 of 2 batches', '3.2 points below target', 'On target · 60%');
  });

  test('ranks costs only within a currency', async () => {
    const fixture = await createFixture();
    await addBatch(fixture);
    await fixture.app.settings.chooseSetting({name: 'currency', value: 'EUR'});
    await addBatch(fixture, {plannedCount: 24});
    await openInsights(fixture);
    await chooseChip('Highest cost');
    expect(listTexts(/^Saved in|each$/)).toEqual([
      'Saved in EUR',
      '€4.87 each',
      'Saved in USD',
      '$5.87 each',
    ]);
  });

  test('a row opens its batch', async () => {
    const fixture = await createFixture();
    await addBatch(fixture);
    await openInsights(fixture);
    await pressText('Cedar amber jar');
    expectText('Burn tests');
  });

  test('is locked on the free tier until a purchase', async () => {
    const fixture = await createFixture();
    await expireSubscription(fixture);
    await openInsights(fixture);
    await press('Unlock with Pro');
    await press(/^Subscribe/);
    expectText('No batches to compare yet');
  });
});
