import { useTranslation } from 'react-i18next';
import { reopenCycle } from '../../domain/bills/cycles';
import { formatAmount } from '../../domain/money';
import { findLinkedRow } from '../../domain/paymentLinks';
import { formatShortDate } from '../../i18n/dateFormats';
import { selectAccount } from '../../store/selectors/accounts';
import { selectBillPayments } from '../../store/selectors/bills';
import { selectToday } from '../../store/slices/app';
import { selectTables } from '../../store/slices/records';
import { deletePayment, type PaymentDeletionScope } from '../../store/thunks/payments';
import type { Bill, BillPayment } from '../../types/records';
import { useAppStore } from '../useAppStore';
import { usePrompt } from '../usePrompt';

/** Returns a function that explains what deleting a payment does, and asks about its row. */
export function usePaymentDeletion(): (bill: Bill, payment: BillPayment) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showPrompt = usePrompt();

  return async (bill, payment) => {
    const state = store.getState();
    const row = findLinkedRow(selectTables(state), payment);
    const isReopened = reopenCycle(bill, selectBillPayments(state, bill.id), payment) !== null;
    const values = {
      payee: bill.payee,
      amount: formatAmount(payment.amount),
      account: selectAccount(state, row?.accountId ?? null)?.name,
      date: formatShortDate(payment.cycleDueDate, selectToday(state)),
    };
    const sentences = [
      t(row ? 'bills.deletePayment.linked' : 'bills.deletePayment.unlinked', values),
      row?.reconciled && t('bills.deletePayment.reconciled'),
      t(isReopened ? 'bills.deletePayment.dueAgain' : 'bills.deletePayment.dateUnchanged', values),
    ];
    const scope = await showPrompt<PaymentDeletionScope>({
      icon: 'trash',
      tone: 'error',
      title: t('bills.deletePayment.title'),
      message: sentences.filter(Boolean).join(' '),
      choices: row
        ? [
            { label: t('bills.deletePayment.paymentAndRow'), value: 'paymentAndRow' },
            { label: t('bills.deletePayment.paymentOnly'), value: 'paymentOnly' },
          ]
        : [{ label: t('bills.deletePayment.confirm'), value: 'paymentOnly' }],
    });
    if (scope) {
      store.dispatch(deletePayment(payment.id, scope));
    }
  };
}
