import { screen } from '@testing-library/react-native';
import {
  getButton,
  openScreen,
  pressButtons,
  renderApp,
  restartApp,
} from '../../../tests/helpers/renderApp';
import { renderUnlockedApp, suspendAndResumeApp } from '../../../tests/helpers/renderLockedApp';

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
    await suspendAndResumeApp(services);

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
