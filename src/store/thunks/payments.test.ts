import fc from 'fast-check';
import { buildAccount, buildBill, buildRows } from '../../../dev/samples/builders';
import {
  createTestStore,
  editCell,
  flushPromises,
  getDescriptions,
  selectRowAt,
} from '../../../tests/helpers/testStore';
import { addMonthsToDate } from '../../domain/dates';
import { findLinkedRow } from '../../domain/paymentLinks';
import { RECURRENCES } from '../../types/records';
import { selectTotals } from '../selectors/accounts';
import { selectBill, selectPayments } from '../selectors/bills';
import { selectTables } from '../slices/records';
import { openRegister } from '../slices/register';
import { deleteAccount } from './accounts';
import { deleteBill } from './bills';
import { deletePayment, recordPayment } from './payments';
import { deleteSelectedRow, updateSelectedRow } from './rows';
import { undoLastAction } from './undo';

const account = buildAccount();
const getPayment = store => selectPayments(store.getState())[0];
const isLinked = store =>
  findLinkedRow(selectTables(store.getState()), getPayment(store)) !== undefined;

/** Pays `bill` from the account and selects the new row. */
async function payBill(bill = buildBill(), amount = 50_00) {
  const transactions = buildRows(account, [{ description: 'Earlier' }]);
  const { store, services } = await createTestStore({
    accounts: [account],
    transactions,
    bills: [bill],
  });
  const setMany = jest.spyOn(services.keyValueStore, 'setMany');
  store.dispatch(
    recordPayment({ billId: bill.id, date: '2027-01-01', amount, accountId: account.id }),
  );
  store.dispatch(openRegister(account.id));
  selectRowAt(store, 1);
  return { store, bill, setMany };
}

test.each(RECURRENCES)(
  'deleting a payment and its row restores a %s bill and the balance',
  async recurrence => {
    for (let anchorDay = 1; anchorDay <= 31; anchorDay++) {
      await fc.assert(
        fc.asyncProperty(fc.nat(47), fc.integer({ min: 1 }), async (monthCount, amount) => {
          const nextDueDate = addMonthsToDate('2027-01-01', monthCount, anchorDay);
          const { store, bill } = await payBill(
            buildBill({ recurrence, nextDueDate, anchorDay }),
            amount,
          );

          store.dispatch(deletePayment(getPayment(store).id, 'paymentAndRow'));

          expect(selectBill(store.getState(), bill.id)).toEqual({
            ...bill,
            updatedAt: expect.any(Number),
          });
          expect(selectTotals(store.getState(), account.id).total).toBe(99_00);
        }),
        {
          numRuns: 8,
          examples: [
            [0, 1],
            [1, 1],
            [13, 1],
          ],
        },
      );
    }
  },
);

test('stores the payment, the bill and the row in one write', async () => {
  const { setMany } = await payBill();

  await flushPromises();

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('adds the row at the end, whatever its date', async () => {
  const { store } = await payBill();

  expect(getDescriptions(store)).toEqual(['Earlier', 'City Power']);
});

test('editing the deduction of the row updates the payment', async () => {
  const { store } = await payBill();

  editCell(store, 'deduction', '61');

  expect(getPayment(store).amount).toBe(61_00);
});

test('editing the date of the row updates the payment', async () => {
  const { store } = await payBill();

  store.dispatch(updateSelectedRow(row => ({ ...row, date: '2027-01-07' })));

  expect(getPayment(store).date).toBe('2027-01-07');
});

test('undoing an edit of the row restores the payment', async () => {
  const { store } = await payBill();
  editCell(store, 'deduction', '61');

  store.dispatch(undoLastAction());

  expect(getPayment(store).amount).toBe(50_00);
});

describe.each([
  ['deleting the row', store => store.dispatch(deleteSelectedRow())],
  ['turning the row into a deposit', store => editCell(store, 'deposit', '5')],
])('%s', (_title, changeRow) => {
  test('unlinks the payment', async () => {
    const { store } = await payBill();

    changeRow(store);

    expect(isLinked(store)).toBe(false);
  });

  test('and undoing that links it again', async () => {
    const { store } = await payBill();
    changeRow(store);

    store.dispatch(undoLastAction());

    expect(isLinked(store)).toBe(true);
  });
});

test('undo does not bring back a payment that was deleted afterwards', async () => {
  const { store } = await payBill();
  editCell(store, 'deduction', '61');
  store.dispatch(deletePayment(getPayment(store).id, 'paymentOnly'));

  store.dispatch(undoLastAction());

  expect(getPayment(store)).toBeUndefined();
});

test('deleting the account unlinks its payments', async () => {
  const { store } = await payBill();

  store.dispatch(deleteAccount(account.id));

  expect(getPayment(store)).toMatchObject({ accountId: null, transactionId: null });
});

test('deleting the bill keeps the row', async () => {
  const { store, bill } = await payBill();

  store.dispatch(deleteBill(bill.id));

  expect(getDescriptions(store)).toEqual(['Earlier', 'City Power']);
});
