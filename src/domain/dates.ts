import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { IsoDate, Timestamp } from '../types/records';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date | Timestamp): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns local noon on `date`, a time that no daylight-saving change skips. */
export function toLocalDate(date: IsoDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, getDayOfMonth(date), 12);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps the day to the end of a shorter month. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 8)}01`;
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return `${date.slice(0, 8)}${getDaysInMonth(toLocalDate(date))}`;
}
