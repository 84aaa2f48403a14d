import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { buildAccount, buildBill, buildPayment, buildRows } from '../../../dev/samples/builders';
import { createTestStore } from '../../../tests/helpers/testStore';
import { exportCsv } from './export';

async function exportRecords(records, scope) {
  const { store, services } = await createTestStore(records);
  await store.dispatch(exportCsv(scope, () => {}));
  return services.fileSharing.sharedFiles[0].content;
}

const account = buildAccount({ notes: 'Joint' });
const transactions = buildRows(account, [
  { description: 'Power', deduction: 1125_00, reconciled: true },
  { description: 'Deleted', deleted: true },
  { description: 'Refund', deposit: 5_00, pending: true },
]);
const bill = buildBill({ nextDueDate: '2027-02-04' });
const payment = buildPayment(bill, {
  cycleDueDate: '2027-01-04',
  accountId: account.id,
  transactionId: transactions[0].id,
});
const records = { accounts: [account], transactions, bills: [bill], billPayments: [payment] };

test('exports each account followed by its rows', async () => {
  expect((await exportRecords(records, 'accounts')).split('\r\n')).toEqual([
    '\uFEFFRecord,Account,Account type,Row,Date,Description,Deposit,Deduction,Balance,Pending,Reconciled,Notes',
    'Account,Checking,Checking,,,Opening balance,,,100.00,,,Joint',
    'Transaction,Checking,Checking,1,2027-01-04,Power,,1125.00,-1025.00,No,Yes,',
    'Transaction,Checking,Checking,2,2027-01-04,Refund,5.00,,,Yes,No,',
    '',
  ]);
});

test('exports each bill followed by its payments', async () => {
  expect((await exportRecords(records, 'bills')).split('\r\n')).toEqual([
    '\uFEFFRecord,Payee,Date,Amount,Recurrence,Status,Account,Notes',
    'Bill,City Power,2027-02-04,50.00,Monthly,Upcoming,,',
    'Payment,City Power,2027-01-04,50.00,,,Checking,',
    '',
  ]);
});

test('omits the rows and payments of deleted accounts and bills', async () => {
  const deletedParents = {
    accounts: [{ ...account, deleted: true }],
    bills: [{ ...bill, deleted: true }],
  };

  expect(parse(await exportRecords({ ...records, ...deletedParents }, 'all'))).toHaveLength(1);
});

test('an independent parser reads every text back, with an apostrophe before a formula', async () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...',"\r\n\t =+-@\'', '🥐'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
  });

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      const content = await exportRecords(
        {
          accounts: [{ ...account, name: text, notes: text }],
          transactions: buildRows(account, [{ description: text }]),
          bills: [{ ...bill, payee: text, notes: text }],
        },
        'all',
      );

      const [accountLine, rowLine, billLine] = parse(content, { bom: true, columns: true });
      const isFormula = [...'=+-@\t\r'].includes(text[0]);
      expect([
        accountLine.Account,
        accountLine.Notes,
        rowLine.Description,
        billLine.Payee,
        billLine.Notes,
      ]).toEqual(Array(5).fill(isFormula ? `'${text}` : text));
    }),
    { numRuns: 300 },
  );
});
