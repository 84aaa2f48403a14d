import { buildTransaction } from '../../../dev/samples/builders';
import {
  createRegisterStore,
  editCell,
  enterRow,
  getDescriptions,
  selectRowAt,
} from '../../../tests/helpers/testStore';
import { selectSavedRows } from '../selectors/register';
import { applyRemoteChanges } from '../slices/records';
import { commitActiveCell, openCell } from './cells';
import { moveSelectedRow } from './rows';
import { undoLastAction } from './undo';

/** Displays A, Draft, B. */
async function createRegisterWithDraft() {
  const context = await createRegisterStore([{ description: 'A' }, { description: 'B' }]);
  selectRowAt(context.store, 0);
  enterRow(context.store, 'below', 'Draft', '');
  return context;
}

const getSavedDescriptions = store => selectSavedRows(store.getState()).map(row => row.description);

test('does not store a row that has no amount', async () => {
  const { store } = await createRegisterWithDraft();

  expect(getSavedDescriptions(store)).toEqual(['A', 'B']);
});

test('saves a moved draft at its new index', async () => {
  const { store } = await createRegisterWithDraft();

  store.dispatch(moveSelectedRow(0));
  editCell(store, 'deposit', '5');

  expect(getSavedDescriptions(store)).toEqual(['Draft', 'A', 'B']);
});

test('moves a saved row past a draft one index at a time', async () => {
  const { store } = await createRegisterWithDraft();
  selectRowAt(store, 2);

  store.dispatch(moveSelectedRow(1));

  expect(getDescriptions(store)).toEqual(['A', 'B', 'Draft']);
});

test('keeps a draft above a row that is inserted below it', async () => {
  const { store } = await createRegisterWithDraft();

  enterRow(store, 'below', 'New', '5');

  expect(getDescriptions(store)).toEqual(['A', 'Draft', 'New', 'B']);
});

test('keeps a draft between its neighbors when a sync inserts an earlier row', async () => {
  const { store, account } = await createRegisterWithDraft();
  const remoteRow = buildTransaction({
    accountId: account.id,
    description: 'Remote',
    position: -1,
  });

  store.dispatch(applyRemoteChanges({ transactions: [remoteRow] }));

  expect(getDescriptions(store)).toEqual(['Remote', 'A', 'Draft', 'B']);
});

test('keeps a draft when a sync deletes the next row', async () => {
  const { store, transactions } = await createRegisterWithDraft();

  store.dispatch(applyRemoteChanges({ transactions: [{ ...transactions[1], deleted: true }] }));

  expect(getDescriptions(store)).toEqual(['A', 'Draft']);
});

test('an open cell that was not modified keeps a synced edit', async () => {
  const { store, transactions } = await createRegisterStore([{ description: 'A' }]);
  selectRowAt(store, 0);
  store.dispatch(openCell('description'));

  store.dispatch(
    applyRemoteChanges({ transactions: [{ ...transactions[0], description: 'Remote' }] }),
  );
  store.dispatch(commitActiveCell());

  expect(getDescriptions(store)).toEqual(['Remote']);
});

test.each([0, 1])(
  'undoing a move past a draft to index %i restores the order',
  async targetIndex => {
    const { store } = await createRegisterWithDraft();
    selectRowAt(store, 2);
    store.dispatch(moveSelectedRow(targetIndex));

    store.dispatch(undoLastAction());

    expect(getDescriptions(store)).toEqual(['A', 'Draft', 'B']);
  },
);
