import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHART_MODES, type ChartMode } from '../../components/charts/chartModes';
import { ChartPanel } from '../../components/charts/ChartPanel';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Select } from '../../components/forms/Select';
import type { PeriodUnit } from '../../domain/charts/periods';
import { toChartEntry } from '../../domain/charts/series';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDisplay } from '../../hooks/useDisplay';
import { selectAccounts, selectRows } from '../../store/selectors/accounts';
import { selectBills, selectPayments } from '../../store/selectors/bills';

const ALL_PAYEES = 'all';

export function ChartsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isShortWindow } = useDisplay();
  const [mode, setMode] = useState<ChartMode>('account');
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [accountId, setAccountId] = useState('');
  const [billId, setBillId] = useState(ALL_PAYEES);

  const accounts = useAppSelector(selectAccounts);
  const account = accounts.find(({ id }) => id === accountId) ?? accounts.at(0);
  const rows = useAppSelector(state => selectRows(state, account?.id ?? ''));

  const bills = useAppSelector(selectBills);
  const bill = bills.find(({ id }) => id === billId);
  const payments = useAppSelector(selectPayments);
  const paymentEntries = useMemo(
    () => payments.filter(payment => !bill || payment.billId === bill.id).map(toChartEntry),
    [payments, bill],
  );
  const isAccountMode = mode === 'account';

  const modeControl = (
    <SegmentedControl
      label={t('charts.mode')}
      values={CHART_MODES}
      selectedValue={mode}
      getLabel={value => t(`charts.modes.${value}`)}
      onChange={setMode}
    />
  );

  return (
    <ScrollScreen
      title={t('charts.title')}
      navigationButton="drawer"
      actions={isShortWindow && <View style={styles.headerControl}>{modeControl}</View>}
    >
      {!isShortWindow && modeControl}
      {isAccountMode && account && (
        <Select
          label={t('charts.modes.account')}
          options={accounts.map(({ id, name }) => ({ value: id, label: name }))}
          value={account.id}
          onChange={setAccountId}
        />
      )}
      {!isAccountMode && bills.length > 0 && (
        <Select
          label={t('bills.form.payee')}
          options={[
            { value: ALL_PAYEES, label: t('charts.allPayees') },
            ...bills.map(({ id, payee }) => ({ value: id, label: payee })),
          ]}
          value={bill?.id ?? ALL_PAYEES}
          onChange={setBillId}
        />
      )}
      <ChartPanel
        key={isAccountMode ? account?.id : billId}
        mode={mode}
        entries={isAccountMode ? rows : paymentEntries}
        openingBalance={isAccountMode && account ? account.openingBalance : 0}
        unit={unit}
        onUnitChange={setUnit}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ headerControl: { flex: 1 } });
