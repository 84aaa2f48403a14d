import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { LabeledGroup } from '../../components/forms/LabeledGroup';
import { BillSettings } from '../../components/settings/BillSettings';
import { SyncSettings } from '../../components/settings/SyncSettings';
import { SyncProgressCard } from '../../components/sync/SyncProgressCard';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHasPasscode } from '../../store/slices/lock';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const hasPasscode = useAppSelector(selectHasPasscode);
  const passcodeModes = hasPasscode ? (['change', 'remove'] as const) : (['set'] as const);

  return (
    <ScrollScreen title={t('settings.title')} navigationButton="drawer">
      <LabeledGroup label={t('sync.title')}>
        <ListCard>
          <SyncSettings />
        </ListCard>
        <SyncProgressCard />
      </LabeledGroup>
      <LabeledGroup label={t('bills.title')}>
        <BillSettings />
      </LabeledGroup>
      <LabeledGroup label={t('passcode.title')}>
        <ListCard>
          {passcodeModes.map(mode => (
            <ListRow
              key={mode}
              leading={<IconTile icon={mode === 'remove' ? 'lockOpen' : 'lock'} />}
              title={t(`passcode.modes.${mode}.title`)}
              subtitle={mode === 'set' ? t('settings.passcodeDetail') : undefined}
              onPress={() => navigation.navigate('PasscodeForm', { mode })}
            />
          ))}
        </ListCard>
      </LabeledGroup>
      <LabeledGroup label={t('settings.data')}>
        <ListCard>
          <ListRow
            leading={<IconTile icon="share" />}
            title={t('settings.export.title')}
            subtitle={t('settings.export.detail')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListCard>
      </LabeledGroup>
    </ScrollScreen>
  );
}
