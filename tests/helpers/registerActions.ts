import fc from 'fast-check';
import { formatPlainAmount } from '../../src/domain/money';
import { selectDisplayedRows, selectRunningBalances } from '../../src/store/selectors/register';
import { deleteSelectedRow, moveSelectedRow, toggleSelectedRow } from '../../src/store/thunks/rows';
import { editCell, enterRow, selectRowAt } from './testStore';

/** Indexes are taken modulo the row count. */
export const registerActionArbitrary = fc.record({
  type: fc.constantFrom('insert', 'move', 'setAmount', 'setDescription', 'toggle', 'delete'),
  rowIndex: fc.nat(),
  targetIndex: fc.nat(),
  location: fc.constantFrom('end', 'above', 'below'),
  column: fc.constantFrom('deposit', 'deduction'),
  flag: fc.constantFrom('pending', 'reconciled'),
  cents: fc.integer({ min: 1, max: 999_999_999_99 }),
  description: fc.nat(50).map(number => `Payee ${number}`),
});

export function performAction(store, action) {
  const rowCount = selectDisplayedRows(store.getState()).length;
  const amount = formatPlainAmount(action.cents);
  if (rowCount === 0) {
    enterRow(store, 'end', action.description, amount);
    return;
  }
  selectRowAt(store, action.rowIndex % rowCount);
  const handlers = {
    insert: () => enterRow(store, action.location, action.description, amount),
    move: () => store.dispatch(moveSelectedRow(action.targetIndex % rowCount)),
    setAmount: () => editCell(store, action.column, amount),
    setDescription: () => editCell(store, 'description', action.description),
    toggle: () => store.dispatch(toggleSelectedRow(action.flag)),
    delete: () => store.dispatch(deleteSelectedRow()),
  };
  handlers[action.type]();
}

/** Returns what the user sees in each row. */
export function readRegister(store) {
  const balances = selectRunningBalances(store.getState());
  return selectDisplayedRows(store.getState()).map((row, index) => ({
    description: row.description,
    netAmount: row.deposit - row.deduction,
    flag: ['pending', 'reconciled'].filter(flag => row[flag]).join(),
    balance: balances[index],
  }));
}
