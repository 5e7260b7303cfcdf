import { useMemo, useState, type ReactNode } from 'react';
import { Opening } from '../components/Opening';
import { useServices } from '../services/ServicesProvider';
import { GUEST } from '../storage/localStore';
import { StoreProvider } from '../store/StoreProvider';
import { readOwner, saveOwner } from './savedOwner';
import { SessionContext, type Session } from './useSession';

export function SessionProvider({ children }: { children: ReactNode }) {
  const { database } = useServices();
  return (
    <Opening name="session" open={async () => ({ owner: await readOwner(database) })}>
      {({ owner }) => <OpenSession savedOwner={owner}>{children}</OpenSession>}
    </Opening>
  );
}

function OpenSession({ savedOwner, children }: { savedOwner: string | null; children: ReactNode }) {
  const { database } = useServices();
  const [owner, setOwner] = useState(savedOwner);
  const session = useMemo<Session>(
    () => ({
      status: owner === null ? 'new' : 'guest',
      uid: null,
      async explore() {
        await saveOwner(database, GUEST);
        setOwner(GUEST);
      },
    }),
    [database, owner],
  );
  return (
    <SessionContext value={session}>
      <StoreProvider owner={owner ?? GUEST}>{children}</StoreProvider>
    </SessionContext>
  );
}
