import { expect } from '@playwright/test';
import { test, type BrowserApp } from '../helpers/browserApp';

async function openChecking(app: BrowserApp, rows: [description: string, amount: string][]) {
  await app.openApp('seed=none');
  await app.addAccount('Checking', '100.00');
  await app.openRegister('Checking');
  for (const [description, amount] of rows) {
    await app.addRow(description, amount);
  }
}

const TWO_ROWS = [
  ['A', '30.00'],
  ['B', '+50.00'],
];
const getBalances = (app: BrowserApp) => app.getButton(/^Row \d+ balance/);

test('acceptance 1: a new account is listed with its opening balance', async ({ app }) => {
  await app.openApp('seed=none');

  await app.addAccount('Checking', '100.00');

  await expect(app.getButton(/, total /)).toHaveAccessibleName(
    'Checking, Checking, total 100.00, cleared 100.00',
  );
});

test('acceptance 2: each row shows its running balance', async ({ app }) => {
  await openChecking(app, TWO_ROWS);

  await expect(getBalances(app)).toHaveText(['70.00', '120.00']);
});

test('acceptance 3: a pending row counts only in the total', async ({ app }) => {
  await openChecking(app, TWO_ROWS);

  await app.getCheckbox('Row 1 pending').click();

  await expect(getBalances(app)).toHaveText(['—', '150.00']);
  await expect(app.getLabeled('Cleared, 150.00')).toBeVisible();
  await expect(app.getLabeled('Total, 120.00')).toBeVisible();
});

test('acceptance 4: a row moved up becomes row 1 with a new balance', async ({ app }) => {
  await openChecking(app, TWO_ROWS);

  await app.pressButtons('Select row 2', 'Move up');

  await expect(app.getButton('Row 1 description, B')).toBeVisible();
  await expect(getBalances(app)).toHaveText(['150.00', '120.00']);
});

test('acceptance 5: "Insert above" adds an empty row with the date of the selected row', async ({
  app,
}) => {
  await openChecking(app, [...TWO_ROWS, ['C', '5']]);
  await app.pressButtons(/^Row 2 date/, 'Previous month', /day, \w+ 15$/);

  await app.pressButtons('Select row 2', 'Insert above');

  await expect(app.getField('Row 2 description')).toHaveValue('');
  await expect(app.getButton(/^Row 2 date/)).toHaveText(
    await app.getButton(/^Row 3 date, \w+ 15/).innerText(),
  );
});

test('acceptance 6: a repeat transaction takes three taps and three letters', async ({ app }) => {
  await openChecking(app, [['Grocery Mart', '45.20']]);

  await app.pressButtons('Insert at end');
  await app.page.keyboard.type('gro');
  await app.pressButtons(/^Quickfill Grocery Mart/, 'Done');

  await expect(app.getButton('Row 2 deduction, 45.20')).toBeVisible();
});

for (const rowCount of [3, 9, 10, 11, 100_000]) {
  test(`a register of ${rowCount} rows opens at its last row and scrolls to its first`, async ({
    app,
  }) => {
    await app.openApp(`seed=large&rowCount=${rowCount}`);

    await app.openRegister('Large');
    await expect(app.getButton(`Select row ${rowCount}`)).toBeInViewport({ ratio: 0.95 });

    await app.page.getByTestId('register-rows').evaluate(list => (list.scrollTop = 0));
    await expect(app.getButton('Select row 1')).toBeInViewport();
  });
}

test('a row moved 25 positions stays in view', async ({ app }) => {
  await app.openApp('seed=large&rowCount=200');
  await app.openRegister('Large');
  const description = await app.getButton(/^Row 200 description/).innerText();

  await app.pressButtons('Select row 200', 'More options', /^Move to row/);
  await app.getField('New row number').fill('175');
  await app.pressButtons('Move');

  await expect(app.getButton(`Row 175 description, ${description}`)).toBeInViewport({ ratio: 1 });
});

test('a held move stops on release with its row in view', async ({ app }) => {
  await app.openApp('seed=large&rowCount=200');
  await app.openRegister('Large');
  await app.pressButtons('Select row 193');
  const selectedRowNumber = app.page.locator('[aria-selected=true]');

  await app.getButton('Move up').click({ delay: 2000 });
  const rowNumber = await selectedRowNumber.innerText();
  await app.page.waitForTimeout(500);

  expect(Number(rowNumber)).toBeLessThan(192);
  await expect(selectedRowNumber.filter({ hasText: rowNumber })).toBeInViewport({ ratio: 0.95 });
});
