import { FIRESTORE_EMULATOR } from '../../dev/emulatorConfig';
import { BrowserApp } from '../helpers/browserApp';
import { createCredentials } from '../helpers/credentials';
import { defineScenario } from './defineScenario';

const COMMIT_URL = new RegExp(`:${FIRESTORE_EMULATOR.port}/.*:commit`);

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

defineScenario('changes on another device', 'seed=extreme', async (app, captureState) => {
  const login = createCredentials();
  await app.enableSync('Sign up', login);
  await app.openScreen('Accounts');
  await app.openRegister('Metropolitan');
  const otherApp = new BrowserApp(await app.page.context().browser().newPage());
  await otherApp.openApp('seed=none');
  await otherApp.enableSync('Sign in', login);
  await otherApp.openScreen('Accounts');
  await otherApp.openRegister('Metropolitan');
  await otherApp.pressButtons(
    'More options',
    /^Edit account/,
    'Delete account',
    'Delete account',
    'Open menu',
    /^Backed up/,
  );
  await app.getCheckbox('Row 4 pending').click();
  await app.getText('This account was deleted').waitFor();
  await captureState('sync-account-deleted');
  await otherApp.pressButtons(/Sign out or delete backup/, /^Delete backup and sign-in, /);
  await otherApp.getField('Password').fill(login.password);
  await otherApp.pressButtons('Delete backup and sign-in', /^Sign in to back up/);
  await app.pressButtons('Back');
  await app.openScreen('Settings');
  await app.pressButtons(/^Sync now/, /^Sign in to back up/);
  await app.submitCredentials('Sign up', login);
  await app.getButton('Back up this data').waitFor();
  await captureState('sync-recreated-user');
  await otherApp.page.close();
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
