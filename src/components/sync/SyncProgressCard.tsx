import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSyncState } from '../../store/slices/sync';
import { selectSyncCheckpoint } from '../../store/slices/syncCheckpoint';
import { ProgressCard } from '../common/ProgressCard';

/** Shows the first sync and any long transfer. */
export function SyncProgressCard(): ReactNode {
  const { t } = useTranslation();
  const { isRunning, progress } = useAppSelector(selectSyncState);
  const isFirstSync = useAppSelector(state => selectSyncCheckpoint(state).lastSyncAt === null);

  if (progress) {
    const { direction, recordCount, totalCount } = progress;
    return (
      <ProgressCard
        message={t(`sync.progress.${direction}`, { recordCount, totalCount })}
        fraction={totalCount === null ? null : recordCount / totalCount}
      />
    );
  }
  return (
    isRunning && isFirstSync && <ProgressCard message={t('sync.progress.first')} fraction={null} />
  );
}
