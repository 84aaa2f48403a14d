import type { Bill, IsoDate, Timestamp } from '../../types/records';
import { addDaysToDate, toIsoDate, toLocalDate } from '../dates';
import type { BillCycle } from './cycles';
import { listOccurrences } from './recurrence';

const REMINDER_HOUR = 9;
/** Android's limit for scheduled notifications; iOS allows 64. */
const MAX_REMINDER_COUNT = 50;
/** Tried in order, so that many bills are never projected years ahead. */
const SEARCH_RANGES_IN_DAYS = [7, 60, 400, 20 * 366];

export interface Reminder extends BillCycle {
  kind: 'dueSoon' | 'dueToday' | 'overdue';
  fireAt: Timestamp;
}

function getFireTime(date: IsoDate, dayOffset: number): Timestamp {
  return toLocalDate(addDaysToDate(date, dayOffset)).setHours(REMINDER_HOUR);
}

/** Returns the nearest reminders after `currentTime`, earliest first. */
export function calculateReminders(
  bills: readonly Bill[],
  prepaidCycles: readonly BillCycle[],
  dueSoonDays: number,
  currentTime: Timestamp,
): Reminder[] {
  const today = toIsoDate(currentTime);
  const exclusiveStartDate = addDaysToDate(today, -2);
  let reminders: Reminder[] = [];

  for (const dayCount of SEARCH_RANGES_IN_DAYS) {
    const endTime = getFireTime(today, dayCount);
    const lastDueDate = addDaysToDate(today, dayCount + dueSoonDays);
    reminders = bills
      .flatMap(bill =>
        listOccurrences(bill, exclusiveStartDate, lastDueDate).flatMap((dueDate): Reminder[] => [
          { bill, dueDate, kind: 'dueSoon', fireAt: getFireTime(dueDate, -dueSoonDays) },
          { bill, dueDate, kind: 'dueToday', fireAt: getFireTime(dueDate, 0) },
          { bill, dueDate, kind: 'overdue', fireAt: getFireTime(dueDate, 1) },
        ]),
      )
      .filter(({ fireAt }) => fireAt > currentTime && fireAt <= endTime)
      .filter(
        ({ bill, dueDate }) =>
          !prepaidCycles.some(cycle => cycle.bill === bill && cycle.dueDate === dueDate),
      );
    if (reminders.length >= MAX_REMINDER_COUNT) {
      break;
    }
  }
  return reminders
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
