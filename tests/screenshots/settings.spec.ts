import { defineScenario } from './defineScenario';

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
