import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsBehindLock } from './useIsBehindLock';

/** Has the screen reader speak `message` whenever it changes, except behind the lock. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useIsBehindLock();
  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isLocked]);
}
