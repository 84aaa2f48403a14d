import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatAmount } from '../../domain/money';
import type { TapeLine } from '../../store/slices/calculator';
import type { Cents } from '../../types/records';
import { AppText, CellText } from '../common/AppText';
import { Divider } from '../common/Card';
import { AmountText } from '../common/NumberText';
import { PressTarget } from '../common/PressTarget';

interface Props {
  lines: TapeLine[];
  onLinePress: (result: Cents) => void;
}

export const TapeList = memo(function TapeListContent({ lines, onLinePress }: Props): ReactNode {
  const { t } = useTranslation();
  if (lines.length === 0) {
    return (
      <View style={styles.empty}>
        <CellText variant="secondary" color="onSurfaceVariant" numberOfLines={3} isCentered>
          {t('calculator.empty')}
        </CellText>
      </View>
    );
  }
  return (
    <FlatList
      // A new key returns the list to its newest line.
      key={lines[lines.length - 1].id}
      inverted
      data={[...lines].reverse()}
      keyExtractor={line => line.id}
      windowSize={5}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: { expression, result } }) => (
        <PressTarget
          aria-label={`${expression} = ${formatAmount(result)}`}
          accessibilityHint={t('calculator.lineHint')}
          onPress={() => onLinePress(result)}
          style={styles.line}
        >
          <AppText variant="tape" color="onSurfaceVariant" style={styles.expression}>
            {expression}
          </AppText>
          <AmountText cents={result} />
        </PressTarget>
      )}
    />
  );
});

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: 'center', overflow: 'hidden', paddingHorizontal: 16 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  expression: { flex: 1 },
});
