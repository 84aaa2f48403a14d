import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../components/common/DeletedRecordScreen';
import { PillButton } from '../../components/common/PillButton';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { DateField } from '../../components/forms/DateField';
import { SelectField } from '../../components/forms/SelectField';
import { AmountField, NotesField, TextField } from '../../components/forms/TextField';
import { validateName, validatePositiveAmount } from '../../components/forms/validators';
import { useBillForm } from '../../hooks/bills/useBillForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBill } from '../../store/selectors/bills';
import type { ScreenProps } from '../../types/navigation';
import { RECURRENCES } from '../../types/records';

export function BillFormScreen({ route }: ScreenProps<'BillForm'>): ReactNode {
  const { t } = useTranslation();
  const { billId = null, dueDate } = route.params;
  const bill = useAppSelector(state => selectBill(state, billId));
  const { control, validateDueDate, submitForm, requestDeletion } = useBillForm(bill, dueDate);

  if (billId && !bill) {
    return <DeletedRecordScreen recordType="bill" />;
  }
  return (
    <ScrollScreen
      title={t(bill ? 'bills.form.editTitle' : 'bills.form.addTitle')}
      navigationButton="close"
      footer={<PillButton label={t('common.save')} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="payee"
        label={t('bills.form.payee')}
        placeholder={t('bills.form.payeePlaceholder')}
        autoFocus={!bill}
        autoCapitalize="words"
        validate={text => validateName(text, t('bills.form.payeeRequired'))}
      />
      <AmountField
        control={control}
        name="amountDue"
        label={t('bills.form.amountDue')}
        validate={validatePositiveAmount}
      />
      <DateField
        control={control}
        name="nextDueDate"
        label={t('bills.form.dueDate')}
        validate={validateDueDate}
      />
      <SelectField
        control={control}
        name="recurrence"
        label={t('bills.form.recurrence')}
        options={RECURRENCES.map(value => ({ value, label: t(`bills.recurrences.${value}`) }))}
      />
      <NotesField control={control} name="notes" />
      {bill && (
        <PillButton
          icon="trash"
          variant="destructiveText"
          label={t('bills.delete.button')}
          onPress={() => requestDeletion(bill)}
        />
      )}
    </ScrollScreen>
  );
}
