import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSCODE_LENGTHS } from '../../domain/passcode';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSyncUserId } from '../../store/selectors/sync';
import { PillButton } from '../common/PillButton';
import { PasscodePad } from './PasscodePad';

interface Props {
  onCreated: (passcode: string) => void;
  children: ReactNode;
}

/** Takes a new passcode twice. */
export function PasscodeCreation({ onCreated, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isSyncEnabled = useAppSelector(selectSyncUserId) !== null;
  const [digits, setDigits] = useState('');
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [mismatchCount, setMismatchCount] = useState(0);
  const hasMismatch = mismatchCount > 0 && firstEntry === null && digits === '';

  function handleChange(nextDigits: string): void {
    if (digits === firstEntry || nextDigits.length > PASSCODE_LENGTHS.maximum) {
      return;
    }
    setDigits(nextDigits);
    if (nextDigits === firstEntry) {
      onCreated(nextDigits);
    } else if (nextDigits.length === firstEntry?.length) {
      setDigits('');
      setFirstEntry(null);
      setMismatchCount(mismatchCount + 1);
    }
  }

  function acceptFirstEntry(): void {
    setFirstEntry(digits);
    setDigits('');
  }

  const firstMessage = t(hasMismatch ? 'passcode.mismatch' : 'passcode.chooseDetail');
  const secondMessage = t(
    isSyncEnabled ? 'passcode.warningWithSync' : 'passcode.warningWithoutSync',
  );
  return (
    <PasscodePad
      title={t(firstEntry === null ? 'passcode.choose' : 'passcode.confirm')}
      message={firstEntry === null ? firstMessage : secondMessage}
      hasError={hasMismatch}
      digits={digits}
      dotCount={firstEntry?.length ?? Math.max(PASSCODE_LENGTHS.minimum, digits.length)}
      rejectionCount={mismatchCount}
      onChange={handleChange}
    >
      {children}
      {firstEntry === null && (
        <PillButton
          variant="accent"
          label={t('passcode.continue')}
          isDisabled={digits.length < PASSCODE_LENGTHS.minimum}
          onPress={acceptFirstEntry}
        />
      )}
    </PasscodePad>
  );
}
