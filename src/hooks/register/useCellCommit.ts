import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common/toast';
import { commitActiveCell } from '../../store/thunks/cells';
import { useAppDispatch } from '../useAppStore';

/** Returns a function that saves and closes the active cell, and returns false if it is invalid. */
export function useCellCommit(): () => boolean {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useCallback(() => {
    const outcome = dispatch(commitActiveCell());
    if (outcome === 'amountRestored') {
      showToast({ icon: 'info', message: t('register.amountRestored') });
    }
    return outcome !== 'invalid';
  }, [dispatch, t]);
}
