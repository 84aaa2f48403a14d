import { act, screen } from '@testing-library/react-native';
import { createFakeBackend, SIGNED_IN_USER } from '../../../tests/helpers/fakeBackend';
import {
  advanceTime,
  emitAppStates,
  getButton,
  pressButtons,
  pressByRole,
  renderApp,
} from '../../../tests/helpers/renderApp';
import { renderRegister } from '../../../tests/helpers/renderRegister';
import { BackendError } from '../../services/backend';

const OFFLINE_MESSAGE = 'Offline – changes will sync later';

/** Leaves one edit in the queue. */
async function editRow(user = SIGNED_IN_USER) {
  const backend = createFakeBackend(user);
  const { services, account } = await renderRegister([{}], {}, { backend });
  backend.remoteStore.writeBatch.mockClear();
  await pressByRole('checkbox', 'Row 1 pending');
  return { services, account, backend, writeBatch: backend.remoteStore.writeBatch };
}

async function emitConnectivity(services, ...states) {
  act(() => states.forEach(services.connectivity.emitEvent));
  await advanceTime(0);
}

test('an edit uploads 10 seconds after the last edit', async () => {
  const { writeBatch } = await editRow();
  await advanceTime(8000);
  await pressByRole('checkbox', 'Row 1 reconciled');

  await advanceTime(9000);
  expect(writeBatch).not.toHaveBeenCalled();

  await advanceTime(1000);
  expect(writeBatch).toHaveBeenCalledTimes(1);
});

test.each([
  ['going to the background', services => emitAppStates(services, 'background')],
  ['returning to the foreground', services => emitAppStates(services, 'active')],
  ['reconnecting', services => emitConnectivity(services, false, true)],
])('an edit uploads at once on %s', async (_title, triggerSync) => {
  const { services, writeBatch } = await editRow();

  await triggerSync(services);

  expect(writeBatch).toHaveBeenCalledTimes(1);
});

test('the offline banner shows when the network is lost', async () => {
  const { services } = await editRow();

  await emitConnectivity(services, false);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('the offline banner does not show when signed out', async () => {
  const { services } = await editRow(null);

  await emitConnectivity(services, false);

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test.each([
  ['offline', OFFLINE_MESSAGE],
  ['permissionDenied', /refused the request/],
  ['quotaExceeded', /reached its limit for today/],
])('an upload that fails with %s says so', async (code, expectedMessage) => {
  const { writeBatch } = await editRow();
  writeBatch.mockRejectedValue(new BackendError(code, code));

  await advanceTime(10_000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a toast reports an account that was deleted elsewhere with unsynced rows here', async () => {
  const { backend, account } = await editRow();
  backend.writeRemoteChanges({ accounts: [{ ...account, deleted: true }] });

  await advanceTime(10_000);

  expect(screen.getByText(/^Checking was deleted on another phone/)).toBeOnTheScreen();
});

test.each([
  [/^On this phone only/, null],
  [/^Backed up/, SIGNED_IN_USER],
])('the drawer shows the status %s', async (expectedStatus, user) => {
  await renderApp({}, { backend: createFakeBackend(user) });

  await pressButtons('Open menu');

  expect(getButton(expectedStatus)).toBeOnTheScreen();
});
