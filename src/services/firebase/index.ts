import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import type { Backend } from '../backend';
import type { Keychain } from '../types';
import { createFirebaseBackend } from './firebaseBackend';
import { createSessionStorage } from './sessionStorage';

export function createKeychainAuth(app: FirebaseApp, keychain: Keychain): Auth {
  const persistence = getReactNativePersistence(createSessionStorage(keychain));
  return initializeAuth(app, { persistence });
}

/** Returns null when `options` names no project. */
export function createReleaseBackend(options: FirebaseOptions, keychain: Keychain): Backend | null {
  if (!options.projectId) {
    return null;
  }
  const app = initializeApp(options);
  return createFirebaseBackend(app, () => createKeychainAuth(app, keychain));
}
