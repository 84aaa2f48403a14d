import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readAmount, type Validator } from '../../components/forms/validators';
import { isCyclePaid, type BillFields } from '../../domain/bills/cycles';
import { formatPlainAmount } from '../../domain/money';
import { pickChangedFields } from '../../domain/records/pickChangedFields';
import { selectBillPayments } from '../../store/selectors/bills';
import { selectToday } from '../../store/slices/app';
import { createBill, deleteBill, updateBill } from '../../store/thunks/bills';
import { requestPermissionOnce } from '../../store/thunks/reminders';
import type { Bill, IsoDate } from '../../types/records';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useFormExit } from '../useFormExit';
import { useConfirmation } from '../usePrompt';

type BillFormValues = Omit<BillFields, 'amountDue'> & { amountDue: string };

interface BillForm {
  control: Control<BillFormValues>;
  validateDueDate: Validator;
  submitForm: () => void;
  requestDeletion: (bill: Bill) => void;
}

/** `bill` is undefined for a new bill, which starts due on `defaultDueDate` or today. */
export function useBillForm(bill: Bill | undefined, defaultDueDate?: IsoDate): BillForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirmation();
  const [initialBill] = useState(bill);
  const today = useAppSelector(selectToday);
  const payments = useAppSelector(state => bill && selectBillPayments(state, bill.id)) ?? [];
  const { control, handleSubmit, formState } = useForm<BillFormValues>({
    defaultValues: {
      payee: initialBill?.payee ?? '',
      amountDue: initialBill ? formatPlainAmount(initialBill.amountDue) : '',
      nextDueDate: initialBill?.nextDueDate ?? defaultDueDate ?? today,
      recurrence: initialBill?.recurrence ?? 'monthly',
      notes: initialBill?.notes ?? '',
    },
  });
  const exitForm = useFormExit(formState.isDirty);

  const validateDueDate: Validator = date =>
    date !== initialBill?.nextDueDate && isCyclePaid(payments, date)
      ? t('bills.form.dueDatePaid')
      : undefined;

  const submitForm = handleSubmit(values =>
    exitForm(() => {
      const fields = {
        ...values,
        payee: values.payee.trim(),
        amountDue: readAmount(values.amountDue),
      };
      dispatch(
        initialBill
          ? updateBill(initialBill.id, pickChangedFields(fields, initialBill))
          : createBill(fields),
      );
      dispatch(requestPermissionOnce());
      navigation.goBack();
    }),
  );

  async function requestDeletion({ id, payee }: Bill): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'trash',
      tone: 'error',
      title: t('bills.delete.title', { payee }),
      message: t('bills.delete.message', { count: payments.length }),
      confirmLabel: t('bills.delete.button'),
    });
    if (isConfirmed) {
      exitForm(() => {
        // Closes the form and Bill detail.
        navigation.dispatch(StackActions.pop(2));
        dispatch(deleteBill(id));
      });
    }
  }

  return { control, validateDueDate, submitForm, requestDeletion };
}
