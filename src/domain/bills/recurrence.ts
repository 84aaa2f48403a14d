import type { Bill, IsoDate, RecurrenceInterval } from '../../types/records';
import { addDaysToDate, addMonthsToDate, countDaysBetween, countMonthsBetween } from '../dates';

const INTERVALS: Record<RecurrenceInterval, { unit: 'day' | 'month'; length: number }> = {
  weekly: { unit: 'day', length: 7 },
  biweekly: { unit: 'day', length: 14 },
  monthly: { unit: 'month', length: 1 },
  quarterly: { unit: 'month', length: 3 },
  yearly: { unit: 'month', length: 12 },
};

export function addIntervals(
  dueDate: IsoDate,
  interval: RecurrenceInterval,
  anchorDay: number,
  intervalCount: number,
): IsoDate {
  const { unit, length } = INTERVALS[interval];
  return unit === 'day'
    ? addDaysToDate(dueDate, length * intervalCount)
    : addMonthsToDate(dueDate, length * intervalCount, anchorDay);
}

/** A month without `anchorDay` uses its last day, and the next month returns to `anchorDay`. */
export function getNextDueDate(
  dueDate: IsoDate,
  interval: RecurrenceInterval,
  anchorDay: number,
): IsoDate {
  return addIntervals(dueDate, interval, anchorDay, 1);
}

/** Occurrence 0 is `bill.nextDueDate`. */
function getOccurrence(bill: Bill, index: number): IsoDate {
  return index === 0 || bill.recurrence === 'none'
    ? bill.nextDueDate
    : addIntervals(bill.nextDueDate, bill.recurrence, bill.anchorDay, index);
}

/** Counts the occurrences from `bill.nextDueDate` through `endDate`, in constant time. */
export function countOccurrences(bill: Bill, endDate: IsoDate): number {
  if (!bill.active || endDate < bill.nextDueDate) {
    return 0;
  }
  if (bill.recurrence === 'none') {
    return 1;
  }
  const { unit, length } = INTERVALS[bill.recurrence];
  if (unit === 'day') {
    return Math.floor(countDaysBetween(bill.nextDueDate, endDate) / length) + 1;
  }
  const lastIndex = Math.floor(countMonthsBetween(bill.nextDueDate, endDate) / length);
  return getOccurrence(bill, lastIndex) <= endDate ? lastIndex + 1 : lastIndex;
}

/** Lists the unpaid occurrences after `exclusiveStartDate` through `endDate`. */
export function listOccurrences(
  bill: Bill,
  exclusiveStartDate: IsoDate,
  endDate: IsoDate,
): IsoDate[] {
  const firstIndex = countOccurrences(bill, exclusiveStartDate);
  const length = countOccurrences(bill, endDate) - firstIndex;
  return Array.from({ length }, (_, offset) => getOccurrence(bill, firstIndex + offset));
}
