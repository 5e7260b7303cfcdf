import { createContext } from 'react';
import { useProvided } from '../hooks/useProvided';
import type { OpenedAccount } from './activateMember';

/** Why the last member's session ended, when they did not sign out. */
export type EndReason = 'expired' | 'deleted';

export interface Session {
  /** `new` has not passed the welcome screen yet. */
  status: 'new' | 'guest' | 'member';
  /** A member's Firebase uid. */
  uid: string | null;
  endReason: EndReason | null;
  /** False once a sign-in, sign-out or erasure has replaced the session that opened at launch. */
  isLaunchSession: boolean;
  explore: () => Promise<void>;
  enterAccount: (account: OpenedAccount, options: { migrateGuest: boolean }) => Promise<void>;
  /** Returns to Welcome. The member's files and unsent edits stay, hidden, for their next sign-in. */
  signOut: () => Promise<void>;
  /** Deletes this owner's records, unsent edits, files and reminders, and returns to Welcome. */
  eraseLocalData: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useProvided(SessionContext);
