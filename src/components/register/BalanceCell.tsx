import type { ReactNode } from 'react';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { formatAmount } from '../../domain/money';
import { hasAmount } from '../../domain/register/rows';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../i18n';
import type { Cents } from '../../types/records';
import { AppText, CellText } from '../common/AppText';
import { AmountText } from '../common/NumberText';
import { PressTarget } from '../common/PressTarget';
import { getTextWidth, GridCell, type RowCellProps } from './GridCell';
import type { GridLayout } from './gridLayout';

export function BalanceText({ cents, layout }: { cents: Cents; layout: GridLayout }): ReactNode {
  return (
    <AmountText
      cents={cents}
      variant="bodyStrong"
      maxWidth={getTextWidth(layout, 'balance')}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    />
  );
}

interface Props extends RowCellProps {
  /** Null for a pending row. */
  balance: Cents | null;
  isTinted: boolean;
}

export function BalanceCell({ balance, isTinted, ...cellProps }: Props): ReactNode {
  const styles = useStyles();
  const { row, rowNumber, layout } = cellProps;
  const balanceText = balance === null ? '—' : formatAmount(balance);
  const value = hasAmount(row) ? balanceText : t('register.cells.empty');
  return (
    <GridCell
      {...cellProps}
      column="balance"
      label={t('register.cells.balance', { rowNumber, value })}
      style={[styles.cell, isTinted && styles.tinted]}
    >
      {balance === null ? (
        <CellText color="onPendingRow">{balanceText}</CellText>
      ) : (
        hasAmount(row) && <BalanceText cents={balance} layout={layout} />
      )}
    </GridCell>
  );
}

/** Replaces the balance and flags of a draft that is not being edited. */
export function DraftHintCell({ row, layout, onCellPress }: RowCellProps): ReactNode {
  const styles = useStyles();
  const { left, height } = layout.frames.balance;
  return (
    <PressTarget
      onPress={() => onCellPress(row.id, 'deduction')}
      style={[styles.draftHint, { left, height }]}
    >
      <AppText
        variant="badge"
        color="warning"
        isCentered
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {t('register.amountRequired')}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles(palette => ({
  cell: { borderLeftWidth: 1, borderRightWidth: 1 },
  tinted: { backgroundColor: palette.balanceColumn },
  draftHint: {
    position: 'absolute',
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: 14,
    backgroundColor: palette.warningContainer,
  },
}));
