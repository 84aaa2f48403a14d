import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { CORNER_RADII } from '../../constants/metrics';
import { usePalette } from '../../hooks/useTheme';
import { CellText } from './AppText';

interface Props {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: Props): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <CellText variant="badge" color={foreground}>
        {label}
      </CellText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: CORNER_RADII.full },
});
