// Content columns are nullable because "Delete all data" leaves tombstones
// without contents. There is no foreign key or UNIQUE name: synced records may
// arrive before their parent or with a duplicate name.
const COMMON_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  createdAt TEXT,
  updatedAt TEXT NOT NULL,
  writeId TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  isPending INTEGER NOT NULL`;

export const CREATE_TABLES = [
  'CREATE TABLE schemaVersion (version INTEGER NOT NULL)',
  'INSERT INTO schemaVersion (version) VALUES (0)',

  `CREATE TABLE materials (${COMMON_COLUMNS},
    name TEXT, category TEXT, packagePrice TEXT, packageQty TEXT, unit TEXT,
    supplier TEXT, nameKey TEXT, searchKey TEXT, sortKey TEXT)`,
  'CREATE INDEX materialsByName ON materials (nameKey)',
  'CREATE INDEX materialsByAge ON materials (createdAt, id) WHERE deleted = 0',
  'CREATE INDEX materialsPending ON materials (id) WHERE isPending = 1',

  `CREATE TABLE recipes (${COMMON_COLUMNS},
    name TEXT, waxMaterialId TEXT, fragranceMaterialId TEXT, fillWeightG TEXT,
    fragranceLoadPct TEXT, wastePct TEXT, laborMinutes TEXT, laborRatePerHour TEXT,
    overheadPerBatch TEXT, feePct TEXT, feeFixed TEXT, retailMarginPct TEXT,
    wholesaleMarginPct TEXT, itemIds TEXT, itemCopies TEXT, revisionId TEXT,
    nameKey TEXT, searchKey TEXT, sortKey TEXT)`,
  'CREATE INDEX recipesByName ON recipes (nameKey)',
  'CREATE INDEX recipesByAge ON recipes (createdAt, id) WHERE deleted = 0',
  'CREATE INDEX recipesPending ON recipes (id) WHERE isPending = 1',

  `CREATE TABLE recipeItems (${COMMON_COLUMNS},
    recipeId TEXT, materialId TEXT, qtyPerCandle TEXT, baseUnit TEXT,
    position INTEGER, revisionId TEXT)`,
  'CREATE INDEX recipeItemsByRecipe ON recipeItems (recipeId)',
  'CREATE INDEX recipeItemsByMaterial ON recipeItems (materialId)',
  'CREATE INDEX recipeItemsPending ON recipeItems (id) WHERE isPending = 1',

  // snapshot is last, so that reading any other column skips its overflow pages.
  `CREATE TABLE batches (${COMMON_COLUMNS},
    recipeId TEXT, plannedCount INTEGER, actualYield INTEGER, wasteG TEXT,
    pourDate TEXT, cureDate TEXT, firstTestDate TEXT, photoUri TEXT, status TEXT,
    statusBeforeComplete TEXT, cureReminderId TEXT, testReminderId TEXT,
    recipeName TEXT, currency TEXT, waxG TEXT, fragranceG TEXT, itemsCost TEXT,
    materialsCost TEXT, laborCost TEXT, overheadCost TEXT, totalCost TEXT,
    unitCost TEXT, retailPrice TEXT, retailFees TEXT, targetMarginPct TEXT,
    wholesalePrice TEXT, notes TEXT, snapshot TEXT)`,
  'CREATE INDEX batchesByDate ON batches (pourDate, createdAt, id) WHERE deleted = 0',
  'CREATE INDEX batchesByStatus ON batches (status, pourDate, createdAt, id) WHERE deleted = 0',
  `CREATE INDEX batchesOpen ON batches (pourDate, createdAt, id)
    WHERE deleted = 0 AND status <> 'complete'`,
  'CREATE INDEX batchesByRecipe ON batches (recipeId, pourDate, createdAt)',
  'CREATE INDEX batchesByCureDate ON batches (cureDate)',
  'CREATE INDEX batchesByTestDate ON batches (firstTestDate)',
  'CREATE INDEX batchesByPhoto ON batches (photoUri)',
  'CREATE INDEX batchesPending ON batches (id) WHERE isPending = 1',

  `CREATE TABLE burnTests (${COMMON_COLUMNS},
    batchId TEXT, testedAt TEXT, elapsedMin INTEGER, meltPool TEXT,
    meltPoolDepthMm TEXT, flame TEXT, hotThrow INTEGER, soot TEXT, photoUri TEXT,
    notes TEXT)`,
  'CREATE INDEX burnTestsByBatch ON burnTests (batchId, deleted)',
  'CREATE INDEX burnTestsByPhoto ON burnTests (photoUri)',
  'CREATE INDEX burnTestsPending ON burnTests (id) WHERE isPending = 1',

  `CREATE TABLE photos (
    photoUri TEXT PRIMARY KEY NOT NULL, state TEXT NOT NULL, unreferencedSince TEXT)`,
  'CREATE INDEX photosByState ON photos (state)',

  `CREATE TABLE syncState (
    accountId TEXT, cursor TEXT, erasureAccountId TEXT, erasureRequestedAt TEXT,
    erasureCutoff TEXT)`,
  'INSERT INTO syncState (accountId) VALUES (NULL)',
];
