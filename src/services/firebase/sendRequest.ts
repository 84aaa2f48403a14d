import { FirebaseError } from 'firebase/app';
import { BackendError, type BackendErrorCode } from '../backend';

const REQUEST_TIMEOUT_MS = 15_000;

const ERROR_CODES: Partial<Record<string, BackendErrorCode>> = {
  // Firestore Lite reports a failed fetch as `unknown`.
  unknown: 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'permissionDenied',
  // Contention on the head document is handled like a rejected head revision.
  aborted: 'permissionDenied',
  'resource-exhausted': 'quotaExceeded',
  unauthenticated: 'sessionExpired',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'userDisabled',
};

/** Applies the timeout to `request` and converts a Firebase error to a `BackendError`. */
export function sendRequest<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BackendError('offline', `request exceeded ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    request
      .finally(() => clearTimeout(timer))
      .then(resolve, (error: unknown) => {
        const code = error instanceof FirebaseError ? ERROR_CODES[error.code] : undefined;
        reject(new BackendError(code ?? 'unexpected', String(error)));
      });
  });
}
