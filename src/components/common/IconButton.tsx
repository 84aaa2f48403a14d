import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/colors';
import { CORNER_RADII, TOUCH_TARGET_SIZE } from '../../constants/metrics';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { PressTarget } from './PressTarget';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'accent' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'accent' ? 'onAccent' : 'onSurface',
  isDisabled = false,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <PressTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} color={color} size={variant === 'plain' ? 20 : 22} />
    </PressTarget>
  );
}

const useStyles = createThemedStyles(palette => ({
  plain: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.button,
  },
  surface: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
  },
  accent: { backgroundColor: palette.accent },
}));
