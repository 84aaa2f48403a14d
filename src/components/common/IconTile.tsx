import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { CORNER_RADII } from '../../constants/metrics';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';

const ICON_SIZES = { small: 18, medium: 22, large: 34, extraLarge: 44 };

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'small' }: Props): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: palette[background] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADII.full },
  small: { width: 36, height: 36, borderRadius: 12 },
  medium: { width: 44, height: 44, borderRadius: CORNER_RADII.field },
  large: { width: 84, height: 84 },
  extraLarge: { width: 104, height: 104 },
});
