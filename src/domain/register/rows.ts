import type { Cents, IsoDate, Transaction } from '../../types/records';
import { NEW_RECORD_FIELDS } from '../records/changeSets';

export type AmountColumn = 'deposit' | 'deduction';
export type RowFlag = 'pending' | 'reconciled';

/** Creates a row with no description, amount or position. */
export function createBlankRow(id: string, accountId: string, date: IsoDate): Transaction {
  return {
    id,
    accountId,
    position: 0,
    positionUpdatedAt: 0,
    date,
    description: '',
    deposit: 0,
    deduction: 0,
    pending: false,
    reconciled: false,
    billPaymentId: null,
    ...NEW_RECORD_FIELDS,
  };
}

/**
 * Copies `row` into an object with a fixed property order. Rows from spreads and from the server
 * have many hidden classes, which defeats the inline caches of every loop over a register.
 */
export function normalizeRowShape(row: Transaction): Transaction {
  return {
    id: row.id,
    accountId: row.accountId,
    position: row.position,
    positionUpdatedAt: row.positionUpdatedAt,
    date: row.date,
    description: row.description,
    deposit: row.deposit,
    deduction: row.deduction,
    pending: row.pending,
    reconciled: row.reconciled,
    billPaymentId: row.billPaymentId,
    updatedAt: row.updatedAt,
    deleted: row.deleted,
    dirty: row.dirty,
  };
}

export function hasAmount(row: Transaction): boolean {
  return row.deposit > 0 || row.deduction > 0;
}

/** Sets the amount in `column` and clears the other column. */
export function setRowAmount(row: Transaction, column: AmountColumn, cents: Cents): Transaction {
  return { ...row, deposit: 0, deduction: 0, [column]: cents };
}

/** Toggles `flag` and clears the other flag. */
export function toggleRowFlag(row: Transaction, flag: RowFlag): Transaction {
  return { ...row, pending: false, reconciled: false, [flag]: !row[flag] };
}
