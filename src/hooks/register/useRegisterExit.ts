import { useTranslation } from 'react-i18next';
import { selectAccount } from '../../store/selectors/accounts';
import { selectHasUnsavedText } from '../../store/selectors/register';
import { useAppStateChange } from '../useAppStateChange';
import { useAppSelector, useAppStore } from '../useAppStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useCellCommit } from './useCellCommit';

/** Saves the active cell on leaving the screen or the app, and asks before text is discarded. */
export function useRegisterExit(accountId: string): void {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const commitCell = useCellCommit();

  useAppStateChange(appState => appState !== 'active' && commitCell());

  useDiscardGuard(useAppSelector(selectHasUnsavedText), () => {
    if (!commitCell()) {
      return t('register.leave.invalidCell');
    }
    const hasDraft = selectAccount(getState(), accountId) && selectHasUnsavedText(getState());
    return hasDraft ? t('register.leave.draft') : null;
  });
}
