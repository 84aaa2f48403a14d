import type { BillPayment, Transaction } from '../types/records';
import { findLiveRecord, type RecordTables } from './records/tables';

/** A link is derived, because rewriting a record could overwrite another device's edit. */
function areLinked(payment: BillPayment, row: Transaction): boolean {
  return payment.transactionId === row.id && !payment.deleted && !row.deleted && row.deduction > 0;
}

/** Returns the row of `payment` while the row and its account exist and the row is a deduction. */
export function findLinkedRow(tables: RecordTables, payment: BillPayment): Transaction | undefined {
  const row = findLiveRecord(tables.transactions, payment.transactionId);
  const isLinked = row && areLinked(payment, row) && findLiveRecord(tables.accounts, row.accountId);
  return isLinked ? row : undefined;
}

/** Returns the payment linked to `row`, if any, with the row's date and deduction. */
export function updateLinkedPayment(tables: RecordTables, row: Transaction): BillPayment[] {
  const payment = findLiveRecord(tables.billPayments, row.billPaymentId);
  return payment && areLinked(payment, row)
    ? [{ ...payment, date: row.date, amount: row.deduction }]
    : [];
}
