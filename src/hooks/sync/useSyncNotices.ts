import { useEffect } from 'react';
import { showToast } from '../../components/common/toast';
import { t } from '../../i18n';
import { clearSyncNotices, selectSyncState, type SyncNotice } from '../../store/slices/sync';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useIsBehindLock } from '../useIsBehindLock';

function describeNotice(notice: SyncNotice): string {
  switch (notice.type) {
    case 'accountDeleted':
      return t('sync.accountDeleted', { name: notice.accountName });
    case 'selectedRowDeleted':
      return t('sync.selectedRowDeleted');
    case 'failure':
      return `${t(`sync.errors.${notice.code}`)} ${t('sync.queueKept')}`;
  }
}

/** Shows sync notices in a toast, once the app is unlocked. */
export function useSyncNotices(): void {
  const dispatch = useAppDispatch();
  const notices = useAppSelector(state => selectSyncState(state).notices);
  const isBehindLock = useIsBehindLock();

  useEffect(() => {
    if (notices.length > 0 && !isBehindLock) {
      showToast({
        icon: 'cloudAlert',
        message: [...new Set(notices.map(describeNotice))].join('\n'),
      });
      dispatch(clearSyncNotices());
    }
  }, [dispatch, isBehindLock, notices]);
}
