import findLast from 'lodash-es/findLast';
import type { Cents, Transaction } from '../../types/records';
import { calculateRunningBalances, calculateTotals, type RegisterTotals } from './balances';

/** The balances and totals derived from `openingBalance` and `rows`. */
export interface Ledger {
  openingBalance: Cents;
  rows: readonly Transaction[];
  /** Parallel to `rows`; null for a pending row. */
  balances: readonly (Cents | null)[];
  totals: RegisterTotals;
}

/** Counts the rows that both arrays share, by identity, at their start and at their end. */
function countSharedRows(
  first: readonly Transaction[],
  second: readonly Transaction[],
): { prefixLength: number; suffixLength: number } {
  const maxLength = Math.min(first.length, second.length);
  // Unlike ===, Object.is never reads the objects that it compares.
  const isSameRow = Object.is;
  let prefixLength = 0;
  while (prefixLength < maxLength && isSameRow(first[prefixLength], second[prefixLength])) {
    prefixLength++;
  }
  const firstEnd = first.length - 1;
  const secondEnd = second.length - 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    isSameRow(first[firstEnd - suffixLength], second[secondEnd - suffixLength])
  ) {
    suffixLength++;
  }
  return { prefixLength, suffixLength };
}

/**
 * The result does not depend on `previous`, which only saves work: the balances before the changed
 * rows are kept, and those after them shift by one amount.
 */
export function calculateLedger(
  openingBalance: Cents,
  rows: readonly Transaction[],
  previous?: Ledger,
): Ledger {
  if (previous?.openingBalance !== openingBalance) {
    const balances = calculateRunningBalances(openingBalance, rows);
    return { openingBalance, rows, balances, totals: calculateTotals(openingBalance, rows) };
  }

  const { prefixLength, suffixLength } = countSharedRows(previous.rows, rows);
  const previousSuffixStart = previous.rows.length - suffixLength;
  const addedRows = rows.slice(prefixLength, rows.length - suffixLength);
  const added = calculateTotals(0, addedRows);
  const removed = calculateTotals(0, previous.rows.slice(prefixLength, previousSuffixStart));
  const getTotal = (name: keyof RegisterTotals): Cents =>
    previous.totals[name] + added[name] - removed[name];
  const totals = {
    cleared: getTotal('cleared'),
    pending: getTotal('pending'),
    reconciled: getTotal('reconciled'),
    total: getTotal('total'),
  };

  const prefixBalances = previous.balances.slice(0, prefixLength);
  const startBalance = findLast(prefixBalances, balance => balance !== null) ?? openingBalance;
  const shift = added.cleared - removed.cleared;
  const balances = prefixBalances.concat(
    calculateRunningBalances(startBalance, addedRows),
    previous.balances
      .slice(previousSuffixStart)
      .map(balance => (balance === null ? null : balance + shift)),
  );
  return { openingBalance, rows, balances, totals };
}
