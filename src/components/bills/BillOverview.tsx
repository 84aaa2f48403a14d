import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/metrics';
import { countOccurrences } from '../../domain/bills/recurrence';
import { getBillStatus } from '../../domain/bills/status';
import { addDaysToDate, countDaysBetween } from '../../domain/dates';
import { formatAmount } from '../../domain/money';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatFieldDate } from '../../i18n/dateFormats';
import { selectDueSoonWindow } from '../../store/selectors/bills';
import type { Bill } from '../../types/records';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { HeroCard } from '../common/HeroCard';
import { SectionHeader } from '../common/SectionHeader';
import { STATUS_TONES } from './statusColors';

const STATUS_ICONS = {
  overdue: 'circleAlert',
  dueSoon: 'calendarClock',
  upcoming: 'calendar',
  paid: 'circleCheck',
} as const;

/** Everything above the payment history on Bill detail. */
export function BillOverview({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const dueSoonWindow = useAppSelector(selectDueSoonWindow);
  const { today } = dueSoonWindow;
  const status = getBillStatus(bill, dueSoonWindow);

  function describeStatus(): string {
    if (status === 'paid') {
      return t('bills.detail.paid');
    }
    const dayCount = countDaysBetween(today, bill.nextDueDate);
    if (status !== 'overdue') {
      return t('bills.detail.dueIn', { count: dayCount });
    }
    const overdue = t('bills.detail.overdueBy', { count: -dayCount });
    const cycleCount = countOccurrences(bill, addDaysToDate(today, -1));
    const amount = formatAmount(cycleCount * bill.amountDue);
    return cycleCount > 1
      ? t('bills.detail.missedCycles', { overdue, cycleCount, amount })
      : overdue;
  }

  return (
    <View style={styles.overview}>
      <HeroCard
        label={t(bill.active ? 'bills.form.amountDue' : 'bills.payment.amount')}
        amount={bill.amountDue}
        details={[
          {
            label: t(bill.active ? 'bills.detail.nextDue' : 'bills.form.dueDate'),
            value: formatFieldDate(bill.nextDueDate, today),
          },
          { label: t('bills.form.recurrence'), value: t(`bills.recurrences.${bill.recurrence}`) },
        ]}
      />
      <Banner tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} message={describeStatus()} />
      {bill.notes !== '' && (
        <Card>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('common.notes')}
          </AppText>
          <AppText selectable>{bill.notes}</AppText>
        </Card>
      )}
      <SectionHeader title={t('bills.detail.payments')} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
