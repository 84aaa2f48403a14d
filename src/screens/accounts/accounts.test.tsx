import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount, buildRows } from '../../../dev/samples/builders';
import { createFakeServices } from '../../../tests/helpers/fakeServices';
import {
  advanceTime,
  chooseOption,
  emitAppStates,
  fillField,
  getButton,
  getLabels,
  holdButton,
  launchApp,
  openScreen,
  pressAndroidBack,
  pressButtons,
  pressByRole,
  renderApp,
  restartApp,
} from '../../../tests/helpers/renderApp';
import { renderRegister } from '../../../tests/helpers/renderRegister';

const getAccountLabels = () => getLabels(/, total /);

async function fillNewAccount(name, openingBalance) {
  const services = await renderApp();
  await pressButtons('Add account');
  await fillField('Name', name);
  await fillField('Opening balance', openingBalance);
  return services;
}

async function openEditForm(rowFields = []) {
  const account = buildAccount();
  await renderApp({ accounts: [account], transactions: buildRows(account, rowFields) });
  await holdButton(/^Checking, /);
}

describe('account form', () => {
  test('acceptance 1: a new account is listed with its opening balance', async () => {
    await fillNewAccount(' Checking ', '100.00');

    await pressButtons('Save');

    expect(getAccountLabels()).toEqual(['Checking, Checking, total 100.00, cleared 100.00']);
  });

  test('a new credit card defaults to owing', async () => {
    await fillNewAccount('Visa', '350');

    await chooseOption('Type', 'Credit card');
    await pressButtons('Save');

    expect(getAccountLabels()).toEqual(['Visa, Credit card, total −350.00, cleared −350.00']);
  });

  test('a chosen sign outlasts a change of type', async () => {
    await fillNewAccount('Loan', '350');

    await pressByRole('radio', 'I owe this');
    await chooseOption('Type', 'Other');

    expect(screen.getByRole('radio', { name: 'I owe this' })).toBeChecked();
  });

  test.each([
    [' ', '1', 'Enter a name for this account.'],
    ['x'.repeat(62), '1', 'Use at most 60 characters. This is 2 over.'],
    ['Checking', '7,450', 'Type 7450, or use two decimal places.'],
    ['Checking', '-5', 'Enter the amount without a minus sign.'],
  ])('refuses name "%s" with balance "%s"', async (name, openingBalance, expectedMessage) => {
    await fillNewAccount(name, openingBalance);

    await pressButtons('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('a double tap on Save adds one account', async () => {
    await fillNewAccount('Checking', '1');
    const saveButton = getButton('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(300);

    expect(getAccountLabels()).toHaveLength(1);
  });

  test('keeps the typed text when discarding is declined', async () => {
    await fillNewAccount('Checking', '1');

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Checking');
  });

  test('saves nothing when the changes are discarded', async () => {
    await fillNewAccount('Checking', '1');

    await pressButtons('Close', 'Discard changes');

    expect(screen.getByText('No accounts yet')).toBeVisible();
  });

  test('changes the opening balance under reconciled rows after a confirmation', async () => {
    await openEditForm([{ deduction: 10_00, reconciled: true }]);
    await fillField('Opening balance', '200');

    await pressButtons('Save', 'Change balance');

    expect(getAccountLabels()).toEqual(['Checking, Checking, total 190.00, cleared 190.00']);
  });

  test('deletes an account after a confirmation', async () => {
    await openEditForm([{}]);

    await pressButtons('Delete account', 'Delete account');

    expect(screen.getByText('No accounts yet')).toBeVisible();
  });
});

describe('account notes', () => {
  async function typeNotes(text) {
    const { services } = await renderRegister();
    await pressButtons('Notes');
    await fillField('Notes', text);
    return services;
  }

  test.each([
    ['on blur', async () => fireEvent(screen.getByLabelText('Notes'), 'blur')],
    ['on leaving the screen', () => pressButtons('Back')],
    ['on going to the background', services => emitAppStates(services, 'background')],
  ])('are stored %s', async (_title, leaveField) => {
    const services = await typeNotes('Closes on the 18th');

    await leaveField(services);
    await advanceTime(0);

    expect(JSON.stringify(services.keyValueStore.values)).toContain('Closes on the 18th');
  });

  test('over the limit are refused with a message', async () => {
    await typeNotes('x'.repeat(5001));

    expect(screen.getByText('Use at most 5,000 characters. This is 1 over.')).toBeVisible();
  });
});

describe('storage failures', () => {
  async function saveWithFullDisk() {
    const services = await fillNewAccount('Checking', '1');
    jest.spyOn(services.keyValueStore, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    await pressButtons('Save');
    return services;
  }

  test('a failed write shows a banner', async () => {
    await saveWithFullDisk();

    expect(screen.getByText(/aren’t saved yet/)).toBeVisible();
  });

  test('"Try again" stores the change that failed', async () => {
    const services = await saveWithFullDisk();

    await pressButtons('Try again');
    await restartApp(services);

    expect(getAccountLabels()).toHaveLength(1);
  });

  test('"Try again" opens the app after a failed read', async () => {
    const services = createFakeServices();
    jest.spyOn(services.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
    await launchApp(services);

    await pressButtons('Try again');

    expect(screen.getByText('No accounts yet')).toBeVisible();
  });
});

describe('drawer', () => {
  test('returns to Accounts from another screen', async () => {
    await renderApp();
    await openScreen('Charts');

    await openScreen('Accounts');

    expect(screen.getByText('No accounts yet')).toBeVisible();
  });

  test("closes on Android's Back button", async () => {
    const services = await renderApp();
    await pressButtons('Open menu');

    await pressAndroidBack(services);

    expect(screen.queryAllByRole('link')).toEqual([]);
  });
});
