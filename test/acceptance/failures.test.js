import {
  expectText,
  launchApp,
  openBatchForm,
  openTab,
  press,
} from '../helpers/appDriver';
import {createFixture, listMaterialNames} from '../helpers/testDevice';

test('a database that cannot be opened shows an error, and a retry finds every record', async () => {
  const fixture = await createFixture();
  fixture.services.database.state.mode = 'failReads';
  await launchApp(fixture);
  expectText('Couldn’t open your records');
  fixture.services.database.state.mode = 'normal';
  await press('Try again');
  expectText('Soy container wax');
});

test('a database from a newer version asks for an update and is left untouched', async () => {
  const fixture = await createFixture();
  await fixture.services.database.executeBatch([
    {sql: 'UPDATE schemaVersion SET version = 99'},
  ]);
  await launchApp(fixture);
  expectText('Update Pourbook');
  expect(await listMaterialNames(fixture)).toHaveLength(4);
});

test('a list that fails to load can be retried', async () => {
  const fixture = await createFixture();
  await launchApp(fixture);
  fixture.services.database.state.mode = 'failReads';
  await openTab('Recipes');
  expectText('Couldn’t load your recipes');
  fixture.services.database.state.mode = 'normal';
  await press('Try again');
  expectText('Cedar amber jar');
});

test('a list shows its loading state', async () => {
  const fixture = await createFixture();
  await launchApp(fixture);
  fixture.services.database.state.mode = 'stallReads';
  await openTab('Batches');
  expectText('Loading your batches…');
});

describe('a render error', () => {
  async function crashScreen() {
    const fixture = await createFixture();
    const DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
    await launchApp({services: {...fixture.services, DatePicker}});
    await openBatchForm();
    console.error.mockImplementation(() => {});
    await press(/^Pour date/);
    console.error.mockClear();
    return fixture;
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
