import { Refusal } from '@alcorte/domain/calls/refusal';
import { FirebaseError } from 'firebase/app';
import { t } from 'i18next';

const MESSAGE_KEYS = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'otherProvider',
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'disabled',
  'auth/too-many-requests': 'tooManyTries',
  'auth/network-request-failed': 'unreachable',
} as const;

type AuthErrorKind = (typeof MESSAGE_KEYS)[keyof typeof MESSAGE_KEYS] | 'unknown';

export function classifyAuthError(error: unknown): AuthErrorKind {
  const kinds: Record<string, AuthErrorKind> = MESSAGE_KEYS;
  return (error instanceof FirebaseError && kinds[error.code]) || 'unknown';
}

/** Returns the user's message for an error from Firebase Authentication or a Cloud Function. */
export function describeAuthError(error: unknown): string {
  if (error instanceof Refusal) return t(`refusals.${error.reason}`);
  return t(`errors.${classifyAuthError(error)}`, { ns: 'auth' });
}
