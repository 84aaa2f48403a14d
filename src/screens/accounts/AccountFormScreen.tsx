import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../components/common/DeletedRecordScreen';
import { PillButton } from '../../components/common/PillButton';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { BalanceSignControl, getBalanceSign } from '../../components/forms/BalanceSignControl';
import { SelectField } from '../../components/forms/SelectField';
import { AmountField, NotesField, TextField } from '../../components/forms/TextField';
import { validateName, validateOptionalAmount } from '../../components/forms/validators';
import { useAccountForm } from '../../hooks/accounts/useAccountForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAccount } from '../../store/selectors/accounts';
import type { ScreenProps } from '../../types/navigation';
import { ACCOUNT_TYPES, type AccountType } from '../../types/records';

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>): ReactNode {
  const { t } = useTranslation();
  const { accountId = null } = route.params;
  const account = useAppSelector(state => selectAccount(state, accountId));
  const { form, submitForm, requestDeletion } = useAccountForm(account);
  const { control } = form;
  const sign = useController({ control, name: 'sign' });

  if (accountId && !account) {
    return <DeletedRecordScreen recordType="account" />;
  }

  function handleTypeChange(accountType: AccountType): void {
    if (!account && !sign.fieldState.isTouched) {
      sign.field.onChange(getBalanceSign(0, accountType === 'creditCard'));
    }
  }

  return (
    <ScrollScreen
      title={t(account ? 'accounts.form.editTitle' : 'accounts.form.addTitle')}
      navigationButton="close"
      footer={<PillButton label={t('common.save')} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('accounts.form.name')}
        placeholder={t('accounts.form.namePlaceholder')}
        autoFocus={!account}
        validate={text => validateName(text, t('accounts.form.nameRequired'))}
      />
      <SelectField
        control={control}
        name="type"
        label={t('accounts.form.type')}
        options={ACCOUNT_TYPES.map(value => ({ value, label: t(`accounts.types.${value}`) }))}
        onChange={handleTypeChange}
      />
      <AmountField
        control={control}
        name="openingBalance"
        label={t('accounts.form.openingBalance')}
        validate={validateOptionalAmount}
      />
      <BalanceSignControl
        value={sign.field.value}
        onChange={value => form.setValue('sign', value, { shouldDirty: true, shouldTouch: true })}
      />
      <NotesField control={control} name="notes" />
      {account && (
        <PillButton
          icon="trash"
          variant="destructiveText"
          label={t('accounts.delete.button')}
          onPress={() => requestDeletion(account)}
        />
      )}
    </ScrollScreen>
  );
}
