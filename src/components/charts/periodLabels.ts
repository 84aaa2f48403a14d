import type { PeriodUnit } from '../../domain/charts/periods';
import { addDaysToDate } from '../../domain/dates';
import { formatDate } from '../../i18n/dateFormats';
import type { IsoDate } from '../../types/records';

const AXIS_PATTERNS = { day: 'M/d', week: 'M/d', month: 'MMM', year: 'yyyy' };
const TITLE_PATTERNS = { day: 'EEEE, MMM d, yyyy', month: 'MMMM yyyy', year: 'yyyy' };

export function formatAxisLabel(startDate: IsoDate, unit: PeriodUnit): string {
  return formatDate(startDate, AXIS_PATTERNS[unit]);
}

/** Names the span from the period at `firstStartDate` through the one at `lastStartDate`. */
export function formatPeriodRange(
  firstStartDate: IsoDate,
  lastStartDate: IsoDate,
  unit: PeriodUnit,
): string {
  if (unit === 'month' || unit === 'year') {
    const pattern = unit === 'month' ? 'MMM yyyy' : 'yyyy';
    return `${formatDate(firstStartDate, pattern)} – ${formatDate(lastStartDate, pattern)}`;
  }
  const endDate = addDaysToDate(lastStartDate, unit === 'week' ? 6 : 0);
  return `${formatDate(firstStartDate, 'MMM d')} – ${formatDate(endDate, 'MMM d, yyyy')}`;
}

export function formatPeriodTitle(startDate: IsoDate, unit: PeriodUnit): string {
  return unit === 'week'
    ? formatPeriodRange(startDate, startDate, unit)
    : formatDate(startDate, TITLE_PATTERNS[unit]);
}
