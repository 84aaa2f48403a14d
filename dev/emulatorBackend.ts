import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import type { Backend } from '../src/services/backend';
import { createFirebaseBackend } from '../src/services/firebase/firebaseBackend';
import { AUTH_EMULATOR_URL, EMULATOR_OPTIONS, FIRESTORE_EMULATOR } from './emulatorConfig';

/** Each `deviceName` has its own Firebase app, and so its own sign-in. */
export function createEmulatorBackend(
  deviceName: string,
  createAuth: (app: FirebaseApp) => Auth,
): Backend {
  const app = initializeApp(EMULATOR_OPTIONS, deviceName);
  connectFirestoreEmulator(getFirestore(app), FIRESTORE_EMULATOR.host, FIRESTORE_EMULATOR.port);
  return createFirebaseBackend(app, () => {
    const auth = createAuth(app);
    connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
    return auth;
  });
}
