import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { Unsubscribe } from '../types';

type PressListener = (billId: string) => void;

const listeners = new Set<PressListener>();
/** Presses that arrived while nothing was subscribed. */
const queuedBillIds: string[] = [];
/** Android reports one press both as an event and as the initial notification. */
const reportedPressKeys = new Set<string>();

function flushQueuedPresses(): void {
  if (listeners.size > 0) {
    for (const billId of queuedBillIds.splice(0)) {
      listeners.forEach(listener => listener(billId));
    }
  }
}

function reportPress({ id, data }: Notification): void {
  const pressKey = `${id}@${data?.fireAt}`;
  if (typeof data?.billId === 'string' && !reportedPressKeys.has(pressKey)) {
    reportedPressKeys.add(pressKey);
    queuedBillIds.push(data.billId);
    flushQueuedPresses();
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS && detail.notification) {
    reportPress(detail.notification);
  }
}

/**
 * Call once at the top level of an entry point. It also observes foreground events, because
 * Notifee drops those that have no observer and iOS reports a cold-start press as one.
 */
export function registerNotificationBackgroundHandler(): void {
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);
}

export function subscribeToPresses(listener: PressListener): Unsubscribe {
  listeners.add(listener);
  flushQueuedPresses();
  // Read on subscription, because a headless start runs the entry point before an activity exists.
  notifee.getInitialNotification().then(initialPress => {
    if (initialPress) {
      reportPress(initialPress.notification);
    }
  });
  return () => {
    listeners.delete(listener);
  };
}
