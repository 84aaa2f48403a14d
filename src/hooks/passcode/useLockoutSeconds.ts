import { useEffect, useReducer } from 'react';
import { LOCKOUT_DURATION_MS } from '../../domain/passcode';
import { selectPasscodeAttempts, updateLockout } from '../../store/slices/passcodeAttempts';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

const UPDATE_INTERVAL_MS = 250;

/** Returns the seconds left in the lockout, or 0 when there is none. */
export function useLockoutSeconds(): number {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { lockUntil } = useAppSelector(selectPasscodeAttempts);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (lockUntil === null) {
      return;
    }
    dispatch(updateLockout(clock.getCurrentTime()));
    const timer = setInterval(() => {
      dispatch(updateLockout(clock.getCurrentTime()));
      forceRender();
    }, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, dispatch, lockUntil]);

  if (lockUntil === null) {
    return 0;
  }
  const remainingMs = Math.min(lockUntil - clock.getCurrentTime(), LOCKOUT_DURATION_MS);
  return Math.max(1, Math.ceil(remainingMs / 1000));
}
