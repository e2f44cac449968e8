/**
 * @jest-environment ./test/helpers/timeZoneEnvironment.js
 */
/* global setTimeZone */
import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
} from '../../src/domain/dates';
import {readAllRows} from '../helpers/syncHelpers';
import {
  addBatch,
  createFixture,
  listScheduled,
  startApplication,
  TODAY,
} from '../helpers/testDevice';

const createAllowedFixture = () =>
  createFixture({state: {notifications: {permission: 'granted'}}});
const addRemindedBatch = (fixture, cureDate, overrides) =>
  addBatch(fixture, {cureDate, hasCureReminder: true, ...overrides});
const listTimes = fixture =>
  listScheduled(fixture).map(({timestamp}) =>
    new Date(timestamp).toISOString(),
  );

// Each zone has the first day of a new UTC offset, and 09:00 on that day in UTC.
describe.each([
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T16:00:00.000Z'],
  ['America/Santiago', '2027-09-05', '2027-09-05T12:00:00.000Z'],
  ['Europe/Berlin', '2027-10-31', '2027-10-31T08:00:00.000Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T21:00:00.000Z'],
])('in %s', (timeZone, transitionDate, expectedTime) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a reminder across a daylight saving change is at 09:00 local time', async () => {
    const fixture = await createAllowedFixture();
    await addRemindedBatch(fixture, transitionDate);
    expect(listTimes(fixture)).toEqual([expectedTime]);
  });

  test('day arithmetic ignores a daylight saving change', () => {
    const dayBefore = addCalendarDays(transitionDate, -1);
    expect(countDaysBetween(dayBefore, addCalendarDays(dayBefore, 14))).toBe(
      14,
    );
    expect(addCalendarDays(dayBefore, 1)).toBe(transitionDate);
  });

  test.each(['00:10', '23:50'])(
    'the calendar date at %s is the local one',
    time => {
      expect(toCalendarDate(new Date(`${TODAY}T${time}:00`))).toBe(TODAY);
    },
  );

  test.each([
    ['08:59', 1],
    ['09:01', 0],
  ])(
    'at %s, a reminder for today schedules %i',
    async (time, expectedCount) => {
      const fixture = await createAllowedFixture();
      fixture.services.clock.setTime(new Date(`${TODAY}T${time}:00`));
      await addRemindedBatch(fixture, TODAY);
      expect(listScheduled(fixture)).toHaveLength(expectedCount);
    },
  );
});

describe('reconciling', () => {
  beforeEach(() => setTimeZone('UTC'));

  test('moves a reminder to 09:00 in a new time zone', async () => {
    const fixture = await createAllowedFixture();
    await addRemindedBatch(fixture, '2027-01-20');
    setTimeZone('Asia/Tokyo');
    await fixture.app.reminders.reconcileReminders();
    expect(listTimes(fixture)).toEqual(['2027-01-20T00:00:00.000Z']);
  });

  test('moves a reminder when its date changes', async () => {
    const fixture = await createAllowedFixture();
    const {id} = await addRemindedBatch(fixture, '2027-01-20');
    await fixture.app.batches.updateBatch({
      id,
      changes: {cureDate: '2027-01-22'},
    });
    expect(listTimes(fixture)).toEqual(['2027-01-22T09:00:00.000Z']);
  });

  test('cancels the reminders of a complete batch', async () => {
    const fixture = await createAllowedFixture();
    const {id} = await addRemindedBatch(fixture, '2027-01-20', {
      hasTestReminder: true,
    });
    expect(listScheduled(fixture)).toHaveLength(2);
    await fixture.app.batches.setBatchComplete({id, isComplete: true});
    expect(listScheduled(fixture)).toEqual([]);
  });

  test('schedules only the earliest 25', async () => {
    const fixture = await createAllowedFixture();
    for (let dayCount = 30; dayCount > 0; dayCount--) {
      await addRemindedBatch(fixture, addCalendarDays(TODAY, dayCount));
    }
    const times = listTimes(fixture).sort();
    expect([times.length, times.at(-1)]).toEqual([
      25,
      '2027-02-05T09:00:00.000Z',
    ]);
  });

  test('schedules listed reminders again after a launch', async () => {
    const fixture = await createAllowedFixture();
    await addRemindedBatch(fixture, '2027-01-20');
    const scheduleNotification = jest.spyOn(
      fixture.services.notifications,
      'scheduleNotification',
    );
    const {reminders} = await startApplication(fixture.services);
    await reminders.reconcileReminders();
    await reminders.reconcileReminders();
    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });

  test('writes no batch', async () => {
    const fixture = await createAllowedFixture();
    await addRemindedBatch(fixture, '2027-01-20');
    const rows = await readAllRows(fixture);
    fixture.services.clock.advanceDays(30);
    await fixture.app.reminders.reconcileReminders();
    expect(await readAllRows(fixture)).toEqual(rows);
  });
});
