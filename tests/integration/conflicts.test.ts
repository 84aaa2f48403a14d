import { selectAccounts } from '../../src/store/selectors/accounts';
import { selectBill, selectPayments } from '../../src/store/selectors/bills';
import { deleteAccount, updateAccount } from '../../src/store/thunks/accounts';
import { updateBill } from '../../src/store/thunks/bills';
import { deletePayment, recordPayment } from '../../src/store/thunks/payments';
import { moveSelectedRow } from '../../src/store/thunks/rows';
import { readRegister } from '../helpers/registerActions';
import { editCell, enterRow, selectRowAt } from '../helpers/testStore';
import {
  account,
  bill,
  createDevicePair,
  readDescriptions,
  renameRow,
  syncInOrder,
} from './devices';

const HOUR_MS = 3_600_000;
const PAYMENT = { billId: bill.id, date: '2027-01-09', amount: 50_00, accountId: null };

test('an edit uploaded late reaches a device that has synced since it was made', async () => {
  const { first, second } = await createDevicePair();
  renameRow(first, 0, 'Offline edit');
  second.services.clock.currentTime += HOUR_MS;
  renameRow(second, 1, 'Later edit');

  await syncInOrder(second, first, second);

  expect(readDescriptions(second)).toEqual(['Offline edit', 'Later edit', 'C']);
});

test('the later of two edits to one row wins, whichever uploads last', async () => {
  const { first, second } = await createDevicePair();
  renameRow(first, 0, 'Earlier');
  second.services.clock.currentTime += 1000;
  renameRow(second, 0, 'Later');

  await syncInOrder(second, first, second);

  expect([first, second].map(device => readDescriptions(device)[0])).toEqual(['Later', 'Later']);
});

test('an edit replaces one that it has seen from a clock an hour fast', async () => {
  const { first, second } = await createDevicePair();
  first.services.clock.currentTime += HOUR_MS;
  renameRow(first, 0, 'Fast clock');
  await syncInOrder(first, second);

  renameRow(second, 0, 'Correction');
  await syncInOrder(second, first);

  expect(readDescriptions(first)[0]).toBe('Correction');
});

test('a move on one device and an amount edit on the other both survive', async () => {
  const { first, second } = await createDevicePair();
  selectRowAt(second.store, 2);
  editCell(second.store, 'deduction', '40');
  first.services.clock.currentTime += 1000;
  selectRowAt(first.store, 2);
  first.store.dispatch(moveSelectedRow(0));

  await syncInOrder(first, second, first);

  for (const { store } of [first, second]) {
    expect(readRegister(store)[0]).toMatchObject({ description: 'C', balance: 60_00 });
  }
});

test('inserts at the same index give both devices the same order and balances', async () => {
  const { first, second } = await createDevicePair();
  for (const [index, { store }] of [first, second].entries()) {
    selectRowAt(store, 1);
    enterRow(store, 'above', `Device ${index}`, String(10 + index));
  }

  await syncInOrder(first, second, first);

  expect(readRegister(first.store)).toHaveLength(5);
  expect(readRegister(second.store)).toEqual(readRegister(first.store));
});

test('a deleted account stays deleted after a later edit on another device', async () => {
  const { first, second } = await createDevicePair();
  first.store.dispatch(deleteAccount(account.id));
  second.services.clock.currentTime += 1000;
  second.store.dispatch(updateAccount(account.id, { name: 'Renamed' }));

  await syncInOrder(second, first, second);

  expect([first, second].flatMap(({ store }) => selectAccounts(store.getState()))).toEqual([]);
});

test('a paid bill stays paid after a later edit of its notes on another device', async () => {
  const { first, second } = await createDevicePair();
  first.store.dispatch(recordPayment(PAYMENT));
  second.services.clock.currentTime += 1000;
  second.store.dispatch(updateBill(bill.id, { notes: 'Edited' }));

  await syncInOrder(first, second, first);

  for (const { store } of [first, second]) {
    expect(selectBill(store.getState(), bill.id)).toMatchObject({
      notes: 'Edited',
      nextDueDate: '2027-02-04',
    });
  }
});

test('a deleted payment makes the bill due again on the other device', async () => {
  const { first, second } = await createDevicePair();
  first.store.dispatch(recordPayment(PAYMENT));
  await syncInOrder(first, second);

  first.store.dispatch(deletePayment(selectPayments(first.store.getState())[0].id, 'paymentOnly'));
  await syncInOrder(first, second);

  expect(selectBill(second.store.getState(), bill.id).nextDueDate).toBe('2027-01-04');
});

test.each(['deletion', 'edit'])(
  'a reopened cycle survives a later edit of the notes when the %s uploads first',
  async firstUpload => {
    const { first, second } = await createDevicePair();
    first.store.dispatch(recordPayment(PAYMENT));
    await syncInOrder(first, second);
    first.store.dispatch(
      deletePayment(selectPayments(first.store.getState())[0].id, 'paymentOnly'),
    );
    second.services.clock.currentTime += 1000;
    second.store.dispatch(updateBill(bill.id, { notes: 'Edited' }));

    await syncInOrder(firstUpload === 'deletion' ? first : second, second, first, second);

    for (const { store } of [first, second]) {
      expect(selectBill(store.getState(), bill.id)).toMatchObject({
        notes: 'Edited',
        nextDueDate: '2027-01-04',
      });
    }
  },
);
