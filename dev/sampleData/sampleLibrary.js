import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/domain/dates';
import {
  createBatchFields,
  createBurnTestFields,
  createItemFields,
  createMaterialFields,
  createRecipeFields,
} from './fields';

const MATERIALS = {
  soy: ['Soy container wax', 'wax', '45', '10', 'kg', 'Northfield Wax Co.'],
  cedar: ['Cedar & smoke', 'fragrance', '28.5', '16', 'oz', 'Harbor Scents'],
  jar: [
    'Amber jar, 9 oz',
    'vessel',
    '21.6',
    '12',
    'piece',
    'Glassworks Supply',
  ],
  wick: ['Cotton wick', 'wick', '12', '100', 'piece', 'Northfield Wax Co.'],
  coconut: ['Coconut apricot', 'wax', '39.5', '10', 'lb', 'Northfield Wax Co.'],
  fig: ['Fig leaf', 'fragrance', '31', '500', 'g', 'Harbor Scents'],
  pine: ['Winter pine', 'fragrance', '24', '250', 'g', 'Harbor Scents'],
  tin: [
    'Travel tin, 4 oz',
    'vessel',
    '19.2',
    '24',
    'piece',
    'Glassworks Supply',
  ],
  box: ['Kraft box and label', 'packaging', '27.5', '50', 'piece', null],
};

async function addMaterials(application, adjustMaterial) {
  const materials = {};
  for (const [
    key,
    [name, category, packagePrice, packageQty, unit, supplier],
  ] of Object.entries(MATERIALS)) {
    const fields = createMaterialFields({
      name,
      category,
      packagePrice,
      packageQty,
      unit,
      supplier,
    });
    materials[key] = await application.materials.createMaterial(
      adjustMaterial(fields),
    );
  }
  return materials;
}

async function addRecipes(
  application,
  {soy, cedar, fig, pine, jar, tin, wick, box},
  adjustRecipe,
) {
  const addRecipe = (fragrance, itemMaterials, overrides) =>
    application.recipes.createRecipe(
      adjustRecipe(
        createRecipeFields({
          waxMaterialId: soy.id,
          fragranceMaterialId: fragrance.id,
          items: itemMaterials.map(material => createItemFields(material)),
          ...overrides,
        }),
      ),
    );
  return {
    cedar: await addRecipe(cedar, [jar, wick, box]),
    fig: await addRecipe(fig, [tin, wick, box], {
      name: 'Fig travel tin',
      fillWeightG: '95',
      fragranceLoadPct: '9',
      retailMarginPct: '65',
    }),
    pine: await addRecipe(pine, [jar, wick], {
      name: 'Winter pine',
      fragranceLoadPct: '10',
      retailMarginPct: '62',
    }),
  };
}

async function addBatches({batches, burnTests, clock}, recipes, photoUri) {
  const getPastDate = dayCount =>
    addCalendarDays(toCalendarDate(clock.now()), -dayCount);
  const addBatch = (recipe, dayCount, overrides) =>
    batches.createBatch(
      createBatchFields({
        recipeId: recipe.id,
        pourDate: getPastDate(dayCount),
        ...overrides,
      }),
    );
  const addBurnTest = (batch, dayCount, overrides) => {
    const testedAt = new Date(
      parseCalendarDate(getPastDate(dayCount)).setHours(18, 30),
    ).toISOString();
    return burnTests.createBurnTest(
      createBurnTestFields({batchId: batch.id, testedAt, ...overrides}),
    );
  };

  const completeBatch = await addBatch(recipes.cedar, 40, {
    plannedCount: 36,
    actualYield: 36,
  });
  await batches.setBatchComplete({id: completeBatch.id, isComplete: true});
  const testedBatch = await addBatch(recipes.cedar, 22, {
    actualYield: 11,
    wasteG: '85',
    notes: 'Poured at 57 °C. One jar cracked while cooling.',
    photoUri,
  });
  await addBurnTest(testedBatch, 7, {
    elapsedMin: 120,
    meltPool: 'partial',
    flame: 'flickering',
    hotThrow: 3,
    soot: 'light',
  });
  await addBurnTest(testedBatch, 5, {
    meltPoolDepthMm: '11',
    notes: 'Even pool by the third hour.',
    photoUri,
  });
  await addBatch(recipes.pine, 7, {plannedCount: 18, cureDate: getPastDate(7)});
  await addBatch(recipes.fig, 2, {
    plannedCount: 24,
    actualYield: 24,
    hasCureReminder: true,
  });
}

const keepFields = fields => fields;

/** Adds a small studio's records. `application` must be on the paid tier. */
export async function addSampleLibrary(
  application,
  {photoUri = null, adjustMaterial = keepFields, adjustRecipe = keepFields},
) {
  const materials = await addMaterials(application, adjustMaterial);
  const recipes = await addRecipes(application, materials, adjustRecipe);
  await addBatches(application, recipes, photoUri);
  await application.materials.deleteMaterial(materials.pine.id);
}

const lengthenName = name =>
  `${name} small batch limited winter edition, hand blended and double strength`.slice(
    0,
    80,
  );

/** Options for addSampleLibrary that give 80-character names and amounts in the millions. */
export const EXTREME_SAMPLE = {
  adjustMaterial: fields => ({
    ...fields,
    name: lengthenName(fields.name),
    supplier: fields.supplier && lengthenName(fields.supplier),
    packagePrice: String(Math.round(fields.packagePrice * 1234567)),
  }),
  adjustRecipe: fields => ({
    ...fields,
    name: lengthenName(fields.name),
    overheadPerBatch: '2500000',
  }),
};
