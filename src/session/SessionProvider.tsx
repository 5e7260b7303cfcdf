import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Opening } from '../components/Opening';
import { useServices } from '../services/ServicesProvider';
import { GUEST } from '../storage/localStore';
import { purgeErasedMedia } from '../storage/media';
import { createFirestoreRemote } from '../storage/sync/firestoreRemote';
import { StoreProvider } from '../store/StoreProvider';
import { activateMember } from './activateMember';
import { endSession } from './endSession';
import { readOwner, writeOwner } from './savedOwner';
import { runSignOutTasks } from './useBeforeSignOut';
import { useLoginWatcher } from './useLoginWatcher';
import { SessionContext, type EndReason, type Session } from './useSession';

export function SessionProvider({ children }: { children: ReactNode }) {
  const { database } = useServices();
  return (
    <Opening name="session" open={async () => ({ owner: await database.transaction(readOwner) })}>
      {({ owner }) => <OpenSession savedOwner={owner}>{children}</OpenSession>}
    </Opening>
  );
}

function getStatus(owner: string | null): Session['status'] {
  if (owner === null) return 'new';
  return owner === GUEST ? 'guest' : 'member';
}

function OpenSession({ savedOwner, children }: { savedOwner: string | null; children: ReactNode }) {
  const services = useServices();
  const { database, firebase, media } = services;
  const [owner, setOwner] = useState(savedOwner);
  const [endReason, setEndReason] = useState<EndReason | null>(null);
  // Counts session changes. It reloads the store even for an erased guest, whose owner is the same.
  const [generation, setGeneration] = useState(0);
  const uid = owner === GUEST ? null : owner;

  const closeSession = useCallback(
    (closingOwner: string, { erase, reason }: { erase: boolean; reason: EndReason | null }) =>
      endSession(services, closingOwner, {
        erase,
        onClosed() {
          setOwner(null);
          setEndReason(reason);
          setGeneration((current) => current + 1);
        },
      }),
    [services],
  );

  useLoginWatcher(firebase, uid, (lostUid, reason) =>
    closeSession(lostUid, { erase: reason === 'deleted', reason }),
  );

  // Completes an erasure that a killed process left unfinished.
  useEffect(() => {
    if (media) void purgeErasedMedia(database, media);
  }, [database, media]);

  const session = useMemo<Session>(
    () => ({
      status: getStatus(owner),
      uid,
      endReason,
      isLaunchSession: generation === 0,
      async explore() {
        await database.transaction((sql) => writeOwner(sql, GUEST));
        setOwner(GUEST);
      },
      async enterAccount(account, options) {
        const remote = createFirestoreRemote(firebase, account.uid);
        await activateMember(database, remote, account, options);
        setOwner(account.uid);
        setGeneration((current) => current + 1);
      },
      async signOut() {
        if (!uid) return;
        await runSignOutTasks();
        await closeSession(uid, { erase: false, reason: null });
      },
      eraseLocalData: () =>
        closeSession(owner ?? GUEST, { erase: true, reason: uid ? 'deleted' : null }),
    }),
    [closeSession, database, endReason, firebase, generation, owner, uid],
  );

  return (
    <SessionContext value={session}>
      <StoreProvider owner={owner ?? GUEST} generation={generation}>
        {children}
      </StoreProvider>
    </SessionContext>
  );
}
