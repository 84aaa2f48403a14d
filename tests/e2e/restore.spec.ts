import { expect } from '@playwright/test';
import { BrowserApp, test } from '../helpers/browserApp';
import { createCredentials } from '../helpers/credentials';

async function enterRows(app: BrowserApp, accountName: string, rowCount: number) {
  await app.openRegister(accountName);
  await app.pressButtons('Insert at end');
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber++) {
    await app.typeRow(`${accountName} purchase ${rowNumber}`, '2,50');
    await app.pressButtons('Add another');
  }
  await app.pressButtons('Back');
}

/** Three accounts that total 1,400.00, 40 purchases of 2.50 and five bill payments of 20.00. */
async function enterFirstMonth(app: BrowserApp) {
  await app.addAccount('Checking', '1000');
  await app.addAccount('Savings', '500');
  await app.addAccount('Visa', '100', 'Credit card');
  await enterRows(app, 'Checking', 25);
  await enterRows(app, 'Visa', 15);
  await app.openScreen('Bills');
  for (const payee of ['Rent', 'Power', 'Water', 'Phone', 'Gym']) {
    await app.addBill(payee, '20', /day, \w+ 15$/);
    await app.pressButtons(new RegExp(`^${payee}, `), 'Record payment');
    await app.chooseOption('Deduct from account', 'Checking');
    await app.pressButtons('Save payment', 'Back');
  }
}

test('a month entered on one device is restored identically on another', async ({
  app,
  browser,
}) => {
  test.slow();
  const credentials = createCredentials();
  await app.openApp('seed=none');
  await enterFirstMonth(app);
  await app.enableSync('Sign up', credentials);
  await app.setPasscode('2468');
  const secondApp = new BrowserApp(await browser.newPage());
  await secondApp.openApp('seed=none');

  await secondApp.pressButtons('Restore from sync');
  await secondApp.submitCredentials('Sign in', credentials);

  await expect(secondApp.getLabeled('Total, all accounts, 1,200.00')).toBeVisible();
  expect(await secondApp.exportCsv('All')).toBe(await app.exportCsv('All'));
  await secondApp.page.close();
});
