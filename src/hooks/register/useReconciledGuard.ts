import { useTranslation } from 'react-i18next';
import { selectSelectedIndex, selectSelectedRow } from '../../store/selectors/register';
import { confirmEdit, selectIsEditConfirmed } from '../../store/slices/register';
import { useAppStore } from '../useAppStore';
import { useConfirmation } from '../usePrompt';

type GuardedAction = 'edit' | 'markPending' | 'delete';
type ReconciledGuard = (action: GuardedAction, runAction: () => void) => void;

const ACTION_ICONS = { edit: 'pencil', markPending: 'hourglass', delete: 'trash' } as const;

/** Returns a function that asks first if the selected row is reconciled, once per selection. */
export function useReconciledGuard(): ReconciledGuard {
  const { t } = useTranslation();
  const store = useAppStore();
  const askConfirmation = useConfirmation();

  return async (action, runAction) => {
    const state = store.getState();
    if (selectSelectedRow(state)?.reconciled && !selectIsEditConfirmed(state)) {
      const isConfirmed = await askConfirmation({
        icon: ACTION_ICONS[action],
        tone: action === 'delete' ? 'error' : 'warning',
        title: t(`register.reconciledPrompt.${action}.title`),
        message: t('register.reconciledPrompt.message', {
          rowNumber: selectSelectedIndex(state) + 1,
        }),
        confirmLabel: t(`register.reconciledPrompt.${action}.confirm`),
      });
      // A sync can delete the row while the prompt is open.
      if (!isConfirmed || !selectSelectedRow(store.getState())) {
        return;
      }
      store.dispatch(confirmEdit());
    }
    runAction();
  };
}
