import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../constants/colors';
import { ANIMATION_DURATION_MS, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../constants/metrics';
import { DisplayContext, type Display } from '../../hooks/useDisplay';
import { KeyboardVisibilityContext, useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { PaletteContext } from '../../hooks/useTheme';

const MIN_TALL_WINDOW_HEIGHT = 500;

function useIsReduceMotionEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Subscribes once to the system's theme, window size, text size and motion settings. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { fontScale } = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const safeWidth = frame.width - insets.left - insets.right;
  const isShortWindow = frame.height < MIN_TALL_WINDOW_HEIGHT && frame.width > frame.height;

  const display = useMemo<Display>(
    () => ({
      safeWidth,
      contentWidth: Math.min(MAX_CONTENT_WIDTH, safeWidth - 2 * SCREEN_MARGIN),
      isShortWindow,
      fontScale,
      animationDurationMs: isReduceMotionEnabled ? 0 : ANIMATION_DURATION_MS,
    }),
    [safeWidth, isShortWindow, fontScale, isReduceMotionEnabled],
  );

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <DisplayContext value={display}>
        <KeyboardVisibilityContext value={isKeyboardVisible}>{children}</KeyboardVisibilityContext>
      </DisplayContext>
    </PaletteContext>
  );
}
