import type { Cents, Transaction } from '../../types/records';

export interface RegisterTotals {
  /** The opening balance plus every row that is not pending. */
  cleared: Cents;
  /** The net amount of the pending rows. */
  pending: Cents;
  /** The opening balance plus every reconciled row. */
  reconciled: Cents;
  /** `cleared` plus `pending`. */
  total: Cents;
}

/** Returns the balance after each of `rows`, or null for a pending row. */
export function calculateRunningBalances(
  openingBalance: Cents,
  rows: readonly Transaction[],
): (Cents | null)[] {
  let balance = openingBalance;
  return rows.map(row => {
    if (row.pending) {
      return null;
    }
    balance += row.deposit - row.deduction;
    return balance;
  });
}

export function calculateTotals(
  openingBalance: Cents,
  rows: readonly Transaction[],
): RegisterTotals {
  let reconciled = openingBalance;
  let unreconciled = 0;
  let pending = 0;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    const netAmount = row.deposit - row.deduction;
    if (row.reconciled) {
      reconciled += netAmount;
    } else if (row.pending) {
      pending += netAmount;
    } else {
      unreconciled += netAmount;
    }
  }
  const cleared = reconciled + unreconciled;
  return { cleared, pending, reconciled, total: cleared + pending };
}
