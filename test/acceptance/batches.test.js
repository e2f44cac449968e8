import {fireEvent, screen} from '@testing-library/react-native';
import {SectionList} from 'react-native';
import {addCalendarDays} from '../../src/domain/dates';
import {
  advanceTime,
  chooseChip,
  chooseDate,
  chooseFromMenu,
  expectNoText,
  expectScreen,
  expectText,
  fillFields,
  getInput,
  launchApp,
  openBatch,
  openBatchForm,
  openTab,
  press,
  pressText,
  runExternally,
  scrollToEnd,
  swipeToDelete,
} from '../helpers/appDriver';
import {
  addBatch,
  addBurnTest,
  addPhoto,
  createFixture,
  getBatch,
  PHOTO_BASE64,
  TODAY,
} from '../helpers/testDevice';

async function launchBatchForm() {
  const fixture = await createFixture();
  await launchApp(fixture);
  await openBatchForm();
  return fixture;
}

async function launchBatch(overrides, prepare = () => {}) {
  const fixture = await createFixture();
  const batch = await addBatch(fixture, overrides);
  await prepare(fixture, batch);
  await launchApp(fixture);
  await openBatch();
  return {...fixture, batch};
}

async function fillBurnTest(hotThrow = '4') {
  await press('Add burn test');
  await fillFields({'Burn time': '240'});
  for (const choice of ['Full', 'Steady', hotThrow, 'Light']) {
    await chooseChip(choice);
  }
}

