import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColumn } from '../../domain/register/cells';
import { hasAmount } from '../../domain/register/rows';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Cents, IsoDate } from '../../types/records';
import { BalanceCell, DraftHintCell } from './BalanceCell';
import { CellEditor } from './CellEditor';
import { EntryCells } from './EntryCells';
import { FlagCells } from './FlagCells';
import type { RowCellProps } from './GridCell';
import { MoveHighlight } from './MoveHighlight';
import { RowNumberCell } from './RowNumberCell';

interface Props extends RowCellProps {
  /** Null for a pending row. */
  balance: Cents | null;
  today: IsoDate;
  isSelected: boolean;
  editedColumn: TextColumn | null;
}

/** The entry and flag cells are memoized separately, because most edits change only balances. */
export const RegisterRow = memo(function RegisterRowContent({
  balance,
  today,
  isSelected,
  editedColumn,
  ...cellProps
}: Props): ReactNode {
  const styles = useStyles();
  const { row, rowNumber, layout } = cellProps;
  return (
    <View>
      <View
        style={[
          styles.row,
          { height: layout.rowHeight },
          row.pending && styles.pendingRow,
          isSelected && styles.selectedRow,
        ]}
      >
        {isSelected && <MoveHighlight rowNumber={rowNumber} />}
        <RowNumberCell {...cellProps} isSelected={isSelected} />
        <EntryCells {...cellProps} today={today} editedColumn={editedColumn} />
        {hasAmount(row) || editedColumn !== null ? (
          <>
            <BalanceCell {...cellProps} balance={balance} isTinted={!isSelected && !row.pending} />
            <FlagCells {...cellProps} />
          </>
        ) : (
          <DraftHintCell {...cellProps} />
        )}
      </View>
      {editedColumn !== null && (
        <CellEditor
          key={editedColumn}
          rowId={row.id}
          rowNumber={rowNumber}
          column={editedColumn}
          layout={layout}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(palette => ({
  row: { borderBottomWidth: 1, borderColor: palette.outlineVariant },
  pendingRow: { backgroundColor: palette.pendingRow },
  selectedRow: { backgroundColor: palette.selectedRow },
}));
