import { format } from 'date-fns/format';
import { buildBill } from '../../../dev/samples/builders';
import { calculateReminders } from './reminders';

const oneTimeBill = buildBill({ nextDueDate: '2027-03-15', recurrence: 'none' });

function listFireTimes(bills, localTime, prepaidCycles = []) {
  const reminders = calculateReminders(bills, prepaidCycles, 3, new Date(localTime).getTime());
  return reminders.map(({ fireAt }) => format(fireAt, 'MM-dd HH:mm'));
}

test('fires at 09:00 on the first due-soon day, the due date and the day after', () => {
  expect(listFireTimes([oneTimeBill], '2027-01-09T12:00')).toEqual([
    '03-12 09:00',
    '03-15 09:00',
    '03-16 09:00',
  ]);
});

test('omits times that have passed', () => {
  expect(listFireTimes([oneTimeBill], '2027-03-16T08:59')).toEqual(['03-16 09:00']);
});

test('omits a paid bill', () => {
  expect(listFireTimes([{ ...oneTimeBill, active: false }], '2027-01-09T12:00')).toEqual([]);
});

test('keeps the nearest 50 reminders', () => {
  const fireTimes = listFireTimes(Array(30).fill(oneTimeBill), '2027-03-10T12:00');

  expect(fireTimes).toEqual([...Array(30).fill('03-12 09:00'), ...Array(20).fill('03-15 09:00')]);
});

test('stays at 09:00 through the daylight-saving changes of a year', () => {
  const fireTimes = listFireTimes([buildBill({ nextDueDate: '2027-02-05' })], '2027-01-09T12:00');

  expect(new Set(fireTimes.map(time => time.slice(-5)))).toEqual(new Set(['09:00']));
});

test('omits a later cycle that is already paid', () => {
  const bill = buildBill({ nextDueDate: '2027-02-15' });

  expect(listFireTimes([bill], '2027-03-01T12:00', [{ bill, dueDate: '2027-03-15' }])[0]).toBe(
    '04-12 09:00',
  );
});
