import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { Opening } from '../components/Opening';
import { useProvided } from '../hooks/useProvided';
import { useServices } from '../services/ServicesProvider';
import type { Database } from '../storage/database';
import { LocalStore } from '../storage/localStore';
import { openStore } from './openStore';

const LocalStoreContext = createContext<LocalStore | null>(null);

export const useLocalStore = () => useProvided(LocalStoreContext);

async function openOwner(database: Database, owner: string) {
  const local = new LocalStore(database, owner);
  return { local, queries: new QueryClient(), ...(await openStore(local)) };
}

interface StoreProviderProps {
  owner: string;
  generation?: number;
  children: ReactNode;
}

/** Everything below belongs to `owner`, and remounts when `owner` or `generation` changes. */
export function StoreProvider({ owner, generation = 0, children }: StoreProviderProps) {
  const { database } = useServices();
  const storeKey = `store/${owner}/${generation}`;
  return (
    <Opening key={storeKey} name={storeKey} open={() => openOwner(database, owner)}>
      {(opened) => <OwnerProviders {...opened}>{children}</OwnerProviders>}
    </Opening>
  );
}

function OwnerProviders({
  local,
  queries,
  store,
  loadOlder,
  children,
}: Awaited<ReturnType<typeof openOwner>> & { children: ReactNode }) {
  const [failure, setFailure] = useState<Error>();
  useEffect(() => void loadOlder().catch(setFailure), [loadOlder]);
  // A ledger with months missing would show wrong figures.
  if (failure) throw failure;
  return (
    <LocalStoreContext value={local}>
      <QueryClientProvider client={queries}>
        <Provider store={store}>{children}</Provider>
      </QueryClientProvider>
    </LocalStoreContext>
  );
}
