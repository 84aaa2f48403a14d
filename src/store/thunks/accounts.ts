import { v4 as createUuid } from 'uuid';
import { buildAccountDeletion, type AccountFields } from '../../domain/accounts';
import { NEW_RECORD_FIELDS } from '../../domain/records/changeSets';
import { selectAccount } from '../selectors/accounts';
import { selectTables } from '../slices/records';
import { clearStatementBalance } from '../slices/statements';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';

export function createAccount(fields: AccountFields): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const createdAt = clock.getCurrentTime();
    const account = { id: createUuid(), ...fields, createdAt, ...NEW_RECORD_FIELDS };
    dispatch(commitChanges({ accounts: [account] }));
  };
}

export function updateAccount(accountId: string, fields: Partial<AccountFields>): AppThunk {
  return (dispatch, getState) => {
    const account = selectAccount(getState(), accountId);
    if (account) {
      dispatch(commitChanges({ accounts: [{ ...account, ...fields }] }));
    }
  };
}

export function deleteAccount(accountId: string): AppThunk {
  return (dispatch, getState) => {
    const account = selectAccount(getState(), accountId);
    if (account) {
      dispatch(commitChanges(buildAccountDeletion(selectTables(getState()), account)));
      dispatch(clearStatementBalance(accountId));
    }
  };
}
