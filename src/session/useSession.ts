import { createContext } from 'react';
import { useProvided } from '../hooks/useProvided';

export interface Session {
  /** `new` has not passed the welcome screen yet. */
  status: 'new' | 'guest' | 'member';
  /** A member's Firebase uid. */
  uid: string | null;
  explore: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useProvided(SessionContext);
