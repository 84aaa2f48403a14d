import { addDaysToDate } from '../../src/domain/dates';
import type { Account, IsoDate, QuickfillEntry, Transaction } from '../../src/types/records';
import { buildAccount, buildQuickfillEntries, buildRows } from './builders';
import { createRandom } from './random';

const NAME_PREFIXES = [
  'Grove',
  'Harbor',
  'Maple',
  'Ridge',
  'Corner',
  'Union',
  'São Paulo',
  'Main St',
];
const NAME_SUFFIXES = [
  'Market',
  'Café',
  'Fuel',
  'Pharmacy',
  'Books',
  'Hardware',
  'Bakery',
  'Parking',
];
const MAX_DAY_COUNT = 20 * 365;

interface LargeSample {
  accounts: Account[];
  transactions: Transaction[];
  quickfill: QuickfillEntry[];
}

/** One account of `rowCount` rows; every fifth description, on average, is unique. */
export function buildLargeSample(today: IsoDate, rowCount: number, seed: number = 2): LargeSample {
  const { nextInteger, nextUuid, pickItem } = createRandom(seed);
  const account = buildAccount({ id: nextUuid(), name: 'Large', openingBalance: 5000_00 });
  const daysPerRow = Math.min(0.5, MAX_DAY_COUNT / rowCount);

  const rowFields = Array.from({ length: rowCount }, (_, index) => {
    const laterRowCount = rowCount - 1 - index;
    const name = `${pickItem(NAME_PREFIXES)} ${pickItem(NAME_SUFFIXES)}`;
    return {
      id: nextUuid(),
      date: addDaysToDate(today, -Math.floor(laterRowCount * daysPerRow)),
      description: nextInteger(1, 5) === 1 ? `${name}, check ${1000 + index}` : name,
      ...(nextInteger(1, 10) === 1
        ? { deposit: nextInteger(200_00, 900_00) }
        : { deduction: nextInteger(1_00, 120_00) }),
      reconciled: laterRowCount >= 40,
      pending: laterRowCount < 40 && nextInteger(1, 8) === 1,
    };
  });
  const transactions = buildRows(account, rowFields);
  return { accounts: [account], transactions, quickfill: buildQuickfillEntries(transactions) };
}
