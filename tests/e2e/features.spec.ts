import { expect } from '@playwright/test';
import { BrowserApp, test } from '../helpers/browserApp';
import { toCalculatorKeyLabels } from '../helpers/calculatorKeys';
import { createCredentials } from '../helpers/credentials';
import { START_TIME } from '../helpers/fakeServices';

test('acceptance 7: paying an overdue monthly bill advances it and deducts from the account', async ({
  app,
}) => {
  await app.page.clock.install({ time: START_TIME });
  await app.openApp('seed=none');
  await app.addAccount('Checking', '100');
  await app.openScreen('Bills');
  await app.addBill('City Power', '60', 'Friday, January 8');

  await app.pressButtons('City Power, 60.00, due Jan 8, Overdue', 'Record payment');
  await app.chooseOption('Deduct from account', 'Checking');
  await app.pressButtons('Save payment', 'Back');

  await expect(app.getButton('City Power, 60.00, due Feb 8, Upcoming')).toBeVisible();
  await app.openScreen('Accounts');
  await app.openRegister('Checking');
  await expect(app.getButton('Row 1 deduction, 60.00')).toBeVisible();
});

test('acceptance 8: bills sort with the latest due date first', async ({ app }) => {
  await app.openApp('seed=none');
  await app.openScreen('Bills');
  await app.addBill('Water', '10', /day, \w+ 15$/);
  await app.addBill('Rent', '10', /day, \w+ 25$/);
  await app.addBill('Power', '10', /day, \w+ 5$/);

  await app.chooseOption('Sort by', 'Due date, latest first');

  await expect(app.getButton(/, due /)).toContainText(['Rent', 'Water', 'Power']);
});

test('acceptance 9: five wrong passcodes disable input for 30 seconds', async ({ app, page }) => {
  await page.clock.install({ time: START_TIME });
  await app.openApp('seed=none');
  await app.openScreen('Settings');
  await app.setPasscode('1234');
  await page.reload();
  await page.clock.setFixedTime(START_TIME);

  await app.failPasscode(5);

  await page.clock.setFixedTime(START_TIME + 29_000);
  await expect(app.getText('Try again in 1 second')).toBeVisible();
  await expect(app.getButton('1')).toBeDisabled();
  await page.clock.setFixedTime(START_TIME + 30_000);
  await expect(app.getButton('1')).toBeEnabled();
});

test('acceptance 10: the export has a header and quotes a comma', async ({ app }) => {
  await app.openApp('seed=none');
  await app.addAccount('Checking', '100');
  await app.openRegister('Checking');
  await app.addRow('Rent, May', '50');
  await app.pressButtons('Back');

  expect(await app.exportCsv('Accounts')).toMatch(/^\uFEFFRecord,Account,.*,"Rent, May",/s);
});

test('acceptance 11: an offline edit reaches a device that synced in the meantime', async ({
  app,
  browser,
}) => {
  const credentials = createCredentials();
  await app.openApp('seed=large&rowCount=3');
  await app.enableSync('Sign up', credentials);
  const secondApp = new BrowserApp(await browser.newPage());
  await secondApp.openApp('seed=none');

  await app.page.context().setOffline(true);
  await app.openScreen('Accounts');
  await app.openRegister('Large');
  await app.pressButtons(/^Row 1 description/);
  await app.getField('Row 1 description').fill('Edited offline');
  await app.pressButtons('Done', 'Back', 'Open menu');
  await expect(app.getText('Offline – changes will sync later')).toBeVisible();
  await secondApp.enableSync('Sign in', credentials);

  await app.page.context().setOffline(false);
  await app.getButton(/^Backed up/).waitFor();
  await secondApp.pressButtons(/^Sync now/);

  await secondApp.openScreen('Accounts');
  await secondApp.openRegister('Large');
  await expect(secondApp.getButton('Row 1 description, Edited offline')).toBeVisible();
  expect(secondApp.consoleErrors).toEqual([]);
  await secondApp.page.close();
});

test('acceptance 12: 200 − 15% is 170.00', async ({ app }) => {
  await app.openApp('seed=none');
  await app.openScreen('Calculator');

  await app.pressButtons(...toCalculatorKeyLabels('200−15%='));

  await expect(app.getButton('200 − 15% = 170.00')).toBeVisible();
});
