import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/colors';
import { useLastSyncText } from '../../hooks/sync/useLastSyncText';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectBackupStatus,
  selectUnsyncedCount,
  type BackupStatus,
} from '../../store/selectors/sync';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import type { IconName } from '../icons/Icon';

const STATUS_TILES: Record<BackupStatus, { icon: IconName; tone: Tone }> = {
  checking: { icon: 'refreshCw', tone: 'neutral' },
  signedOut: { icon: 'smartphone', tone: 'neutral' },
  otherUser: { icon: 'users', tone: 'warning' },
  syncing: { icon: 'refreshCw', tone: 'primary' },
  offline: { icon: 'cloudOff', tone: 'warning' },
  failed: { icon: 'cloudAlert', tone: 'warning' },
  queued: { icon: 'cloudUpload', tone: 'primary' },
  synced: { icon: 'cloudCheck', tone: 'success' },
};

export function BackupStatusRow({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector(selectBackupStatus);
  const count = useAppSelector(selectUnsyncedCount);
  const lastSyncText = useLastSyncText();
  const isNotSyncing = status === 'signedOut' || status === 'otherUser';
  return (
    <ListRow
      leading={<IconTile {...STATUS_TILES[status]} />}
      title={t(`sync.statuses.${status}`, { count })}
      subtitle={isNotSyncing ? t(`sync.statusDetails.${status}`) : lastSyncText}
      trailing={isNotSyncing ? undefined : null}
      onPress={onPress}
    />
  );
}
