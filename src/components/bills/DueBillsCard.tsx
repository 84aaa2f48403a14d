import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../domain/money';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBillSummary } from '../../store/selectors/bills';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Leads to Bills when any bill is overdue or due soon. */
export function DueBillsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { overdueCount, dueSoonCount, overdueAmount, dueSoonAmount } =
    useAppSelector(selectBillSummary);
  if (overdueCount + dueSoonCount === 0) {
    return null;
  }

  const overdueKey = dueSoonCount > 0 ? 'bills.alert.both' : 'bills.alert.overdue';
  return (
    <ListCard>
      <ListRow
        leading={
          <IconTile
            icon="calendarClock"
            size="medium"
            tone={overdueCount > 0 ? 'error' : 'warning'}
          />
        }
        title={
          overdueCount > 0
            ? t(overdueKey, { count: overdueCount, dueSoonCount })
            : t('bills.alert.dueSoon', { count: dueSoonCount })
        }
        subtitle={t('bills.alert.amount', { amount: formatAmount(overdueAmount + dueSoonAmount) })}
        onPress={() => navigation.navigate('Bills')}
      />
    </ListCard>
  );
}
