import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectHasUnsavedText } from '../../store/selectors/register';
import { useAppStateChange } from '../useAppStateChange';
import { useAppSelector, useAppStore } from '../useAppStore';
import { useConfirmation } from '../usePrompt';
import { useCellCommit } from './useCellCommit';

/** Saves the active cell on leaving the screen or the app, and asks before text is discarded. */
export function useRegisterExit(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const askConfirmation = useConfirmation();
  const commitCell = useCellCommit();

  useAppStateChange(appState => appState !== 'active' && commitCell());

  usePreventRemove(useAppSelector(selectHasUnsavedText), async ({ data }) => {
    const isCellValid = commitCell();
    const canLeave =
      !selectHasUnsavedText(store.getState()) ||
      (await askConfirmation({
        icon: 'triangleAlert',
        tone: 'error',
        title: t('common.discard.title'),
        message: t(isCellValid ? 'register.leave.draft' : 'register.leave.invalidCell'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
