import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  applyBalanceSign,
  getBalanceSign,
  type BalanceSign,
} from '../../components/forms/BalanceSignControl';
import { readAmount } from '../../components/forms/validators';
import type { AccountFields } from '../../domain/accounts';
import { formatPlainAmount, formatSignedAmount } from '../../domain/money';
import { pickChangedFields } from '../../domain/records/pickChangedFields';
import { selectRows } from '../../store/selectors/accounts';
import { createAccount, deleteAccount, updateAccount } from '../../store/thunks/accounts';
import type { Account, AccountType } from '../../types/records';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useFormExit } from '../useFormExit';
import { useConfirmation } from '../usePrompt';

interface AccountFormValues {
  name: string;
  type: AccountType;
  openingBalance: string;
  sign: BalanceSign;
  notes: string;
}

interface AccountForm {
  form: UseFormReturn<AccountFormValues>;
  submitForm: () => void;
  requestDeletion: (account: Account) => void;
}

function toFormValues(account: Account | undefined): AccountFormValues {
  if (!account) {
    return { name: '', type: 'checking', openingBalance: '', sign: 'positive', notes: '' };
  }
  return {
    name: account.name,
    type: account.type,
    openingBalance: formatPlainAmount(Math.abs(account.openingBalance)),
    sign: getBalanceSign(account.openingBalance, account.type === 'creditCard'),
    notes: account.notes,
  };
}

function toAccountFields(values: AccountFormValues): AccountFields {
  return {
    name: values.name.trim(),
    type: values.type,
    openingBalance: applyBalanceSign(readAmount(values.openingBalance), values.sign),
    notes: values.notes,
  };
}

/** `account` is undefined for a new account. */
export function useAccountForm(account: Account | undefined): AccountForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirmation();
  const [initialAccount] = useState(account);
  const rows = useAppSelector(state => account && selectRows(state, account.id)) ?? [];
  const form = useForm({ defaultValues: toFormValues(initialAccount) });
  const exitForm = useFormExit(form.formState.isDirty);

  async function saveAccount(fields: AccountFields): Promise<void> {
    const difference = fields.openingBalance - (initialAccount?.openingBalance ?? 0);
    const needsConfirmation = difference !== 0 && rows.some(row => row.reconciled);
    const canSave =
      !needsConfirmation ||
      (await askConfirmation({
        icon: 'scale',
        tone: 'warning',
        title: t('accounts.openingBalanceChange.title'),
        message: t('accounts.openingBalanceChange.message', {
          difference: formatSignedAmount(difference),
        }),
        confirmLabel: t('accounts.openingBalanceChange.confirm'),
      }));
    if (canSave) {
      exitForm(() => {
        dispatch(
          initialAccount
            ? updateAccount(initialAccount.id, pickChangedFields(fields, initialAccount))
            : createAccount(fields),
        );
        navigation.goBack();
      });
    }
  }

  async function requestDeletion({ id, name }: Account): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'trash',
      tone: 'error',
      title: t('accounts.delete.title', { name }),
      message: t('accounts.delete.message', { count: rows.length }),
      confirmLabel: t('accounts.delete.button'),
    });
    if (isConfirmed) {
      exitForm(() => {
        dispatch(deleteAccount(id));
        navigation.dispatch(StackActions.popToTop());
      });
    }
  }

  const submitForm = form.handleSubmit(values => saveAccount(toAccountFields(values)));
  return { form, submitForm, requestDeletion };
}
