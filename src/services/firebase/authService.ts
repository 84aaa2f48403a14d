import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { BackendError, getErrorCode, type AuthService, type AuthUser } from '../backend';
import { sendRequest } from './sendRequest';

function toAuthUser(user: User): AuthUser {
  return { id: user.uid, email: user.email ?? '' };
}

export function createAuthService(getAuth: () => Auth): AuthService {
  function getCurrentUser(): User {
    const user = getAuth().currentUser;
    if (!user) {
      throw new BackendError('sessionExpired', 'currentUser is null');
    }
    return user;
  }

  return {
    subscribe: listener =>
      onAuthStateChanged(getAuth(), user => listener(user && toAuthUser(user))),
    async signIn({ email, password }) {
      const { user } = await sendRequest(signInWithEmailAndPassword(getAuth(), email, password));
      return toAuthUser(user);
    },
    async signUp({ email, password }) {
      const { user } = await sendRequest(
        createUserWithEmailAndPassword(getAuth(), email, password),
      );
      return toAuthUser(user);
    },
    signOut: () => sendRequest(signOut(getAuth())),
    sendPasswordReset: email => sendRequest(sendPasswordResetEmail(getAuth(), email)),
    async refreshToken() {
      try {
        await sendRequest(getCurrentUser().getIdToken(true));
      } catch (error) {
        // Firebase signs out by itself on an expired refresh token, but not on an invalid one.
        if (getErrorCode(error) === 'sessionExpired') {
          await signOut(getAuth());
        }
        throw error;
      }
    },
    async confirmPassword(password) {
      const user = getCurrentUser();
      const credential = EmailAuthProvider.credential(toAuthUser(user).email, password);
      await sendRequest(reauthenticateWithCredential(user, credential));
    },
    async deleteUser() {
      await sendRequest(deleteUser(getCurrentUser()));
    },
  };
}
