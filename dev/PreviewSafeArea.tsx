import { useEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };
const TALL_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

function getInsets(width: number, height: number): EdgeInsets {
  if (width > height) {
    return LANDSCAPE_INSETS;
  }
  return height >= 700 ? TALL_PHONE_INSETS : SMALL_PHONE_INSETS;
}

/** Supplies the insets that a phone of the window's size would have. */
export function PreviewSafeArea({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = getInsets(width, height);
  useEffect(
    () => document.body.style.setProperty('--bottom-inset', `${insets.bottom}px`),
    [insets],
  );
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
