const NOW = 1_800_000_000_000;
const REMINDER = {
  id: 'rent-due',
  billId: 'rent',
  fireAt: NOW + 60_000,
  title: 'Rent',
  body: '950.00 is due today',
};

/** Mocks only Notifee's native module, so that its own argument validation runs. */
function loadNotifications(platform) {
  jest.resetModules();
  const { Linking, NativeModules, Platform } = require('react-native');
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelDisplayedNotifications: jest.fn(),
    cancelTriggerNotificationsWithIds: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn().mockResolvedValue(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn().mockResolvedValue([]),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const { AlarmType, AuthorizationStatus } = require('@notifee/react-native');
  const { notifications } = require('./notifications');
  return { AlarmType, AuthorizationStatus, Linking, nativeModule, notifications };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', platform => {
  test('schedules a reminder at its time, with its bill id', async () => {
    const { nativeModule, notifications } = loadNotifications(platform);

    await notifications.replaceScheduled([REMINDER]);

    expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
      [
        { id: 'rent-due', title: 'Rent', body: '950.00 is due today', data: { billId: 'rent' } },
        { timestamp: REMINDER.fireAt },
      ],
    ]);
  });

  test('delays a reminder whose time has just passed', async () => {
    const { nativeModule, notifications } = loadNotifications(platform);

    await notifications.replaceScheduled([{ ...REMINDER, fireAt: NOW - 1 }]);

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.timestamp).toBe(NOW + 5000);
  });

  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps the status %s to permission %s', async (statusName, expectedPermission) => {
    const { AuthorizationStatus, nativeModule, notifications } = loadNotifications(platform);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[statusName],
    });

    await expect(notifications.hasPermission()).resolves.toBe(expectedPermission);
  });

  test('resolves a granted permission request to true', async () => {
    const { AuthorizationStatus, nativeModule, notifications } = loadNotifications(platform);
    nativeModule.requestPermission.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });

    await expect(notifications.requestPermission()).resolves.toBe(true);
  });

  test('dismisses delivered notifications', async () => {
    const { nativeModule, notifications } = loadNotifications(platform);

    await notifications.dismissDelivered();

    expect(nativeModule.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  });
});

test('cancels only the reminders that are not rescheduled', async () => {
  const { nativeModule, notifications } = loadNotifications('android');
  nativeModule.getTriggerNotificationIds.mockResolvedValue(['rent-due', 'water-due']);

  await notifications.replaceScheduled([REMINDER]);

  const [cancelledIds] = nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
  expect(cancelledIds).toEqual(['water-due']);
});

test('posts to the Android channel that it creates', async () => {
  const { nativeModule, notifications } = loadNotifications('android');

  await notifications.replaceScheduled([REMINDER]);

  const [channel] = nativeModule.createChannel.mock.lastCall;
  const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(notification.android.channelId).toBe(channel.id);
});

test('uses an inexact Android alarm that fires while idle', async () => {
  const { AlarmType, nativeModule, notifications } = loadNotifications('android');

  await notifications.replaceScheduled([REMINDER]);

  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

test.each([
  ['android', 'AT&amp;T &lt;home&gt;'],
  ['ios', 'AT&T <home>'],
])('encodes markup characters on %s as %s', async (platform, expectedText) => {
  const { nativeModule, notifications } = loadNotifications(platform);

  await notifications.replaceScheduled([
    { ...REMINDER, title: 'AT&T <home>', body: 'AT&T <home>' },
  ]);

  const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({ title: expectedText, body: expectedText });
});

test('has no permission while the Android channel is blocked', async () => {
  const { AuthorizationStatus, nativeModule, notifications } = loadNotifications('android');
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  nativeModule.isChannelBlocked.mockResolvedValue(true);

  await expect(notifications.hasPermission()).resolves.toBe(false);
});

test('opens the notification settings on Android', async () => {
  const { nativeModule, notifications } = loadNotifications('android');

  await notifications.openSystemSettings();

  expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test('opens the app settings on iOS', async () => {
  const { Linking, notifications } = loadNotifications('ios');

  await notifications.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
