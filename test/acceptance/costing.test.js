import {screen} from '@testing-library/react-native';
import {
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
  openRecipeForm,
  openTab,
  press,
  pressText,
  swipeToDelete,
} from '../helpers/appDriver';
import {
  addBatch,
  addLibrary,
  createFixture,
  createTestDevice,
  expireSubscription,
} from '../helpers/testDevice';

const MARGIN_MESSAGE = 'Margin and fees must total under 100%';

async function startNewRecipe() {
  const device = await createTestDevice({isPaidTier: false});
  await addLibrary(device);
  await launchApp(device);
  await openTab('Recipes');
  await press('Add recipe');
  await fillFields({
    Name: 'Cedar jar',
    'Fill weight': '200',
    'Fragrance load': '8',
  });
  await press('Wax: Choose');
  await pressText('Soy container wax');
}

const getStoredRecipe = ({app, recipe}) => app.recipes.getRecipe(recipe.id);

describe('recipe form', () => {
  test('check 3: 200 g at 8% scales to 2222.2 g of wax and 177.8 g of fragrance for 12', async () => {
    await startNewRecipe();
    await press('Fragrance: Choose');
    await pressText('Cedar & smoke');
    await press('Save recipe');
    await fillFields({Candles: '12'});
    expectText('2,222.2 g', '177.8 g');
  });

  test('check 5: an 80% margin with a 25% fee shows the error and is not saved', async () => {
    const fixture = await launchFixture();
    await openRecipeForm();
    await fillFields({'Retail margin': '80', 'Payment fee': '25'});
    expectText(MARGIN_MESSAGE);
    await press('Save recipe');
    expectScreen('Edit recipe');
    expect((await getStoredRecipe(fixture)).recipe.retailMarginPct).toBe('60');
  });

  test('requires a fragrance when the load is above 0', async () => {
    await startNewRecipe();
    await press('Save recipe');
    expectText('Choose a fragrance, or set the load to 0');
  });

  test('saves an unscented recipe without a fragrance', async () => {
    await startNewRecipe();
    await fillFields({'Fragrance load': '0'});
    await press('Save recipe');
    expectText('2,400.0 g');
  });

  test('adds a material from a picker without losing the form', async () => {
    await startNewRecipe();
    await press('Fragrance: Choose');
    await press('New material');
    await fillFields({
      Name: 'Fig leaf',
      'Package price': '31',
      Quantity: '500',
    });
    await press('Save material');
    expect(
      screen.getByRole('button', {name: 'Fragrance: Fig leaf'}),
    ).toBeOnTheScreen();
    expect(getInput('Name')).toHaveDisplayValue('Cedar jar');
  });

  test('explains the load', async () => {
    await launchFixture({recipe: {feePct: '0'}});
    await openRecipeForm();
    expectText('8% of the wax is 7.4% of the candle.');
  });

  test('explains the margin', async () => {
    await launchFixture({recipe: {feePct: '0'}});
    await openRecipeForm();
    expectText('Price is 2.5 × cost. Margin is not markup.');
  });

  test('the footer follows a changed item quantity', async () => {
    await launchFixture();
    await openRecipeForm();
    await pressText('Cotton wick');
    await fillFields({'Quantity per candle': '3'});
    await press('Done');
    expectText('× 3', '$4.12');
  });

  test('the footer follows a removed item', async () => {
    await launchFixture();
    await openRecipeForm();
    await pressText('Amber jar');
    await press('Remove from recipe');
    expectText('$1.98');
  });

  test('asks for the quantity of a weighed item', async () => {
    await launchFixture();
    await openRecipeForm();
    await pressText('Add item');
    await pressText('Soy container wax');
    await fillFields({'Quantity per candle': '20'});
    await press('Done');
    expectText('20 g', '$3.96');
  });

  test('saves reordered items', async () => {
    await launchFixture();
    await openRecipeForm();
    await press('Reorder');
    await press('Move Cotton wick up');
    await press('Save recipe');
    expect(listTexts(/^(Amber jar|Cotton wick)$/)).toEqual([
      'Cotton wick',
      'Amber jar',
    ]);
  });

  test('a duplicate has the same price', async () => {
    await launchFixture();
    await openRecipeForm();
    await chooseFromMenu('More actions', 'Duplicate');
    await press('Save recipe');
    expectText('Cedar amber jar copy', '$16.67');
  });

  test('Undo brings back a deleted recipe with its items', async () => {
    await launchFixture();
    await openTab('Recipes');
    await swipeToDelete('Cedar amber jar');
    await press('Undo');
    expectText('$3.87');
  });

  describe('in ounces', () => {
    async function openFormInOunces() {
      const fixture = await launchFixture();
      await openTab('Settings');
      await chooseChip('oz');
      await openRecipeForm();
      return fixture;
    }

    test('keeps the exact grams of a weight that was not edited', async () => {
      const fixture = await openFormInOunces();
      expect(getInput('Fill weight')).toHaveDisplayValue('7.05');
      await fillFields({Name: 'Renamed'});
      await press('Save recipe');
      expect((await getStoredRecipe(fixture)).recipe).toMatchObject({
        name: 'Renamed',
        fillWeightG: '200',
      });
    });

    test('a duplicate keeps the exact grams', async () => {
      const {app} = await openFormInOunces();
      await chooseFromMenu('More actions', 'Duplicate');
      await press('Save recipe');
      expect(
        (await app.recipes.listRecipes()).map(({recipe}) => recipe.fillWeightG),
      ).toEqual(['200', '200']);
    });

    test('stores a typed weight as exact grams', async () => {
      const fixture = await openFormInOunces();
      await fillFields({'Fill weight': '8'});
      await press('Save recipe');
      expect((await getStoredRecipe(fixture)).recipe.fillWeightG).toBe(
        '226.796',
      );
    });
  });
});

