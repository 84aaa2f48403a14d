import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readAmount, type Validator } from '../../components/forms/validators';
import { isCyclePaid } from '../../domain/bills/cycles';
import { formatPlainAmount } from '../../domain/money';
import { formatShortDate } from '../../i18n/dateFormats';
import { selectAccount } from '../../store/selectors/accounts';
import { selectBillPayments, selectLastPaymentAccountId } from '../../store/selectors/bills';
import { selectToday } from '../../store/slices/app';
import { recordPayment } from '../../store/thunks/payments';
import type { Bill, IsoDate } from '../../types/records';
import { useAppSelector, useAppStore } from '../useAppStore';
import { useFormExit } from '../useFormExit';

export const NO_ACCOUNT = 'none';

interface PaymentFormValues {
  amount: string;
  date: IsoDate;
  accountId: string;
}

interface PaymentForm {
  form: UseFormReturn<PaymentFormValues>;
  /** Set when Save was refused because a sync paid the cycle while the form was open. */
  conflictMessage: string | null;
  validateAccount: Validator;
  submitForm: () => void;
}

export function usePaymentForm(bill: Bill): PaymentForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const today = useAppSelector(selectToday);
  const [initialDueDate] = useState(bill.nextDueDate);
  const [conflictMessage, setConflictMessage] = useState<string | null>(null);
  const form = useForm<PaymentFormValues>({
    defaultValues: {
      amount: formatPlainAmount(bill.amountDue),
      date: today,
      accountId: useAppSelector(state => selectLastPaymentAccountId(state, bill.id)) ?? NO_ACCOUNT,
    },
  });
  const exitForm = useFormExit(form.formState.isDirty);

  const validateAccount: Validator = accountId =>
    accountId === NO_ACCOUNT || selectAccount(getState(), accountId)
      ? undefined
      : t('bills.payment.accountDeleted');

  const submitForm = form.handleSubmit(values => {
    if (
      conflictMessage === null &&
      isCyclePaid(selectBillPayments(getState(), bill.id), initialDueDate)
    ) {
      setConflictMessage(
        t('bills.payment.alreadyPaid', { date: formatShortDate(initialDueDate, today) }),
      );
      return;
    }
    exitForm(() => {
      const accountId = values.accountId === NO_ACCOUNT ? null : values.accountId;
      dispatch(
        recordPayment({
          billId: bill.id,
          date: values.date,
          amount: readAmount(values.amount),
          accountId,
        }),
      );
      navigation.goBack();
    });
  });

  return { form, conflictMessage, validateAccount, submitForm };
}
