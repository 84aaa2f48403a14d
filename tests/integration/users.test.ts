import { buildAccount } from '../../dev/samples/builders';
import { selectAccounts } from '../../src/store/selectors/accounts';
import { selectUser } from '../../src/store/selectors/sync';
import {
  authenticateUser,
  deleteBackup,
  replaceLocalData,
  resumeBackup,
  signOutUser,
} from '../../src/store/sync/user';
import { COLLECTION_NAMES } from '../../src/types/records';
import { createCredentials } from '../helpers/credentials';
import { createOfflineError } from '../helpers/syncDevice';
import {
  createDevice,
  createDevicePair,
  readDescriptions,
  renameRow,
  syncInOrder,
} from './devices';

const readAccountNames = ({ store }) =>
  selectAccounts(store.getState())
    .map(account => account.name)
    .sort();

test('the first sign-in merges local and remote data', async () => {
  const { first, credentials } = await createDevicePair();

  const third = await createDevice('signIn', credentials, {
    accounts: [buildAccount({ name: 'Wallet' })],
  });
  await first.syncRecords();

  expect([first, third].map(readAccountNames)).toEqual(Array(2).fill(['Checking', 'Wallet']));
});

test.each([
  ['signIn', 'invalidCredentials'],
  ['signUp', 'emailInUse'],
])('%s with a known address and another password fails with %s', async (method, code) => {
  const { credentials } = await createDevicePair();

  await expect(
    createDevice(method, { ...createCredentials(), email: credentials.email }),
  ).rejects.toMatchObject({ code });
});

describe('when another user signs in', () => {
  async function switchUser() {
    const otherCredentials = createCredentials();
    await createDevice('signUp', otherCredentials, { accounts: [buildAccount({ name: 'Other' })] });
    const { first, second } = await createDevicePair();
    async function signInOtherUser() {
      await first.store.dispatch(signOutUser());
      await first.store.dispatch(authenticateUser('signIn', otherCredentials));
    }
    return { first, second, signInOtherUser };
  }

  test('no request is sent', async () => {
    const { first, signInOtherUser } = await switchUser();
    renameRow(first, 0, 'Private');
    first.requestLog.length = 0;

    await signInOtherUser();
    await first.syncRecords();

    expect(first.requestLog).toEqual([]);
  });

  test("replacing during a pull leaves only that user's records", async () => {
    const { first, second, signInOtherUser } = await switchUser();
    renameRow(second, 0, 'Private');
    first.interceptOnce('readPage', sendRequest =>
      sendRequest().finally(async () => {
        await signInOtherUser();
        first.store.dispatch(replaceLocalData());
      }),
    );

    await syncInOrder(second, first, first);

    expect(Object.values(first.readRecords())).toMatchObject([{ name: 'Other' }]);
  });
});

describe('deleting the backup', () => {
  test('removes every record before the head', async () => {
    const { first, credentials } = await createDevicePair();
    const { id: userId } = selectUser(first.store.getState());
    let remainingPages;
    first.interceptOnce('deleteHead', async sendRequest => {
      remainingPages = await Promise.all(
        COLLECTION_NAMES.map(name =>
          first.backend.remoteStore.readPage(userId, name, { revision: 0 }),
        ),
      );
      return sendRequest();
    });

    await first.store.dispatch(deleteBackup(credentials.password));

    expect(remainingPages.flatMap(page => page.records)).toEqual([]);
  });

  test('removes the sign-in', async () => {
    const { first, credentials } = await createDevicePair();

    await first.store.dispatch(deleteBackup(credentials.password));

    await expect(createDevice('signIn', credentials)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });

  test('keeps on this device the edits that only the backup had', async () => {
    const { first, second, credentials } = await createDevicePair();
    renameRow(second, 0, 'Second');
    await second.syncRecords();

    await first.store.dispatch(deleteBackup(credentials.password));

    expect(readDescriptions(first)).toEqual(['Second', 'B', 'C']);
  });

  test('lets a new user back up the local data', async () => {
    const { first, credentials } = await createDevicePair();
    await first.store.dispatch(deleteBackup(credentials.password));
    const newCredentials = createCredentials();

    await first.authenticateAndSync('signUp', newCredentials);

    expect(readDescriptions(await createDevice('signIn', newCredentials))).toEqual(['A', 'B', 'C']);
  });

  test('signs out the other device at its next sync', async () => {
    const { first, second, credentials } = await createDevicePair();
    await first.store.dispatch(deleteBackup(credentials.password));

    await second.syncRecords();

    expect(selectUser(second.store.getState())).toBeNull();
  });

  test('lets the other device back up again under the same address', async () => {
    const { first, second, credentials } = await createDevicePair();
    await first.store.dispatch(deleteBackup(credentials.password));
    await second.syncRecords();

    await second.authenticateAndSync('signUp', credentials);
    second.store.dispatch(resumeBackup());
    await second.syncRecords();

    expect(readDescriptions(await createDevice('signIn', credentials))).toEqual(['A', 'B', 'C']);
  });

  test.each(['deletePage', 'deleteHead'])(
    'is repaired by the next sync if interrupted after %s',
    async methodName => {
      const { first, second, credentials } = await createDevicePair();
      first.interceptOnce(methodName, async sendRequest => {
        await sendRequest();
        throw createOfflineError();
      });
      await expect(first.store.dispatch(deleteBackup(credentials.password))).rejects.toThrow();

      await first.restartApp();
      await first.syncRecords();

      expect((await createDevice('signIn', credentials)).readRecords()).toEqual(
        second.readRecords(),
      );
    },
  );
});
