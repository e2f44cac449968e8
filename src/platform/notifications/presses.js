import notifee, {EventType} from '@notifee/react-native';

/**
 * Merges notifee's three sources of taps, which overlap: foreground events,
 * background events and the notification that launched the app. Taps that
 * arrive while nothing is subscribed are delivered to the next subscriber.
 */
export function createPressSubscriber(onError) {
  const listeners = new Set();
  const handledKeys = new Set();
  const pendingBatchIds = [];

  function deliverPendingPresses() {
    while (listeners.size > 0 && pendingBatchIds.length > 0) {
      const batchId = pendingBatchIds.shift();
      listeners.forEach(listener => listener(batchId));
    }
  }

  function handlePress({id, data}) {
    // A tap removes the notification, and a rescheduled one has a new timestamp.
    const key = `${id}@${data.timestamp}`;
    if (!handledKeys.has(key)) {
      handledKeys.add(key);
      pendingBatchIds.push(data.batchId);
      deliverPendingPresses();
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function handleInitialNotification() {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      handlePress(initialNotification.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPress(listener) {
    listeners.add(listener);
    deliverPendingPresses();
    handleInitialNotification().catch(onError);
    return () => {
      listeners.delete(listener);
    };
  };
}
