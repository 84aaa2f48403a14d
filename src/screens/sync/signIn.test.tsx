import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../../dev/emulatorConfig';
import { buildAccount } from '../../../dev/samples/builders';
import { createFakeBackend, SIGNED_IN_USER } from '../../../tests/helpers/fakeBackend';
import {
  fillField,
  getButton,
  openScreen,
  pressButtons,
  pressByRole,
  renderApp,
} from '../../../tests/helpers/renderApp';
import { BackendError } from '../../services/backend';

async function renderSettings(backend) {
  await renderApp({ accounts: [buildAccount()] }, { backend });
  await openScreen('Settings');
  return backend;
}

async function submitCredentials(method, overrides = {}) {
  const { email, password } = { ...TEST_LOGIN, ...overrides };
  await pressButtons(/^Sign in to back up/);
  await pressByRole('radio', method);
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButtons(method);
}

function createOfflineBackend() {
  const backend = createFakeBackend(SIGNED_IN_USER);
  backend.remoteStore.writeBatch.mockRejectedValue(new BackendError('offline', 'fetch failed'));
  return backend;
}

test('a build without a Firebase project says that sync is not set up', async () => {
  await renderSettings(null);

  expect(screen.getByText('Sync is not set up')).toBeVisible();
});

test('the empty Accounts screen offers a restore', async () => {
  await renderApp(undefined, { backend: createFakeBackend() });

  await pressButtons('Restore from sync');

  expect(getButton('Sign in')).toBeVisible();
});

test.each(['Sign in', 'Sign up'])('"%s" syncs and shows the time', async method => {
  await renderSettings(createFakeBackend());

  await submitCredentials(method, { email: ` ${TEST_LOGIN.email} ` });

  expect(getButton('Sync now, Last synced today at 12:00 PM')).toBeVisible();
});

test.each([
  ['Sign in', { email: 'sam' }, 'Enter an email address like you@example.com.'],
  ['Sign in', { password: '' }, 'Enter your password.'],
  ['Sign up', { password: 'short' }, 'Use at least 8 characters'],
])('"%s" refuses %j', async (method, overrides, expectedMessage) => {
  await renderSettings(createFakeBackend());

  await submitCredentials(method, overrides);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a rejected sign-in shows its cause', async () => {
  const { auth } = await renderSettings(createFakeBackend());
  auth.signIn.mockRejectedValue(new BackendError('invalidCredentials', 'auth/invalid-credential'));

  await submitCredentials('Sign in');

  expect(screen.getByText('That email and password don’t match.')).toBeVisible();
});

test('a password reset goes to the typed address', async () => {
  const { auth } = await renderSettings(createFakeBackend());
  await pressButtons(/^Sign in to back up/);
  await fillField('Email', TEST_LOGIN.email);

  await pressButtons('Forgot password?', 'Send reset link');

  expect(auth.sendPasswordReset).toHaveBeenCalledWith(TEST_LOGIN.email);
});

test('signing out says how many changes are not backed up', async () => {
  await renderSettings(createOfflineBackend());

  await pressButtons(/Sign out or delete backup/, /^Sign out/);

  expect(screen.getByText(/^1 change isn’t backed up yet/)).toBeOnTheScreen();
});

test('signing out keeps the data', async () => {
  await renderSettings(createFakeBackend(SIGNED_IN_USER));

  await pressButtons(/Sign out or delete backup/, /^Sign out/, 'Sign out');
  await openScreen('Accounts');

  expect(getButton(/^Checking, /)).toBeVisible();
});

describe('when another user signs in', () => {
  beforeEach(async () => {
    await renderSettings(createOfflineBackend());
    await pressButtons(/Sign out or delete backup/, /^Sign out/, 'Sign out');
    await submitCredentials('Sign in');
  });

  test('replacing names the changes that would be lost', async () => {
    await pressButtons('Replace with my data');

    expect(screen.getByText(/^1 change was never backed up to sam@example.com/)).toBeOnTheScreen();
  });

  test('replacing erases the local data', async () => {
    await pressButtons('Replace with my data', 'Erase and replace');
    await openScreen('Accounts');

    expect(screen.getByText('No accounts yet')).toBeVisible();
  });

  test('cancelling signs that user out', async () => {
    await pressButtons('Cancel and sign out');

    expect(getButton(/^Sign in to back up/)).toBeVisible();
  });
});

describe('deleting the backup', () => {
  async function submitDeletion() {
    await pressButtons(/Sign out or delete backup/, /^Delete backup and sign-in/);
    await fillField('Password', TEST_LOGIN.password);
    await pressButtons('Delete backup and sign-in');
  }

  test('returns to Settings signed out', async () => {
    await renderSettings(createFakeBackend(SIGNED_IN_USER));

    await submitDeletion();

    expect(getButton(/^Sign in to back up/)).toBeVisible();
  });

  test('deletes nothing after a wrong password', async () => {
    const { auth, remoteStore } = await renderSettings(createFakeBackend(SIGNED_IN_USER));
    auth.confirmPassword.mockRejectedValue(
      new BackendError('invalidCredentials', 'auth/wrong-password'),
    );

    await submitDeletion();

    expect(remoteStore.deletePage).not.toHaveBeenCalled();
  });
});
