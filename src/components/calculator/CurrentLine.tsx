import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { MAX_EXPRESSION_LENGTH, type CalculatorError } from '../../domain/calculator/evaluate';
import { formatExpression } from '../../domain/calculator/input';
import { MAX_AMOUNT } from '../../domain/limits';
import { formatAmount } from '../../domain/money';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Cents } from '../../types/records';
import { AppText, CellText } from '../common/AppText';
import { NumberText } from '../common/NumberText';

interface Props {
  expression: string;
  result: Cents | undefined;
  error: CalculatorError | null;
  width: number;
}

export function CurrentLine({ expression, result, error, width }: Props): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const limits = { maxAmount: formatAmount(MAX_AMOUNT), maxLength: MAX_EXPRESSION_LENGTH };
  const errorMessage = error ? t(`calculator.errors.${error}`, limits) : undefined;
  const amountText = result === undefined && expression !== '' ? '—' : formatAmount(result ?? 0);
  const resultText = error ? t('calculator.error') : amountText;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        style={styles.expressionViewport}
      >
        <AppText
          variant="expression"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.expression}
        >
          {formatExpression(expression)}
        </AppText>
      </ScrollView>
      <View style={styles.resultRow}>
        <CellText variant="secondary" color="error" numberOfLines={2} style={styles.errorMessage}>
          {errorMessage}
        </CellText>
        <NumberText
          aria-label={t('calculator.result', { result: resultText })}
          text={resultText}
          variant="hero"
          color={error || (result ?? 0) < 0 ? 'error' : 'onSurface'}
          maxWidth={width}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 10 },
  expressionViewport: { flexGrow: 0, maxHeight: 52 },
  expression: { minHeight: 26, textAlign: 'right' },
  resultRow: { flexDirection: 'row', alignItems: 'center' },
  errorMessage: { flex: 1 },
});
