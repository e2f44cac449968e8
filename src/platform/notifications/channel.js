import {AndroidImportance} from '@notifee/react-native';

export const REMINDER_CHANNEL = {
  id: 'reminders',
  name: 'Cure and burn test reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
