jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const RENT_NOTIFICATION = { id: 'rent-due', data: { billId: 'rent', fireAt: '1000' } };

/** Loads the module as a new process does. `initialPress` is the press that launched the app. */
function loadPressModule(initialPress = null) {
  jest.resetModules();
  const { default: notifee, EventType } = require('@notifee/react-native');
  const pressModule = require('./notificationPresses');
  notifee.getInitialNotification.mockResolvedValue(initialPress);
  pressModule.registerNotificationBackgroundHandler();

  function createEmitter(registerObserver, type) {
    const [observer] = registerObserver.mock.lastCall;
    return notification => observer({ type, detail: { notification } });
  }

  async function subscribeListener() {
    const listener = jest.fn();
    const unsubscribe = pressModule.subscribeToPresses(listener);
    await notifee.getInitialNotification.mock.results.at(-1).value;
    return { listener, unsubscribe };
  }

  return {
    subscribeListener,
    pressInForeground: createEmitter(notifee.onForegroundEvent, EventType.PRESS),
    pressInBackground: createEmitter(notifee.onBackgroundEvent, EventType.PRESS),
    deliverNotification: createEmitter(notifee.onForegroundEvent, EventType.DELIVERED),
  };
}

test('reports a foreground press', async () => {
  const { subscribeListener, pressInForeground } = loadPressModule();
  const { listener } = await subscribeListener();

  pressInForeground(RENT_NOTIFICATION);

  expect(listener.mock.calls).toEqual([['rent']]);
});

test('reports a background press', async () => {
  const { subscribeListener, pressInBackground } = loadPressModule();
  const { listener } = await subscribeListener();

  await pressInBackground(RENT_NOTIFICATION);

  expect(listener.mock.calls).toEqual([['rent']]);
});

test('reports the press that launched the app', async () => {
  const { subscribeListener } = loadPressModule({ notification: RENT_NOTIFICATION });

  const { listener } = await subscribeListener();

  expect(listener.mock.calls).toEqual([['rent']]);
});

test('queues a press until a listener subscribes', async () => {
  const { subscribeListener, pressInForeground } = loadPressModule();
  pressInForeground(RENT_NOTIFICATION);

  const { listener } = await subscribeListener();

  expect(listener.mock.calls).toEqual([['rent']]);
});

test('reports a press once when it is both an event and the initial notification', async () => {
  const { subscribeListener, pressInBackground } = loadPressModule({
    notification: RENT_NOTIFICATION,
  });
  await pressInBackground(RENT_NOTIFICATION);

  const { listener } = await subscribeListener();

  expect(listener.mock.calls).toEqual([['rent']]);
});

test('does not repeat the launching press on a later subscription', async () => {
  const { subscribeListener } = loadPressModule({ notification: RENT_NOTIFICATION });
  const { unsubscribe } = await subscribeListener();
  unsubscribe();

  const { listener } = await subscribeListener();

  expect(listener).not.toHaveBeenCalled();
});

test('reports a later reminder that reuses an id', async () => {
  const { subscribeListener, pressInForeground } = loadPressModule();
  const { listener } = await subscribeListener();

  pressInForeground(RENT_NOTIFICATION);
  pressInForeground({ ...RENT_NOTIFICATION, data: { billId: 'rent', fireAt: '2000' } });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a delivery', async () => {
  const { subscribeListener, deliverNotification } = loadPressModule();
  const { listener } = await subscribeListener();

  deliverNotification(RENT_NOTIFICATION);

  expect(listener).not.toHaveBeenCalled();
});

test('stops reporting after unsubscribe', async () => {
  const { subscribeListener, pressInForeground } = loadPressModule();
  const { listener, unsubscribe } = await subscribeListener();

  unsubscribe();
  pressInForeground(RENT_NOTIFICATION);

  expect(listener).not.toHaveBeenCalled();
});
