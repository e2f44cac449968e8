// Each scene is [name, data, steps]. `data` is fresh, empty, sample or free (the
// sample after a lapse). `steps` receives the driver of captureScreenshots.mjs.

const openMaterial = phone => phone.pressRow('Soy container wax');

async function openRecipe(phone, name = 'Cedar amber jar') {
  await phone.openTab('Recipes');
  await phone.pressRow(name);
}

async function editRecipe(phone, name) {
  await openRecipe(phone, name);
  await phone.press('Edit recipe');
}

async function openBatchForm(phone) {
  await openRecipe(phone);
  await phone.press('Save batch');
  await phone.waitForText('New batch');
}

async function openBatch(phone) {
  await phone.openTab('Batches');
  await phone.press(/Poured .* Testing/);
  await phone.waitForText('Burn tests');
}

async function openInsights(phone) {
  await phone.openTab('Batches');
  await phone.press('Margin insights');
}

const openSettings = phone => phone.openTab('Settings');
const openPaywall = phone => phone.press('Add material');

/** Returns steps that run each of `steps` in order. */
const chain =
  (...steps) =>
  async phone => {
    for (const step of steps) {
      await step(phone);
    }
  };
const press = (name, role) => phone => phone.press(name, role);
const fill = values => phone => phone.fill(values);
const openTab = name => phone => phone.openTab(name);
const scrollTo = text => phone => phone.scrollTo(text);
const setFake = (serviceName, changes) => phone =>
  phone.setFakeState(serviceName, changes);
const deleteFromMenu = phone => phone.chooseFromMenu('More actions', 'Delete');

/** The main screens, which are also captured with long names and with large text. */
export const MAIN_SCENES = [
  ['materials', 'sample', chain()],
  [
    'material-edit',
    'sample',
    chain(openMaterial, fill({'Package price': '52.00'})),
  ],
  [
    'material-edit-impact',
    'sample',
    chain(openMaterial, fill({Quantity: '9'}), scrollTo('Supplier (optional)')),
  ],
  ['material-delete', 'sample', chain(openMaterial, deleteFromMenu)],
  ['recipes', 'sample', openTab('Recipes')],
  ['recipe-edit', 'sample', editRecipe],
  ['recipe-edit-pricing', 'sample', chain(editRecipe, scrollTo('Add item'))],
  ['scale', 'sample', openRecipe],
  [
    'scale-formulas',
    'sample',
    chain(openRecipe, press('Show formula'), scrollTo('To pour')),
  ],
  [
    'scale-cost-formulas',
    'sample',
    chain(openRecipe, press('Show formula'), scrollTo('Materials with waste')),
  ],
  ['batch-new', 'sample', openBatchForm],
  ['batches', 'sample', openTab('Batches')],
  ['batch', 'sample', openBatch],
  ['batch-record', 'sample', chain(openBatch, scrollTo('Export CSV'))],
  ['burn-test', 'sample', chain(openBatch, press(/4 h · Full/))],
  ['insights', 'sample', openInsights],
  ['paywall', 'free', openPaywall],
  ['settings', 'sample', openSettings],
];

