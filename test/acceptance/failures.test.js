import {
  expectText,
  launchApp,
  openBatchForm,
  openTab,
  press,
} from '../helpers/appDriver';
import {createStudio, listMaterialNames} from '../helpers/testDevice';

test('a database that cannot be opened shows an error, and a retry finds every record', async () => {
  const studio = await createStudio();
  studio.services.database.state.mode = 'failReads';
  await launchApp(studio);
  expectText('Couldn’t open your records');
  studio.services.database.state.mode = 'normal';
  await press('Try again');
  expectText('Soy container wax');
});

test('a database from a newer version asks for an update and is left untouched', async () => {
  const studio = await createStudio();
  await studio.services.database.executeBatch([
    {sql: 'UPDATE schemaVersion SET version = 99'},
  ]);
  await launchApp(studio);
  expectText('Update Pourbook');
  expect(await listMaterialNames(studio)).toHaveLength(4);
});

test('a list that fails to load can be retried', async () => {
  const studio = await createStudio();
  await launchApp(studio);
  studio.services.database.state.mode = 'failReads';
  await openTab('Recipes');
  expectText('Couldn’t load your recipes');
  studio.services.database.state.mode = 'normal';
  await press('Try again');
  expectText('Cedar amber jar');
});

test('a list shows its loading state', async () => {
  const studio = await createStudio();
  await launchApp(studio);
  studio.services.database.state.mode = 'stallReads';
  await openTab('Batches');
  expectText('Loading your batches…');
});

describe('a render error', () => {
  async function crashScreen() {
    const studio = await createStudio();
    const DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
    await launchApp({services: {...studio.services, DatePicker}});
    await openBatchForm();
    console.error.mockImplementation(() => {});
    await press(/^Pour date/);
    console.error.mockClear();
    return studio;
  }

  test('shows the error screen, whose retry reopens the app', async () => {
    await crashScreen();
    expectText('Something went wrong');
    await press('Try again');
    expectText('Soy container wax');
  });

  test('is reported', async () => {
    const {services} = await crashScreen();
    expect(services.crashReporter.reports).toMatchObject([{context: 'render'}]);
  });
});
