import { useNavigation } from '@react-navigation/native';
import { MoveRowSheet } from '../../components/register/MoveRowSheet';
import { RegisterMenu, type RegisterMenuItem } from '../../components/register/RegisterMenu';
import { StatementSheet } from '../../components/register/StatementSheet';
import type { Account } from '../../types/records';
import { useSheet } from '../useSheet';
import { useCellCommit } from './useCellCommit';

interface RegisterMenuControls {
  openMenu: () => void;
  openStatementSheet: () => void;
}

export function useRegisterMenu(account: Account): RegisterMenuControls {
  const navigation = useNavigation();
  const { showSheet, dismissSheet } = useSheet();
  const commitCell = useCellCommit();

  function openStatementSheet(): void {
    showSheet(() => <StatementSheet account={account} onClose={dismissSheet} />);
  }

  async function openMenu(): Promise<void> {
    if (!commitCell()) {
      return;
    }
    const item = await showSheet<RegisterMenuItem>(closeSheet => (
      <RegisterMenu onSelect={closeSheet} />
    ));
    if (item === 'matchStatement') {
      openStatementSheet();
    } else if (item === 'moveRow') {
      showSheet(() => <MoveRowSheet onClose={dismissSheet} />);
    } else if (item === 'editAccount') {
      navigation.navigate('AccountForm', { accountId: account.id });
    }
  }

  return { openMenu, openStatementSheet };
}
