import {setHours} from 'date-fns/setHours';
import {addCalendarDays, parseCalendarDate, toCalendarDate} from './dates';
import {compareText} from './text';

const REMINDER_HOUR = 9;

// Both platforms cap pending notifications; the lowest reported cap is 26.
export const MAX_SCHEDULED_REMINDERS = 25;

const REMINDER_TEXTS = {
  cure: {title: 'Your candles have cured', action: 'has finished curing'},
  test: {
    title: 'Time for a burn test',
    action: 'is due for its first burn test',
  },
};

export function getReminderId(batchId, reminderType) {
  return `${batchId}:${reminderType}`;
}

/** Returns 09:00 local time on `calendarDate`, in epoch milliseconds. */
export function getReminderTimestamp(calendarDate) {
  return setHours(parseCalendarDate(calendarDate), REMINDER_HOUR).getTime();
}

/** Returns the first calendar date whose reminder time is after `now`. */
export function getEarliestReminderDate(now) {
  const today = toCalendarDate(now);
  return getReminderTimestamp(today) > now.getTime()
    ? today
    : addCalendarDays(today, 1);
}

/** Turns `{batchId, recipeName, reminderType, date}` requests into the earliest notifications. */
export function planNotifications(requests) {
  return requests
    .map(({batchId, recipeName, reminderType, date}) => ({
      id: getReminderId(batchId, reminderType),
      title: REMINDER_TEXTS[reminderType].title,
      body: `${recipeName} ${REMINDER_TEXTS[reminderType].action}.`,
      timestamp: getReminderTimestamp(date),
      batchId,
    }))
    .sort(
      (left, right) =>
        left.timestamp - right.timestamp || compareText(left.id, right.id),
    )
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
