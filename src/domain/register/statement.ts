import type { Cents, Transaction } from '../../types/records';

export interface StatementHint {
  kind: 'unreconciled' | 'notOnStatement' | 'wrongColumn';
  rowIndex: number;
  row: Transaction;
}

/**
 * Finds the last row that alone explains `difference`, the statement's ending balance minus the
 * reconciled total.
 */
export function findStatementHint(
  rows: readonly Transaction[],
  difference: Cents,
): StatementHint | null {
  if (difference === 0) {
    return null;
  }
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex];
    const netAmount = row.deposit - row.deduction;
    if (!row.reconciled) {
      if (difference === netAmount) {
        return { kind: 'unreconciled', rowIndex, row };
      }
    } else if (difference === -netAmount) {
      return { kind: 'notOnStatement', rowIndex, row };
    } else if (difference === -2 * netAmount) {
      return { kind: 'wrongColumn', rowIndex, row };
    }
  }
  return null;
}
