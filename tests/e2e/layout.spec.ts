import { expect, type Page } from '@playwright/test';
import { test } from '../helpers/browserApp';

test.use({ viewport: { width: 360, height: 640 } });

/** Lists the amounts, row numbers and dates that are wider than their element. */
function listClippedNumbers(page: Page) {
  return page
    .getByText(/^(\w{3} )?[−+]?[\d,./]+$/)
    .evaluateAll(elements =>
      elements
        .filter(element => element.scrollWidth > element.clientWidth)
        .map(element => element.textContent),
    );
}

test('all eight columns are visible at 360 points', async ({ app }) => {
  await app.openApp('seed=extreme');
  await app.openRegister('Metropolitan');
  const cells = app.getLabeled(/^(Select row 1$|Row 1 )/);

  await expect(cells).toHaveCount(8);
  for (const cell of await cells.all()) {
    await expect(cell).toBeInViewport({ ratio: 1 });
  }
});

test('the largest amounts are not clipped in the register', async ({ app, page }) => {
  await app.openApp('seed=extreme');
  await app.openRegister('Metropolitan');
  await app.getButton('Row 1 balance, −123,456,789.01').waitFor();

  expect(await listClippedNumbers(page)).toEqual([]);
});

for (const screenName of ['Accounts', 'Bills', 'Charts']) {
  test(`the largest amounts are not clipped on ${screenName}`, async ({ app, page }) => {
    await app.openApp('seed=extreme');
    await app.openScreen(screenName);
    await page.getByRole('heading', { name: screenName, exact: true }).waitFor();

    expect(await listClippedNumbers(page)).toEqual([]);
  });
}

test('the edited row and two suggestions fit above a 280-point keyboard', async ({ app }) => {
  await app.openApp('keyboard=280');
  await app.openRegister('Everyday');

  await app.pressButtons('Insert at end');
  await app.page.keyboard.type('gro');

  await expect(app.getField(/description$/)).toBeInViewport({ ratio: 1 });
  await expect(app.getButton(/^Quickfill/).nth(1)).toBeInViewport({ ratio: 1 });
});
