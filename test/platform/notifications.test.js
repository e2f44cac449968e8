import notifee from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {createNotifications} from '../../src/platform/notifications';

const mockDeviceStorage = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async key => mockDeviceStorage.get(key) ?? null,
    setItem: async (key, value) => mockDeviceStorage.set(key, value),
  }),
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AndroidImportance: {DEFAULT: 3},
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0},
  EventType: {PRESS: 1},
  TriggerType: {TIMESTAMP: 0},
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const AUTHORIZATION = {
  notDetermined: -1,
  denied: 0,
  authorized: 1,
  provisional: 2,
};
const EVENT = {dismissed: 0, press: 1, delivered: 3};
const REMINDER = {
  id: 'batch-1:cure',
  title: 'Fig & <Cedar> has cured',
  body: 'Ready to test',
  timestamp: 1900000000000,
  batchId: 'batch-1',
};
const isAndroid = Platform.OS === 'android';
const crashReporter = {reportError: jest.fn()};
let notifications;

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
}

function setPlatformVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockDeviceStorage.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications({crashReporter});
});

describe('permission', () => {
  test.each([
    ['notDetermined', 'undetermined'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ])('%s maps to %s', async (authorization, expectedStatus) => {
    setAuthorizationStatus(AUTHORIZATION[authorization]);

    await expect(notifications.getPermissionStatus()).resolves.toBe(
      expectedStatus,
    );
  });

  test('a denial before any request is undetermined only on Android 13 and later', async () => {
    setPlatformVersion(33);
    setAuthorizationStatus(AUTHORIZATION.denied);

    await expect(notifications.getPermissionStatus()).resolves.toBe(
      isAndroid ? 'undetermined' : 'denied',
    );
  });

  test('a denial is final on Android 12, which has no request dialog', async () => {
    setPlatformVersion(32);
    setAuthorizationStatus(AUTHORIZATION.denied);

    await expect(notifications.getPermissionStatus()).resolves.toBe('denied');
  });

  test('a refused request stays denied after a restart', async () => {
    setPlatformVersion(33);
    setAuthorizationStatus(AUTHORIZATION.denied);

    await expect(notifications.requestPermission()).resolves.toBe('denied');
    await expect(
      createNotifications({crashReporter}).getPermissionStatus(),
    ).resolves.toBe('denied');
  });

  test('an accepted request is granted', async () => {
    notifee.requestPermission.mockImplementation(async () =>
      setAuthorizationStatus(AUTHORIZATION.authorized),
    );

    await expect(notifications.requestPermission()).resolves.toBe('granted');
  });

  test('a blocked reminder channel is denied', async () => {
    setAuthorizationStatus(AUTHORIZATION.authorized);
    notifee.isChannelBlocked.mockImplementation(async id => id === 'reminders');

    await expect(notifications.getPermissionStatus()).resolves.toBe('denied');
  });

  test("openSettings opens the app's system settings", async () => {
    await notifications.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  async function scheduleReminder() {
    await notifications.scheduleNotification(REMINDER);
    const [notification, trigger] =
      notifee.createTriggerNotification.mock.calls[0];
    return {notification, trigger};
  }

  test('uses an inexact alarm at the timestamp', async () => {
    const {trigger} = await scheduleReminder();

    expect(trigger).toEqual({
      type: 0,
      timestamp: REMINDER.timestamp,
      alarmManager: {type: 1},
    });
  });

  test('posts to the channel that it creates', async () => {
    const {notification} = await scheduleReminder();

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: notification.android.channelId}),
    );
  });

  test('sets the press action that opens the app on Android', async () => {
    const {notification} = await scheduleReminder();

    expect(notification.android.pressAction).toEqual({id: 'default'});
  });

  test('escapes text only on Android, where it is parsed as HTML', async () => {
    const {notification} = await scheduleReminder();

    expect(notification.title).toBe(
      isAndroid ? 'Fig &amp; &lt;Cedar&gt; has cured' : REMINDER.title,
    );
  });

  test('lists a notification as it was scheduled', async () => {
    notifee.getTriggerNotifications.mockResolvedValue([
      await scheduleReminder(),
    ]);

    await expect(notifications.getScheduledNotifications()).resolves.toEqual([
      REMINDER,
    ]);
  });

  test("turns notifee's synchronous validation error into a rejection", async () => {
    notifee.createTriggerNotification.mockImplementation(() => {
      throw new Error("'trigger.timestamp' date must be in the future.");
    });

    await expect(notifications.scheduleNotification(REMINDER)).rejects.toThrow(
      'must be in the future',
    );
  });

  test('cancelNotification leaves a displayed notification in place', async () => {
    await notifications.cancelNotification(REMINDER.id);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(REMINDER.id);
  });

  test('cancelAllNotifications passes no id filter', async () => {
    await notifications.cancelAllNotifications();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('taps', () => {
  const notification = {
    id: REMINDER.id,
    data: {batchId: 'batch-1', timestamp: '1900000000000'},
  };
  const listener = jest.fn();

  function emitEvent(register, type, eventNotification = notification) {
    return register.mock.calls[0][0]({
      type,
      detail: {notification: eventNotification},
    });
  }

  async function subscribe() {
    const unsubscribe = notifications.subscribeToPress(listener);
    await new Promise(resolve => setTimeout(resolve));
    return unsubscribe;
  }

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap from %s',
    async method => {
      await subscribe();

      await emitEvent(notifee[method], EVENT.press);

      expect(listener.mock.calls).toEqual([['batch-1']]);
    },
  );

  test('reports the tap that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification});

    await subscribe();

    expect(listener.mock.calls).toEqual([['batch-1']]);
  });

  test('holds a tap until there is a subscriber', async () => {
    await emitEvent(notifee.onBackgroundEvent, EVENT.press);

    await subscribe();

    expect(listener.mock.calls).toEqual([['batch-1']]);
  });

  test('reports once a tap that is both an event and the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification});
    await subscribe();

    await emitEvent(notifee.onForegroundEvent, EVENT.press);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a tap on a reminder that was rescheduled under the same id', async () => {
    await subscribe();

    await emitEvent(notifee.onForegroundEvent, EVENT.press);
    await emitEvent(notifee.onForegroundEvent, EVENT.press, {
      ...notification,
      data: {...notification.data, timestamp: '1900086400000'},
    });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test.each(['dismissed', 'delivered'])('ignores a %s event', async type => {
    await subscribe();

    await emitEvent(notifee.onForegroundEvent, EVENT[type]);

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops after unsubscribing', async () => {
    const unsubscribe = await subscribe();

    unsubscribe();
    await emitEvent(notifee.onForegroundEvent, EVENT.press);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a failure to read the initial notification', async () => {
    const error = new Error('native failure');
    notifee.getInitialNotification.mockRejectedValue(error);

    await subscribe();

    expect(crashReporter.reportError).toHaveBeenCalledWith(
      error,
      'notifications',
    );
  });
});
