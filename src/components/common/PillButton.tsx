import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { CORNER_RADII } from '../../constants/metrics';
import { MAX_TOOLBAR_FONT_SCALE } from '../../constants/textStyles';
import { createThemedStyles, usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText, CellText } from './AppText';
import { PressTarget } from './PressTarget';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'onSurface',
  destructive: 'onError',
  accent: 'onAccent',
  text: 'primary',
  heroText: 'onHeroVariant',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function PillButton({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <PressTarget
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? 4 : 0}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact]}
    >
      {isLoading && <ActivityIndicator color={palette[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 20} color={color} />}
      {isCompact ? (
        <CellText
          variant="label"
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          color={color}
          style={styles.label}
        >
          {label}
        </CellText>
      ) : (
        <AppText variant="itemTitle" color={color} isCentered style={styles.label}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </PressTarget>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 54,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: CORNER_RADII.full,
  },
  compact: { flexShrink: 1, gap: 6, minHeight: 36, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.primary },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.outline },
  destructive: { backgroundColor: palette.error },
  accent: { backgroundColor: palette.accent, paddingHorizontal: 32 },
  text: { minHeight: 48 },
  heroText: { minHeight: 48 },
  destructiveText: { minHeight: 48 },
}));
