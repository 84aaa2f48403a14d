import { useEffect } from 'react';
import { useIsBehindLock } from './useIsBehindLock';
import { useServices } from './useServices';
import { useStableCallback } from './useStableCallback';

/** Handles Android's Back button while `isEnabled`. The handler enabled last takes precedence. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useStableCallback(onPress);
  const isActive = !useIsBehindLock() && isEnabled;
  useEffect(
    () => (isActive ? backButton.subscribe(handlePress) : undefined),
    [backButton, handlePress, isActive],
  );
}
