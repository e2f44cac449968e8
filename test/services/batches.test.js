import {repriceSnapshot} from '../../src/domain/snapshot';
import {readAllRows} from '../helpers/syncHelpers';
import {
  addBatch,
  addBurnTest,
  createFixture,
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
  const fixture = await createFixture();
  const batch = await addBatch(fixture);
  const savedBatch = await getBatch(fixture, batch);
  await applyChange(fixture);
  expect(await getBatch(fixture, batch)).toEqual(savedBatch);
});

test('an edit cannot change the planned count', async () => {
  const fixture = await createFixture();
  const batch = await addBatch(fixture);
  await fixture.app.batches.updateBatch({
    id: batch.id,
    changes: {plannedCount: 99, actualYield: 0},
  });
  expect(await getBatch(fixture, batch)).toMatchObject({
    plannedCount: 12,
    actualYield: 0,
  });
});

test('a recipe with a missing material cannot be saved as a batch', async () => {
  const fixture = await createFixture();
  await fixture.app.materials.deleteMaterial(fixture.library.jar.id);
  await expect(addBatch(fixture)).rejects.toMatchObject({
    code: 'invalidRecipe',
  });
});

test.each([
  [TODAY, 'poured'],
  ['2027-01-12', 'curing'],
])(
  'a new batch with cure date %s is stored as %s',
  async (cureDate, status) => {
    const fixture = await createFixture();
    expect(
      await getBatch(fixture, await addBatch(fixture, {cureDate})),
    ).toMatchObject({status});
  },
);

test('a poured batch becomes curing when its cure date moves to the future', async () => {
  const fixture = await createFixture();
  const batch = await addBatch(fixture, {cureDate: TODAY});
  await fixture.app.batches.updateBatch({
    id: batch.id,
    changes: {cureDate: '2027-02-01'},
  });
  expect((await getBatch(fixture, batch)).status).toBe('curing');
});

test('a burn test does not write its batch', async () => {
  const fixture = await createFixture();
  const batch = await addBatch(fixture);
  const rows = await readAllRows(fixture);
  await addBurnTest(fixture, batch);
  expect(await readAllRows(fixture)).toMatchObject(rows);
});

test('today’s price is not offered in another currency', async () => {
  const fixture = await createFixture();
  const {batch, currentMaterials} = await fixture.app.batches.getBatchDetail(
    (await addBatch(fixture)).id,
  );
  expect(repriceSnapshot(batch.snapshot, currentMaterials, 'EUR')).toBeNull();
});
