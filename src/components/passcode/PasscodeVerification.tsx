import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FAILED_ATTEMPTS } from '../../domain/passcode';
import { useLockoutSeconds } from '../../hooks/passcode/useLockoutSeconds';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectPasscodeLength } from '../../store/slices/lock';
import { selectPasscodeAttempts } from '../../store/slices/passcodeAttempts';
import { verifyPasscode, type VerificationResult } from '../../store/thunks/passcode';
import { PasscodePad } from './PasscodePad';

interface Props {
  message: string;
  onVerified: () => void;
  children: ReactNode;
}

/** Asks for the current passcode; every use counts toward the same lockout. */
export function PasscodeVerification({ message, onVerified, children }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const passcodeLength = useAppSelector(selectPasscodeLength);
  const { failedAttempts } = useAppSelector(selectPasscodeAttempts);
  const lockoutSeconds = useLockoutSeconds();
  const [digits, setDigits] = useState('');
  const [failures, setFailures] = useState<VerificationResult[]>([]);
  const isVerifying = digits.length === passcodeLength;
  const isLockedOut = lockoutSeconds > 0 && !isVerifying;

  async function handleChange(nextDigits: string): Promise<void> {
    if (isVerifying) {
      return;
    }
    setDigits(nextDigits);
    if (nextDigits.length === passcodeLength) {
      const result = await dispatch(verifyPasscode(nextDigits));
      setDigits('');
      if (result === 'correct') {
        onVerified();
      } else {
        setFailures([...failures, result]);
      }
    }
  }

  function getErrorMessage(): string | null {
    if (digits !== '' || isLockedOut || failures.length === 0) {
      return null;
    }
    if (failures.at(-1) === 'unreadable') {
      return t('passcode.unreadable');
    }
    const count = MAX_FAILED_ATTEMPTS - failedAttempts;
    return failedAttempts > 0 ? t('passcode.incorrect', { count }) : null;
  }

  const errorMessage = getErrorMessage();
  return (
    <PasscodePad
      title={t(isLockedOut ? 'passcode.lockedOut' : 'passcode.enter')}
      message={
        isLockedOut ? t('passcode.countdown', { count: lockoutSeconds }) : (errorMessage ?? message)
      }
      hasError={errorMessage !== null}
      digits={digits}
      dotCount={passcodeLength}
      rejectionCount={failures.length}
      isDisabled={isLockedOut}
      onChange={handleChange}
    >
      {children}
    </PasscodePad>
  );
}
