import fc from 'fast-check';
import { buildTransaction } from '../../../dev/samples/builders';
import { addDaysToDate } from '../dates';
import { calculateTotals } from '../register/balances';
import { PERIOD_UNITS } from './periods';
import { buildChartSeries } from './series';

const rowsArbitrary = fc
  .array(
    fc.tuple(
      fc.nat(500),
      fc.constantFrom('deposit', 'deduction'),
      fc.integer({ min: 1 }),
      fc.boolean(),
    ),
  )
  .map(tuples => [
    buildTransaction(),
    ...tuples.map(([dayCount, column, cents, pending]) =>
      buildTransaction({ date: addDaysToDate('2026-06-01', dayCount), [column]: cents, pending }),
    ),
  ]);
const unitArbitrary = fc.constantFrom(...PERIOD_UNITS);

function listAllPeriods(rows, unit, pageIndex = 0) {
  const { periods, hasEarlierEntries } = buildChartSeries(rows, 100_00, unit, pageIndex);
  return hasEarlierEntries ? [...listAllPeriods(rows, unit, pageIndex + 1), ...periods] : periods;
}

test('each closing balance is the previous one plus deposits minus deductions', () => {
  fc.assert(
    fc.property(rowsArbitrary, unitArbitrary, (rows, unit) => {
      let previousBalance = 100_00;
      for (const { deposits, deductions, closingBalance } of listAllPeriods(rows, unit)) {
        expect(closingBalance).toBe(previousBalance + deposits - deductions);
        previousBalance = closingBalance;
      }
    }),
  );
});

test('the last closing balance is the cleared balance', () => {
  fc.assert(
    fc.property(rowsArbitrary, unitArbitrary, (rows, unit) => {
      expect(listAllPeriods(rows, unit).at(-1).closingBalance).toBe(
        calculateTotals(100_00, rows).cleared,
      );
    }),
  );
});

test('groups by date and carries the balance through empty periods', () => {
  const rows = [
    buildTransaction({ date: '2027-01-01', deduction: 30_00 }),
    buildTransaction({ date: '2026-10-31', deposit: 50_00 }),
  ];

  const balances = listAllPeriods(rows, 'month').map(period => period.closingBalance);

  expect(balances).toEqual([100_00, 100_00, 150_00, 150_00, 150_00, 120_00]);
});

test('has nothing to chart when every row is pending', () => {
  expect(buildChartSeries([buildTransaction({ pending: true })], 0, 'day', 0)).toBeNull();
});
