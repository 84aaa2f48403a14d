import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { settleCycle } from '../../domain/bills/cycles';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatFieldDate } from '../../i18n/dateFormats';
import { selectTotals } from '../../store/selectors/accounts';
import { selectBillPayments } from '../../store/selectors/bills';
import { selectToday } from '../../store/slices/app';
import type { Account, Bill, Cents } from '../../types/records';
import { CellText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { AmountText } from '../common/NumberText';
import { LabeledGroup } from '../forms/LabeledGroup';

interface Props {
  bill: Bill;
  account: Account | undefined;
  /** 0 while the typed amount is invalid. */
  amount: Cents;
}

export function PaymentPreview({ bill, account, amount }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const accountTotal = useAppSelector(state =>
    account ? selectTotals(state, account.id).total : 0,
  );
  const payments = useAppSelector(state => selectBillPayments(state, bill.id), shallowEqual);
  const settledBill = settleCycle(bill, payments);
  const difference = amount - bill.amountDue;

  return (
    <LabeledGroup label={t('bills.payment.preview')}>
      <ListCard>
        {account && (
          <ListRow
            leading={
              <IconTile icon="landmark" tone={accountTotal < amount ? 'error' : 'primary'} />
            }
            title={t('bills.payment.accountTotal', { name: account.name })}
            trailing={<AmountText cents={accountTotal - amount} variant="bodyStrong" />}
          />
        )}
        {settledBill.active ? (
          <ListRow
            leading={<IconTile icon="repeat" />}
            title={t('bills.detail.nextDue')}
            trailing={<CellText>{formatFieldDate(settledBill.nextDueDate, today)}</CellText>}
          />
        ) : (
          <ListRow leading={<IconTile icon="check" />} title={t('bills.payment.movesToPaid')} />
        )}
        {amount > 0 && difference !== 0 && (
          <ListRow
            leading={<IconTile icon="scale" tone="warning" />}
            title={t(difference < 0 ? 'bills.payment.underpaid' : 'bills.payment.overpaid')}
            subtitle={difference < 0 ? t('bills.payment.stillSettles') : undefined}
            trailing={<AmountText cents={Math.abs(difference)} variant="bodyStrong" />}
          />
        )}
      </ListCard>
    </LabeledGroup>
  );
}
