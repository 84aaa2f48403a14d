import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/metrics';
import { formatAmount, formatSignedAmount, sumAmounts } from '../../domain/money';
import { searchRows } from '../../domain/register/search';
import { useGridLayout } from '../../hooks/register/useGridLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useStableCallback } from '../../hooks/useStableCallback';
import { formatShortDate } from '../../i18n/dateFormats';
import { selectDisplayedRows, selectRunningBalances } from '../../store/selectors/register';
import { selectToday } from '../../store/slices/app';
import { setSelectedRow } from '../../store/slices/register';
import { CellText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { PressTarget } from '../common/PressTarget';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenFrame } from '../common/ScreenFrame';
import { AppTextInput } from '../forms/AppTextInput';
import { useFieldStyles } from '../forms/fieldStyles';
import { Icon } from '../icons/Icon';
import { GridFrame } from './GridFrame';
import { calculateRenderWindow } from './gridLayout';
import { RegisterRow } from './RegisterRow';

/** Lists the matching rows, last first. Pressing one selects it and closes the search. */
export function RegisterSearch({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fieldStyles = useFieldStyles();
  const layout = useGridLayout();
  const rows = useAppSelector(selectDisplayedRows);
  const balances = useAppSelector(selectRunningBalances);
  const today = useAppSelector(selectToday);
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  const rowIndexes = useMemo(() => searchRows(rows, query), [rows, query]);
  const netAmount = sumAmounts(
    rowIndexes.map(index => rows[index].deposit - rows[index].deduction),
  );
  const emptyState = query === '' ? 'start' : 'noResults';
  useBackButton(useIsFocused(), onClose);

  const showRow = useStableCallback((rowId: string) => {
    dispatch(setSelectedRow(rowId));
    onClose();
  });

  function renderResult(rowIndex: number): ReactElement {
    const row = rows[rowIndex];
    const balance = balances[rowIndex];
    const label = t('register.search.resultLabel', {
      rowNumber: rowIndex + 1,
      date: formatShortDate(row.date, today),
      description: row.description,
      amount: formatSignedAmount(row.deposit - row.deduction),
      balance: balance === null ? t('accounts.pending') : formatAmount(balance),
    });
    return (
      <View>
        <View aria-hidden>
          <RegisterRow
            row={row}
            rowNumber={rowIndex + 1}
            balance={balance}
            layout={layout}
            today={today}
            isSelected={false}
            editedColumn={null}
            onCellPress={showRow}
          />
        </View>
        <PressTarget
          aria-label={label}
          onPress={() => showRow(row.id)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  const header = (
    <>
      <View style={[fieldStyles.box, styles.field]}>
        <Icon name="search" size={18} color="onSurfaceVariant" />
        <AppTextInput
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          aria-label={t('register.search.label')}
          placeholder={t('register.search.placeholder')}
          value={inputText}
          onChangeText={setInputText}
          style={[fieldStyles.text, fieldStyles.input, styles.input]}
        />
      </View>
      <IconButton icon="close" label={t('register.search.close')} onPress={onClose} />
    </>
  );

  return (
    <ScreenFrame isFullWidth header={header}>
      <GridFrame
        layout={layout}
        renderRows={viewportHeight => (
          <FlatList
            {...calculateRenderWindow(layout, viewportHeight)}
            key={query}
            data={rowIndexes}
            keyExtractor={rowIndex => rows[rowIndex].id}
            renderItem={({ item }) => renderResult(item)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.results}
            ListEmptyComponent={
              <EmptyState
                icon={emptyState === 'start' ? 'search' : 'searchX'}
                title={t(`register.search.${emptyState}.title`)}
                message={t(`register.search.${emptyState}.message`)}
                isCompact={viewportHeight < 300}
              />
            }
          />
        )}
      />
      <ScreenFooter>
        <CellText variant="label" color="onSurfaceVariant" isCentered aria-live="polite">
          {query === ''
            ? t('register.search.rowCount', { count: rows.length })
            : t('register.search.summary', {
                count: rowIndexes.length,
                amount: formatSignedAmount(netAmount),
              })}
        </CellText>
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingLeft: 14 },
  input: { paddingHorizontal: 10 },
  results: { flexGrow: 1 },
});
