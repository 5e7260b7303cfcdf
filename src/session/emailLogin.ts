import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type User,
  type UserCredential,
} from 'firebase/auth';
import i18next from 'i18next';
import { classifyAuthError } from './authErrors';

function requireLogin({ currentUser }: Auth): User {
  if (!currentUser) throw new Error('auth.currentUser is null.');
  return currentUser;
}

/** Signs in if the login exists with this `password`, so an interrupted sign-up can be repeated. */
export async function signUpWithEmail(
  auth: Auth,
  email: string,
  password: string,
): Promise<UserCredential> {
  try {
    return await createUserWithEmailAndPassword(auth, email, password);
  } catch (error) {
    if (classifyAuthError(error) !== 'emailInUse') throw error;
    return signInWithEmailAndPassword(auth, email, password).catch(() => {
      throw error;
    });
  }
}

export async function sendVerificationEmail(auth: Auth): Promise<void> {
  auth.languageCode = i18next.language;
  await sendEmailVerification(requireLogin(auth));
}

/** Resolves for an unknown `email` too, so the result does not reveal who has an account. */
export async function sendResetEmail(auth: Auth, email: string): Promise<void> {
  auth.languageCode = i18next.language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (classifyAuthError(error) !== 'wrongCredentials') throw error;
  }
}

export async function changePassword(
  auth: Auth,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  const login = requireLogin(auth);
  const credential = EmailAuthProvider.credential(login.email ?? '', currentPassword);
  await reauthenticateWithCredential(login, credential);
  await updatePassword(login, newPassword);
}
