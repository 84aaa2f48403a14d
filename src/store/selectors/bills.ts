import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import { groupOccurrencesByDate } from '../../domain/bills/calendar';
import { listPrepaidCycles } from '../../domain/bills/cycles';
import { sortBills } from '../../domain/bills/sorting';
import { createDueSoonWindow, summarizeBills } from '../../domain/bills/status';
import { findLiveRecord, listLiveRecords } from '../../domain/records/tables';
import { compareStrings } from '../../domain/text';
import type { Bill, IsoDate } from '../../types/records';
import { selectToday } from '../slices/app';
import { selectTables } from '../slices/records';
import { selectSettings } from '../slices/settings';
import type { RootState } from '../types';
import { selectAccount } from './accounts';
import { createLruSelector } from './createLruSelector';

/** Selects the bills that are not deleted, by name. */
export const selectBills = createLruSelector([state => selectTables(state).bills], table =>
  sortBills(listLiveRecords(table), 'name'),
);

export function selectBill(state: RootState, billId: string | null): Bill | undefined {
  return findLiveRecord(selectTables(state).bills, billId);
}

export const selectSortedBills = createLruSelector(
  [selectBills, state => selectSettings(state).billSortOrder],
  sortBills,
);

/** Selects the payments that are not deleted and whose bill is not deleted. */
export const selectPayments = createLruSelector(
  [state => selectTables(state).billPayments, selectBills],
  (table, bills) => {
    const billIds = new Set(bills.map(bill => bill.id));
    return listLiveRecords(table).filter(payment => billIds.has(payment.billId));
  },
);

const selectPaymentsByBillId = createLruSelector([selectPayments], payments =>
  groupBy(payments, payment => payment.billId),
);

/** Selects the payments of one bill, latest first. */
export const selectBillPayments = createLruSelector(
  [(state, billId: string) => selectPaymentsByBillId(state)[billId]],
  (payments = []) =>
    [...payments].sort(
      (first, second) =>
        compareStrings(second.date, first.date) ||
        compareStrings(second.cycleDueDate, first.cycleDueDate),
    ),
);

/** Selects the account that the bill was last paid from, if it still exists. */
export function selectLastPaymentAccountId(state: RootState, billId: string): string | undefined {
  const payments = selectBillPayments(state, billId).filter(({ accountId }) => accountId !== null);
  const payment = maxBy(payments, ({ cycleDueDate }) => cycleDueDate);
  return selectAccount(state, payment?.accountId ?? null)?.id;
}

export const selectDueSoonWindow = createLruSelector(
  [selectToday, state => selectSettings(state).dueSoonDays],
  createDueSoonWindow,
);

export const selectPrepaidCycles = createLruSelector(
  [selectBills, selectPayments],
  listPrepaidCycles,
);

export const selectBillSummary = createLruSelector(
  [selectBills, selectPrepaidCycles, selectDueSoonWindow],
  summarizeBills,
);

export const selectMonthOccurrences = createLruSelector(
  [selectBills, selectPayments, (_state, monthStart: IsoDate) => monthStart, selectDueSoonWindow],
  groupOccurrencesByDate,
);
