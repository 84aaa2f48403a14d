import type { Bill } from '../../types/records';
import { compareStrings, foldText } from '../text';

export const BILL_SORT_ORDERS = ['dueDateAscending', 'dueDateDescending', 'name'] as const;
export type BillSortOrder = (typeof BILL_SORT_ORDERS)[number];

const DUE_DATE_DIRECTIONS = { dueDateAscending: 1, dueDateDescending: -1, name: 0 };

/** Bills with equal due dates sort by name. */
export function sortBills(bills: readonly Bill[], sortOrder: BillSortOrder): Bill[] {
  const direction = DUE_DATE_DIRECTIONS[sortOrder];
  return bills
    .map(bill => ({ bill, name: foldText(bill.payee) }))
    .sort(
      (first, second) =>
        direction * compareStrings(first.bill.nextDueDate, second.bill.nextDueDate) ||
        compareStrings(first.name, second.name),
    )
    .map(({ bill }) => bill);
}
