import type { Change } from '@alcorte/domain/changes';
import type { CollectionName } from '@alcorte/domain/collections';
import type { RecordKey } from '../outbox';
import type { AnyRecord } from '../records';
import type { Position } from '../replica';

export interface RemoteRecord extends RecordKey {
  /** Null for a tombstone or a missing document. */
  record: AnyRecord | null;
}

export interface RemotePage {
  records: RemoteRecord[];
  /** The position of the page's last document, or null for an empty page. */
  end: Position | null;
  hasMore: boolean;
  /** True if `records` omits a document that this app version cannot parse. */
  hasUnreadable: boolean;
}

export interface Commit {
  replicaId: string;
  batchId: string;
  /** The commit is denied unless this is the replica's last committed batch. */
  previousBatchId: string | null;
  changes: Change[];
}

interface Observer {
  next: () => void;
  error: () => void;
}

export type Unsubscribe = () => void;

/** One account's data on the server. Every request rejects while offline. */
export interface Remote {
  readPage(collection: CollectionName, after: Position | null): Promise<RemotePage>;
  /** Reads the latest transactions by date. */
  readRecentTransactions(): Promise<RemoteRecord[]>;
  readRecords(keys: readonly RecordKey[]): Promise<RemoteRecord[]>;
  readLastBatchId(replicaId: string): Promise<string | null>;
  accountExists(): Promise<boolean>;
  /** Applies all of the commit's changes or none. */
  commit(commit: Commit): Promise<'committed' | 'denied'>;
  /** Notifies `observer` when `collection` has a document past `after`. */
  watchChanges(collection: CollectionName, after: Position | null, observer: Observer): Unsubscribe;
  watchAccountDeletion(observer: Observer): Unsubscribe;
}

export class AccountDeletedError extends Error {}
