import type { Bill, BillPayment, Cents, IsoDate } from '../../types/records';
import { addDaysToDate, getMonthEnd } from '../dates';
import { listOccurrences } from './recurrence';
import { getDueDateStatus, type BillStatus, type DueSoonWindow } from './status';

export interface BillOccurrence {
  bill: Bill;
  dueDate: IsoDate;
  status: BillStatus;
  /** The amount due or, for a paid cycle, the amount paid. */
  amount: Cents;
}

/** Maps each date of the month to its projected occurrences, followed by its paid cycles. */
export function groupOccurrencesByDate(
  bills: readonly Bill[],
  payments: readonly BillPayment[],
  monthStart: IsoDate,
  dueSoonWindow: DueSoonWindow,
): Partial<Record<IsoDate, BillOccurrence[]>> {
  const previousMonthEnd = addDaysToDate(monthStart, -1);
  const monthEnd = getMonthEnd(monthStart);
  const occurrencesByDate: Partial<Record<IsoDate, BillOccurrence[]>> = {};

  for (const bill of bills) {
    for (const dueDate of listOccurrences(bill, previousMonthEnd, monthEnd)) {
      const status = getDueDateStatus(dueDate, dueSoonWindow);
      (occurrencesByDate[dueDate] ??= []).push({ bill, dueDate, status, amount: bill.amountDue });
    }
  }

  const billsById = new Map(bills.map(bill => [bill.id, bill]));
  const monthPayments = payments.filter(
    ({ cycleDueDate }) => cycleDueDate >= monthStart && cycleDueDate <= monthEnd,
  );
  for (const { billId, cycleDueDate: dueDate, amount } of monthPayments) {
    const bill = billsById.get(billId);
    if (!bill) {
      continue;
    }
    const occurrences = occurrencesByDate[dueDate] ?? [];
    const sameCycle = occurrences.find(occurrence => occurrence.bill === bill);
    const paidAmount = amount + (sameCycle?.status === 'paid' ? sameCycle.amount : 0);
    occurrencesByDate[dueDate] = [
      ...occurrences.filter(occurrence => occurrence !== sameCycle),
      { bill, dueDate, status: 'paid', amount: paidAmount },
    ];
  }
  return occurrencesByDate;
}
