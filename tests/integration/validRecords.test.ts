import fc from 'fast-check';
import { addDaysToDate, countDaysBetween } from '../../src/domain/dates';
import { MAX_AMOUNT, MAX_DATE, MIN_DATE } from '../../src/domain/limits';
import { negateAmount } from '../../src/domain/money';
import { getNextBatch } from '../../src/domain/sync/queue';
import { selectAccounts } from '../../src/store/selectors/accounts';
import { selectBills } from '../../src/store/selectors/bills';
import { selectTables } from '../../src/store/slices/records';
import { openRegister } from '../../src/store/slices/register';
import { createAccount, deleteAccount } from '../../src/store/thunks/accounts';
import { createBill, deleteBill } from '../../src/store/thunks/bills';
import { recordPayment } from '../../src/store/thunks/payments';
import { undoLastAction } from '../../src/store/thunks/undo';
import { ACCOUNT_TYPES, RECURRENCES } from '../../src/types/records';
import { createCredentials } from '../helpers/credentials';
import { performAction, registerActionArbitrary } from '../helpers/registerActions';
import { createDevice } from './devices';

/** Includes text of exactly `maxLength` code units, which can end in half an emoji. */
function createTextArbitrary(maxLength) {
  const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 10 });
  return fc.oneof(
    text,
    text.map(pattern => ''.padEnd(maxLength, pattern)),
  );
}

const amount = fc.oneof(fc.constantFrom(1, MAX_AMOUNT), fc.integer({ min: 1, max: MAX_AMOUNT }));
const date = fc.oneof(
  fc.constantFrom(MIN_DATE, MAX_DATE),
  fc.nat(countDaysBetween(MIN_DATE, MAX_DATE)).map(dayCount => addDaysToDate(MIN_DATE, dayCount)),
);
const magnitude = fc.oneof(fc.constant(0), amount);

const inputArbitrary = fc.record({
  accountFields: fc.record({
    name: createTextArbitrary(60),
    type: fc.constantFrom(...ACCOUNT_TYPES),
    openingBalance: fc.oneof(magnitude, magnitude.map(negateAmount)),
    notes: createTextArbitrary(5000),
  }),
  billFields: fc.record({
    payee: createTextArbitrary(60),
    amountDue: amount,
    nextDueDate: date,
    recurrence: fc.constantFrom(...RECURRENCES),
    notes: createTextArbitrary(5000),
  }),
  paymentFields: fc.record({ date, amount }),
  edits: fc.array(
    fc.tuple(registerActionArbitrary, fc.oneof(fc.constant(''), createTextArbitrary(120))),
  ),
});

test('the rules accept every record that the app can produce', async () => {
  const device = await createDevice('signUp', createCredentials());
  const { dispatch, getState } = device.store;

  async function expectEmptyQueueAfterSync() {
    await device.syncRecords();
    expect(getNextBatch(selectTables(getState()))).toBeNull();
  }

  await fc.assert(
    fc.asyncProperty(
      inputArbitrary,
      async ({ accountFields, billFields, paymentFields, edits }) => {
        dispatch(createAccount(accountFields));
        dispatch(createBill(billFields));
        const [{ id: accountId }] = selectAccounts(getState());
        const [{ id: billId }] = selectBills(getState());
        dispatch(recordPayment({ ...paymentFields, billId, accountId }));
        dispatch(openRegister(accountId));
        edits.forEach(([action, description]) =>
          performAction(device.store, { ...action, description }),
        );
        await expectEmptyQueueAfterSync();

        dispatch(undoLastAction());
        dispatch(deleteAccount(accountId));
        dispatch(deleteBill(billId));
        await expectEmptyQueueAfterSync();
      },
    ),
    { numRuns: 50, endOnFailure: true },
  );
});
