import { buildBill, buildPayment } from '../../../dev/samples/builders';
import { groupOccurrencesByDate } from './calendar';
import { createDueSoonWindow } from './status';

const bill = buildBill({ nextDueDate: '2027-02-15', amountDue: 50_00 });

function listMonthOccurrences(monthStart, payments = []) {
  const dueSoonWindow = createDueSoonWindow('2027-04-20', 3);
  return Object.values(groupOccurrencesByDate([bill], payments, monthStart, dueSoonWindow)).flat();
}

test('marks each missed cycle overdue', () => {
  const occurrences = ['2027-02-01', '2027-03-01', '2027-04-01'].flatMap(month =>
    listMonthOccurrences(month),
  );

  expect(occurrences.map(({ status }) => status)).toEqual(['overdue', 'overdue', 'overdue']);
});

test('projects a recurring bill into a distant month', () => {
  expect(listMonthOccurrences('2150-06-01')).toMatchObject([
    { dueDate: '2150-06-15', status: 'upcoming' },
  ]);
});

test('shows a cycle that was paid twice once, on its due date', () => {
  const fields = { cycleDueDate: '2027-01-15', date: '2027-02-01' };

  expect(
    listMonthOccurrences('2027-01-01', [buildPayment(bill, fields), buildPayment(bill, fields)]),
  ).toMatchObject([{ dueDate: '2027-01-15', status: 'paid', amount: 100_00 }]);
});
