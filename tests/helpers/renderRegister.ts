import { buildAccount, buildQuickfillEntries, buildRows } from '../../dev/samples/builders';
import type { Account, Transaction } from '../../src/types/records';
import { fillField, getLabels, pressButtons, renderApp } from './renderApp';

/** Opens the register of "Checking", whose opening balance defaults to 100.00. */
export async function renderRegister(
  rowFields: Partial<Transaction>[] = [],
  accountFields: Partial<Account> = {},
  serviceOverrides = {},
) {
  const account = buildAccount(accountFields);
  const transactions = buildRows(account, rowFields);
  const records = {
    accounts: [account],
    transactions,
    quickfill: buildQuickfillEntries(transactions),
  };
  const services = await renderApp(records, serviceOverrides);
  await pressButtons(/^Checking, /);
  return { services, account, transactions };
}

/** Returns the text that a screen reader gives for each cell of `column`. */
export function getColumn(column: string) {
  const prefix = new RegExp(`^Row \\d+ ${column}, `);
  return getLabels(prefix).map(label => label.replace(prefix, ''));
}

export async function startDraft(description: string) {
  await pressButtons('Insert at end');
  await fillField(/description$/, description);
}

export async function addRow(description: string, column: 'deposit' | 'deduction', amount: string) {
  await startDraft(description);
  await pressButtons('Next', ...(column === 'deposit' ? ['Switch to deposit'] : []));
  await fillField(new RegExp(`^Row \\d+ ${column}$`), amount);
  await pressButtons('Done');
}
