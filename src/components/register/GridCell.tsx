import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Transaction } from '../../types/records';
import type { CellPressHandler, GridColumn, GridLayout } from './gridLayout';

/** The props that all cells of a row share. */
export interface RowCellProps {
  row: Transaction;
  rowNumber: number;
  layout: GridLayout;
  onCellPress: CellPressHandler;
}

export function getCellAlignment({ cellPadding }: GridLayout, column: GridColumn): ViewStyle {
  switch (column) {
    case 'date':
    case 'description':
      return { alignItems: 'stretch', paddingLeft: cellPadding };
    case 'deposit':
    case 'deduction':
    case 'balance':
      return { alignItems: 'flex-end', paddingRight: cellPadding };
    default:
      return { alignItems: 'center' };
  }
}

/** Returns the width available to the text of a cell. */
export function getTextWidth(layout: GridLayout, column: GridColumn): number {
  return layout.frames[column].width - layout.cellPadding - 3;
}

interface Props extends RowCellProps {
  column: GridColumn;
  label: string;
  /** Makes the cell a checkbox. */
  isChecked?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GridCell({
  row,
  layout,
  onCellPress,
  column,
  label,
  isChecked,
  isSelected,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      aria-selected={isSelected}
      onPress={() => onCellPress(row.id, column)}
      style={({ pressed }) => [
        styles.cell,
        layout.frames[column],
        getCellAlignment(layout, column),
        style,
        pressed && styles.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles(palette => ({
  cell: { position: 'absolute', justifyContent: 'center', borderColor: palette.outlineVariant },
  pressed: { backgroundColor: palette.surfaceVariant },
}));
