import fc from 'fast-check';
import { buildTransaction } from '../../../dev/samples/builders';
import {
  performAction,
  readRegister,
  registerActionArbitrary,
} from '../../../tests/helpers/registerActions';
import {
  createRegisterStore,
  editCell,
  enterRow,
  getDescriptions,
  selectRowAt,
} from '../../../tests/helpers/testStore';
import { findSuggestions } from '../../domain/register/quickfill';
import { selectSavedRows } from '../selectors/register';
import { applyDirtyFlags, applyRemoteChanges, selectTables } from '../slices/records';
import { selectCanUndo } from '../slices/undoHistory';
import { moveSelectedRow } from './rows';
import { undoLastAction } from './undo';

const ROWS = [{ description: 'A' }, { description: 'B' }, { description: 'C' }];

function undoAllActions(store) {
  while (selectCanUndo(store.getState())) {
    store.dispatch(undoLastAction());
  }
}

async function createEditedRegister() {
  const { store, account } = await createRegisterStore(ROWS);
  selectRowAt(store, 0);
  editCell(store, 'deduction', '9');
  return { store, account, editedRow: selectSavedRows(store.getState())[0] };
}

test('undoing up to 50 actions restores the rows, their order and their balances', async () => {
  const actionsArbitrary = fc.array(registerActionArbitrary, { maxLength: 50, size: 'max' });

  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const { store } = await createRegisterStore(
        ROWS.map((row, position) => ({ ...row, position })),
      );
      const expectedRegister = readRegister(store);

      actions.forEach(action => performAction(store, action));
      undoAllActions(store);

      expect(readRegister(store)).toEqual(expectedRegister);
    }),
  );
});

test('keeps only the last 50 actions', async () => {
  const { store } = await createRegisterStore(ROWS);
  selectRowAt(store, 0);
  for (let editNumber = 1; editNumber <= 53; editNumber++) {
    editCell(store, 'description', `Edit ${editNumber}`);
  }

  undoAllActions(store);

  expect(getDescriptions(store)[0]).toBe('Edit 3');
});

test('undoes the moves of one gesture together', async () => {
  const { store } = await createRegisterStore(ROWS);
  selectRowAt(store, 2);
  store.dispatch(moveSelectedRow(1, 'gesture'));
  store.dispatch(moveSelectedRow(0, 'gesture'));

  store.dispatch(undoLastAction());

  expect(getDescriptions(store)).toEqual(['A', 'B', 'C']);
});

test('queues an undo of an uploaded edit as a newer edit', async () => {
  const { store, editedRow } = await createEditedRegister();
  store.dispatch(applyDirtyFlags({ transactions: [{ ...editedRow, dirty: false }] }));

  store.dispatch(undoLastAction());

  expect(selectSavedRows(store.getState())[0]).toMatchObject({
    deduction: 1_00,
    dirty: true,
    updatedAt: editedRow.updatedAt + 1,
  });
});

test('clears the history when a pull changes a record in it', async () => {
  const { store, editedRow } = await createEditedRegister();

  store.dispatch(applyRemoteChanges({ transactions: [{ ...editedRow, deduction: 5_00 }] }));

  expect(selectCanUndo(store.getState())).toBe(false);
});

test('keeps the history when a pull changes other records', async () => {
  const { store, account } = await createEditedRegister();

  store.dispatch(
    applyRemoteChanges({ transactions: [buildTransaction({ accountId: account.id })] }),
  );

  expect(selectCanUndo(store.getState())).toBe(true);
});

test('undoing a new row removes its Quickfill entry', async () => {
  const { store } = await createRegisterStore();
  enterRow(store, 'end', 'Bakery', '4');

  store.dispatch(undoLastAction());

  expect(findSuggestions(selectTables(store.getState()).quickfill, 'b')).toEqual([]);
});
