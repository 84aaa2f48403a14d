import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBillSummary } from '../../store/selectors/bills';
import { Badge } from '../common/Badge';

export function DueBillsBadge(): ReactNode {
  const { t } = useTranslation();
  const { overdueCount, dueSoonCount } = useAppSelector(selectBillSummary);
  if (overdueCount > 0) {
    return <Badge tone="error" label={t('bills.badge.overdue', { overdueCount })} />;
  }
  return (
    dueSoonCount > 0 && <Badge tone="warning" label={t('bills.badge.dueSoon', { dueSoonCount })} />
  );
}
