import {createItemFields} from '../../../dev/sampleData/fields';
import {AppError} from '../../../src/domain/AppError';
import {
  addBatch,
  addBurnTest,
  addMaterial,
  addPhoto,
  addRecipe,
} from '../../helpers/testDevice';

/** Returns the id of the `choice`-th visible or deleted row of `table`, in a seed-stable order. */
async function chooseId({services}, table, choice, {deleted = false} = {}) {
  const rows = await services.database.executeQuery(
    `SELECT id FROM ${table} WHERE deleted = ? AND createdAt IS NOT NULL ORDER BY createdAt, id`,
    [Number(deleted)],
  );
  if (rows.length === 0) {
    throw new AppError('notFound', `No row to choose in ${table}`);
  }
  return rows[choice % rows.length].id;
}

async function editRecipeItems(device, choice, library) {
  const id = await chooseId(device, 'recipes', choice);
  const {recipe} = await device.app.recipes.getRecipe(id);
  const keptItems = recipe.itemCopies
    .slice(choice % 2)
    .map(item => ({...item, qtyPerCandle: String(choice + 1)}));
  const addedItems = choice % 3 === 0 ? [] : [createItemFields(library.wick)];
  await device.app.recipes.updateRecipe({
    id,
    changes: {items: [...keptItems, ...addedItems]},
  });
}

const DELETED = {deleted: true};

/** What a maker can do, as `(device, choice, library)`. `choice` is a random integer. */
export const EDITS = {
  addMaterial: (device, choice) =>
    addMaterial(device, {name: `Material ${choice}`}),
  editMaterial: async (device, choice) =>
    device.app.materials.updateMaterial({
      id: await chooseId(device, 'materials', choice),
      changes: {packagePrice: String(choice)},
    }),
  deleteMaterial: async (device, choice) =>
    device.app.materials.deleteMaterial(
      await chooseId(device, 'materials', choice),
    ),
  restoreMaterial: async (device, choice) =>
    device.app.materials.restoreMaterial(
      await chooseId(device, 'materials', choice, DELETED),
    ),
  addRecipe: (device, choice, library) =>
    addRecipe(device, library, {name: `Recipe ${choice}`}),
  renameRecipe: async (device, choice) =>
    device.app.recipes.updateRecipe({
      id: await chooseId(device, 'recipes', choice),
      changes: {name: `Renamed ${choice}`},
    }),
  editRecipeItems,
  deleteRecipe: async (device, choice) =>
    device.app.recipes.deleteRecipe(await chooseId(device, 'recipes', choice)),
  restoreRecipe: async (device, choice) =>
    device.app.recipes.restoreRecipe(
      await chooseId(device, 'recipes', choice, DELETED),
    ),
  addBatch: async (device, choice) =>
    addBatch(
      {...device, recipe: {id: await chooseId(device, 'recipes', choice)}},
      {photoUri: await addPhoto(device)},
    ),
  editBatch: async (device, choice) =>
    device.app.batches.updateBatch({
      id: await chooseId(device, 'batches', choice),
      changes: {actualYield: choice},
    }),
  deleteBatch: async (device, choice) =>
    device.app.batches.deleteBatch(await chooseId(device, 'batches', choice)),
  addBurnTest: async (device, choice) =>
    addBurnTest(
      device,
      {id: await chooseId(device, 'batches', choice)},
      {photoUri: await addPhoto(device)},
    ),
  deleteBurnTest: async (device, choice) =>
    device.app.burnTests.deleteBurnTest(
      await chooseId(device, 'burnTests', choice),
    ),
  chooseCurrency: ({app}, choice) =>
    app.settings.chooseSetting({
      name: 'currency',
      value: ['USD', 'EUR', 'GBP'][choice % 3],
    }),
};
