import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDisplay } from '../../hooks/useDisplay';

/** Holds the main action above the home bar or the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { contentWidth } = useDisplay();
  const paddingBottom = Math.max(useBottomInset() + 4, 12);
  return <View style={[styles.footer, { width: contentWidth, paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({ footer: { alignSelf: 'center', gap: 8, paddingTop: 8 } });
