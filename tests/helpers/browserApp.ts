import { expect, test as baseTest, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

type Name = string | RegExp;

/** Drives the preview by role and label, as a user would. */
export class BrowserApp {
  readonly page: Page;
  readonly consoleErrors: string[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', error => this.consoleErrors.push(String(error.stack)));
    page.on('console', message => {
      // Chromium itself logs each refused or offline request.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  async openApp(query = '') {
    await this.page.goto(`/?${query}`);
    await expect(this.getButton('Open menu')).toBeVisible({ timeout: 60_000 });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: Name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getCheckbox(name: Name) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getLabeled(label: Name) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressButtons(...names: Name[]) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async chooseSegment(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async chooseOption(label: string, option: string) {
    await this.pressButtons(new RegExp(`^${label}, `));
    await this.page.getByRole('menuitem', { name: option, exact: true }).click();
  }

  async openScreen(name: string) {
    await this.pressButtons('Open menu');
    await this.page.getByRole('link', { name }).click();
  }

  async addAccount(name: string, openingBalance: string, type?: string) {
    await this.pressButtons('Add account');
    if (type) {
      await this.chooseOption('Type', type);
    }
    await this.getField('Name').fill(name);
    await this.getField('Opening balance').fill(openingBalance);
    await this.pressButtons('Save');
  }

  async openRegister(accountName: string) {
    await this.pressButtons(new RegExp(`^${accountName}.*, total `));
  }

  /** Types into the open description cell and then the amount cell; `+` marks a deposit. */
  async typeRow(description: string, amount: string) {
    await this.getField(/description$/).fill(description);
    await this.pressButtons('Next');
    if (amount.startsWith('+')) {
      await this.pressButtons('Switch to deposit');
    }
    await this.getField(/(deposit|deduction)$/).fill(amount.replace('+', ''));
  }

  async addRow(description: string, amount: string) {
    await this.pressButtons('Insert at end');
    await this.typeRow(description, amount);
    await this.pressButtons('Done');
  }

  /** Starts on Bills; `dayName` is a day of the current month in the date picker. */
  async addBill(payee: string, amount: string, dayName: Name) {
    await this.pressButtons('Add bill');
    await this.getField('Payee').fill(payee);
    await this.getField('Amount due').fill(amount);
    await this.pressButtons(/^Due date/, dayName, 'Save');
  }

  /** Starts on a drawer screen, and resolves to the content of the file. */
  async exportCsv(scope: string) {
    await this.openScreen('Settings');
    const download = this.page.waitForEvent('download');
    await this.pressButtons(/^Export CSV/, new RegExp(`^${scope}, `));
    return readFile(await (await download).path(), 'utf8');
  }

  /** Starts on Settings. */
  async setPasscode(passcode: string) {
    await this.pressButtons(/^Set passcode/, ...passcode, 'Continue', ...passcode);
    await expect(this.getButton('Change passcode')).toBeVisible();
  }

  async failPasscode(attemptCount: number) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await this.pressButtons(...'0000');
      await expect(this.getLabeled('0 digits entered')).toBeVisible();
    }
  }

  /** Starts on the sign-in screen. */
  async submitCredentials(
    method: 'Sign in' | 'Sign up',
    login: { email: string; password: string },
  ) {
    await this.chooseSegment(method);
    await this.getField('Email').fill(login.email);
    await this.getField('Password').fill(login.password);
    await this.pressButtons(method);
  }

  /** Starts on a drawer screen, and ends on Settings after the first sync. */
  async enableSync(method: 'Sign in' | 'Sign up', login: { email: string; password: string }) {
    await this.openScreen('Settings');
    await this.pressButtons(/^Sign in to back up/);
    await this.submitCredentials(method, login);
    await expect(this.getButton(/^Sync now, Last synced/)).toBeVisible({ timeout: 60_000 });
  }
}

/** Fails a test during which the app logs an error. */
export const test = baseTest.extend<{ app: BrowserApp }>({
  app: async ({ page }, runTest) => {
    const app = new BrowserApp(page);
    await runTest(app);
    expect(app.consoleErrors).toEqual([]);
  },
});