export const STATE_SCENES = [
  ['safety-notice', 'fresh', chain()],
  [
    'database-error',
    'sample',
    chain(setFake('database', {mode: 'failReads'}), phone =>
      phone.restartApp(),
    ),
  ],
  ['materials-empty', 'empty', chain()],
  [
    'materials-no-results',
    'sample',
    fill({'Search name or supplier': 'beeswax'}),
  ],
  ['materials-sort', 'sample', press('Sort materials')],
  ['materials-swipe', 'sample', phone => phone.swipeLeft('Coconut apricot')],
  ['materials-undo', 'sample', chain(press(/^Coconut/), deleteFromMenu)],
  ['materials-free', 'free', chain()],
  ['material-new', 'empty', press('Add material')],
  [
    'material-invalid',
    'empty',
    chain(
      press('Add material'),
      fill({'Package price': '1,250'}),
      press('Save material'),
    ),
  ],
  [
    'material-category',
    'empty',
    chain(press('Add material'), press('Category')),
  ],
  ['material-unit', 'empty', chain(press('Add material'), press('Unit'))],
  [
    'material-volume',
    'sample',
    chain(
      press('Add material'),
      press('Sold by volume?'),
      fill({Volume: '500', Density: '0.95'}),
    ),
  ],
  [
    'material-discard',
    'empty',
    chain(press('Add material'), fill({Name: 'Beeswax'}), press('Close')),
  ],
  [
    'material-save-failed',
    'sample',
    chain(
      openMaterial,
      setFake('database', {mode: 'failWrites'}),
      press('Save material'),
    ),
  ],
  ['material-read-only', 'free', press(/^Fig leaf/)],
  ['recipes-empty', 'empty', openTab('Recipes')],
  [
    'recipes-loading',
    'sample',
    chain(setFake('database', {mode: 'stallReads'}), openTab('Recipes')),
  ],
  [
    'recipes-error',
    'sample',
    chain(setFake('database', {mode: 'failReads'}), openTab('Recipes')),
  ],
  [
    'recipes-no-results',
    'sample',
    chain(openTab('Recipes'), fill({'Search recipes': 'vanilla'})),
  ],
  ['recipes-free', 'free', openTab('Recipes')],
  [
    'recipe-invalid',
    'empty',
    chain(openTab('Recipes'), press('Add recipe'), press('Save recipe')),
  ],
  ['recipe-locked', 'free', chain(editRecipe, scrollTo('Items per candle'))],
  [
    'recipe-margin-error',
    'sample',
    chain(
      editRecipe,
      fill({'Retail margin': '80', 'Payment fee': '25'}),
      scrollTo('Add item'),
    ),
  ],
  ['recipe-reorder', 'sample', chain(editRecipe, press('Reorder'))],
  ['recipe-missing', 'sample', phone => editRecipe(phone, 'Winter pine')],
  ['recipe-item', 'sample', chain(editRecipe, press(/^Cotton wick/))],
  ['picker', 'sample', chain(editRecipe, press('Add item'))],
  [
    'picker-empty',
    'empty',
    chain(openTab('Recipes'), press('Add recipe'), press('Wax: Choose')),
  ],
  ['scale-free', 'free', openRecipe],
  [
    'scale-invalid-count',
    'sample',
    chain(openRecipe, fill({Candles: '20000'})),
  ],
  ['scale-missing', 'sample', phone => openRecipe(phone, 'Winter pine')],
  [
    'batch-new-denied',
    'sample',
    chain(
      setFake('notifications', {permission: 'denied'}),
      setFake('imagePicker', {cameraStatus: 'denied'}),
      openBatchForm,
      press('Camera'),
      scrollTo('Reminders'),
    ),
  ],
  ['batches-empty', 'empty', openTab('Batches')],
  [
    'batches-filter-empty',
    'empty',
    chain(openTab('Batches'), press('Curing', 'radio')),
  ],
  ['batch-curing-free', 'free', chain(openTab('Batches'), press(/Curing ·/))],
  [
    'batch-edit',
    'sample',
    chain(openBatch, press('Edit batch'), scrollTo('Reminders')),
  ],
  ['batch-delete', 'sample', chain(openBatch, deleteFromMenu)],
  ['batch-photo', 'sample', chain(openBatch, press('View pour photo'))],
  [
    'batch-photo-missing',
    'sample',
    chain(
      setFake('syncTransport', {accountId: null}),
      phone => phone.deletePhotoFiles(),
      openBatch,
      scrollTo('Burn tests'),
    ),
  ],
  [
    'burn-test-invalid',
    'sample',
    chain(openBatch, press('Add burn test'), press('Save burn test')),
  ],
  [
    'export-progress',
    'sample',
    chain(
      openBatch,
      phone => phone.replaceMethod('pdfRenderer', 'renderPdf', 'stall'),
      press('Export PDF'),
    ),
  ],
  [
    'export-failed',
    'sample',
    chain(
      openBatch,
      phone => phone.replaceMethod('pdfRenderer', 'renderPdf', 'fail'),
      press('Export PDF'),
    ),
  ],
  [
    'render-error',
    'sample',
    chain(
      phone => phone.replaceMethod('clock', 'now', 'fail'),
      openRecipe,
      press('Save batch'),
    ),
  ],
  ['insights-locked', 'free', openInsights],
  [
    'insights-empty',
    'empty',
    chain(phone => phone.setPaidTier(true), openInsights),
  ],
  [
    'paywall-loading',
    'free',
    chain(setFake('billing', {mode: 'stall'}), openPaywall),
  ],
  [
    'paywall-unavailable',
    'free',
    chain(setFake('billing', {mode: 'offline'}), openPaywall),
  ],
  [
    'paywall-purchasing',
    'free',
    chain(
      openPaywall,
      press('Monthly', 'radio'),
      setFake('billing', {mode: 'stall'}),
      press('Subscribe'),
    ),
  ],
  [
    'paywall-cancelled',
    'free',
    chain(
      setFake('billing', {mode: 'cancel'}),
      openPaywall,
      press('Subscribe'),
    ),
  ],
  [
    'paywall-failed',
    'free',
    chain(setFake('billing', {mode: 'fail'}), openPaywall, press('Subscribe')),
  ],
  ['paywall-nothing-to-restore', 'free', chain(openPaywall, press('Restore'))],
  [
    'settings-no-account',
    'free',
    chain(setFake('syncTransport', {accountId: null}), openSettings),
  ],
  [
    'settings-pending',
    'sample',
    chain(
      setFake('syncTransport', {mode: 'unreachable'}),
      openSettings,
      press('oz', 'radio'),
    ),
  ],
  [
    'settings-syncing',
    'sample',
    chain(setFake('syncTransport', {delayMs: 60000}), openSettings),
  ],
  [
    'settings-sync-off',
    'sample',
    chain(openSettings, press('Sync with', 'switch')),
  ],
  ['settings-delete', 'sample', chain(openSettings, press('Delete all data'))],
  ['currency', 'sample', chain(openSettings, press('Currency'))],
  [
    'currency-no-results',
    'sample',
    chain(
      openSettings,
      press('Currency'),
      fill({'Search code, name or country': 'doubloon'}),
    ),
  ],
];
