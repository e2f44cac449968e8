import {screen} from '@testing-library/react-native';
import {
  chooseDate,
  chooseFromMenu,
  expectText,
  fillFields,
  getInput,
  launchApp,
  openBatch,
  openBatchForm,
  press,
  returnToForeground,
  runExternally,
} from '../helpers/appDriver';
import {addBatch, createFixture, listScheduled} from '../helpers/testDevice';

const DENIED_HINT = /^Notifications are off for Pourbook/;

async function launchBatchForm(notifications) {
  const fixture = await createFixture({state: {notifications}});
  await launchApp(fixture);
  await openBatchForm();
  return fixture;
}

const getToggle = name => screen.getByRole('switch', {name});

test('check 7: a cure date of tomorrow schedules 09:00 tomorrow, and deleting the batch removes it', async () => {
  const fixture = await launchBatchForm();
  await chooseDate('Cure date', '2027-01-12');
  await press('Cure reminder', 'switch');
  await press('Save batch');
  expect(
    listScheduled(fixture).map(({timestamp}) => new Date(timestamp)),
  ).toEqual([new Date(2027, 0, 12, 9)]);
  await chooseFromMenu('More actions', 'Delete batch');
  await press('Delete');
  expect(listScheduled(fixture)).toEqual([]);
});

test('check 8: denying notifications disables the toggles and shows the hint', async () => {
  await launchBatchForm({promptAnswer: 'denied'});
  await press('Cure reminder', 'switch');
  expect(getToggle('Cure reminder')).toBeDisabled();
  expect(getToggle('First test reminder')).toBeDisabled();
  expectText(DENIED_HINT);
});

test('permission is not requested until a toggle is switched on', async () => {
  const {services} = await launchBatchForm();
  await press('Save batch');
  expect(services.notifications.state.permission).toBe('undetermined');
});

test('the hint opens the system settings', async () => {
  const {services} = await launchBatchForm({permission: 'denied'});
  await press('Open settings');
  expect(services.notifications.state.wereSettingsOpened).toBe(true);
});

test('permission granted in the system settings enables the toggles on return', async () => {
  const {services} = await launchBatchForm({permission: 'denied'});
  services.notifications.state.permission = 'granted';
  await returnToForeground();
  expect(getToggle('Cure reminder')).toBeEnabled();
});

test('a scheduling failure says so and keeps the batch', async () => {
  await launchBatchForm({isFailing: true});
  await press('Cure reminder', 'switch');
  await press('Save batch');
  expectText(/^Batch saved, but its reminders/, '12 planned');
});

test('tapping a reminder opens its batch', async () => {
  const fixture = await createFixture();
  const batch = await addBatch(fixture, {plannedCount: 7});
  await launchApp(fixture);
  await runExternally(() =>
    fixture.services.notifications.pressNotification(batch.id),
  );
  expectText('7 planned');
});

test('tapping a reminder opens its batch from a cold start', async () => {
  const fixture = await createFixture();
  const batch = await addBatch(fixture, {plannedCount: 7});
  fixture.services.notifications.pressNotification(batch.id);
  await launchApp(fixture);
  expectText('7 planned');
});

test('tapping the reminder of a deleted batch says that it is gone', async () => {
  const fixture = await createFixture();
  fixture.services.notifications.pressNotification('deleted-batch');
  await launchApp(fixture);
  expectText('No longer here');
});

test('tapping a reminder keeps the input of an open form', async () => {
  const fixture = await createFixture();
  const batch = await addBatch(fixture);
  await launchApp(fixture);
  await openBatch();
  await press('Edit batch');
  await fillFields({Notes: 'Half written'});
  await runExternally(() =>
    fixture.services.notifications.pressNotification(batch.id),
  );
  await press('Back');
  expect(getInput('Notes')).toHaveDisplayValue('Half written');
});
