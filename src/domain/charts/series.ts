import type { BillPayment, Cents, IsoDate, Transaction } from '../../types/records';
import { getPeriodStart, type PeriodUnit } from './periods';

export type ChartEntry = Pick<Transaction, 'date' | 'deposit' | 'deduction' | 'pending'>;

export interface ChartPeriod {
  startDate: IsoDate;
  deposits: Cents;
  deductions: Cents;
  entryCount: number;
  closingBalance: Cents;
}

export interface ChartSeries {
  /** Consecutive periods, empty ones included. */
  periods: ChartPeriod[];
  /** The period before the first of `periods`. */
  precedingPeriod: ChartPeriod;
  hasEarlierEntries: boolean;
}

export function toChartEntry(payment: BillPayment): ChartEntry {
  return { date: payment.date, deposit: 0, deduction: payment.amount, pending: false };
}

/**
 * Groups the entries that are not pending by date. Page 0 ends with the latest period that has
 * data, and each further page is earlier. Returns null when there is nothing to chart.
 */
export function buildChartSeries(
  entries: readonly ChartEntry[],
  openingBalance: Cents,
  unit: PeriodUnit,
  pageIndex: number,
): ChartSeries | null {
  const clearedEntries = entries.filter(entry => !entry.pending);
  if (clearedEntries.length === 0) {
    return null;
  }
  const latestDate = clearedEntries.reduce(
    (latest, { date }) => (date > latest ? date : latest),
    '',
  );
  const pageSize = unit === 'day' ? 7 : 6;
  const lastOffset = -pageIndex * pageSize;
  const exclusiveEndDate = getPeriodStart(latestDate, unit, lastOffset + 1);
  const allPeriods = Array.from({ length: pageSize + 1 }, (_, index) => ({
    startDate: getPeriodStart(latestDate, unit, lastOffset - pageSize + index),
    deposits: 0,
    deductions: 0,
    entryCount: 0,
    closingBalance: 0,
  }));
  const [precedingPeriod, ...periods] = allPeriods;

  let balance = openingBalance;
  let earlierEntryCount = 0;
  for (const { date, deposit, deduction } of clearedEntries) {
    if (date < precedingPeriod.startDate) {
      balance += deposit - deduction;
      earlierEntryCount++;
    } else if (date < exclusiveEndDate) {
      let periodIndex = pageSize;
      while (date < allPeriods[periodIndex].startDate) {
        periodIndex--;
      }
      const period = allPeriods[periodIndex];
      period.deposits += deposit;
      period.deductions += deduction;
      period.entryCount++;
    }
  }
  for (const period of allPeriods) {
    balance += period.deposits - period.deductions;
    period.closingBalance = balance;
  }
  const hasEarlierEntries = earlierEntryCount + precedingPeriod.entryCount > 0;
  return { periods, precedingPeriod, hasEarlierEntries };
}
