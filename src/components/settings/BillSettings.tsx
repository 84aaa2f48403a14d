import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { usePalette } from '../../hooks/useTheme';
import { selectReminderStatus } from '../../store/slices/reminders';
import { selectSettings, updateSettings } from '../../store/slices/settings';
import { enableReminders, scheduleReminders } from '../../store/thunks/reminders';
import { Banner } from '../common/Banner';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { DueSoonStepper } from './DueSoonStepper';

export function BillSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { notifications } = useServices();
  const { areRemindersEnabled, hasRequestedNotifications } = useAppSelector(selectSettings);
  const reminderStatus = useAppSelector(selectReminderStatus);
  const isPermitted = reminderStatus !== 'notPermitted';

  function handleReminderToggle(isEnabled: boolean): void {
    if (isEnabled) {
      dispatch(enableReminders());
    } else {
      dispatch(updateSettings({ areRemindersEnabled: false }));
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendarClock" />}
          title={t('settings.dueSoon.title')}
          trailing={<DueSoonStepper />}
        />
        <ListRow
          leading={<IconTile icon="bell" />}
          title={t('settings.reminders.title')}
          subtitle={t('settings.reminders.detail')}
          trailing={
            <Switch
              aria-label={t('settings.reminders.title')}
              value={areRemindersEnabled && isPermitted}
              onValueChange={handleReminderToggle}
              trackColor={{ true: palette.primary, false: palette.outlineStrong }}
              thumbColor={palette.onHero}
            />
          }
        />
      </ListCard>
      {areRemindersEnabled && hasRequestedNotifications && !isPermitted && (
        <Banner
          tone="warning"
          icon="bellOff"
          message={t('settings.reminders.denied')}
          action={{
            label: t('settings.reminders.openSettings'),
            onPress: () => notifications.openSystemSettings(),
          }}
        />
      )}
      {reminderStatus === 'failed' && (
        <Banner
          tone="error"
          message={t('settings.reminders.failed')}
          action={{ label: t('common.tryAgain'), onPress: () => dispatch(scheduleReminders()) }}
        />
      )}
    </>
  );
}
