import pLimit from 'p-limit';
import {selectReminderRequests} from '../database/queries/batches';
import {indexById} from '../domain/objects';
import {
  getEarliestReminderDate,
  MAX_SCHEDULED_REMINDERS,
  planNotifications,
} from '../domain/reminders';

export function createReminderService({
  database,
  notifications,
  clock,
  reportError,
  onPermissionChange,
}) {
  const runExclusive = pLimit(1);
  // An Android force-stop drops the alarms of notifications that are still listed
  // as scheduled, so the list is trusted only after one full pass since launch.
  let isListTrusted = false;

  async function updateSchedule() {
    const permission = await notifications.getPermissionStatus();
    onPermissionChange(permission);
    const earliestDate = getEarliestReminderDate(clock.now());
    const requests = await selectReminderRequests(
      database,
      earliestDate,
      MAX_SCHEDULED_REMINDERS,
    );
    const expected = indexById(
      permission === 'granted' ? planNotifications(requests) : [],
    );
    const scheduled = indexById(
      await notifications.getScheduledNotifications(),
    );
    for (const id of scheduled.keys()) {
      if (!expected.has(id)) {
        await notifications.cancelNotification(id);
      }
    }
    for (const notification of expected.values()) {
      const isScheduled =
        scheduled.get(notification.id)?.timestamp === notification.timestamp;
      if (!isScheduled || !isListTrusted) {
        await notifications.scheduleNotification(notification);
      }
    }
    isListTrusted = true;
  }

  /** Makes the scheduled notifications match the stored batches. Returns false on failure. */
  async function reconcileReminders() {
    try {
      await runExclusive(updateSchedule);
      return true;
    } catch (error) {
      reportError(error, 'reminders');
      return false;
    }
  }

  async function requestPermission() {
    const permission = await notifications.requestPermission();
    await reconcileReminders();
    return permission;
  }

  return {
    reconcileReminders,
    requestPermission,
    clearReminders: () =>
      runExclusive(() => notifications.cancelAllNotifications()),
  };
}
