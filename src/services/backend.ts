import type { ChangeSet, CollectionName, SyncedRecord } from '../types/records';
import type { EventSource } from './types';

export type BackendErrorCode =
  | 'offline'
  | 'permissionDenied'
  | 'quotaExceeded'
  | 'sessionExpired'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'userDisabled'
  | 'unexpected';

/** Every backend method rejects with this error. */
export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): BackendErrorCode {
  return error instanceof BackendError ? error.code : 'unexpected';
}

export interface AuthUser {
  id: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

/** `subscribe` reports the restored user, or null, and then every change. */
export interface AuthService extends EventSource<AuthUser | null> {
  signIn(credentials: Credentials): Promise<AuthUser>;
  signUp(credentials: Credentials): Promise<AuthUser>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  /** Signs out a user who has been deleted, and then rejects. */
  refreshToken(): Promise<void>;
  confirmPassword(password: string): Promise<void>;
  deleteUser(): Promise<void>;
}

/** The document `users/{userId}`. */
export interface RemoteHead {
  /** The revision of the latest batch. */
  revision: number;
  /** Changes when the backup is deleted and created again. */
  generationId: string;
}

/** Selects the records above `revision` or, with `id`, those after that record. */
export interface PageCursor {
  revision: number;
  id?: string;
}

export interface RemotePage {
  records: SyncedRecord[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export interface RemoteStore {
  readHead(userId: string): Promise<RemoteHead | null>;
  readPage(userId: string, collectionName: CollectionName, cursor: PageCursor): Promise<RemotePage>;
  /** Writes `head` and `changes` atomically. Denied unless `head` follows the stored head. */
  writeBatch(userId: string, head: RemoteHead, changes: ChangeSet): Promise<void>;
  /** Deletes one page of records, and resolves to whether more may remain. */
  deletePage(userId: string, collectionName: CollectionName): Promise<boolean>;
  deleteHead(userId: string): Promise<void>;
}

export interface Backend {
  auth: AuthService;
  remoteStore: RemoteStore;
}
