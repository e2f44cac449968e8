import notifee, {AlarmType, TriggerType} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Linking, Platform} from 'react-native';

import {REMINDER_CHANNEL} from './channel';
import {getPermissionStatus, requestPermission} from './permission';
import {createPressSubscriber} from './presses';

const ANDROID_ICON_COLOR = '#8F4E00';

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function getScheduledNotifications() {
  const entries = await notifee.getTriggerNotifications();
  return entries.map(({notification, trigger}) => ({
    id: notification.id,
    title: notification.data.title,
    body: notification.data.body,
    timestamp: trigger.timestamp,
    batchId: notification.data.batchId,
  }));
}

async function scheduleNotification({id, title, body, timestamp, batchId}) {
  await notifee.createChannel(REMINDER_CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: {batchId, title, body, timestamp: String(timestamp)},
      android: {
        channelId: REMINDER_CHANNEL.id,
        smallIcon: 'ic_notification',
        color: ANDROID_ICON_COLOR,
        // Without a press action, a tap does not open the app.
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // This inexact alarm fires in Doze mode and needs no permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Call while the bundle loads: Android delivers background events without a UI. */
export function createNotifications({crashReporter}) {
  return {
    getPermissionStatus,
    requestPermission,
    getScheduledNotifications,
    scheduleNotification,
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPress: createPressSubscriber(error =>
      crashReporter.reportError(error, 'notifications'),
    ),
    // notifee.openNotificationSettings does nothing on iOS.
    openSettings: () => Linking.openSettings(),
  };
}
