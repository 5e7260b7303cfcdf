import { CLOUD_COLLECTIONS, type CollectionName } from '@alcorte/domain/collections';
import type { LocalStore } from '../localStore';
import { deleteEntries, readRefetchEntries } from '../outbox';
import { writeReplica, type Cursor, type Replica } from '../replica';
import { advanceCursor, advanceRescan } from './cursors';
import { applyRemoteRecords } from './reconcile';
import type { Remote, RemoteRecord } from './remote';
import { ReplicaStore } from './replicaStore';

interface Download {
  collection: CollectionName;
  records: RemoteRecord[];
  cursor: Cursor | undefined;
  isStale: boolean;
}

/** Copies the server's changes into SQLite. */
export class Puller {
  /** The collections that may have documents past their cursor. */
  readonly staleCollections = new Set(CLOUD_COLLECTIONS);
  private hasRecentTransactions = false;

  constructor(
    private readonly store: ReplicaStore,
    private readonly remote: Remote,
  ) {}

  /** After an app update, drops each cursor that passed a document which may now be readable. */
  async resetCursorsAfterUpdate(appVersion: string): Promise<void> {
    if ((await this.store.readReplica()).appVersion === appVersion) return;
    await this.store.write((sql, replica) => {
      const cursors = Object.fromEntries(
        Object.entries(replica.cursors).filter(([, cursor]) => !cursor.hasUnreadable),
      );
      return writeReplica(sql, this.store.owner, { ...replica, cursors, appVersion });
    });
  }

  /** Pulls one page of each collection that is stale or due a rescan, in one transaction. */
  async pullNextPages(): Promise<void> {
    const replica = await this.store.readReplica();
    const results = await Promise.all(
      CLOUD_COLLECTIONS.map((name) => this.download(name, replica)),
    );
    const downloads = results.filter((download) => download !== null);
    if (downloads.length === 0) return;

    const cursors = { ...replica.cursors };
    for (const { collection, cursor } of downloads) if (cursor) cursors[collection] = cursor;
    const records = downloads.flatMap((download) => download.records);
    const initialSyncComplete =
      replica.initialSyncComplete || downloads.every(({ isStale }) => !isStale);
    await this.store.write(async (sql) => {
      await writeReplica(sql, this.store.owner, { ...replica, cursors, initialSyncComplete });
      return applyRemoteRecords(sql, this.store.owner, records);
    });

    this.hasRecentTransactions = true;
    for (const { collection, isStale } of downloads) {
      if (!isStale) this.staleCollections.delete(collection);
    }
  }

  /** Restores the server's copy of the records whose outbox entries are marked for a refetch. */
  async refetchMarkedRecords(): Promise<void> {
    const { owner } = this.store;
    const entries = await this.store.read((sql) => readRefetchEntries(sql, owner));
    if (entries.length === 0) return;
    const records = await this.remote.readRecords(entries);
    const sequences = entries.map(({ sequence }) => sequence);
    await this.store.write(async (sql) => {
      await deleteEntries(sql, sequences);
      return applyRemoteRecords(sql, owner, records);
    });
  }

  private async download(collection: CollectionName, replica: Replica): Promise<Download | null> {
    const cursor = replica.cursors[collection];
    const now = Date.now();
    // A new device reads the dashboard's rows before the history.
    const isFirstPull = !replica.initialSyncComplete && !cursor && !this.hasRecentTransactions;
    if (collection === 'transactions' && isFirstPull) {
      const records = await this.remote.readRecentTransactions();
      return { collection, records, cursor, isStale: true };
    }
    if (this.staleCollections.has(collection)) {
      const { records, ...page } = await this.remote.readPage(collection, cursor?.position ?? null);
      return {
        collection,
        records,
        cursor: advanceCursor(cursor, page, now),
        isStale: page.hasMore,
      };
    }
    if (cursor?.rescan && cursor.rescan.dueAt <= now) {
      const { records, ...page } = await this.remote.readPage(collection, cursor.rescan.position);
      return { collection, records, cursor: advanceRescan(cursor, page), isStale: false };
    }
    return null;
  }
}

/** Brings `local` up to date once. No SyncEngine may be running on the same replica. */
export async function pullAll(local: LocalStore, remote: Remote): Promise<void> {
  const puller = new Puller(new ReplicaStore(local), remote);
  while (puller.staleCollections.size > 0) await puller.pullNextPages();
}
