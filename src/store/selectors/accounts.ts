import { findLiveRecord, listLiveRecords } from '../../domain/records/tables';
import { calculateTotals, type RegisterTotals } from '../../domain/register/balances';
import { compareStrings } from '../../domain/text';
import type { Account, Cents, Transaction } from '../../types/records';
import { selectRowsByAccountId, selectTables } from '../slices/records';
import type { RootState } from '../types';
import { createLruSelector } from './createLruSelector';

const NO_ROWS: readonly Transaction[] = [];

/** Selects the accounts that are not deleted, oldest first. */
export const selectAccounts = createLruSelector([state => selectTables(state).accounts], table =>
  listLiveRecords(table).sort(
    (first, second) => first.createdAt - second.createdAt || compareStrings(first.id, second.id),
  ),
);

export function selectAccount(state: RootState, accountId: string | null): Account | undefined {
  return findLiveRecord(selectTables(state).accounts, accountId);
}

export function selectOpeningBalance(state: RootState, accountId: string): Cents {
  return selectAccount(state, accountId)?.openingBalance ?? 0;
}

/** Selects the rows of an account in register order. */
export function selectRows(state: RootState, accountId: string): readonly Transaction[] {
  return selectRowsByAccountId(state)[accountId] ?? NO_ROWS;
}

export const selectTotals: (state: RootState, accountId: string) => RegisterTotals =
  createLruSelector([selectOpeningBalance, selectRows], calculateTotals);

export interface AccountSummary {
  account: Account;
  totals: RegisterTotals;
}

export const selectAccountSummaries = createLruSelector(
  [selectAccounts, selectRowsByAccountId],
  (accounts, rowsByAccountId): AccountSummary[] =>
    accounts.map(account => ({
      account,
      totals: calculateTotals(account.openingBalance, rowsByAccountId[account.id] ?? NO_ROWS),
    })),
);
