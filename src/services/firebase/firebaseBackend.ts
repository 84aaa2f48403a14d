import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import once from 'lodash-es/once';
import type { Backend } from '../backend';
import { createAuthService } from './authService';
import { createRemoteStore } from './remoteStore';

/** `createAuth` runs on first use, after a fresh install has cleared the stored sign-in. */
export function createFirebaseBackend(app: FirebaseApp, createAuth: () => Auth): Backend {
  return {
    auth: createAuthService(once(createAuth)),
    remoteStore: createRemoteStore(getFirestore(app)),
  };
}
