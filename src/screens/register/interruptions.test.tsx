import { screen } from '@testing-library/react-native';
import { createFakeBackend, SIGNED_IN_USER } from '../../../tests/helpers/fakeBackend';
import { emitAppStates, fillField, pressButtons } from '../../../tests/helpers/renderApp';
import {
  addRow,
  getColumn,
  renderRegister,
  startDraft,
} from '../../../tests/helpers/renderRegister';

async function renderSyncedRow(rowFields) {
  const backend = createFakeBackend(SIGNED_IN_USER);
  const { services, transactions } = await renderRegister([rowFields], {}, { backend });
  async function pullRowChange(fields) {
    backend.writeRemoteChanges({ transactions: [{ ...transactions[0], ...fields }] });
    await emitAppStates(services, 'active');
  }
  return { services, backend, pullRowChange };
}

async function typeDeduction(text) {
  await pressButtons(/^Row 1 deduction/);
  await fillField('Row 1 deduction', text);
}

test('Undo removes unsaved typing and its draft before any saved row', async () => {
  await renderRegister();
  await addRow('Rent', 'deduction', '30');
  await startDraft('Cofe');

  await pressButtons('Undo', 'Undo');

  expect(getColumn('description')).toEqual(['Rent']);
});

test('Undo in an emptied amount cell restores only the amount', async () => {
  await renderRegister();
  await addRow('Rent', 'deduction', '30');
  await typeDeduction('');

  await pressButtons('Undo');

  expect(getColumn('deduction')).toEqual(['30.00']);
});

test('text typed into a row that a sync deleted is not applied when the row returns', async () => {
  const { services, pullRowChange } = await renderSyncedRow({ deduction: 1_00 });
  await typeDeduction('77');

  await pullRowChange({ deleted: true, updatedAt: 2 });
  await pullRowChange({ deleted: false, updatedAt: 3 });
  await emitAppStates(services, 'background');

  expect(getColumn('deduction')).toEqual(['1.00']);
});

test('confirming the deletion of a row that a sync deleted offers no Undo', async () => {
  const { pullRowChange } = await renderSyncedRow({ reconciled: true });
  await pressButtons('Select row 1', 'Delete row');
  await pullRowChange({ deleted: true, updatedAt: 2 });

  await pressButtons('Delete row');

  expect(screen.queryByRole('button', { name: /^Undo: / })).toBeNull();
});

test('text committed on going to the background uploads at once', async () => {
  const { services, backend } = await renderSyncedRow({});
  await typeDeduction('77');
  backend.remoteStore.writeBatch.mockClear();

  await emitAppStates(services, 'background');

  expect(backend.remoteStore.writeBatch).toHaveBeenCalledTimes(1);
});

test('deleting an account that has a draft asks only once', async () => {
  await renderRegister();
  await startDraft('Plumber');

  await pressButtons('More options', /^Edit account/, 'Delete account', 'Delete account');

  expect(screen.getByText('No accounts yet')).toBeVisible();
});
