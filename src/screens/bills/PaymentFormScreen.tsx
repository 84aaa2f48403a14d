import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PaymentAmountField } from '../../components/bills/PaymentAmountField';
import { PaymentPreview } from '../../components/bills/PaymentPreview';
import { DeletedRecordScreen } from '../../components/common/DeletedRecordScreen';
import { PillButton } from '../../components/common/PillButton';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { DateField } from '../../components/forms/DateField';
import { SelectField } from '../../components/forms/SelectField';
import { readAmount, validatePositiveAmount } from '../../components/forms/validators';
import { formatPlainAmount, parseAmount } from '../../domain/money';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useFormExit } from '../../hooks/useFormExit';
import { selectAccount, selectAccounts } from '../../store/selectors/accounts';
import { selectBill, selectLastPaymentAccountId } from '../../store/selectors/bills';
import { selectToday } from '../../store/slices/app';
import { recordPayment } from '../../store/thunks/payments';
import type { ScreenProps } from '../../types/navigation';

const NO_ACCOUNT = 'none';

export function PaymentFormScreen({ navigation, route }: ScreenProps<'PaymentForm'>): ReactNode {
  const { t } = useTranslation();
  const { billId } = route.params;
  const store = useAppStore();
  const bill = useAppSelector(state => selectBill(state, billId));
  const accounts = useAppSelector(selectAccounts);
  const { control, handleSubmit, formState, watch } = useForm({
    defaultValues: {
      amount: formatPlainAmount(bill?.amountDue ?? 0),
      date: useAppSelector(selectToday),
      accountId: useAppSelector(state => selectLastPaymentAccountId(state, billId)) ?? NO_ACCOUNT,
    },
  });
  const exitForm = useFormExit(formState.isDirty);
  const typedAmount = parseAmount(watch('amount'));

  if (!bill) {
    return <DeletedRecordScreen recordType="bill" />;
  }

  function validateAccount(accountId: string): string | undefined {
    const isValid = accountId === NO_ACCOUNT || selectAccount(store.getState(), accountId);
    return isValid ? undefined : t('bills.payment.accountDeleted');
  }

  const submitForm = handleSubmit(values =>
    exitForm(() => {
      const accountId = values.accountId === NO_ACCOUNT ? null : values.accountId;
      const amount = readAmount(values.amount);
      store.dispatch(recordPayment({ billId, date: values.date, amount, accountId }));
      navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      title={t('bills.payment.title')}
      subtitle={bill.payee}
      navigationButton="close"
      footer={<PillButton label={t('bills.payment.save')} onPress={submitForm} />}
    >
      <PaymentAmountField
        control={control}
        name="amount"
        label={t('bills.payment.amount')}
        validate={validatePositiveAmount}
      />
      <DateField control={control} name="date" label={t('bills.payment.date')} />
      <SelectField
        control={control}
        name="accountId"
        label={t('bills.payment.account')}
        placeholder={t('bills.payment.chooseAccount')}
        validate={validateAccount}
        options={[
          { value: NO_ACCOUNT, label: t('bills.payment.noAccount') },
          ...accounts.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <PaymentPreview
        bill={bill}
        account={accounts.find(account => account.id === watch('accountId'))}
        amount={typedAmount.ok ? typedAmount.cents : 0}
      />
    </ScrollScreen>
  );
}
