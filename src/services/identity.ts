import type { AuthCredential } from 'firebase/auth';
import type { Firebase } from '../api/firebase';

export type IdentityProvider = 'google' | 'apple';

/** The providers that this build offers. Each resolves to null when the user backs out. */
export type Identity = Partial<Record<IdentityProvider, () => Promise<AuthCredential | null>>>;

export function phoneIdentity(_firebase: Firebase): Identity {
  return {};
}
