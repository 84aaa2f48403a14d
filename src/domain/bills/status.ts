import type { Bill, Cents, IsoDate } from '../../types/records';
import { addDaysToDate, getMonthEnd } from '../dates';
import { sumAmounts } from '../money';
import type { BillCycle } from './cycles';
import { countOccurrences } from './recurrence';

export const MIN_DUE_SOON_DAYS = 1;
export const MAX_DUE_SOON_DAYS = 30;

export const BILL_STATUSES = ['overdue', 'dueSoon', 'upcoming', 'paid'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

/** The dates that count as due soon, both included. */
export interface DueSoonWindow {
  today: IsoDate;
  endDate: IsoDate;
}

export function createDueSoonWindow(today: IsoDate, dueSoonDays: number): DueSoonWindow {
  return { today, endDate: addDaysToDate(today, dueSoonDays) };
}

export function getDueDateStatus(dueDate: IsoDate, { today, endDate }: DueSoonWindow): BillStatus {
  if (dueDate < today) {
    return 'overdue';
  }
  return dueDate <= endDate ? 'dueSoon' : 'upcoming';
}

export function getBillStatus(bill: Bill, dueSoonWindow: DueSoonWindow): BillStatus {
  return bill.active ? getDueDateStatus(bill.nextDueDate, dueSoonWindow) : 'paid';
}

/** Counts are of bills; amounts sum every unpaid occurrence. */
export interface BillSummary {
  overdueCount: number;
  dueSoonCount: number;
  overdueAmount: Cents;
  dueSoonAmount: Cents;
  /** Through the end of this month, overdue occurrences included. */
  monthAmount: Cents;
}

export function summarizeBills(
  bills: readonly Bill[],
  prepaidCycles: readonly BillCycle[],
  dueSoonWindow: DueSoonWindow,
): BillSummary {
  const countBills = (status: BillStatus): number =>
    bills.filter(bill => getBillStatus(bill, dueSoonWindow) === status).length;
  const sumOccurrences = (endDate: IsoDate): Cents =>
    sumAmounts(bills.map(bill => bill.amountDue * countOccurrences(bill, endDate))) -
    sumAmounts(prepaidCycles.map(({ bill, dueDate }) => (dueDate <= endDate ? bill.amountDue : 0)));

  const overdueAmount = sumOccurrences(addDaysToDate(dueSoonWindow.today, -1));
  return {
    overdueCount: countBills('overdue'),
    dueSoonCount: countBills('dueSoon'),
    overdueAmount,
    dueSoonAmount: sumOccurrences(dueSoonWindow.endDate) - overdueAmount,
    monthAmount: sumOccurrences(getMonthEnd(dueSoonWindow.today)),
  };
}
