import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './usePrompt';

/**
 * Intercepts leaving the screen while `isEnabled`. `prepareExit` returns the message that names
 * what would be lost, or null to leave without asking.
 */
export function useDiscardGuard(isEnabled: boolean, prepareExit: () => string | null): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();

  usePreventRemove(isEnabled, async ({ data }) => {
    const message = prepareExit();
    const canLeave =
      message === null ||
      (await askConfirmation({
        icon: 'triangleAlert',
        tone: 'error',
        title: t('common.discard.title'),
        message,
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
