import type { ReactNativeAsyncStorage } from 'firebase/auth';
import type { Keychain } from '../types';

/** Firebase also writes a probe key at every launch, which must not overwrite the session. */
function isSessionKey(key: string): boolean {
  return key.startsWith('firebase:authUser:');
}

/** Stores the Firebase session in the keychain. */
export function createSessionStorage(keychain: Keychain): ReactNativeAsyncStorage {
  return {
    // A rejection would leave Firebase Auth uninitialized, with no way to sign in again.
    getItem: async key =>
      isSessionKey(key) ? keychain.getSecret('authSession').catch(() => null) : null,
    setItem: async (key, value) =>
      isSessionKey(key) ? keychain.setSecret('authSession', value) : undefined,
    removeItem: async key => (isSessionKey(key) ? keychain.deleteSecret('authSession') : undefined),
  };
}
