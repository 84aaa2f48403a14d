import type { Page } from '@playwright/test';
import { defineScenario } from './defineScenario';

async function overwriteStoredValue(page: Page, key: string, value: string) {
  await page.evaluate(
    entry =>
      new Promise(resolve => {
        const request = indexedDB.open('checkleaf-default');
        request.onsuccess = () => {
          const [storeName] = request.result.objectStoreNames;
          const transaction = request.result.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).put(entry.value, entry.key);
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
    { key, value },
  );
}

defineScenario('accounts', '', async (app, captureState) => {
  await captureState('accounts-list');
  await app.pressButtons('Open menu');
  await captureState('accounts-drawer');
  await app.page.keyboard.press('Escape');
  await app.getButton(/^Travel card/).click({ delay: 800 });
  await captureState('accounts-form');
  await app.pressButtons(/^Type, /);
  await captureState('accounts-form-type');
  await app.page.getByRole('menuitem', { name: 'Credit card' }).click();
  await app.pressButtons('Delete account');
  await captureState('accounts-delete-prompt');
  await app.pressButtons('Cancel');
  await app.chooseSegment('I have this');
  await app.pressButtons('Save');
  await captureState('accounts-opening-balance-prompt');
  await app.pressButtons('Cancel', 'Close');
  await captureState('accounts-discard-prompt');
});

defineScenario('first launch', 'seed=none', async (app, captureState) => {
  await captureState('accounts-empty');
  await app.pressButtons('Add account');
  await captureState('accounts-form-new');
  await app.getField('Opening balance').fill('7,450');
  await app.pressButtons('Save');
  await app.getField('Name').blur();
  await captureState('accounts-form-errors');
});

defineScenario('storage failures', 'seed=none', async (app, captureState) => {
  await app.page.evaluate(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await app.addAccount('Checking', '100');
  await captureState('accounts-write-failure');
  await app.page.reload();
  await overwriteStoredValue(app.page, 'records/00', '{');
  await app.page.reload();
  await app.getButton('Try again').waitFor();
  await captureState('accounts-read-failure');
  await overwriteStoredValue(app.page, 'schemaVersion', '99');
  await app.pressButtons('Try again');
  await captureState('accounts-newer-version');
});

defineScenario('long names and large amounts', 'seed=extreme', async (app, captureState) => {
  await captureState('extreme-accounts');
  await app.openRegister('Metropolitan');
  await captureState('extreme-register');
  await app.pressButtons(/^Row 1 deduction/);
  await captureState('extreme-register-editing');
  await app.pressButtons('Done', 'Back');
  await app.openScreen('Charts');
  await captureState('extreme-charts');
  await app.openScreen('Calendar');
  await captureState('extreme-calendar');
  await app.openScreen('Bills');
  await captureState('extreme-bills');
  await app.pressButtons(/^Northwestern/);
  await captureState('extreme-bill-detail');
  await app.pressButtons('Record payment', /^Deduct from account/);
  await app.page.getByRole('menuitem', { name: 'Metropolitan' }).click();
  await captureState('extreme-payment');
});
