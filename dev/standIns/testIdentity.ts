import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import type { Identity } from '../../src/services/identity';

/** The Auth emulator accepts unsigned JSON claims in place of an ID token. */
const createIdToken = (email: string, name?: string) =>
  JSON.stringify({ sub: email, email, email_verified: true, name });

export const testIdentity: Identity = {
  google: {
    requestCredential: async () =>
      GoogleAuthProvider.credential(createIdToken('google@alcorte.example', 'Gabriela')),
  },
  apple: {
    requestCredential: async () =>
      new OAuthProvider('apple.com').credential({
        idToken: createIdToken('apple@alcorte.example'),
      }),
  },
};
