import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { formatAmount, formatSignedAmount } from '../../domain/money';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatShortDate } from '../../i18n/dateFormats';
import { selectDisplayedRows, selectRunningBalances } from '../../store/selectors/register';
import { selectToday } from '../../store/slices/app';
import { EmptyState } from '../common/EmptyState';
import { calculateRenderWindow, type GridLayout } from './gridLayout';
import { RegisterRow } from './RegisterRow';

const MIN_FULL_EMPTY_STATE_HEIGHT = 300;

interface Props {
  query: string;
  rowIndexes: number[];
  layout: GridLayout;
  viewportHeight: number;
  onRowPress: (rowId: string) => void;
}

export function SearchResults({
  query,
  rowIndexes,
  layout,
  viewportHeight,
  onRowPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = useAppSelector(selectDisplayedRows);
  const balances = useAppSelector(selectRunningBalances);
  const today = useAppSelector(selectToday);
  const listRef = useRef<FlatList<number>>(null);
  const emptyState = query === '' ? 'start' : 'noResults';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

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
            onCellPress={onRowPress}
          />
        </View>
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onRowPress(row.id)}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        />
      </View>
    );
  }

  return (
    <FlatList
      {...calculateRenderWindow(layout, viewportHeight)}
      ref={listRef}
      data={rowIndexes}
      keyExtractor={rowIndex => rows[rowIndex].id}
      renderItem={({ item }) => renderResult(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon={emptyState === 'start' ? 'search' : 'searchX'}
          title={t(`register.search.${emptyState}.title`)}
          message={t(`register.search.${emptyState}.message`)}
          isCompact={viewportHeight < MIN_FULL_EMPTY_STATE_HEIGHT}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  content: { flexGrow: 1 },
  pressed: { backgroundColor: palette.shadow },
}));
