import { formatISO } from 'date-fns/formatISO';
import type { IsoDate, Timestamp } from '../types/records';

// Date arithmetic runs in UTC, where every day exists and has 24 hours.
const DAY_MS = 86_400_000;

function formatUtcDate(timestamp: Timestamp): IsoDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** January is 0. */
function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date | Timestamp): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local noon on `date`, a time that no daylight-saving change skips. */
export function toLocalDate(date: IsoDate): Date {
  return new Date(getYear(date), getMonthIndex(date), getDayOfMonth(date), 12);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `dayOfMonth` in the resulting month, or that month's last day if it is shorter. */
export function addMonthsToDate(
  date: IsoDate,
  monthCount: number,
  dayOfMonth: number = getDayOfMonth(date),
): IsoDate {
  const year = getYear(date);
  const monthIndex = getMonthIndex(date) + monthCount;
  const monthEnd = Date.UTC(year, monthIndex + 1, 0);
  return formatUtcDate(Math.min(Date.UTC(year, monthIndex, dayOfMonth), monthEnd));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Counts month boundaries and ignores the days. */
export function countMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  const yearCount = getYear(endDate) - getYear(startDate);
  return 12 * yearCount + getMonthIndex(endDate) - getMonthIndex(startDate);
}

/** Weeks start on Sunday. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDaysToDate(date, -new Date(date).getUTCDay());
}

export function getMonthStart(date: IsoDate): IsoDate {
  return addMonthsToDate(date, 0, 1);
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return addMonthsToDate(date, 0, 31);
}
