import { v4 as createUuid } from 'uuid';
import { getDayOfMonth } from '../../src/domain/dates';
import { createEntryId } from '../../src/domain/register/quickfill';
import { POSITION_STEP } from '../../src/domain/register/positions';
import { createBlankRow } from '../../src/domain/register/rows';
import type {
  Account,
  Bill,
  BillPayment,
  QuickfillEntry,
  Transaction,
} from '../../src/types/records';

// Builders of valid records for sample data, tests and benchmarks.

/** Not uploaded yet, and older than any real edit. */
const SYNC_FIELDS = { updatedAt: 1, deleted: false, dirty: true };
const DEFAULT_DATE = '2027-01-04';

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: createUuid(),
    name: 'Checking',
    type: 'checking',
    openingBalance: 100_00,
    notes: '',
    createdAt: 1,
    ...SYNC_FIELDS,
    ...fields,
  };
}

export function buildTransaction(fields: Partial<Transaction> = {}): Transaction {
  return {
    ...createBlankRow(fields.id ?? createUuid(), fields.accountId ?? createUuid(), DEFAULT_DATE),
    deduction: fields.deposit ? 0 : 1_00,
    ...SYNC_FIELDS,
    ...fields,
  };
}

/** Builds the rows of `account` in the given order. */
export function buildRows(account: Account, rows: readonly Partial<Transaction>[]): Transaction[] {
  return rows.map((fields, index) =>
    buildTransaction({ accountId: account.id, position: index * POSITION_STEP, ...fields }),
  );
}

export function buildBill(fields: Partial<Bill> = {}): Bill {
  const nextDueDate = fields.nextDueDate ?? DEFAULT_DATE;
  return {
    id: createUuid(),
    payee: 'City Power',
    amountDue: 50_00,
    nextDueDate,
    recurrence: 'monthly',
    anchorDay: getDayOfMonth(nextDueDate),
    notes: '',
    active: true,
    ...SYNC_FIELDS,
    ...fields,
  };
}

export function buildPayment(bill: Bill, fields: Partial<BillPayment> = {}): BillPayment {
  const cycleDueDate = fields.cycleDueDate ?? bill.nextDueDate;
  return {
    id: createUuid(),
    billId: bill.id,
    date: cycleDueDate,
    amount: bill.amountDue,
    cycleDueDate,
    accountId: null,
    transactionId: null,
    ...SYNC_FIELDS,
    ...fields,
  };
}

/** Builds the Quickfill entries that entering `rows` in order would have produced. */
export function buildQuickfillEntries(rows: readonly Transaction[]): QuickfillEntry[] {
  const entries = new Map<string, QuickfillEntry>();
  rows.forEach(({ id, description, deposit, deduction }, index) => {
    const entry = entries.get(description);
    entries.set(description, {
      id: entry?.id ?? createEntryId(description),
      description,
      lastDeposit: deposit,
      lastDeduction: deduction,
      lastTransactionId: id,
      useCount: (entry?.useCount ?? 0) + 1,
      lastUsedAt: index,
      ...SYNC_FIELDS,
    });
  });
  entries.delete('');
  return [...entries.values()];
}
