import { matchesHash, readPasscodeHash, savePasscodeHash } from '../../services/passcodeHash';
import { selectAppState } from '../slices/app';
import { initializeLock, setLockStatus, setPasscodeLength } from '../slices/lock';
import {
  recordAttempt,
  resetAttempts,
  selectPasscodeAttempts,
  updateLockout,
} from '../slices/passcodeAttempts';
import type { AppThunk } from '../types';
import { saveState } from './persistence';

export type VerificationResult = 'correct' | 'incorrect' | 'lockedOut' | 'unreadable';

export function loadPasscode(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain }) => {
    try {
      dispatch(initializeLock((await readPasscodeHash(keychain))?.digitCount ?? 0));
    } catch {
      dispatch(setLockStatus('unreadable'));
    }
  };
}

export function verifyPasscode(passcode: string): AppThunk<Promise<VerificationResult>> {
  return async (dispatch, getState, { keychain, clock }) => {
    const passcodeHash = await readPasscodeHash(keychain).catch(() => null);
    if (!passcodeHash) {
      return 'unreadable';
    }
    dispatch(updateLockout(clock.getCurrentTime()));
    if (selectPasscodeAttempts(getState()).lockUntil !== null) {
      return 'lockedOut';
    }
    // The attempt is stored first, so that killing the app cannot erase it.
    dispatch(recordAttempt(clock.getCurrentTime()));
    await dispatch(saveState());
    if (!(await matchesHash(passcode, passcodeHash))) {
      return 'incorrect';
    }
    dispatch(resetAttempts());
    return 'correct';
  };
}

/** Unlocks, unless the app went to the background while the passcode was being hashed. */
export function unlockIfForeground(): AppThunk {
  return (dispatch, getState) => {
    dispatch(setLockStatus(selectAppState(getState()) === 'background' ? 'locked' : 'unlocked'));
  };
}

/** Rejects when the keychain write fails. */
export function setPasscode(passcode: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain }) => {
    await savePasscodeHash(keychain, passcode);
    dispatch(setPasscodeLength(passcode.length));
    dispatch(unlockIfForeground());
  };
}

/** Rejects when the keychain write fails. */
export function removePasscode(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain }) => {
    await keychain.deleteSecret('passcode');
    dispatch(initializeLock(0));
  };
}
