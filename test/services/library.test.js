import {createItemFields} from '../../dev/sampleData/fields';
import {advanceHours, readAllRows} from '../helpers/syncHelpers';
import {
  addMaterial,
  addMaterials,
  addRecipe,
  createFixture,
  createTestDevice,
  expireSubscription,
  listMaterialNames,
} from '../helpers/testDevice';

describe('materials', () => {
  test('the free limit holds when writes race', async () => {
    const device = await createTestDevice({isPaidTier: false});
    await Promise.allSettled(
      [...'abcdefgh'].map(name => addMaterial(device, {name})),
    );
    expect(await listMaterialNames(device)).toHaveLength(5);
  });

  test('a deleted material does not count toward the limit', async () => {
    const device = await createTestDevice({isPaidTier: false});
    const [first] = await addMaterials(device, 5);
    await device.app.materials.deleteMaterial(first.id);
    await addMaterial(device, {name: 'Beeswax'});
    expect(await listMaterialNames(device)).toContain('Beeswax');
  });

  test('Undo is refused by neither the limit nor a duplicate name', async () => {
    const device = await createTestDevice({isPaidTier: false});
    const [first] = await addMaterials(device, 5);
    await device.app.materials.deleteMaterial(first.id);
    await addMaterial(device, {name: first.name});
    await device.app.materials.restoreMaterial(first.id);
    expect(await listMaterialNames(device)).toHaveLength(6);
  });

  test('after a lapse, only the oldest five can be edited', async () => {
    const device = await createTestDevice();
    const materials = await addMaterials(device, 6);
    await expireSubscription(device);
    const results = await Promise.allSettled(
      materials.map(({id}) =>
        device.app.materials.updateMaterial({id, changes: {packagePrice: '1'}}),
      ),
    );
    expect(results.map(result => result.reason?.code)).toEqual([
      ...Array(5).fill(undefined),
      'readOnly',
    ]);
  });

  test('a recipe’s wax cannot leave its category', async () => {
    const {app, library} = await createFixture();
    await expect(
      app.materials.updateMaterial({
        id: library.wax.id,
        changes: {category: 'other'},
      }),
    ).rejects.toMatchObject({
      details: {field: 'category', recipeNames: ['Cedar amber jar']},
    });
  });

  test('SQL in a name stays text', async () => {
    const device = await createTestDevice();
    const name = "'); DROP TABLE materials; -- 🕯️";
    await addMaterial(device, {name});
    expect(await listMaterialNames(device)).toEqual([name]);
  });

  test('an invalid field is refused without its value in the error', async () => {
    const device = await createTestDevice();
    await expect(addMaterial(device, {packageQty: '0'})).rejects.toThrow(
      /^Invalid material\.packageQty in record [\w-]+$/,
    );
  });

  test('updatedAt increases when the clock goes back', async () => {
    const {app, library, services} = await createFixture();
    advanceHours({services}, -48);
    const edited = await app.materials.updateMaterial({
      id: library.wax.id,
      changes: {name: 'Soy'},
    });
    expect(edited.updatedAt > library.wax.updatedAt).toBe(true);
  });
});

describe('recipes', () => {
  test('a third recipe is refused on the free tier', async () => {
    const fixture = await createFixture({isPaidTier: false});
    await addRecipe(fixture, fixture.library, {name: 'Second'});
    await expect(
      addRecipe(fixture, fixture.library, {name: 'Third'}),
    ).rejects.toMatchObject({code: 'limitReached'});
  });

  test('item ids survive an edit', async () => {
    const {app, recipe} = await createFixture();
    const {items} = await app.recipes.getRecipe(recipe.id);
    const edited = await app.recipes.updateRecipe({
      id: recipe.id,
      changes: {items: [...items].reverse()},
    });
    expect(edited.itemIds).toEqual([...recipe.itemIds].reverse());
  });

  test('a save gives the recipe and all its items one updatedAt', async () => {
    const {app, recipe} = await createFixture();
    const {updatedAt} = await app.recipes.updateRecipe({
      id: recipe.id,
      changes: {name: 'Renamed'},
    });
    expect((await app.recipes.getRecipe(recipe.id)).items).toMatchObject([
      {updatedAt},
      {updatedAt},
    ]);
  });

  test('paid values survive a free-tier edit', async () => {
    const fixture = await createFixture();
    await expireSubscription(fixture);
    const edited = await fixture.app.recipes.updateRecipe({
      id: fixture.recipe.id,
      changes: {name: 'Renamed', laborMinutes: '0'},
    });
    expect(edited).toMatchObject({name: 'Renamed', laborMinutes: '60'});
  });

  test.each([0, 1, 2, 3])(
    'a failure at statement %i of a save changes no row',
    async failingIndex => {
      const fixture = await createFixture();
      const {database} = fixture.services;
      const rows = await readAllRows(fixture);
      const {executeBatch} = database;
      database.executeBatch = statements =>
        executeBatch(
          statements.map((statement, index) =>
            index === failingIndex ? {sql: 'NOT SQL'} : statement,
          ),
        );
      const changes = {
        name: 'Renamed',
        items: [createItemFields(fixture.library.wick, '2')],
      };
      await expect(
        fixture.app.recipes.updateRecipe({id: fixture.recipe.id, changes}),
      ).rejects.toThrow();
      expect(await readAllRows(fixture)).toEqual(rows);
    },
  );
});
