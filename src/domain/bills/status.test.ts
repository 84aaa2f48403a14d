import { buildBill, buildPayment } from '../../../dev/samples/builders';
import { listPrepaidCycles } from './cycles';
import { createDueSoonWindow, getBillStatus, summarizeBills } from './status';

const dueSoonWindow = createDueSoonWindow('2027-04-20', 3);

test.each([
  ['2027-04-19', 'overdue'],
  ['2027-04-20', 'dueSoon'],
  ['2027-04-23', 'dueSoon'],
  ['2027-04-24', 'upcoming'],
])('on 2027-04-20, a bill due %s is %s', (nextDueDate, expectedStatus) => {
  expect(getBillStatus(buildBill({ nextDueDate }), dueSoonWindow)).toBe(expectedStatus);
});

test('the overdue amount counts every missed cycle', () => {
  const bill = buildBill({ nextDueDate: '2027-02-15', amountDue: 50_00 });

  expect(summarizeBills([bill], [], dueSoonWindow).overdueAmount).toBe(150_00);
});

test('the month amount counts every unpaid occurrence through the end of the month', () => {
  const bills = [
    buildBill({ nextDueDate: '2027-04-16', recurrence: 'weekly', amountDue: 10_00 }),
    buildBill({ nextDueDate: '2027-05-01' }),
    buildBill({ nextDueDate: '2027-04-25', recurrence: 'none', active: false }),
  ];

  expect(summarizeBills(bills, [], dueSoonWindow).monthAmount).toBe(30_00);
});

test('the month amount omits a later cycle that is already paid', () => {
  const bills = [buildBill({ nextDueDate: '2027-04-16', recurrence: 'weekly', amountDue: 10_00 })];
  const prepaidCycles = listPrepaidCycles(bills, [
    buildPayment(bills[0], { cycleDueDate: '2027-04-23' }),
  ]);

  expect(summarizeBills(bills, prepaidCycles, dueSoonWindow).monthAmount).toBe(20_00);
});
