import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { formatAmount } from '../../domain/money';
import type { TextColumn } from '../../domain/register/cells';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { formatCellDate } from '../../i18n/dateFormats';
import type { IsoDate } from '../../types/records';
import { CellText } from '../common/AppText';
import { NumberText } from '../common/NumberText';
import { getTextWidth, GridCell, type RowCellProps } from './GridCell';

const AMOUNT_COLUMNS = ['deposit', 'deduction'] as const;

interface Props extends RowCellProps {
  today: IsoDate;
  /** The column that the cell editor replaces. */
  editedColumn: TextColumn | null;
}

/** The date, description, deposit and deduction of a row. */
export const EntryCells = memo(function EntryCellsContent({
  today,
  editedColumn,
  ...cellProps
}: Props): ReactNode {
  const styles = useStyles();
  const { row, rowNumber, layout } = cellProps;
  const dateText = formatCellDate(row.date, today);
  const getColor = (color: ColorName): ColorName => (row.pending ? 'onPendingRow' : color);
  const getLabel = (column: TextColumn | 'date', value: string): string =>
    t(`register.cells.${column}`, { rowNumber, value: value || t('register.cells.empty') });

  return (
    <>
      <GridCell
        {...cellProps}
        column="date"
        label={getLabel('date', dateText)}
        style={!layout.isSingleLine && styles.secondLine}
      >
        <NumberText
          text={dateText}
          variant="secondary"
          color={getColor('onSurfaceVariant')}
          maxWidth={getTextWidth(layout, 'date')}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.date}
        />
      </GridCell>
      {editedColumn !== 'description' && (
        <GridCell
          {...cellProps}
          column="description"
          label={getLabel('description', row.description)}
          style={[styles.description, layout.isSingleLine ? styles.leftBorder : styles.firstLine]}
        >
          <CellText color={getColor('onSurface')}>{row.description}</CellText>
        </GridCell>
      )}
      {AMOUNT_COLUMNS.filter(column => column !== editedColumn).map(column => {
        const text = row[column] > 0 ? formatAmount(row[column]) : '';
        const isBeingReplaced = editedColumn === 'deposit' || editedColumn === 'deduction';
        return (
          <GridCell
            key={column}
            {...cellProps}
            column={column}
            label={getLabel(column, text)}
            style={layout.isSingleLine ? styles.leftBorder : styles.secondLine}
          >
            {!layout.isSingleLine && <View style={styles.separator} />}
            {text !== '' && (
              <NumberText
                text={text}
                variant="cellAmount"
                color={getColor(column === 'deposit' ? 'success' : 'onSurface')}
                maxWidth={getTextWidth(layout, column)}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={isBeingReplaced && styles.replacedAmount}
              />
            )}
          </GridCell>
        );
      })}
    </>
  );
});

const useStyles = createThemedStyles(palette => ({
  firstLine: { paddingTop: 7 },
  secondLine: { paddingBottom: 4 },
  leftBorder: { borderLeftWidth: 1 },
  description: { paddingRight: 4 },
  date: { fontVariant: ['proportional-nums'] },
  separator: {
    position: 'absolute',
    top: 3,
    bottom: 7,
    left: 0,
    width: 1,
    backgroundColor: palette.outlineVariant,
  },
  replacedAmount: { textDecorationLine: 'line-through' },
}));
