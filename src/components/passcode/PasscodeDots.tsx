import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';

const SHAKE_PATH = { inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1], outputRange: [0, -12, 10, -7, 4, 0] };

interface Props {
  dotCount: number;
  filledCount: number;
  /** The dots shake each time this increases. */
  rejectionCount: number;
}

export function PasscodeDots({ dotCount, filledCount, rejectionCount }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animationDurationMs: duration } = useDisplay();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (rejectionCount > 0) {
      progress.setValue(0);
      Animated.timing(progress, { toValue: 1, duration, useNativeDriver: true }).start();
    }
  }, [duration, progress, rejectionCount]);

  return (
    <Animated.View
      accessible
      aria-label={t('passcode.digitsEntered', { count: filledCount })}
      style={[styles.dots, { transform: [{ translateX: progress.interpolate(SHAKE_PATH) }] }]}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(palette => ({
  dots: { flexDirection: 'row', gap: 18, marginTop: 18 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: palette.onHeroVariant,
  },
  filledDot: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
