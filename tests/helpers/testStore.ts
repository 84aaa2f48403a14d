import { buildAccount, buildRows } from '../../dev/samples/builders';
import { seedEmptyStore } from '../../dev/samples/seedEmptyStore';
import { createAppStore, type AppStore } from '../../src/store';
import { selectDisplayedRows } from '../../src/store/selectors/register';
import { openRegister, setCellText, setSelectedRow } from '../../src/store/slices/register';
import { commitActiveCell, openCell } from '../../src/store/thunks/cells';
import { insertDraft } from '../../src/store/thunks/rows';
import { startApp } from '../../src/store/thunks/startup';
import type { ChangeSet, Transaction } from '../../src/types/records';
import { createFakeServices } from './fakeServices';

/** Starts a store on whatever `services` has stored, as a launch of the app would. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  return store;
}

export async function createTestStore(records: ChangeSet = {}, serviceOverrides = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  await seedEmptyStore(services.keyValueStore, () => records);
  return { store: await launchStore(services), services };
}

/** Opens the register of an account whose opening balance is 100.00. */
export async function createRegisterStore(rowFields: Partial<Transaction>[] = []) {
  const account = buildAccount();
  const transactions = buildRows(account, rowFields);
  const { store, services } = await createTestStore({ accounts: [account], transactions });
  store.dispatch(openRegister(account.id));
  return { store, services, account, transactions };
}

/** Lets pending writes and other microtasks finish. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function selectRowAt(store: AppStore, rowIndex: number) {
  store.dispatch(setSelectedRow(selectDisplayedRows(store.getState())[rowIndex].id));
}

export function editCell(store: AppStore, column, text: string) {
  store.dispatch(openCell(column));
  store.dispatch(setCellText(text));
  return store.dispatch(commitActiveCell());
}

/** Leaves a draft when `amount` is empty. */
export function enterRow(store: AppStore, location, description: string, amount: string) {
  store.dispatch(insertDraft(location));
  editCell(store, 'description', description);
  editCell(store, 'deduction', amount);
}

export function getDescriptions(store: AppStore) {
  return selectDisplayedRows(store.getState()).map(row => row.description);
}
