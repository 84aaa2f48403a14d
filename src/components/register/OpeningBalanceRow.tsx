import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../domain/money';
import { useGridLayout } from '../../hooks/register/useGridLayout';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectRegisterOpeningBalance } from '../../store/selectors/register';
import { CellText } from '../common/AppText';
import { BalanceText } from './BalanceCell';
import { getCellAlignment } from './GridCell';

export function OpeningBalanceRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useGridLayout();
  const openingBalance = useAppSelector(selectRegisterOpeningBalance);
  const label = t('accounts.form.openingBalance');
  const { left, width } = layout.frames.balance;
  const paddingLeft = layout.frames.description.left + layout.cellPadding;
  return (
    <View
      accessible
      aria-label={`${label}, ${formatAmount(openingBalance)}`}
      style={[styles.row, { height: layout.openingRowHeight, paddingLeft }]}
    >
      <CellText variant="label" color="onSurfaceVariant">
        {label}
      </CellText>
      <View style={[styles.balance, { left, width }, getCellAlignment(layout, 'balance')]}>
        <BalanceText cents={openingBalance} layout={layout} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: { justifyContent: 'center', borderBottomWidth: 1, borderColor: palette.outlineVariant },
  balance: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.balanceColumn,
  },
}));
