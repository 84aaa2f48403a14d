import { FIRESTORE_EMULATOR } from '../../dev/emulatorConfig';
import { createCredentials } from '../helpers/credentials';
import { defineScenario } from './defineScenario';

const COMMIT_URL = new RegExp(`:${FIRESTORE_EMULATOR.port}/.*:commit`);

defineScenario('settings', 'seed=none&denyNotifications', async (app, captureState) => {
  await app.openScreen('Settings');
  await captureState('settings-signed-out');
  await app.page.getByRole('switch', { name: 'Reminders' }).click();
  await captureState('settings-notifications-denied');
  await app.pressButtons(/^Export CSV/);
  await captureState('settings-export-empty');
});

defineScenario('export', 'seed=large&rowCount=5000', async (app, captureState) => {
  await app.openScreen('Settings');
  await app.pressButtons(/^Export CSV/);
  await captureState('settings-export');
  await app.page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delay) => startTimer(callback, delay === 0 ? 2500 : delay);
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
  await app.pressButtons(/^All, /);
  await captureState('settings-export-progress');
  await app.getText(/couldn’t be exported/).waitFor();
  await captureState('settings-export-failure');
});

defineScenario('passcode', '', async (app, captureState) => {
  await app.openScreen('Settings');
  await app.pressButtons(/^Set passcode/, ...'1234');
  await captureState('passcode-choose');
  await app.pressButtons('Continue');
  await captureState('passcode-confirm');
  await app.pressButtons(...'9999');
  await captureState('passcode-mismatch');
  await app.pressButtons(...'1234', 'Continue', ...'1234', 'Remove passcode');
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureState('passcode-remove');
  await app.page.reload();
  await app.pressButtons(...'12');
  await captureState('passcode-lock');
  await app.pressButtons(...'00');
  await captureState('passcode-incorrect');
  await app.failPasscode(4);
  await captureState('passcode-lockout');
  await app.pressButtons('Forgot passcode?');
  await captureState('passcode-forgot');
  await app.page.evaluate(() => localStorage.setItem('default/passcode', '{'));
  await app.page.reload();
  await app.getButton('Try again').waitFor();
  await captureState('passcode-unreadable');
});

defineScenario('sync', '', async (app, captureState) => {
  const login = createCredentials();
  await app.enableSync('Sign up', login);
  await app.setPasscode('1234');
  await app.pressButtons('Open menu');
  await captureState('sync-drawer');
  await app.page.getByRole('link', { name: 'Accounts' }).click();
  await app.page.context().setOffline(true);
  await app.openRegister('Everyday');
  await app.addRow('Bakery', '6.50');
  await captureState('sync-offline-register');
  await app.pressButtons('Back');
  await app.openScreen('Settings');
  await captureState('sync-offline');
  await app.page.route(COMMIT_URL, route =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
  );
  await app.page.context().setOffline(false);
  await app.getText(/refused/).waitFor();
  await captureState('sync-refused');
  await app.pressButtons(/Sign out or delete backup/, /^Sign out, /);
  await captureState('sync-sign-out-prompt');
  await app.pressButtons('Cancel');
  await captureState('sync-account');
  await app.pressButtons(/^Delete backup and sign-in, /);
  await captureState('sync-delete-backup');
  await app.pressButtons('Back', /^Sign out, /, 'Sign out', /^Sign in to back up/);
  await app.submitCredentials('Sign in', { ...createCredentials(), email: login.email });
  await app.getText('That email and password don’t match.').waitFor();
  await captureState('sync-sign-in-error');
  await app.pressButtons('Forgot password?');
  await captureState('sync-reset');
  await app.pressButtons('Send reset link');
  await captureState('sync-reset-sent');
  await app.pressButtons('Back to sign in');
  await app.submitCredentials('Sign up', createCredentials());
  await app.getButton('Replace with my data').waitFor();
  await captureState('sync-other-user');
  await app.pressButtons('Replace with my data');
  await captureState('sync-replace-prompt');
});

defineScenario('long upload', 'seed=large&rowCount=1000', async (app, captureState) => {
  let commitCount = 0;
  await app.page.route(COMMIT_URL, route => (++commitCount <= 2 ? route.continue() : undefined));
  await app.openScreen('Settings');
  await app.pressButtons(/^Sign in to back up/);
  await app.chooseSegment('Sign up');
  await captureState('sync-sign-up');
  await app.submitCredentials('Sign up', createCredentials());
  await app.getText(/^Backing up… 400/).waitFor();
  await captureState('sync-progress');
});
