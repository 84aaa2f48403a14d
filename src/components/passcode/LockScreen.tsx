import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { usePrompt } from '../../hooks/usePrompt';
import { selectLockStatus } from '../../store/slices/lock';
import { selectSyncCheckpoint } from '../../store/slices/syncCheckpoint';
import { loadPasscode, unlockIfForeground } from '../../store/thunks/passcode';
import { FailureView } from '../app/FailureView';
import { PillButton } from '../common/PillButton';
import { PasscodeVerification } from './PasscodeVerification';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showPrompt = usePrompt();
  const lockStatus = useAppSelector(selectLockStatus);
  const hasBackup = useAppSelector(state => selectSyncCheckpoint(state).lastSyncedRevision > 0);
  // Back leaves the app; it must not reach the navigator behind the lock.
  useBackButton(true, () => BackHandler.exitApp());

  if (lockStatus === 'unreadable') {
    return <FailureView failure="unreadablePasscode" onRetry={() => dispatch(loadPasscode())} />;
  }

  function explainRecovery(): void {
    showPrompt({
      icon: 'keyRound',
      tone: 'primary',
      title: t('passcode.forgot.title'),
      message: t(hasBackup ? 'passcode.forgot.withBackup' : 'passcode.forgot.withoutBackup'),
      choices: [],
      cancelLabel: t('common.close'),
    });
  }

  return (
    <PasscodeVerification
      message={t('passcode.locked')}
      onVerified={() => dispatch(unlockIfForeground())}
    >
      <PillButton
        variant="heroText"
        label={t('passcode.forgot.button')}
        onPress={explainRecovery}
      />
    </PasscodeVerification>
  );
}
