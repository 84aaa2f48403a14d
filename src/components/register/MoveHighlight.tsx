import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { selectMoveCount } from '../../store/slices/register';

/** Flashes the background of the selected row, and announces its number, after each move. */
export function MoveHighlight({ rowNumber }: { rowNumber: number }): ReactNode {
  const styles = useStyles();
  const moveCount = useAppSelector(selectMoveCount);
  const { animationDurationMs: duration } = useDisplay();
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(moveCount > 0 ? t('register.rowMoved', { rowNumber }) : undefined);

  useEffect(() => {
    if (moveCount > 0 && duration > 0) {
      opacity.setValue(0.45);
      Animated.timing(opacity, { toValue: 0, duration, useNativeDriver: true }).start();
    }
  }, [duration, moveCount, opacity]);

  return <Animated.View style={[styles.highlight, { opacity }]} />;
}

const useStyles = createThemedStyles(palette => ({
  highlight: { ...StyleSheet.absoluteFill, backgroundColor: palette.accent },
}));
