import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useLastSyncText } from '../../hooks/sync/useLastSyncText';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { usePalette } from '../../hooks/useTheme';
import { selectBackupStatus, selectUnsyncedCount, selectUser } from '../../store/selectors/sync';
import { syncRecords } from '../../store/sync/synchronize';
import { Badge } from '../common/Badge';
import { Divider } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { BackupStatusRow } from '../sync/BackupStatusRow';

/** The rows of the "Backup and sync" card. */
export function SyncSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { backend } = useServices();
  const user = useAppSelector(selectUser);
  const status = useAppSelector(selectBackupStatus);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const lastSyncText = useLastSyncText();
  const openSyncAccount = (): void => navigation.navigate('SyncAccount');

  if (backend === null) {
    return (
      <ListRow
        leading={<IconTile icon="cloudOff" tone="neutral" />}
        title={t('settings.sync.notConfigured')}
        subtitle={t('settings.sync.notConfiguredDetail')}
      />
    );
  }
  if (user === null) {
    return (
      <ListRow
        leading={<IconTile icon="cloudUpload" />}
        title={t('settings.sync.signIn')}
        subtitle={t('settings.sync.signInDetail')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (user === undefined || status === 'otherUser') {
    return <BackupStatusRow onPress={user && openSyncAccount} />;
  }

  const queueBadge = unsyncedCount > 0 && (
    <Badge tone="neutral" label={t('settings.sync.queued', { unsyncedCount })} />
  );
  return (
    <>
      <ListRow
        leading={<IconTile icon="refreshCw" />}
        title={t('settings.sync.syncNow')}
        subtitle={lastSyncText}
        trailing={status === 'syncing' ? <ActivityIndicator color={palette.primary} /> : queueBadge}
        onPress={() => dispatch(syncRecords())}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon="user" />}
        title={user.email}
        subtitle={t('settings.sync.accountDetail')}
        onPress={openSyncAccount}
      />
    </>
  );
}