describe('Scale & price', () => {
  test('shows cost, retail and wholesale on the paid tier', async () => {
    await launchFixture();
    await openRecipe();
    expectText(
      '$5.87',
      '$70.42',
      '$16.67',
      '$10.00 profit · 60%',
      '$9.78',
      '$3.91 profit · 40%',
    );
  });

  test('counts paid fields as 0 on the free tier, and says so', async () => {
    await launchFixture({isPaidTier: false});
    await openRecipe();
    expectText('$3.87', '$9.67', /excludes labor, overhead and fees/);
  });

  test('the stepper recalculates', async () => {
    await launchFixture();
    await openRecipe();
    await press('One more candle');
    expectText('2,407.4 g');
  });

  test.each(['0', '10001', '2.5'])(
    'a count of %p shows a message and no figures',
    async text => {
      await launchFixture();
      await openRecipe();
      await fillFields({Candles: text});
      expectText('Enter a whole number from 1 to 10,000');
      expectNoText(/\$/);
    },
  );

  test('starts at the count of the last batch', async () => {
    const fixture = await createFixture();
    await addBatch(fixture, {plannedCount: 36});
    await launchApp(fixture);
    await openRecipe();
    expect(getInput('Candles')).toHaveDisplayValue('36');
  });

  test('Show formula expands figures into their inputs', async () => {
    await launchFixture();
    await openRecipe();
    await press('Show formula');
    expectText(
      '200 g × 12 ÷ (1 + 8%) = 2,222.222222 g',
      '($5.868383 + $0.30) ÷ (1 − 3% − 60%)',
    );
  });

  test('asks for a wholesale margin instead of quoting cost', async () => {
    await launchFixture({recipe: {wholesaleMarginPct: '0'}});
    await openRecipe();
    expectText('Set a wholesale margin');
  });

  test('a margin saved over a dormant fee blocks the batch after an upgrade', async () => {
    const fixture = await createFixture({recipe: {feePct: '25'}});
    await expireSubscription(fixture);
    await fixture.app.recipes.updateRecipe({
      id: fixture.recipe.id,
      changes: {retailMarginPct: '80'},
    });
    await launchApp(fixture);
    await openRecipe();
    await pressText('Unlock with Pro');
    await press(/^Subscribe/);
    expectText(MARGIN_MESSAGE);
    expect(screen.getByRole('button', {name: 'Save batch'})).toBeDisabled();
  });
});
