import groupBy from 'lodash-es/groupBy';
import type { Bill, ChangeSet, IsoDate } from '../../types/records';
import { reopenCycle, skipPaidCycles } from '../bills/cycles';
import { findRecord, listLiveRecords, type RecordTables } from '../records/tables';

/** Returns the due dates of both versions of a bill that was changed on both sides. */
function listConflictingDueDates(
  localBill: Bill | undefined,
  remoteBill: Bill | undefined,
): IsoDate[] {
  return localBill?.dirty && remoteBill ? [localBill.nextDueDate, remoteBill.nextDueDate] : [];
}

/**
 * Last write wins on a whole bill, so an edit of its notes can carry an outdated due date. Returns
 * the bills affected by `remoteRecords`, with due dates that agree with their payments.
 */
export function repairDueDates(
  localTables: RecordTables,
  mergedTables: RecordTables,
  remoteRecords: ChangeSet,
): Bill[] {
  const { bills: remoteBills = [], billPayments: remotePayments = [] } = remoteRecords;
  const billIds = new Set([
    ...remoteBills.map(({ id }) => id),
    ...remotePayments.map(({ billId }) => billId),
  ]);
  if (billIds.size === 0) {
    return [];
  }
  const paymentsByBillId = groupBy(mergedTables.billPayments.flat(), payment => payment.billId);

  return listLiveRecords(mergedTables.bills)
    .filter(bill => billIds.has(bill.id))
    .map(bill => {
      const allPayments = paymentsByBillId[bill.id] ?? [];
      const payments = allPayments.filter(payment => !payment.deleted);
      const dueDates = listConflictingDueDates(
        findRecord(localTables.bills, bill.id),
        remoteBills.find(({ id }) => id === bill.id),
      );
      const reopenedBill = allPayments
        .filter(payment => payment.deleted && dueDates.includes(payment.cycleDueDate))
        .map(payment => reopenCycle(bill, payments, payment))
        .find(Boolean);
      return skipPaidCycles(reopenedBill ?? bill, payments);
    });
}
