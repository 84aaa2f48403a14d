import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import once from 'lodash-es/once';
import type { Backend } from '../backend';
import { createAuthService } from './authService';
import { createRemoteStore } from './remoteStore';

/** `createAuth` runs on first use, after a fresh install has cleared the stored sign-in. */
export function createFirebaseBackend(app: FirebaseApp, createAuth: () => Auth): Backend {
  // At its default level, Firestore writes every record of a failed request to the device log.
  setLogLevel('error');
  return {
    auth: createAuthService(once(createAuth)),
    remoteStore: createRemoteStore(getFirestore(app)),
  };
}
