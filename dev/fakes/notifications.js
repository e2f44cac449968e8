import {createEmitter} from './emitter';

/** `state.promptAnswer` is what the maker answers when permission is first requested. */
export function createFakeNotifications({clock, state = {}}) {
  Object.assign(state, {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: {},
    ...state,
  });
  const presses = createEmitter();
  let launchBatchId = null;

  return {
    state,
    getPermissionStatus: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    getScheduledNotifications: async () => Object.values(state.scheduled),
    async scheduleNotification(notification) {
      if (state.isFailing || notification.timestamp <= clock.now().getTime()) {
        throw new Error(
          `Cannot schedule a notification at timestamp ${notification.timestamp}`,
        );
      }
      state.scheduled[notification.id] = notification;
    },
    async cancelNotification(id) {
      delete state.scheduled[id];
    },
    async cancelAllNotifications() {
      state.scheduled = {};
    },
    subscribeToPress(listener) {
      if (launchBatchId) {
        listener(launchBatchId);
        launchBatchId = null;
      }
      return presses.subscribe(listener);
    },
    async openSettings() {
      state.wereSettingsOpened = true;
    },
    /** With no listener yet, the press is the one that launches the app. */
    pressNotification(batchId) {
      launchBatchId = presses.hasListeners() ? null : batchId;
      presses.emit(batchId);
    },
  };
}
