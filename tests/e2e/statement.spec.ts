import { expect } from '@playwright/test';
import { test } from '../helpers/browserApp';

/** Every tenth row deposits 500.00; row n otherwise deducts n + 0.37. The net is +1,085.01. */
const STATEMENT_ROWS = Array.from({ length: 30 }, (_, index) => ({
  description: `Item ${index + 1}`,
  amount: index % 10 === 9 ? '+500' : `${index + 1}.37`,
}));

test('a 30-row statement is entered, ordered and reconciled, and survives a restart', async ({
  app,
  page,
}) => {
  test.slow();
  await app.openApp('seed=none&keyboard=290');
  await app.addAccount('Checking', '1,000.00');
  await app.openRegister('Checking');

  await app.pressButtons('Insert at end');
  for (const { description, amount } of [...STATEMENT_ROWS.slice(1), STATEMENT_ROWS[0]]) {
    await app.typeRow(description, amount);
    await app.pressButtons('Add another');
  }
  await app.pressButtons('Select row 30', 'More options', /^Move to row/);
  await app.getField('New row number').fill('1');
  await app.pressButtons('Move', /^Reconciled, /);
  await app.getField('Statement ending balance').fill('$2,085.01');
  await app.pressButtons('Start matching');
  for (let rowNumber = 1; rowNumber <= 30; rowNumber++) {
    await app.getCheckbox(`Row ${rowNumber} reconciled`).click();
  }
  await app.pressButtons('Back');

  await page.reload();
  await app.openRegister('Checking');

  await expect(app.getText('Matches your statement')).toBeVisible();
  await expect(app.getButton('Row 30 description, Item 30')).toBeVisible();
  await expect(app.getButton('Row 30 balance, 2,085.01')).toBeVisible();
});
