import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('stores a secret for this device only, without a biometric prompt', async () => {
  await keychain.setSecret('passcode', 'hash');

  expect(setGenericPassword).toHaveBeenCalledWith('passcode', 'hash', {
    service: 'com.checkleaf.app.passcode',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reads a secret from its own service', async () => {
  const credentialsByService = {
    'com.checkleaf.app.passcode': { password: 'hash' },
    'com.checkleaf.app.authSession': { password: 'token' },
  };
  getGenericPassword.mockImplementation(async ({ service }) => credentialsByService[service]);

  await expect(keychain.getSecret('authSession')).resolves.toBe('token');
});

test('resolves to null for an absent secret', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(keychain.getSecret('passcode')).resolves.toBeNull();
});

test('rejects on a read error', async () => {
  getGenericPassword.mockRejectedValue(new Error('Keystore unavailable'));

  await expect(keychain.getSecret('passcode')).rejects.toThrow('Keystore unavailable');
});

test('deletes only the named secret', async () => {
  await keychain.deleteSecret('authSession');

  expect(resetGenericPassword.mock.calls).toEqual([[{ service: 'com.checkleaf.app.authSession' }]]);
});
