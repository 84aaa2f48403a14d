import { useLayoutEffect, useState, type ReactNode } from 'react';
import { DeletedRecordScreen } from '../../components/common/DeletedRecordScreen';
import { RegisterEditor } from '../../components/register/RegisterEditor';
import { RegisterSearch } from '../../components/register/RegisterSearch';
import { useRegisterExit } from '../../hooks/register/useRegisterExit';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectAccount } from '../../store/selectors/accounts';
import { closeRegister, openRegister, selectRegisterAccountId } from '../../store/slices/register';
import type { ScreenProps } from '../../types/navigation';

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactNode {
  const { accountId } = route.params;
  const dispatch = useAppDispatch();
  const account = useAppSelector(state => selectAccount(state, accountId));
  const isOpen = useAppSelector(state => selectRegisterAccountId(state) === accountId);
  const [isSearching, setIsSearching] = useState(false);
  useRegisterExit(accountId);

  useLayoutEffect(() => {
    dispatch(openRegister(accountId));
    return () => {
      dispatch(closeRegister());
    };
  }, [accountId, dispatch]);

  if (!account) {
    return <DeletedRecordScreen recordType="account" />;
  }
  if (!isOpen) {
    return null;
  }
  return isSearching ? (
    <RegisterSearch onClose={() => setIsSearching(false)} />
  ) : (
    <RegisterEditor account={account} onSearch={() => setIsSearching(true)} />
  );
}
