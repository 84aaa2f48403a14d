import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useEffect, useRef } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 120;

export type PressHandlers = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'onPressOut' | 'delayLongPress'
>;

/**
 * Calls `runStep` once on a tap, and repeatedly during a hold until it returns false. All calls of
 * one hold receive the same `gestureId`.
 */
export function useRepeatingPress(runStep: (gestureId?: string) => boolean): PressHandlers {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stopRepeating = useCallback(() => clearTimeout(timerRef.current), []);
  useEffect(() => stopRepeating, [stopRepeating]);

  function repeatStep(gestureId: string): void {
    if (runStep(gestureId)) {
      timerRef.current = setTimeout(() => repeatStep(gestureId), REPEAT_INTERVAL_MS);
    }
  }

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress: () => runStep(),
    onLongPress: () => repeatStep(nanoid()),
    onPressOut: stopRepeating,
  };
}
