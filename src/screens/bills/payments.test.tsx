import { screen, within } from '@testing-library/react-native';
import { buildAccount, buildBill, buildPayment } from '../../../dev/samples/builders';
import { createFakeBackend, SIGNED_IN_USER } from '../../../tests/helpers/fakeBackend';
import {
  chooseOption,
  emitAppStates,
  fillField,
  getButton,
  openScreen,
  pressButtons,
  renderApp,
} from '../../../tests/helpers/renderApp';
import { getColumn } from '../../../tests/helpers/renderRegister';
import { LIGHT_PALETTE } from '../../constants/colors';

const account = buildAccount();

async function renderBills(billFields = {}, serviceOverrides = {}) {
  const bills = [buildBill({ nextDueDate: '2027-01-08', ...billFields })];
  const services = await renderApp({ accounts: [account], bills }, serviceOverrides);
  await openScreen('Bills');
  return services;
}

async function startPaymentFromChecking() {
  await pressButtons(/^City Power/, 'Record payment');
  await chooseOption('Deduct from account', 'Checking');
}

describe('acceptance 7: a monthly bill due yesterday', () => {
  beforeEach(() => renderBills());

  test('has a red Overdue badge', () => {
    expect(within(getButton(/^City Power/)).getByText('Overdue')).toHaveStyle({
      color: LIGHT_PALETTE.error,
    });
  });

  test('is due one month later after a payment', async () => {
    await startPaymentFromChecking();

    await pressButtons('Save payment', 'Back');

    expect(getButton('City Power, 50.00, due Feb 8, Upcoming')).toBeVisible();
  });

  test('adds a deduction to the account that pays it', async () => {
    await startPaymentFromChecking();
    await pressButtons('Save payment', 'Back');

    await openScreen('Accounts');
    await pressButtons(/^Checking, /);

    expect(getColumn('description')).toEqual(['City Power']);
    expect(getColumn('deduction')).toEqual(['50.00']);
  });
});

describe('with the payment form open', () => {
  beforeEach(async () => {
    await renderBills();
    await startPaymentFromChecking();
  });

  test('the preview shows an overdrawn total in red', async () => {
    await fillField('Amount', '112.27');

    expect(screen.getByText('−12.27')).toHaveStyle({ color: LIGHT_PALETTE.error });
  });

  test('the preview shows the difference from the amount due', async () => {
    await fillField('Amount', '42');

    expect(screen.getByText('8.00')).toBeVisible();
  });

  test('the next payment starts with the same account', async () => {
    await pressButtons('Save payment', 'Record payment');

    expect(getButton('Deduct from account, Checking')).toBeVisible();
  });

  test('deleting the saved payment explains its effects', async () => {
    await pressButtons('Save payment', /^Delete payment of/);

    expect(
      screen.getByText(
        'This 50.00 payment is also a row in Checking. City Power will be due on Jan 8 again.',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Delete payment and row', '100.00'],
    ['Delete payment only', '50.00'],
  ])('"%s" leaves the account at %s', async (choice, expectedTotal) => {
    await pressButtons('Save payment', /^Delete payment of/, choice, 'Back');

    await openScreen('Accounts');

    expect(screen.getByLabelText(`Total, all accounts, ${expectedTotal}`)).toBeVisible();
  });
});

test('a paid one-time bill moves to the Paid section', async () => {
  await renderBills({ recurrence: 'none' });

  await pressButtons(/^City Power/, 'Record payment', 'Save payment', 'Back');

  expect(getButton('City Power, 50.00, due Jan 8, Paid')).toBeVisible();
});

test('refuses an account that a sync deleted while the form was open', async () => {
  const backend = createFakeBackend(SIGNED_IN_USER);
  const services = await renderBills({}, { backend });
  await startPaymentFromChecking();
  backend.writeRemoteChanges({ accounts: [{ ...account, deleted: true }] });
  await emitAppStates(services, 'active');

  await pressButtons('Save payment');

  expect(screen.getByText('That account was deleted. Choose another.')).toBeVisible();
});

test('refuses the first Save when a sync paid the cycle while the form was open', async () => {
  const backend = createFakeBackend(SIGNED_IN_USER);
  const bill = buildBill({ nextDueDate: '2027-01-08' });
  const services = await renderBills(bill, { backend });
  await startPaymentFromChecking();
  backend.writeRemoteChanges({ billPayments: [buildPayment(bill)] });
  await emitAppStates(services, 'active');

  await pressButtons('Save payment');

  expect(
    screen.getByText('The payment due Jan 8 was just recorded on another phone.'),
  ).toBeVisible();
});
