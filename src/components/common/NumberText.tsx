import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '../../constants/textStyles';
import { formatAmount } from '../../domain/money';
import { useDisplay } from '../../hooks/useDisplay';
import type { Cents } from '../../types/records';
import { AppText, type AppTextProps } from './AppText';

/** Upper bounds of the glyph widths, in em. */
const DIGIT_WIDTH = 0.63;
const HERO_DIGIT_WIDTH = 0.72;
const SEPARATOR_WIDTH = 0.3;

/** Returns an upper bound of the width of `text`, in em. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  const digitCount = text.replace(/[., /]/g, '').length;
  const digitWidth = variant === 'hero' ? HERO_DIGIT_WIDTH : DIGIT_WIDTH;
  return digitCount * digitWidth + (text.length - digitCount) * SEPARATOR_WIDTH;
}

interface NumberTextProps extends AppTextProps {
  text: string;
  /** Defaults to 45% of a card's width. */
  maxWidth?: number;
}

/**
 * Figures that shrink to fit `maxWidth`. The size is calculated, because `adjustsFontSizeToFit`
 * costs repeated native measurements for every cell of a scrolling grid.
 */
export function NumberText({
  text,
  variant = 'listAmount',
  maxWidth,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: NumberTextProps): ReactNode {
  const display = useDisplay();
  const fontScale = Math.min(display.fontScale, maxFontSizeMultiplier ?? 2);
  const fittingSize = (maxWidth ?? display.contentWidth * 0.45) / estimateTextWidth(text, variant);
  const fontSize = Math.min(TEXT_STYLES[variant].fontSize * fontScale, fittingSize);
  const lineHeight = TEXT_STYLES[variant].lineHeight * fontScale;
  return (
    <AppText
      {...textProps}
      variant={variant}
      numberOfLines={1}
      allowFontScaling={false}
      style={[variant !== 'hero' && styles.tabular, { fontSize, lineHeight }, style]}
    >
      {text}
    </AppText>
  );
}

type AmountTextProps = Omit<NumberTextProps, 'text'> & { cents: Cents };

/** An amount, red when negative unless `color` is given. */
export function AmountText({ cents, color, ...textProps }: AmountTextProps): ReactNode {
  const defaultColor = cents < 0 ? 'error' : 'onSurface';
  return <NumberText {...textProps} text={formatAmount(cents)} color={color ?? defaultColor} />;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
