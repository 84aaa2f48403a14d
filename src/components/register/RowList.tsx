import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { formatAmount } from '../../domain/money';
import { useRowScrolling } from '../../hooks/register/useRowScrolling';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectDisplayedRows,
  selectRegisterOpeningBalance,
  selectRunningBalances,
  selectSuggestions,
} from '../../store/selectors/register';
import { selectToday } from '../../store/slices/app';
import { selectActiveCell, selectSelectedRowId } from '../../store/slices/register';
import { EmptyState } from '../common/EmptyState';
import { PanelHeightContext } from './CellEditor';
import {
  calculatePanelHeight,
  calculateRenderWindow,
  getRowOffset,
  type CellPressHandler,
  type GridLayout,
} from './gridLayout';
import { OpeningBalanceRow } from './OpeningBalanceRow';
import { RegisterRow } from './RegisterRow';

interface Props {
  layout: GridLayout;
  viewportHeight: number;
  onCellPress: CellPressHandler;
}

export function RowList({ layout, viewportHeight, onCellPress }: Props): ReactNode {
  const { t } = useTranslation();
  const rows = useAppSelector(selectDisplayedRows);
  const balances = useAppSelector(selectRunningBalances);
  const openingBalance = useAppSelector(selectRegisterOpeningBalance);
  const selectedRowId = useAppSelector(selectSelectedRowId);
  const editedColumn = useAppSelector(state => selectActiveCell(state)?.column ?? null);
  const today = useAppSelector(selectToday);
  const panelHeight = useAppSelector(state =>
    calculatePanelHeight(layout, viewportHeight, {
      hasError: Boolean(selectActiveCell(state)?.hasError),
      suggestionCount: selectSuggestions(state).length,
    }),
  );
  const scrollProps = useRowScrolling(layout, viewportHeight, panelHeight);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="rows"
          title={t('register.empty.title')}
          message={t('register.empty.message', { amount: formatAmount(openingBalance) })}
        />
      </ScrollView>
    );
  }
  return (
    <PanelHeightContext value={panelHeight}>
      <FlatList
        {...scrollProps}
        {...calculateRenderWindow(layout, viewportHeight)}
        testID="register-rows"
        data={rows}
        keyExtractor={row => row.id}
        getItemLayout={(_rows, index) => ({
          index,
          length: layout.rowHeight,
          offset: getRowOffset(layout, index),
        })}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        // Android would scroll to a new input before its layout is set, and so to the first row.
        scrollsChildToFocus={false}
        ListHeaderComponent={OpeningBalanceRow}
        renderItem={({ item: row, index }) => (
          <RegisterRow
            row={row}
            rowNumber={index + 1}
            balance={balances[index]}
            layout={layout}
            today={today}
            isSelected={row.id === selectedRowId}
            editedColumn={row.id === selectedRowId ? editedColumn : null}
            onCellPress={onCellPress}
          />
        )}
      />
    </PanelHeightContext>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
