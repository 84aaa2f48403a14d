import { createContext, useContext } from 'react';

export const BehindLockContext = createContext(false);

/** Returns true in components that the lock screen currently covers. */
export function useIsBehindLock(): boolean {
  return useContext(BehindLockContext);
}
