import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentAmountField } from '../../components/bills/PaymentAmountField';
import { PaymentPreview } from '../../components/bills/PaymentPreview';
import { Banner } from '../../components/common/Banner';
import { DeletedRecordScreen } from '../../components/common/DeletedRecordScreen';
import { PillButton } from '../../components/common/PillButton';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { DateField } from '../../components/forms/DateField';
import { SelectField } from '../../components/forms/SelectField';
import { validatePositiveAmount } from '../../components/forms/validators';
import { parseAmount } from '../../domain/money';
import { NO_ACCOUNT, usePaymentForm } from '../../hooks/bills/usePaymentForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAccounts } from '../../store/selectors/accounts';
import { selectBill } from '../../store/selectors/bills';
import type { ScreenProps } from '../../types/navigation';
import type { Bill } from '../../types/records';

function PaymentForm({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const { form, conflictMessage, validateAccount, submitForm } = usePaymentForm(bill);
  const { control, watch } = form;
  const typedAmount = parseAmount(watch('amount'));

  const footer = (
    <>
      {conflictMessage !== null && <Banner tone="error" message={conflictMessage} />}
      <PillButton
        label={t(conflictMessage === null ? 'bills.payment.save' : 'bills.payment.saveAnother')}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollScreen
      title={t('bills.payment.title')}
      subtitle={bill.payee}
      navigationButton="close"
      footer={footer}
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

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactNode {
  const bill = useAppSelector(state => selectBill(state, route.params.billId));
  return bill ? <PaymentForm bill={bill} /> : <DeletedRecordScreen recordType="bill" />;
}
