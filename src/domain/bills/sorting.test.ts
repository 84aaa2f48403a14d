import { buildBill } from '../../../dev/samples/builders';
import { sortBills } from './sorting';

const bills = [
  buildBill({ payee: 'Water', nextDueDate: '2027-01-10' }),
  buildBill({ payee: 'gas', nextDueDate: '2027-01-20' }),
  buildBill({ payee: 'Électricité', nextDueDate: '2027-01-10' }),
];

test.each([
  ['dueDateAscending', ['Électricité', 'Water', 'gas']],
  ['dueDateDescending', ['gas', 'Électricité', 'Water']],
  ['name', ['Électricité', 'gas', 'Water']],
])('sorts by %s, then by name without case or accents', (sortOrder, expectedPayees) => {
  expect(sortBills(bills, sortOrder).map(bill => bill.payee)).toEqual(expectedPayees);
});
