import { createFakeServices } from '../../../tests/helpers/fakeServices';
import { createReleaseBackend } from '.';
import { deleteApp, getApps } from 'firebase/app';

const OPTIONS = { projectId: 'demo-unit', apiKey: 'demo-key' };
const STORED_SESSION = JSON.stringify({
  uid: 'user-1',
  email: 'sam@example.com',
  emailVerified: false,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: 0 },
});

function readInitialUser(keychain) {
  return new Promise(resolve => createReleaseBackend(OPTIONS, keychain).auth.subscribe(resolve));
}

beforeEach(() => {
  // Firebase Auth leaves its request timer running after a failed fetch.
  jest.useFakeTimers();
  jest
    .spyOn(global, 'fetch')
    .mockReset()
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

test('creates no backend without a project', () => {
  expect(createReleaseBackend({ projectId: '' }, createFakeServices().keychain)).toBeNull();
});

test('restores the sign-in from the keychain while offline', async () => {
  const { keychain } = createFakeServices();
  await keychain.setSecret('authSession', STORED_SESSION);

  expect(await readInitialUser(keychain)).toEqual({ id: 'user-1', email: 'sam@example.com' });
});

test('makes no request when signed out', async () => {
  await readInitialUser(createFakeServices().keychain);

  expect(fetch).not.toHaveBeenCalled();
});

test('starts signed out when the keychain cannot be read', async () => {
  const { keychain } = createFakeServices();
  jest.spyOn(keychain, 'getSecret').mockRejectedValue(new Error('keystore error'));

  expect(await readInitialUser(keychain)).toBeNull();
});
