import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardVisibilityContext } from './useIsKeyboardVisible';

/** Returns the bottom safe-area inset, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(KeyboardVisibilityContext) ? 0 : bottom;
}
