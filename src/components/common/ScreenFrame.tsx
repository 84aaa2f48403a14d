import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../constants/metrics';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';
import { StatusBanners } from './StatusBanners';

interface Props {
  /** The contents of the header row; null hides the row. */
  header: ReactNode;
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The safe area, header row and status banners of every screen. */
export function ScreenFrame({ header, isFullWidth = false, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { safeWidth, contentWidth, isShortWindow } = useDisplay();
  const paddingHorizontal = isFullWidth
    ? Math.max(0, SCREEN_MARGIN - Math.min(left, right))
    : (safeWidth - contentWidth) / 2;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={{ paddingHorizontal }}>
        {header !== null && (
          <View style={[styles.header, isShortWindow && styles.shortHeader]}>{header}</View>
        )}
        <StatusBanners />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 8, paddingBottom: 12 },
  shortHeader: { paddingTop: 6, paddingBottom: 6 },
}));
