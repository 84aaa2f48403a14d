import { format } from 'date-fns/format';
import { addMonthsToDate, countDaysBetween, toIsoDate, toLocalDate } from '../domain/dates';
import type { IsoDate, Timestamp } from '../types/records';
import { t } from '.';

/** `pattern` is a date-fns format string. */
export function formatDate(date: IsoDate, pattern: string): string {
  return format(toLocalDate(date), pattern);
}

function isWithinSixMonths(date: IsoDate, today: IsoDate): boolean {
  return date >= addMonthsToDate(today, -6) && date <= addMonthsToDate(today, 6);
}

/** `Jan 4`, or `1/4/25` more than six months from `today`. */
export function formatCellDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isWithinSixMonths(date, today) ? 'MMM d' : 'M/d/yy');
}

/** `Jan 4`, or `Jan 4, 2025` more than six months from `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isWithinSixMonths(date, today) ? 'MMM d' : 'MMM d, yyyy');
}

/** `Today, Jan 9` or `Fri, Jan 8`. */
export function formatFieldDate(date: IsoDate, today: IsoDate): string {
  const dayName = date === today ? t('common.dates.today') : formatDate(date, 'EEE');
  return `${dayName}, ${formatShortDate(date, today)}`;
}

/** `Yesterday`, `Today`, `In 2 days` or `5 days ago`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return t('common.dates.today');
  }
  return t(dayCount > 0 ? 'common.dates.future' : 'common.dates.past', {
    count: Math.abs(dayCount),
  });
}

/** `today at 9:38 AM` or `Jan 4 at 9:38 AM`. */
export function formatTimestamp(timestamp: Timestamp, today: IsoDate): string {
  const date = toIsoDate(timestamp);
  const time = format(timestamp, 'h:mm a');
  return date === today
    ? t('common.dates.todayAt', { time })
    : t('common.dates.dateAt', { date: formatShortDate(date, today), time });
}
