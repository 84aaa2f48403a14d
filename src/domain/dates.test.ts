import {
  addDaysToDate,
  countDaysBetween,
  getMonthEnd,
  getWeekStart,
  toIsoDate,
  toLocalDate,
} from './dates';

// `npm run test:time-zones` repeats the date tests on both sides of UTC.

test('every date of a year survives conversion to local time and back', () => {
  const dates = Array.from({ length: 365 }, (_, dayIndex) => addDaysToDate('2027-01-01', dayIndex));

  expect(dates.map(date => toIsoDate(toLocalDate(date)))).toEqual(dates);
});

test.each([
  [0, 0],
  [23, 59],
])('the local time %i:%i belongs to its local date', (hour, minute) => {
  expect(toIsoDate(new Date(2027, 0, 9, hour, minute))).toBe('2027-01-09');
});

test.each([
  ['2027-03-13', '2027-03-15'],
  ['2027-04-03', '2027-04-05'],
  ['2027-09-04', '2027-09-06'],
  ['2027-11-06', '2027-11-08'],
])('counts two days across the daylight-saving change between %s and %s', (startDate, endDate) => {
  expect(countDaysBetween(startDate, endDate)).toBe(2);
});

test.each([
  ['2028-02-10', '2028-02-29'],
  ['2100-02-10', '2100-02-28'],
])('the month of %s ends on %s', (date, expectedDate) => {
  expect(getMonthEnd(date)).toBe(expectedDate);
});

test('a week starts on Sunday', () => {
  expect(['2027-01-09', '2027-01-10'].map(getWeekStart)).toEqual(['2027-01-03', '2027-01-10']);
});
