import type { Account, Bill, BillPayment, Cents, Transaction } from '../../types/records';
import type { BillStatus } from '../bills/status';
import { formatPlainAmount } from '../money';
import { findLinkedRow } from '../paymentLinks';
import { findLiveRecord, type RecordTables } from '../records/tables';
import { calculateRunningBalances } from '../register/balances';
import { encodeText, type CsvRecord } from './table';

// These values are part of the file format, so they do not come from the translations.
const ACCOUNT_TYPE_VALUES = {
  checking: 'Checking',
  savings: 'Savings',
  creditCard: 'Credit card',
  cash: 'Cash',
  other: 'Other',
};
const RECURRENCE_VALUES = {
  none: 'None',
  weekly: 'Weekly',
  biweekly: 'Every two weeks',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};
const STATUS_VALUES = {
  overdue: 'Overdue',
  dueSoon: 'Due soon',
  upcoming: 'Upcoming',
  paid: 'Paid',
};

function formatOptionalAmount(cents: Cents | null): string {
  return cents === null ? '' : formatPlainAmount(cents);
}

/** Yields the account, then its rows in register order. */
export function* generateAccountRecords(
  account: Account,
  rows: readonly Transaction[],
): Generator<CsvRecord> {
  const accountName = encodeText(account.name);
  const accountType = ACCOUNT_TYPE_VALUES[account.type];
  yield {
    Record: 'Account',
    Account: accountName,
    'Account type': accountType,
    Description: 'Opening balance',
    Balance: formatPlainAmount(account.openingBalance),
    Notes: encodeText(account.notes),
  };
  const balances = calculateRunningBalances(account.openingBalance, rows);
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    yield {
      Record: 'Transaction',
      Account: accountName,
      'Account type': accountType,
      Row: String(rowIndex + 1),
      Date: row.date,
      Description: encodeText(row.description),
      Deposit: formatOptionalAmount(row.deposit || null),
      Deduction: formatOptionalAmount(row.deduction || null),
      Balance: formatOptionalAmount(balances[rowIndex]),
      Pending: row.pending ? 'Yes' : 'No',
      Reconciled: row.reconciled ? 'Yes' : 'No',
    };
  }
}

/** Yields the bill, then `payments` in the given order. */
export function* generateBillRecords(
  bill: Bill,
  status: BillStatus,
  payments: readonly BillPayment[],
  tables: RecordTables,
): Generator<CsvRecord> {
  const payee = encodeText(bill.payee);
  yield {
    Record: 'Bill',
    Payee: payee,
    Date: bill.nextDueDate,
    Amount: formatPlainAmount(bill.amountDue),
    Recurrence: RECURRENCE_VALUES[bill.recurrence],
    Status: STATUS_VALUES[status],
    Notes: encodeText(bill.notes),
  };
  for (const payment of payments) {
    const account = findLiveRecord(
      tables.accounts,
      findLinkedRow(tables, payment)?.accountId ?? null,
    );
    yield {
      Record: 'Payment',
      Payee: payee,
      Date: payment.date,
      Amount: formatPlainAmount(payment.amount),
      Account: encodeText(account?.name ?? ''),
    };
  }
}
