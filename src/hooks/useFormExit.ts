import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Asks before a changed form is discarded. Returns a function that runs `saveAndNavigate` at most
 * once, however often Save is tapped, and lets its navigation pass without the prompt.
 */
export function useFormExit(isDirty: boolean): (saveAndNavigate: () => void) => void {
  const { t } = useTranslation();
  const hasSavedRef = useRef(false);
  useDiscardGuard(isDirty, () => (hasSavedRef.current ? null : t('common.discard.message')));

  return saveAndNavigate => {
    if (!hasSavedRef.current) {
      hasSavedRef.current = true;
      saveAndNavigate();
    }
  };
}
