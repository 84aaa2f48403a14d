import { screen } from '@testing-library/react-native';
import { buildAccount, buildBill, buildPayment, buildRows } from '../../../dev/samples/builders';
import {
  chooseOption,
  getButton,
  getLabels,
  openScreen,
  pressButtons,
  pressByRole,
  renderApp,
} from '../../../tests/helpers/renderApp';

const account = buildAccount();
const bills = [buildBill({ payee: 'Power' }), buildBill({ payee: 'Water', amountDue: 20_00 })];

async function renderCharts() {
  const transactions = buildRows(account, [
    { date: '2026-03-10', deposit: 10_00 },
    { date: '2026-12-05', deposit: 50_00 },
    { date: '2027-01-04', deduction: 30_00 },
  ]);
  await renderApp({
    accounts: [account],
    transactions,
    bills,
    billPayments: bills.map(bill => buildPayment(bill)),
  });
  await openScreen('Charts');
}

test.each(['Account', 'Bills'])('%s mode says when there is nothing to chart', async mode => {
  await renderApp();
  await openScreen('Charts');

  await pressByRole('radio', mode);

  expect(screen.getByText('Nothing to chart yet')).toBeVisible();
});

test('pressing a period shows its exact figures', async () => {
  await renderCharts();

  await pressButtons(/^December 2026/);

  expect(getLabels(/^(Deposits|Deductions|Closing balance), /)).toEqual([
    'Deposits, 50.00',
    'Deductions, 0.00',
    'Closing balance, 160.00',
  ]);
});

test('pages to earlier periods', async () => {
  await renderCharts();

  await pressButtons('Earlier');

  expect(
    getButton('March 2026, Deposits 10.00, Deductions 0.00, Closing balance 110.00'),
  ).toBeVisible();
});

test('groups by the chosen period', async () => {
  await renderCharts();

  await pressByRole('radio', 'Year');

  expect(getButton(/^2026, Deposits 60.00/)).toBeVisible();
});

test.each([
  ['All payees', '70.00'],
  ['Water', '20.00'],
])('totals the payments of %s', async (payee, expectedTotal) => {
  await renderCharts();
  await pressByRole('radio', 'Bills');

  await chooseOption('Payee', payee);

  expect(screen.getByLabelText(`Total paid, ${expectedTotal}`)).toBeVisible();
});
