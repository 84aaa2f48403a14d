import type { Bill, BillPayment, IsoDate } from '../../types/records';
import { addDaysToDate, getDayOfMonth } from '../dates';
import { MAX_DATE } from '../limits';
import { getNextDueDate, listOccurrences } from './recurrence';

export type BillFields = Pick<Bill, 'payee' | 'amountDue' | 'nextDueDate' | 'recurrence' | 'notes'>;

export interface BillCycle {
  bill: Bill;
  dueDate: IsoDate;
}

/** Lists the projected occurrences that are already paid, as after a due date is set back. */
export function listPrepaidCycles(
  bills: readonly Bill[],
  allPayments: readonly BillPayment[],
): BillCycle[] {
  const billsById = new Map(bills.map(bill => [bill.id, bill]));
  const cycles = new Map<string, BillCycle>();
  for (const { billId, cycleDueDate: dueDate } of allPayments) {
    const bill = billsById.get(billId);
    if (
      bill &&
      dueDate > bill.nextDueDate &&
      listOccurrences(bill, addDaysToDate(dueDate, -1), dueDate).length > 0
    ) {
      cycles.set(billId + dueDate, { bill, dueDate });
    }
  }
  return [...cycles.values()];
}

// Below, `payments` are the payments of `bill` that are not deleted.

export function isCyclePaid(payments: readonly BillPayment[], dueDate: IsoDate): boolean {
  return payments.some(payment => payment.cycleDueDate === dueDate);
}

/** Advances by one interval; a bill with no further due date becomes inactive. */
function advanceCycle(bill: Bill): Bill {
  if (bill.recurrence === 'none') {
    return { ...bill, active: false };
  }
  const nextDueDate = getNextDueDate(bill.nextDueDate, bill.recurrence, bill.anchorDay);
  return nextDueDate > MAX_DATE ? { ...bill, active: false } : { ...bill, nextDueDate };
}

/** Advances `bill` until its due date has no payment. */
export function skipPaidCycles(bill: Bill, payments: readonly BillPayment[]): Bill {
  let advancedBill = bill;
  while (advancedBill.active && isCyclePaid(payments, advancedBill.nextDueDate)) {
    advancedBill = advanceCycle(advancedBill);
  }
  return advancedBill;
}

/** Returns `bill` as it is after its current cycle is paid. */
export function settleCycle(bill: Bill, payments: readonly BillPayment[]): Bill {
  return skipPaidCycles(advanceCycle(bill), payments);
}

/** Returns `bill` due again on the date that `deletedPayment` settled, or null if no date moves. */
export function reopenCycle(
  bill: Bill,
  payments: readonly BillPayment[],
  deletedPayment: BillPayment,
): Bill | null {
  const otherPayments = payments.filter(payment => payment.id !== deletedPayment.id);
  const reopenedBill = { ...bill, active: true, nextDueDate: deletedPayment.cycleDueDate };
  const { active, nextDueDate } = advanceCycle(reopenedBill);
  const isLatestCycle = active === bill.active && nextDueDate === bill.nextDueDate;
  return isLatestCycle && !isCyclePaid(otherPayments, deletedPayment.cycleDueDate)
    ? reopenedBill
    : null;
}

/** A new due date or recurrence restarts the schedule from the due date. */
export function applyBillFields(
  bill: Bill,
  payments: readonly BillPayment[],
  fields: Partial<BillFields>,
): Bill {
  const editedBill = { ...bill, ...fields };
  if (editedBill.nextDueDate === bill.nextDueDate && editedBill.recurrence === bill.recurrence) {
    return editedBill;
  }
  const anchorDay = getDayOfMonth(editedBill.nextDueDate);
  return skipPaidCycles({ ...editedBill, anchorDay, active: true }, payments);
}
