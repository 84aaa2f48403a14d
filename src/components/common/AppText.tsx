import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MAX_GRID_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../constants/textStyles';
import { usePalette } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles[variant], { color: palette[color] }, isCentered && styles.centered, style]}
    />
  );
}

/** One line of text in a cell of fixed size. */
export function CellText(props: AppTextProps): ReactNode {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...props} />;
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { maxWidth: '100%', textAlign: 'center' },
});
