import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'lodash-es/escape';
import { Linking, Platform } from 'react-native';
import { t } from '../../i18n';
import type { BillNotification, Notifications } from '../types';
import { subscribeToPresses } from './notificationPresses';

const CHANNEL = { id: 'bill-reminders', name: t('bills.reminders.channelName'), sound: 'default' };
/** Notifee throws on a past timestamp, so a reminder that has just become due gets this delay. */
const MIN_TRIGGER_DELAY_MS = 5000;

async function canShowReminders(settings: NotificationSettings): Promise<boolean> {
  const isAuthorized = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id));
}

/** Notifee parses a notification's title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function scheduleNotification(notification: BillNotification): Promise<void> {
  const { id, billId, fireAt, title, body } = notification;
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { billId, fireAt: String(fireAt) },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS),
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export const notifications: Notifications = {
  hasPermission: async () => canShowReminders(await notifee.getNotificationSettings()),

  requestPermission: async () => canShowReminders(await notifee.requestPermission()),

  // openNotificationSettings does nothing on iOS.
  openSystemSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

  async replaceScheduled(nextNotifications) {
    // On Android a cancellation resolves before its database delete runs, and that delete can
    // remove a trigger created next. So only obsolete ids are cancelled; the rest are overwritten.
    const nextIds = new Set(nextNotifications.map(({ id }) => id));
    const scheduledIds = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(scheduledIds.filter(id => !nextIds.has(id)));
    await notifee.createChannel(CHANNEL);
    for (const notification of nextNotifications) {
      await scheduleNotification(notification);
    }
  },

  dismissDelivered: () => notifee.cancelDisplayedNotifications(),

  subscribeToPresses,
};
