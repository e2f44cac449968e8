import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {REMINDER_CHANNEL} from './channel';

const ANDROID_13_API_LEVEL = 33;
const REQUESTED_KEY = 'notificationPermissionRequested';

// The device backup excludes this instance, so a new phone asks again.
const deviceStorage = createAsyncStorage('device');

/** Android 13 and later report DENIED until the first request is granted. */
async function isAwaitingFirstRequest() {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    (await deviceStorage.getItem(REQUESTED_KEY)) === null
  );
}

export async function getPermissionStatus() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return (await isAwaitingFirstRequest()) ? 'undetermined' : 'denied';
  }
  const isChannelBlocked = await notifee.isChannelBlocked(REMINDER_CHANNEL.id);
  return isChannelBlocked ? 'denied' : 'granted';
}

export async function requestPermission() {
  await notifee.requestPermission({badge: false, carPlay: false});
  await deviceStorage.setItem(REQUESTED_KEY, 'true');
  return getPermissionStatus();
}