describe('batch form', () => {
  test('check 6: a saved batch keeps its unit cost when the wax price rises', async () => {
    await launchBatchForm();
    await press('Save batch');
    await press('Back');
    await openTab('Materials');
    await pressText('Soy container wax');
    await fillFields({'Package price': '90'});
    await press('Save material');
    await openBatch();
    expectText(/^Cost per candle, as saved$/, '$5.87', '$6.74', 'was $5.87');
  });

  test('a changed planned count is recalculated before it freezes', async () => {
    await launchBatchForm();
    await fillFields({'Planned count': '24'});
    expectText('$4.87');
    await press('Save batch');
    expectText('24 planned', '$4.87');
  });

  test('the default dates follow a changed pour date', async () => {
    await launchBatchForm();
    await chooseDate('Pour date', '2027-01-05');
    expect(
      screen.getByRole('button', {name: 'First test: Jan 19, 2027'}),
    ).toBeOnTheScreen();
  });

  test('refuses a pour date after the cure date', async () => {
    await launchBatch();
    await press('Edit batch');
    await chooseDate('Pour date', '2027-02-01');
    await press('Save batch');
    expectText('The cure date can’t be before the pour date');
  });

  test('a failure to store a photo says so and keeps the input', async () => {
    const {services} = await launchBatchForm();
    jest
      .spyOn(services.fileSystem, 'moveFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await fillFields({Notes: 'Poured at 57 °C'});
    await press('Camera');
    expectText(/^Couldn’t add that photo/);
    expect(getInput('Notes')).toHaveDisplayValue('Poured at 57 °C');
  });

  test.each(['denied', 'unavailable'])(
    'offers the library when the camera is %s',
    async cameraStatus => {
      const {services} = await launchBatchForm();
      services.imagePicker.state.cameraStatus = cameraStatus;
      await press('Camera');
      await press('Choose from library');
      expect(
        screen.getByRole('button', {name: 'View pour photo'}),
      ).toBeOnTheScreen();
    },
  );
});

describe('batch detail', () => {
  test('check 9: a burn test moves a curing batch to testing and is listed with its photo', async () => {
    await launchBatch();
    await fillBurnTest();
    await press('Camera');
    await press('Save burn test');
    expectText('4 h · Full melt pool');
    expect(screen.getByLabelText('Test photo').props.source.uri).toContain(
      PHOTO_BASE64,
    );
    await press('Back');
    await chooseChip('Testing');
    expectText('Cedar amber jar');
  });

  test('a hot throw of 0 is saved', async () => {
    await launchBatch();
    await fillBurnTest('0');
    await press('Save burn test');
    expectText('0/5');
  });

  test('a burn test needs every observation', async () => {
    await launchBatch();
    await press('Add burn test');
    await press('Save burn test');
    expectText(
      'Enter the burn time',
      'Choose how the melt pool looked',
      'Rate the hot throw from 0 to 5',
    );
  });

  test('a burn test’s date and time can be changed', async () => {
    const {app, batch} = await launchBatch({}, addBurnTest);
    await pressText('4 h · Full melt pool');
    await chooseDate('Date', '2027-01-20');
    await chooseDate('Time', '18:30', 'time');
    await press('Save burn test');
    const {burnTests} = await app.batches.getBatchDetail(batch.id);
    expect(new Date(burnTests[0].testedAt)).toEqual(
      new Date(2027, 0, 20, 18, 30),
    );
  });

  test('Undo brings back a deleted burn test', async () => {
    await launchBatch({}, addBurnTest);
    await swipeToDelete('burn test of Jan 11');
    expectText(/^No burn tests yet/);
    await press('Undo');
    expectText('4 h · Full melt pool');
  });

  test('a recorded yield shows the actual cost beside the planned one', async () => {
    await launchBatch();
    await press('Edit batch');
    await fillFields({'Actual yield': '11'});
    await press('Save batch');
    expectText(
      'Planned cost per candle',
      '$5.87',
      /With 11 candles, each one cost \$6\.40\..*56\.8%/s,
    );
  });

  test('reopening a complete batch returns it to curing', async () => {
    const fixture = await launchBatch();
    await press('Mark complete');
    await press('Reopen batch');
    expect((await getBatch(fixture, fixture.batch)).status).toBe('curing');
  });

  test('Pour again scales the recipe to the same count', async () => {
    await launchBatch({plannedCount: 30});
    await pressText('Pour again');
    expect(getInput('Candles')).toHaveDisplayValue('30');
  });

  test('Pour again is not offered once the recipe is deleted', async () => {
    await launchBatch({}, ({app, recipe}) =>
      app.recipes.deleteRecipe(recipe.id),
    );
    expectText('$5.87');
    expectNoText('Pour again');
  });

  test('today’s price is hidden once a material is deleted', async () => {
    await launchBatch({}, ({app, library}) =>
      app.materials.deleteMaterial(library.jar.id),
    );
    expectNoText('At today’s prices');
  });

  test('deleting asks first', async () => {
    await launchBatch();
    await chooseFromMenu('More actions', 'Delete batch');
    await press('Cancel');
    expectScreen('Cedar amber jar');
  });

  describe('with a photo', () => {
    const attachPhoto = async (fixture, {id}) =>
      fixture.app.batches.updateBatch({
        id,
        changes: {photoUri: await addPhoto(fixture)},
      });

    test('opens it full screen', async () => {
      await launchBatch({}, attachPhoto);
      await press('View pour photo');
      expectScreen('Pour photo');
    });

    test('fetches a missing file from the cloud again', async () => {
      const {services} = await launchBatch({}, attachPhoto);
      await services.fileSystem.deletePath('/documents');
      fireEvent(screen.getByLabelText('Pour photo'), 'error');
      expectText('This photo isn’t on this device.');
      await advanceTime();
      expect(screen.getByLabelText('Pour photo').props.source.uri).toContain(
        PHOTO_BASE64,
      );
    });
  });
});

describe('batch list', () => {
  test('a batch leaves the Curing filter on its cure date', async () => {
    const {services} = await launchBatch();
    await press('Back');
    await chooseChip('Curing');
    expectText('Curing · 14 days left');
    await runExternally(() => services.clock.advanceDays(14));
    expectText('Nothing is curing');
  });

  test('loads earlier batches at the end of the list', async () => {
    const fixture = await createFixture();
    for (let dayCount = 0; dayCount < 35; dayCount++) {
      await addBatch(fixture, {pourDate: addCalendarDays(TODAY, -dayCount)});
    }
    await launchApp(fixture);
    await openTab('Batches');
    const getList = () => screen.UNSAFE_getAllByType(SectionList).at(-1);
    const countBatches = () =>
      getList().props.sections.flatMap(section => section.data).length;
    expect(countBatches()).toBe(30);
    await scrollToEnd(getList());
    expect(countBatches()).toBe(35);
  });
});
