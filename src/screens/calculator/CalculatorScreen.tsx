import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalculatorKeypad } from '../../components/calculator/CalculatorKeypad';
import { CurrentLine } from '../../components/calculator/CurrentLine';
import { TapeList } from '../../components/calculator/TapeList';
import { Card, Divider } from '../../components/common/Card';
import { PillButton } from '../../components/common/PillButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { CARD_GAP, CARD_PADDING } from '../../constants/metrics';
import { useCalculator } from '../../hooks/calculator/useCalculator';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useDisplay } from '../../hooks/useDisplay';

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, isShortWindow } = useDisplay();
  const paddingBottom = useBottomInset() + 6;
  const calculator = useCalculator();
  const { lines, expression, result, error } = calculator;
  const tapeWidth = isShortWindow ? (contentWidth - CARD_GAP) / 2 : contentWidth;

  return (
    <ScreenFrame header={<ScreenHeader title={t('calculator.title')} navigationButton="drawer" />}>
      <View
        style={[useContentStyle(), styles.content, isShortWindow && styles.row, { paddingBottom }]}
      >
        <Card style={styles.tape}>
          <TapeList lines={lines} onLinePress={calculator.insertResult} />
          <Divider />
          <CurrentLine
            expression={expression}
            result={result}
            error={error}
            width={tapeWidth - 2 * CARD_PADDING}
          />
        </Card>
        <View
          style={[styles.controls, isShortWindow ? styles.sideControls : styles.bottomControls]}
        >
          <View style={styles.actions}>
            <PillButton
              isCompact
              variant="outlined"
              icon="eraser"
              label={t('calculator.clear')}
              isDisabled={expression === '' && lines.length === 0}
              onPress={calculator.clearLineOrTape}
            />
            <PillButton
              isCompact
              variant="outlined"
              icon="copy"
              label={t('calculator.copy')}
              isDisabled={result === undefined || error !== null}
              onPress={calculator.copyResult}
            />
          </View>
          <CalculatorKeypad onKeyPress={calculator.pressKey} />
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: CARD_GAP },
  row: { flexDirection: 'row' },
  tape: { flex: 1, paddingTop: 0, paddingBottom: 10 },
  controls: { gap: 8 },
  sideControls: { flex: 1 },
  bottomControls: { height: '55%', minHeight: 300, maxHeight: 420 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', gap: 8, marginBottom: 2 },
});
