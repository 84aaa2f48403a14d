import type { ViewStyle } from 'react-native';
import { SCREEN_MARGIN } from '../constants/metrics';
import { useBottomInset } from './useBottomInset';
import { useDisplay } from './useDisplay';

/** Returns the style that centers scrolling content and, without a footer, clears the home bar. */
export function useContentStyle(hasFooter: boolean = false): ViewStyle {
  const { safeWidth, contentWidth } = useDisplay();
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    paddingTop: 4,
    paddingHorizontal: (safeWidth - contentWidth) / 2,
    paddingBottom: SCREEN_MARGIN + (hasFooter ? 0 : bottomInset),
  };
}
