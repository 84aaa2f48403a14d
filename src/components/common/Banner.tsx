import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { CARD_PADDING, CORNER_RADII } from '../../constants/metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface Props {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone, icon = 'circleAlert', action, style }: Props): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="secondary" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressTarget hitSlop={13} onPress={() => action.onPress()}>
          <AppText variant="label" color={foreground} style={styles.action}>
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: CORNER_RADII.field,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
