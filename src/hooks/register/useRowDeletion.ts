import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '../../components/common/toast';
import { hasAmount } from '../../domain/register/rows';
import { selectSelectedIndex, selectSelectedRow } from '../../store/selectors/register';
import { selectLastUndoEntry } from '../../store/slices/undoHistory';
import { deleteSelectedRow } from '../../store/thunks/rows';
import { undoLastAction } from '../../store/thunks/undo';
import { useAppStore } from '../useAppStore';
import { useConfirmation } from '../usePrompt';
import { useReconciledGuard } from './useReconciledGuard';

/** Returns a function that deletes the selected row and offers Undo in a toast. */
export function useRowDeletion(): () => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const askConfirmation = useConfirmation();
  const guardReconciledRow = useReconciledGuard();
  const closeUndoToastRef = useRef<() => void>(null);
  useEffect(() => () => closeUndoToastRef.current?.(), []);

  function deleteSavedRow(): void {
    const rowNumber = selectSelectedIndex(store.getState()) + 1;
    store.dispatch(deleteSelectedRow());
    showToast({
      icon: 'trash',
      message: t('register.rowDeleted', { rowNumber }),
      action: { label: t('common.undo'), onPress: () => store.dispatch(undoLastAction()) },
    });

    // The toast lasts only while the deletion is the last action, which is what Undo reverts.
    const deletionEntry = selectLastUndoEntry(store.getState());
    const unsubscribe = store.subscribe(() => {
      if (selectLastUndoEntry(store.getState()) !== deletionEntry) {
        closeUndoToastRef.current?.();
      }
    });
    closeUndoToastRef.current = () => {
      closeUndoToastRef.current = null;
      unsubscribe();
      hideToast();
    };
  }

  return async () => {
    const row = selectSelectedRow(store.getState());
    if (row && hasAmount(row)) {
      guardReconciledRow('delete', deleteSavedRow);
      return;
    }
    const canDiscard =
      !row?.description ||
      (await askConfirmation({
        icon: 'trash',
        tone: 'error',
        title: t('register.discardDraft.title'),
        message: t('register.discardDraft.message', { description: row.description }),
        confirmLabel: t('register.discardDraft.confirm'),
      }));
    if (canDiscard) {
      store.dispatch(deleteSelectedRow());
    }
  };
}
