import fc from 'fast-check';
import { buildBill } from '../../../dev/samples/builders';
import { RECURRENCES } from '../../types/records';
import { addDaysToDate } from '../dates';
import { getNextDueDate, listOccurrences } from './recurrence';

test.each([
  ['2027-03-10', 'weekly', 10, '2027-03-17'],
  ['2027-12-25', 'biweekly', 25, '2028-01-08'],
  ['2027-01-31', 'monthly', 31, '2027-02-28'],
  ['2027-02-28', 'monthly', 31, '2027-03-31'],
  ['2027-03-31', 'monthly', 31, '2027-04-30'],
  ['2027-11-30', 'quarterly', 30, '2028-02-29'],
  ['2028-02-29', 'yearly', 29, '2029-02-28'],
  ['2031-02-28', 'yearly', 29, '2032-02-29'],
])('%s, %s with anchor day %i, is followed by %s', (dueDate, interval, anchorDay, expectedDate) => {
  expect(getNextDueDate(dueDate, interval, anchorDay)).toBe(expectedDate);
});

test('projects the same dates as paying one cycle at a time', () => {
  const dateArbitrary = fc.nat(1500).map(dayCount => addDaysToDate('2026-01-01', dayCount));
  const intervalArbitrary = fc.constantFrom(...RECURRENCES.slice(1));

  fc.assert(
    fc.property(
      intervalArbitrary,
      dateArbitrary,
      dateArbitrary,
      (recurrence, nextDueDate, startDate) => {
        const bill = buildBill({ recurrence, nextDueDate });
        const endDate = addDaysToDate(startDate, 100);
        const dueDates = [];
        for (
          let date = nextDueDate;
          date <= endDate;
          date = getNextDueDate(date, recurrence, bill.anchorDay)
        ) {
          dueDates.push(date);
        }

        expect(listOccurrences(bill, startDate, endDate)).toEqual(
          dueDates.filter(date => date > startDate),
        );
      },
    ),
    { numRuns: 1000 },
  );
});
