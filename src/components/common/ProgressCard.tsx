import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  message: string;
  /** 0..1, or null when the total is unknown. */
  fraction: number | null;
}

export function ProgressCard({ message, fraction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View accessible role="progressbar" aria-label={message} style={styles.row}>
        <ActivityIndicator color={usePalette().primary} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </View>
      {fraction !== null && (
        <View style={styles.track}>
          <View style={[styles.track, styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: palette.surfaceVariant },
  fill: { backgroundColor: palette.primary },
}));
