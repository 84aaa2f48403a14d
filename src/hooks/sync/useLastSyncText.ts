import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../i18n/dateFormats';
import { selectToday } from '../../store/slices/app';
import { selectSyncCheckpoint } from '../../store/slices/syncCheckpoint';
import { useAppSelector } from '../useAppStore';

export function useLastSyncText(): string {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const lastSyncAt = useAppSelector(state => selectSyncCheckpoint(state).lastSyncAt);
  return lastSyncAt === null
    ? t('sync.neverSynced')
    : t('sync.lastSynced', { time: formatTimestamp(lastSyncAt, today) });
}
