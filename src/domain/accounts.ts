import type { Account, ChangeSet } from '../types/records';
import { listLiveRecords, type RecordTables } from './records/tables';

export type AccountFields = Pick<Account, 'name' | 'type' | 'openingBalance' | 'notes'>;

/** Deletes `account` and its rows, and unlinks the payments that were deducted from it. */
export function buildAccountDeletion(tables: RecordTables, account: Account): ChangeSet {
  return {
    accounts: [{ ...account, deleted: true }],
    transactions: listLiveRecords(tables.transactions)
      .filter(row => row.accountId === account.id)
      .map(row => ({ ...row, deleted: true })),
    billPayments: listLiveRecords(tables.billPayments)
      .filter(payment => payment.accountId === account.id)
      .map(payment => ({ ...payment, accountId: null, transactionId: null })),
  };
}
