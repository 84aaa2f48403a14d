import { buildBill, buildPayment } from '../../../dev/samples/builders';
import { applyBillFields, reopenCycle, settleCycle } from './cycles';

const bill = buildBill({ nextDueDate: '2027-02-28', anchorDay: 31 });
const buildPaymentFor = cycleDueDate => buildPayment(bill, { cycleDueDate });

test('one payment settles one cycle', () => {
  expect(settleCycle(buildBill({ nextDueDate: '2027-02-15' }), []).nextDueDate).toBe('2027-03-15');
});

test('a bill becomes inactive instead of passing the last supported date', () => {
  expect(settleCycle(buildBill({ nextDueDate: '2199-12-15' }), []).active).toBe(false);
});

test('deleting the latest payment restores its due date', () => {
  const payment = buildPaymentFor('2027-01-31');

  expect(reopenCycle(bill, [payment], payment).nextDueDate).toBe('2027-01-31');
});

test('deleting an earlier payment moves no date', () => {
  const payments = [buildPaymentFor('2026-12-31'), buildPaymentFor('2027-01-31')];

  expect(reopenCycle(bill, payments, payments[0])).toBeNull();
});

test('deleting one of two payments for a cycle moves no date', () => {
  const payments = [buildPaymentFor('2027-01-31'), buildPaymentFor('2027-01-31')];

  expect(reopenCycle(bill, payments, payments[0])).toBeNull();
});

test.each([
  [{ notes: 'Edited' }, 31],
  [{ nextDueDate: '2027-02-15' }, 15],
  [{ recurrence: 'quarterly' }, 28],
])('after the edit %j the anchor day is %i', (fields, expectedAnchorDay) => {
  expect(applyBillFields(bill, [], fields).anchorDay).toBe(expectedAnchorDay);
});

test('a paid one-time bill that becomes monthly is due one month later', () => {
  const paidBill = buildBill({ nextDueDate: '2027-01-04', recurrence: 'none', active: false });

  const editedBill = applyBillFields(paidBill, [buildPayment(paidBill)], { recurrence: 'monthly' });

  expect(editedBill).toMatchObject({ active: true, nextDueDate: '2027-02-04' });
});
