import type { IsoDate } from '../../types/records';
import { addDaysToDate, addMonthsToDate, getMonthStart, getWeekStart } from '../dates';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Returns the first day of the period that is `offset` periods after the one containing `date`. */
export function getPeriodStart(date: IsoDate, unit: PeriodUnit, offset: number): IsoDate {
  switch (unit) {
    case 'day':
      return addDaysToDate(date, offset);
    case 'week':
      return addDaysToDate(getWeekStart(date), 7 * offset);
    case 'month':
      return addMonthsToDate(getMonthStart(date), offset);
    case 'year':
      return addMonthsToDate(`${date.slice(0, 4)}-01-01`, 12 * offset);
  }
}
