import Papa from 'papaparse';
import {
  chooseChip,
  chooseFromMenu,
  expectText,
  fillFields,
  launchApp,
  openBatch,
  openRecipe,
  openTab,
  press,
  pressText,
  restartApp,
  returnToForeground,
} from '../helpers/appDriver';
import {createTestServices} from '../helpers/testDevice';

const SCENARIOS = [
  {
    languageTag: 'en-US',
    weightUnit: 'g',
    texts: {
      waxPrice: '45',
      jarPrice: '21.60',
      fill: '200',
      raisedPrice: '54.50',
    },
    expected: {
      freePrice: '$6.75',
      paidPrice: '$10.50',
      refillPrice: '$2.25',
      todaysCost: '$4.39',
      total: '50.40',
    },
  },
  {
    // 7.5 oz is 212.62125 g, and the wax is 45.00 for 10 lb.
    languageTag: 'de-DE',
    weightUnit: 'oz',
    texts: {
      waxPrice: '45,00 €',
      jarPrice: '21,60',
      fill: '7,5',
      raisedPrice: '54,50',
    },
    expected: {
      freePrice: '9,77 €',
      paidPrice: '13,52 €',
      refillPrice: '5,27 €',
      todaysCost: '5,85 €',
      total: '64,91',
    },
  },
];

async function addMaterial(category, textsByLabel) {
  await press('Add material');
  await chooseFromMenu('Category: Wax', category);
  await fillFields(textsByLabel);
  await press('Save material');
}

async function addRecipe(name, fillText, itemNames) {
  await openTab('Recipes');
  await press('Add recipe');
  await fillFields({
    Name: name,
    'Fill weight': fillText,
    'Fragrance load': '0',
    'Retail margin': '60',
  });
  await press('Wax: Choose');
  await pressText('Soy wax');
  for (const itemName of itemNames) {
    await pressText('Add item');
    await pressText(itemName);
  }
  await press('Save recipe');
}

async function pourAndTest() {
  await press('Save batch');
  await press('Save batch');
  await press('Add burn test');
  await fillFields({'Burn time': '90'});
  for (const choice of ['Partial', 'Too tall', '5', 'Heavy']) {
    await chooseChip(choice);
  }
  await press('Save burn test');
}

test.each(SCENARIOS)(
  'a maker goes from a fresh install to a restored purchase in $languageTag and $weightUnit',
  async scenario => {
    const {languageTag, weightUnit, texts, expected} = scenario;
    const services = await createTestServices({state: {locale: {languageTag}}});
    await launchApp({services});
    await press('Accept');
    await openTab('Settings');
    await chooseChip(weightUnit);
    await openTab('Materials');
    await addMaterial('Wax', {
      Name: 'Soy wax',
      'Package price': texts.waxPrice,
      Quantity: '10',
    });
    await addMaterial('Vessel', {
      Name: 'Amber jar',
      'Package price': texts.jarPrice,
      Quantity: '12',
    });
    await addRecipe('Refill', texts.fill, []);
    expectText(expected.refillPrice);
    await press('Back');
    await addRecipe('Plain jar', texts.fill, ['Amber jar']);
    expectText(expected.freePrice);

    await press('Edit recipe');
    await press('Labor, locked');
    await press(/^Subscribe/);
    await fillFields({'Labor time': '60', 'Hourly rate': '18'});
    await press('Save recipe');
    expectText(expected.paidPrice);
    await pourAndTest();
    expectText('1 h 30 min · Partial melt pool');

    await press('Back');
    await openTab('Materials');
    await pressText('Soy wax');
    await fillFields({'Package price': texts.raisedPrice});
    await press('Save material');
    await openBatch('Plain jar');
    expectText(expected.todaysCost);
    await press('Export CSV');
    expect(
      Papa.parse(services.sharedFiles[0].contents, {header: true}).data,
    ).toMatchObject([{'Batch total': expected.total}]);

    const {purchases} = services.billing.state;
    services.billing.expirePurchases();
    await returnToForeground();
    expectText('Export with Pro', expected.paidPrice);

    services.billing.state.purchases = purchases;
    services.billing.simulateReinstall();
    await restartApp({services});
    await openTab('Settings');
    await pressText('Restore purchases');
    await openRecipe('Plain jar');
    expectText('Labor');
  },
);
