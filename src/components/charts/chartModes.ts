import type { ColorName } from '../../constants/colors';
import type { PeriodUnit } from '../../domain/charts/periods';
import type { ChartPeriod } from '../../domain/charts/series';
import { formatAmount, formatSignedAmount, groupThousands } from '../../domain/money';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dateFormats';

export const CHART_MODES = ['account', 'bills'] as const;
export type ChartMode = (typeof CHART_MODES)[number];

export const BAR_SERIES = {
  account: [
    { field: 'deposits', color: 'chartDeposit', labelKey: 'charts.deposits' },
    { field: 'deductions', color: 'chartDeduction', labelKey: 'charts.deductions' },
  ],
  bills: [{ field: 'deductions', color: 'primary', labelKey: 'charts.totalPaid' }],
} as const;

export interface PeriodFigure {
  label: string;
  value: string;
  color?: ColorName;
}

export function listPeriodFigures(
  mode: ChartMode,
  unit: PeriodUnit,
  period: ChartPeriod,
  previousPeriod: ChartPeriod,
): PeriodFigure[] {
  if (mode === 'account') {
    return [
      { label: t('charts.deposits'), value: formatAmount(period.deposits) },
      { label: t('charts.deductions'), value: formatAmount(period.deductions) },
      {
        label: t('charts.closingBalance'),
        value: formatAmount(period.closingBalance),
        color: period.closingBalance < 0 ? 'error' : 'onSurface',
      },
    ];
  }
  const previous = formatDate(previousPeriod.startDate, unit === 'year' ? 'yyyy' : 'MMMM');
  return [
    { label: t('charts.totalPaid'), value: formatAmount(period.deductions) },
    {
      label: t(`charts.change.${unit}`, { previous }),
      value: formatSignedAmount(period.deductions - previousPeriod.deductions),
    },
    { label: t('bills.detail.payments'), value: groupThousands(period.entryCount) },
  ];
}
