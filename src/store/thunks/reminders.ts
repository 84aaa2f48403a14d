import { calculateReminders, type Reminder } from '../../domain/bills/reminders';
import { formatAmount } from '../../domain/money';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dateFormats';
import type { BillNotification } from '../../services/types';
import { selectBills, selectPrepaidCycles } from '../selectors/bills';
import { selectMayHavePasscode } from '../slices/lock';
import { setReminderStatus } from '../slices/reminders';
import { selectSettings, updateSettings } from '../slices/settings';
import type { AppThunk } from '../types';

/** With `isPrivate`, the text names no payee or amount. */
function buildNotification(reminder: Reminder, isPrivate: boolean): BillNotification {
  const { bill, dueDate, kind, fireAt } = reminder;
  const payee = isPrivate ? t('bills.reminders.privatePayee') : bill.payee;
  const date = formatDate(dueDate, 'EEE, MMM d');
  return {
    id: `${bill.id}/${dueDate}/${kind}`,
    billId: bill.id,
    fireAt,
    title: t(`bills.reminders.${kind}`, { payee, date }),
    body: isPrivate
      ? t('bills.reminders.privateBody')
      : t('bills.reminders.body', { amount: formatAmount(bill.amountDue) }),
  };
}

export function scheduleReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState, { notifications, clock, runReminderTask }) =>
    runReminderTask(async () => {
      try {
        const hasPermission = await notifications.hasPermission();
        const state = getState();
        const { areRemindersEnabled, dueSoonDays } = selectSettings(state);
        const bills = hasPermission && areRemindersEnabled ? selectBills(state) : [];
        const reminders = calculateReminders(
          bills,
          selectPrepaidCycles(state),
          dueSoonDays,
          clock.getCurrentTime(),
        );
        await notifications.replaceScheduled(
          reminders.map(reminder => buildNotification(reminder, selectMayHavePasscode(state))),
        );
        dispatch(setReminderStatus(hasPermission ? 'scheduled' : 'notPermitted'));
      } catch {
        dispatch(setReminderStatus('failed'));
      }
    });
}

export function enableReminders(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(updateSettings({ areRemindersEnabled: true }));
    await notifications.requestPermission();
    dispatch(updateSettings({ hasRequestedNotifications: true }));
    await dispatch(scheduleReminders());
  };
}

/** Asks for the notification permission unless it was asked before or reminders are off. */
export function requestPermissionOnce(): AppThunk {
  return (dispatch, getState) => {
    const { areRemindersEnabled, hasRequestedNotifications } = selectSettings(getState());
    if (areRemindersEnabled && !hasRequestedNotifications) {
      dispatch(enableReminders());
    }
  };
}
