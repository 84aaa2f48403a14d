import { createMemoryStore } from '../../../tests/helpers/fakeServices';
import { createTestStore, launchStore } from '../../../tests/helpers/testStore';
import { setAppState } from '../slices/app';
import { selectLockStatus } from '../slices/lock';
import { setPasscode, unlockIfForeground, verifyPasscode } from './passcode';

async function createStoreWithFailures(attemptCount) {
  const context = await createTestStore();
  await context.store.dispatch(setPasscode('1234'));
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await context.store.dispatch(verifyPasscode('0000'));
  }
  return context;
}

const readSecret = ({ services }) => JSON.parse(services.keychain.secrets.get('passcode'));

test('stores only a salted hash in the keychain', async () => {
  expect(readSecret(await createStoreWithFailures(0))).toEqual({
    salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    hash: expect.stringMatching(/^[0-9a-f]{64}$/),
    iterationCount: 5000,
    digitCount: 4,
  });
});

test('hashes the same passcode differently each time', async () => {
  const firstSecret = readSecret(await createStoreWithFailures(0));
  const secondSecret = readSecret(await createStoreWithFailures(0));

  expect(firstSecret.hash).not.toBe(secondSecret.hash);
});

test.each([
  [4, 'correct'],
  [5, 'lockedOut'],
])(
  'after %i failures and a restart, the right passcode is %s',
  async (attemptCount, expectedResult) => {
    const { services } = await createStoreWithFailures(attemptCount);

    const store = await launchStore(services);

    expect(await store.dispatch(verifyPasscode('1234'))).toBe(expectedResult);
  },
);

test('failures before a restart count toward the lockout', async () => {
  const store = await launchStore((await createStoreWithFailures(4)).services);

  await store.dispatch(verifyPasscode('0000'));

  expect(await store.dispatch(verifyPasscode('1234'))).toBe('lockedOut');
});

test('the right passcode resets the failure count', async () => {
  const { store } = await createStoreWithFailures(4);
  await store.dispatch(verifyPasscode('1234'));

  await store.dispatch(verifyPasscode('0000'));

  expect(await store.dispatch(verifyPasscode('1234'))).toBe('correct');
});

test('setting the clock back does not extend a lockout past 30 seconds', async () => {
  const { store, services } = await createStoreWithFailures(5);
  services.clock.currentTime -= 86_400_000;
  await store.dispatch(verifyPasscode('1234'));

  services.clock.currentTime += 30_000;

  expect(await store.dispatch(verifyPasscode('1234'))).toBe('correct');
});

test('stays locked when verification ends in the background', async () => {
  const { store } = await createStoreWithFailures(0);
  store.dispatch(setAppState('background'));

  store.dispatch(unlockIfForeground());

  expect(selectLockStatus(store.getState())).toBe('locked');
});

test('a fresh install clears the keychain items of an earlier install', async () => {
  const { services } = await createStoreWithFailures(0);
  await services.keychain.setSecret('authSession', '{}');

  await launchStore({ ...services, keyValueStore: createMemoryStore() });

  expect(services.keychain.secrets.size).toBe(0);
});
