import { checkAccount } from '@alcorte/domain/calls/signIn';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { useEffect, useEffectEvent } from 'react';
import { callServer } from '../api/callServer';
import type { Firebase } from '../api/firebase';
import type { EndReason } from './useSession';

/** Firebase Authentication reports a changed password and a deleted account alike. */
async function fetchEndReason(firebase: Firebase, uid: string): Promise<EndReason> {
  const { exists } = await callServer(firebase, checkAccount, { uid }).catch(() => ({
    exists: true,
  }));
  return exists ? 'expired' : 'deleted';
}

/** Keeps the Firebase login and the session's `uid` consistent. */
export function useLoginWatcher(
  firebase: Firebase,
  uid: string | null,
  onLoginLost: (uid: string, reason: EndReason) => Promise<void>,
): void {
  const handleLoginLost = useEffectEvent(onLoginLost);
  useEffect(() => {
    const { auth } = firebase;
    let isActive = true;
    const unsubscribe = onAuthStateChanged(auth, (login) => {
      if (uid === null) {
        // Only the initial state counts: it holds a login if the app was killed during a sign-in.
        unsubscribe();
        if (login && !login.isAnonymous) void signOut(auth);
      } else if (login?.uid !== uid) {
        void fetchEndReason(firebase, uid).then(async (reason) => {
          if (isActive) await handleLoginLost(uid, reason);
        });
      }
    });
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [firebase, uid]);
}
