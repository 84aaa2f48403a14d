import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './usePrompt';

/**
 * Asks before a changed form is discarded. Returns a function that runs `saveAndNavigate` at most
 * once, however often Save is tapped, and lets its navigation pass without the prompt.
 */
export function useFormExit(isDirty: boolean): (saveAndNavigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const hasSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      hasSavedRef.current ||
      (await askConfirmation({
        icon: 'triangleAlert',
        tone: 'error',
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return saveAndNavigate => {
    if (!hasSavedRef.current) {
      hasSavedRef.current = true;
      saveAndNavigate();
    }
  };
}
