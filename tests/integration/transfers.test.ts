import { buildLargeSample } from '../../dev/samples/large';
import { selectSavedRows } from '../../src/store/selectors/register';
import { selectSyncState } from '../../src/store/slices/sync';
import { commitChanges } from '../../src/store/thunks/commitChanges';
import { createCredentials } from '../helpers/credentials';
import { createOfflineError } from '../helpers/syncDevice';
import {
  countUnsynced,
  createDevice,
  createDevicePair,
  readDescriptions,
  renameRow,
  syncInOrder,
} from './devices';

/** Fails the next batch as a timeout would, and returns the function that delivers it late. */
async function timeOutNextBatch(device) {
  let deliverBatch;
  device.interceptOnce('writeBatch', async sendRequest => {
    deliverBatch = sendRequest;
    throw createOfflineError();
  });
  await device.syncRecords();
  return deliverBatch;
}

test('restores a backup that spans several batches and pages', async () => {
  const credentials = createCredentials();
  const first = await createDevice('signUp', credentials, buildLargeSample('2027-01-09', 700));

  const second = await createDevice('signIn', credentials);

  expect(second.readRecords()).toEqual(first.readRecords());
});

test('an idle sync costs one read', async () => {
  const { first } = await createDevicePair();
  first.requestLog.length = 0;

  await first.syncRecords();

  expect(first.requestLog).toEqual(['readHead']);
});

test('two devices that push at once both succeed', async () => {
  const { first, second, credentials } = await createDevicePair();
  renameRow(first, 0, 'First');
  renameRow(second, 1, 'Second');
  const arrivals = [first, second].map(
    device =>
      new Promise(resolve =>
        device.interceptOnce('writeBatch', async sendRequest => {
          resolve();
          await Promise.all(arrivals);
          return sendRequest();
        }),
      ),
  );

  await Promise.all([first.syncRecords(), second.syncRecords()]);

  expect(readDescriptions(await createDevice('signIn', credentials))).toEqual([
    'First',
    'Second',
    'C',
  ]);
});

test('a batch that lands after its timeout does not replace a newer edit', async () => {
  const { first, second } = await createDevicePair();
  renameRow(first, 0, 'Timed out');
  const deliverBatch = await timeOutNextBatch(first);
  renameRow(first, 0, 'Newer');

  await deliverBatch();
  await syncInOrder(first, second);

  expect(readDescriptions(second)[0]).toBe('Newer');
});

test('a batch that lands after a later batch is rejected', async () => {
  const { first } = await createDevicePair();
  renameRow(first, 0, 'Timed out');
  const deliverBatch = await timeOutNextBatch(first);

  await first.syncRecords();

  await expect(deliverBatch()).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('a rejected batch writes no record to the log', async () => {
  const { first } = await createDevicePair();
  const logWarning = jest.spyOn(console, 'warn');
  renameRow(first, 0, 'Private');
  first.interceptOnce('writeBatch', sendRequest => sendRequest().then(sendRequest));

  await first.syncRecords();

  expect(logWarning).not.toHaveBeenCalled();
});

test('an edit made during a push is uploaded too', async () => {
  const { first, second } = await createDevicePair();
  renameRow(first, 0, 'Before');
  first.interceptOnce('writeBatch', sendRequest => {
    renameRow(first, 0, 'During');
    return sendRequest();
  });

  await syncInOrder(first, second);

  expect(readDescriptions(second)[0]).toBe('During');
});

test.each(['readPage', 'writeBatch'])('a restart during %s loses nothing', async methodName => {
  const { first, second } = await createDevicePair();
  renameRow(second, 1, 'Second');
  await second.syncRecords();
  renameRow(first, 0, 'First');
  first.interceptOnce(methodName, sendRequest => sendRequest().finally(() => first.restartApp()));

  await syncInOrder(first, first, second);

  expect([first, second].map(readDescriptions)).toEqual(Array(2).fill(['First', 'Second', 'C']));
});

test('a refusal by the rules keeps the queue', async () => {
  const { first } = await createDevicePair();
  const [row] = selectSavedRows(first.store.getState());
  first.store.dispatch(commitChanges({ transactions: [{ ...row, deduction: -1 }] }));

  await first.syncRecords();

  expect(selectSyncState(first.store.getState()).failureCode).toBe('permissionDenied');
  expect(countUnsynced(first)).toBe(1);
});
