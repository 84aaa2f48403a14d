import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { usePalette } from '../../hooks/useTheme';
import { CellText } from './AppText';

export function ColorDot({ color }: { color: ColorName }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: usePalette()[color] }]} />;
}

interface Props {
  items: readonly { label: string; color: ColorName }[];
}

export function Legend({ items }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <ColorDot color={color} />
          <CellText variant="secondary" color="onSurfaceVariant">
            {label}
          </CellText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    paddingVertical: 6,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
