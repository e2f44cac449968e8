import {repriceSnapshot} from '../../src/domain/snapshot';
import {readAllRows} from '../helpers/syncHelpers';
import {
  addBatch,
  addBurnTest,
  createStudio,
  expireSubscription,
  getBatch,
  TODAY,
} from '../helpers/testDevice';

test.each([
  [
    'a material is edited',
    ({app, library}) =>
      app.materials.updateMaterial({
        id: library.wax.id,
        changes: {packagePrice: '99'},
      }),
  ],
  [
    'a material is deleted',
    ({app, library}) => app.materials.deleteMaterial(library.wax.id),
  ],
  [
    'the recipe is edited',
    ({app, recipe}) =>
      app.recipes.updateRecipe({
        id: recipe.id,
        changes: {name: 'Other', items: []},
      }),
  ],
  [
    'the recipe is deleted',
    ({app, recipe}) => app.recipes.deleteRecipe(recipe.id),
  ],
  [
    'the currency changes',
    ({app}) => app.settings.chooseSetting({name: 'currency', value: 'EUR'}),
  ],
  ['the tier lapses', expireSubscription],
])('a batch is unchanged after %s', async (_, applyChange) => {
  const studio = await createStudio();
  const batch = await addBatch(studio);
  const savedBatch = await getBatch(studio, batch);
  await applyChange(studio);
  expect(await getBatch(studio, batch)).toEqual(savedBatch);
});

test('an edit cannot change the planned count', async () => {
  const studio = await createStudio();
  const batch = await addBatch(studio);
  await studio.app.batches.updateBatch({
    id: batch.id,
    changes: {plannedCount: 99, actualYield: 0},
  });
  expect(await getBatch(studio, batch)).toMatchObject({
    plannedCount: 12,
    actualYield: 0,
  });
});

test('a recipe with a missing material cannot be saved as a batch', async () => {
  const studio = await createStudio();
  await studio.app.materials.deleteMaterial(studio.library.jar.id);
  await expect(addBatch(studio)).rejects.toMatchObject({code: 'invalidRecipe'});
});

test.each([
  [TODAY, 'poured'],
  ['2027-01-12', 'curing'],
])(
  'a new batch with cure date %s is stored as %s',
  async (cureDate, status) => {
    const studio = await createStudio();
    expect(
      await getBatch(studio, await addBatch(studio, {cureDate})),
    ).toMatchObject({status});
  },
);

test('a poured batch becomes curing when its cure date moves to the future', async () => {
  const studio = await createStudio();
  const batch = await addBatch(studio, {cureDate: TODAY});
  await studio.app.batches.updateBatch({
    id: batch.id,
    changes: {cureDate: '2027-02-01'},
  });
  expect((await getBatch(studio, batch)).status).toBe('curing');
});

test('a burn test does not write its batch', async () => {
  const studio = await createStudio();
  const batch = await addBatch(studio);
  const rows = await readAllRows(studio);
  await addBurnTest(studio, batch);
  expect(await readAllRows(studio)).toMatchObject(rows);
});

test('today’s price is not offered in another currency', async () => {
  const studio = await createStudio();
  const {batch, currentMaterials} = await studio.app.batches.getBatchDetail(
    (await addBatch(studio)).id,
  );
  expect(repriceSnapshot(batch.snapshot, currentMaterials, 'EUR')).toBeNull();
});
