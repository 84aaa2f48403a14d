import {
  createRegisterStore,
  editCell,
  enterRow,
  selectRowAt,
} from '../../../tests/helpers/testStore';
import { findSuggestions } from '../../domain/register/quickfill';
import { selectTables } from '../slices/records';
import { toggleSelectedRow } from './rows';

async function enterRows(descriptions) {
  const { store, services } = await createRegisterStore();
  for (const description of descriptions) {
    services.clock.currentTime++;
    enterRow(store, 'end', description, '10');
  }
  return store;
}

const getEntries = (store, text) => findSuggestions(selectTables(store.getState()).quickfill, text);
const getSuggestions = (store, text) => getEntries(store, text).map(entry => entry.description);

test('matches a prefix in any case', async () => {
  const store = await enterRows(['Grocery Mart', 'Agro Supply']);

  expect(getSuggestions(store, 'GRO')).toEqual(['Grocery Mart']);
});

test('lists the most used entry first', async () => {
  const store = await enterRows(['Grocery', 'Grocery', 'Groomer']);

  expect(getSuggestions(store, 'gro')).toEqual(['Grocery', 'Groomer']);
});

test('breaks a tie by the most recent use', async () => {
  const store = await enterRows(['Grocery', 'Groomer']);

  expect(getSuggestions(store, 'gro')).toEqual(['Groomer', 'Grocery']);
});

test('lists at most five entries', async () => {
  const store = await enterRows(['a1', 'a2', 'a3', 'a4', 'a5', 'a6', 'a7']);

  expect(getSuggestions(store, 'a')).toEqual(['a7', 'a6', 'a5', 'a4', 'a3']);
});

test('keeps one entry for descriptions that differ in case or spacing', async () => {
  const store = await enterRows(['grocery  mart ', 'Grocery Mart']);

  expect(getEntries(store, 'g')).toMatchObject([{ description: 'Grocery Mart', useCount: 2 }]);
});

test('counts a row once however often it is edited', async () => {
  const store = await enterRows(['Grocery']);

  editCell(store, 'deduction', '11');
  store.dispatch(toggleSelectedRow('pending'));

  expect(getEntries(store, 'g')[0].useCount).toBe(1);
});

test('takes a corrected amount from the latest use', async () => {
  const store = await enterRows(['Grocery', 'Grocery']);

  editCell(store, 'deposit', '12');

  expect(getEntries(store, 'g')).toMatchObject([{ lastDeposit: 12_00, lastDeduction: 0 }]);
});

test('ignores a corrected amount of an earlier use', async () => {
  const store = await enterRows(['Grocery', 'Grocery']);
  selectRowAt(store, 0);

  editCell(store, 'deduction', '12');

  expect(getEntries(store, 'g')[0].lastDeduction).toBe(10_00);
});

test('replaces the entry of a corrected typo', async () => {
  const store = await enterRows(['Grocry']);

  editCell(store, 'description', 'Grocery');

  expect(getSuggestions(store, 'g')).toEqual(['Grocery']);
});

test('accepts a description that ends in an unpaired surrogate', async () => {
  const store = await enterRows(['Pizza \uD83C']);

  expect(getSuggestions(store, 'p')).toHaveLength(1);
});

test('returns to the earlier amount when the latest use is renamed', async () => {
  const store = await enterRows(['Rent']);
  enterRow(store, 'end', 'Rent', '5');

  editCell(store, 'description', 'Coffee');

  expect(getEntries(store, 'r')).toMatchObject([{ lastDeduction: 10_00, useCount: 1 }]);
});
