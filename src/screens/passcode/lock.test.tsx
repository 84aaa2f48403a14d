import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import {
  advanceTime,
  emitAppStates,
  fillField,
  getButton,
  pressAndroidBack,
  pressButtons,
  queryButton,
  restartApp,
} from '../../../tests/helpers/renderApp';
import {
  bill,
  renderLockedApp,
  renderUnlockedApp,
  suspendAndResumeApp,
} from '../../../tests/helpers/renderLockedApp';
import { getColumn, startDraft } from '../../../tests/helpers/renderRegister';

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

    await suspendAndResumeApp(services);
    await pressButtons(...'1234');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Savings');
  });

  test('a draft row survives the lock', async () => {
    const services = await renderUnlockedApp();
    await pressButtons(/^Checking, /);
    await startDraft('Plumber');

    await suspendAndResumeApp(services);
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

    await suspendAndResumeApp(services);

    expect(queryOverlay()).toBeNull();
  });

  test('the keyboard closes', async () => {
    const services = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await suspendAndResumeApp(services);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("Android's Back button exits instead of reaching a sheet behind the lock", async () => {
    const services = await renderUnlockedApp();
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await pressButtons('Open menu');
    await suspendAndResumeApp(services);

    await pressAndroidBack(services);

    expect(exitApp).toHaveBeenCalled();
  });
});
