import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/metrics';
import { BILL_SORT_ORDERS } from '../../domain/bills/sorting';
import { getBillStatus } from '../../domain/bills/status';
import { formatAmount } from '../../domain/money';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useContentStyle } from '../../hooks/useContentStyle';
import { formatDate } from '../../i18n/dateFormats';
import { selectBillSummary, selectDueSoonWindow } from '../../store/selectors/bills';
import { selectSettings, updateSettings } from '../../store/slices/settings';
import type { Bill } from '../../types/records';
import { HeroCard } from '../common/HeroCard';
import { SectionHeader } from '../common/SectionHeader';
import { Select } from '../forms/Select';
import { BillCard } from './BillCard';

/** The summary, the sort control, the unpaid bills and the Paid section. */
export function BillList({ bills }: { bills: readonly Bill[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectBillSummary);
  const dueSoonWindow = useAppSelector(selectDueSoonWindow);
  const { billSortOrder } = useAppSelector(selectSettings);
  const unpaidBills = bills.filter(bill => bill.active);
  const paidBills = bills.filter(bill => !bill.active);

  const header = (
    <View style={styles.item}>
      <HeroCard
        label={t('bills.leftToPay', { month: formatDate(dueSoonWindow.today, 'MMMM') })}
        amount={summary.monthAmount}
        details={[
          { label: t('bills.statuses.overdue'), value: formatAmount(summary.overdueAmount) },
          { label: t('bills.statuses.dueSoon'), value: formatAmount(summary.dueSoonAmount) },
        ]}
      />
      {unpaidBills.length > 0 && (
        <SectionHeader title={t('bills.listTitle')}>
          <Select
            isCompact
            label={t('bills.sortBy')}
            options={BILL_SORT_ORDERS.map(value => ({
              value,
              label: t(`bills.sortOrders.${value}`),
            }))}
            value={billSortOrder}
            onChange={value => dispatch(updateSettings({ billSortOrder: value }))}
          />
        </SectionHeader>
      )}
    </View>
  );

  return (
    <FlatList
      data={[...unpaidBills, ...paidBills]}
      keyExtractor={bill => bill.id}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={header}
      renderItem={({ item: bill }) => (
        <View style={styles.item}>
          {bill === paidBills[0] && <SectionHeader title={t('bills.statuses.paid')} />}
          <BillCard
            bill={bill}
            dueDate={bill.nextDueDate}
            amount={bill.amountDue}
            status={getBillStatus(bill, dueSoonWindow)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
