import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/common/PillButton';
import { showToast } from '../../components/common/toast';
import { PasscodeCreation } from '../../components/passcode/PasscodeCreation';
import { PasscodeVerification } from '../../components/passcode/PasscodeVerification';
import { useAppDispatch } from '../../hooks/useAppStore';
import { removePasscode, setPasscode } from '../../store/thunks/passcode';
import type { AppThunk } from '../../store/types';
import type { ScreenProps } from '../../types/navigation';

export function PasscodeFormScreen({ navigation, route }: ScreenProps<'PasscodeForm'>): ReactNode {
  const { t } = useTranslation();
  const { mode } = route.params;
  const dispatch = useAppDispatch();
  const [isVerified, setIsVerified] = useState(false);

  async function updateKeychain(thunk: AppThunk<Promise<void>>): Promise<void> {
    try {
      await dispatch(thunk);
      showToast({ icon: 'circleCheck', message: t(`passcode.modes.${mode}.success`) });
    } catch {
      showToast({ icon: 'circleAlert', message: t('passcode.saveFailed') });
    }
    navigation.popTo('Settings');
  }

  const cancelButton = (
    <PillButton variant="heroText" label={t('common.cancel')} onPress={navigation.goBack} />
  );
  return mode === 'set' || isVerified ? (
    <PasscodeCreation onCreated={passcode => updateKeychain(setPasscode(passcode))}>
      {cancelButton}
    </PasscodeCreation>
  ) : (
    <PasscodeVerification
      message={t(`passcode.modes.${mode}.prompt`)}
      onVerified={() =>
        mode === 'remove' ? updateKeychain(removePasscode()) : setIsVerified(true)
      }
    >
      {cancelButton}
    </PasscodeVerification>
  );
}
