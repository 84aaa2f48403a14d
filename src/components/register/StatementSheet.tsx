import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPlainAmount } from '../../domain/money';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectStatementBalance, setStatementBalance } from '../../store/slices/statements';
import type { Account } from '../../types/records';
import { applyBalanceSign, BalanceSignControl, getBalanceSign } from '../forms/BalanceSignControl';
import { FormSheet } from '../forms/FormSheet';
import { AmountField } from '../forms/TextField';
import { readAmount, validateAmount } from '../forms/validators';

interface Props {
  account: Account;
  onClose: () => void;
}

export function StatementSheet({ account, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedBalance = useAppSelector(state => selectStatementBalance(state, account.id));
  const { control, handleSubmit } = useForm({
    defaultValues: {
      amount: savedBalance === undefined ? '' : formatPlainAmount(Math.abs(savedBalance)),
      sign: getBalanceSign(savedBalance ?? 0, account.type === 'creditCard'),
    },
  });
  const { field: signField } = useController({ control, name: 'sign' });

  const submitForm = handleSubmit(({ amount, sign }) => {
    const balance = applyBalanceSign(readAmount(amount), sign);
    dispatch(setStatementBalance({ accountId: account.id, balance }));
    onClose();
  });

  return (
    <FormSheet
      title={t('register.statement.title')}
      submitLabel={t('register.statement.start')}
      onSubmit={submitForm}
      onCancel={onClose}
    >
      <AmountField
        autoFocus
        control={control}
        name="amount"
        label={t('register.statement.endingBalance')}
        validate={validateAmount}
        onSubmitEditing={() => submitForm()}
      />
      <BalanceSignControl value={signField.value} onChange={signField.onChange} />
    </FormSheet>
  );
}
