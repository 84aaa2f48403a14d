import type { AuthUser, Credentials, RemoteHead } from '../../src/services/backend';
import { createEmitter } from './fakeServices';

/** Accepts every request and stores only heads. The emulator tests cover the real protocol. */
export function createFakeBackend(initialUser: AuthUser | null = null) {
  const userChanges = createEmitter<AuthUser | null>();
  const heads = new Map<string, RemoteHead>();
  let currentUser = initialUser;

  async function setCurrentUser(user: AuthUser | null) {
    currentUser = user;
    userChanges.emitEvent(user);
    return user;
  }
  const signInAs = ({ email }: Credentials) => setCurrentUser({ id: email, email });

  return {
    auth: {
      subscribe(listener: (user: AuthUser | null) => void) {
        listener(currentUser);
        return userChanges.subscribe(listener);
      },
      signIn: jest.fn(signInAs),
      signUp: jest.fn(signInAs),
      signOut: () => setCurrentUser(null),
      deleteUser: jest.fn(() => setCurrentUser(null)),
      sendPasswordReset: jest.fn(async () => {}),
      refreshToken: jest.fn(async () => {}),
      confirmPassword: jest.fn(async () => {}),
    },
    remoteStore: {
      readHead: jest.fn(async (userId: string) => heads.get(userId) ?? null),
      readPage: jest.fn(async () => ({ records: [], nextCursor: null })),
      writeBatch: jest.fn(async (userId: string, head: RemoteHead) => heads.set(userId, head)),
      deletePage: jest.fn(async () => false),
      deleteHead: jest.fn(async (userId: string) => heads.delete(userId)),
    },
    /** Makes the next pull deliver `changes`, as if another device had written them. */
    writeRemoteChanges(changes) {
      const head = heads.get(currentUser.id);
      heads.set(currentUser.id, { ...head, revision: head.revision + 1 });
      this.remoteStore.readPage.mockImplementation(async (_userId, collectionName) => ({
        records: (changes[collectionName] ?? []).map(record => ({ ...record, dirty: false })),
        nextCursor: null,
      }));
    },
  };
}

export const SIGNED_IN_USER = { id: 'sam@example.com', email: 'sam@example.com' };
