import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { buildAccount, buildBill, buildRows } from '../../../dev/samples/builders';
import { createFakeServices } from '../../../tests/helpers/fakeServices';
import {
  advanceTime,
  emitAppStates,
  fillField,
  getButton,
  openScreen,
  pressAndroidBack,
  pressButtons,
  queryButton,
  renderApp,
  restartApp,
} from '../../../tests/helpers/renderApp';
import { getColumn, startDraft } from '../../../tests/helpers/renderRegister';
import { savePasscodeHash } from '../../services/passcodeHash';

const account = buildAccount();
const bill = buildBill();

async function renderLockedApp() {
  const { keychain } = createFakeServices();
  await savePasscodeHash(keychain, '1234');
  return renderApp(
    { accounts: [account], transactions: buildRows(account, [{}]), bills: [bill] },
    { keychain },
  );
}

async function renderUnlockedApp() {
  const services = await renderLockedApp();
  await pressButtons(...'1234');
  return services;
}

const leaveAndReturn = services => emitAppStates(services, 'background', 'active');

describe('at launch', () => {
  test('no account data is exposed while the passcode is being read', async () => {
    const services = await renderLockedApp();
    jest.spyOn(services.keychain, 'getSecret').mockReturnValue(new Promise(() => {}));

    await restartApp(services);

    expect(screen.queryAllByText('Checking', { includeHiddenElements: true })).toEqual([]);
  });

  test('no account data is exposed behind the lock', async () => {
    await renderLockedApp();

    expect(screen.queryAllByText('Checking')).toEqual([]);
  });

  test('the right passcode opens the app', async () => {
    await renderUnlockedApp();

    expect(getButton(/^Checking, /)).toBeVisible();
  });

  test('a keychain error keeps the app locked until a retry', async () => {
    const services = await renderLockedApp();
    jest.spyOn(services.keychain, 'getSecret').mockRejectedValueOnce(new Error('keystore error'));
    await restartApp(services);
    expect(queryButton(/^Checking, /)).toBeNull();

    await pressButtons('Try again');

    expect(screen.getByText('Enter passcode')).toBeVisible();
  });

  test('"Forgot passcode?" explains reinstalling', async () => {
    await renderLockedApp();

    await pressButtons('Forgot passcode?');

    expect(screen.getByText(/installing it again removes the passcode/)).toBeOnTheScreen();
  });

  test('a pressed reminder opens its bill behind the lock', async () => {
    const { notifications } = await renderLockedApp();
    act(() => notifications.presses.emitEvent(bill.id));
    expect(screen.queryByText('City Power')).toBeNull();

    await pressButtons(...'1234');

    expect(screen.getByText('City Power')).toBeVisible();
  });
});

test('acceptance 9: five wrong passcodes disable input for 30 seconds', async () => {
  const { clock } = await renderLockedApp();
  await pressButtons(...'0000'.repeat(5));

  clock.currentTime += 29_999;
  await advanceTime(1000);
  expect(getButton('1')).toBeDisabled();

  clock.currentTime += 1;
  await advanceTime(1000);
  expect(getButton('1')).toBeEnabled();
});

describe('on leaving the app', () => {
  test('the app switcher shows no data', async () => {
    const services = await renderUnlockedApp();

    await emitAppStates(services, 'inactive');

    expect(screen.getByLabelText(/^Checking, /, { includeHiddenElements: true })).not.toBeVisible();
  });

  test('becoming inactive alone does not lock', async () => {
    const services = await renderUnlockedApp();

    await emitAppStates(services, 'inactive', 'active');

    expect(getButton(/^Checking, /)).toBeVisible();
  });

  test('unsaved form text survives the lock', async () => {
    const services = await renderUnlockedApp();
    await pressButtons('Add account');
    await fillField('Name', 'Savings');

    await leaveAndReturn(services);
    await pressButtons(...'1234');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Savings');
  });

  test('a draft row survives the lock', async () => {
    const services = await renderUnlockedApp();
    await pressButtons(/^Checking, /);
    await startDraft('Plumber');

    await leaveAndReturn(services);
    await pressButtons(...'1234');

    expect(getColumn('description')[1]).toBe('Plumber');
  });

  test.each([
    ['a sheet', ['Open menu'], () => screen.queryByText('Calendar')],
    [
      'a toast',
      [/^Checking, /, 'Select row 1', 'Delete row'],
      () => screen.queryByText('Row 1 deleted'),
    ],
    [
      'a dropdown',
      ['Add account', /^Type, /],
      () => screen.queryByText('Cash', { includeHiddenElements: true }),
    ],
    [
      'a date picker',
      [/^Checking, /, /^Row 1 date/],
      () => screen.queryByTestId('date-picker', { includeHiddenElements: true }),
    ],
  ])('%s does not show above the lock', async (_title, buttonNames, queryOverlay) => {
    const services = await renderUnlockedApp();
    await pressButtons(...buttonNames);
    expect(queryOverlay()).not.toBeNull();

    await leaveAndReturn(services);

    expect(queryOverlay()).toBeNull();
  });

  test('the keyboard closes', async () => {
    const services = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await leaveAndReturn(services);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("Android's Back button exits instead of reaching a sheet behind the lock", async () => {
    const services = await renderUnlockedApp();
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await pressButtons('Open menu');
    await leaveAndReturn(services);

    await pressAndroidBack(services);

    expect(exitApp).toHaveBeenCalled();
  });
});

describe('in Settings', () => {
  async function enterNewPasscode(passcode) {
    const services = await renderApp();
    await openScreen('Settings');
    await pressButtons(/^Set passcode/, ...passcode);
    return services;
  }

  test('three digits are too few', async () => {
    await enterNewPasscode('123');

    expect(getButton('Continue')).toBeDisabled();
  });

  test('the second step warns about a forgotten passcode', async () => {
    await enterNewPasscode('1234');

    await pressButtons('Continue');

    expect(screen.getByText(/forgetting this passcode means losing your data/)).toBeVisible();
  });

  test('two different entries start again', async () => {
    await enterNewPasscode('1234');

    await pressButtons('Continue', ...'1235');

    expect(screen.getByText('Those didn’t match. Start again.')).toBeVisible();
  });

  test('a six-digit passcode unlocks the next launch', async () => {
    const services = await enterNewPasscode('135790');
    await pressButtons('Continue', ...'135790');
    await restartApp(services);

    await pressButtons(...'135790');

    expect(screen.getByText('No accounts yet')).toBeVisible();
  });

  test('a changed passcode replaces the old one', async () => {
    const services = await renderUnlockedApp();
    await openScreen('Settings');
    await pressButtons('Change passcode', ...'1234', ...'5678', 'Continue', ...'5678');
    await leaveAndReturn(services);

    await pressButtons(...'1234');

    expect(screen.getByText('Wrong passcode. 4 tries left.')).toBeVisible();
  });

  test('a removed passcode no longer locks', async () => {
    const services = await renderUnlockedApp();
    await openScreen('Settings');
    await pressButtons('Remove passcode', ...'1234');

    await restartApp(services);

    expect(getButton(/^Checking, /)).toBeVisible();
  });

  test('wrong entries while removing count toward the lockout', async () => {
    const services = await renderUnlockedApp();
    await openScreen('Settings');
    await pressButtons('Remove passcode', ...'0000'.repeat(5));

    await restartApp(services);

    expect(screen.getByText('Try again in 30 seconds')).toBeVisible();
  });
});
