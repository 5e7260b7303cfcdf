import {
  acknowledgeBatches,
  markBatchesForRefetch,
  markBatchRefused,
  readPendingBatches,
  readPendingKeys,
  type OutboxBatch,
} from '../outbox';
import { applyRemoteRecords, readUnsentChanges } from './reconcile';
import { AccountDeletedError, type Commit, type Remote } from './remote';
import type { ReplicaStore } from './replicaStore';

/** Consecutive batches share one commit up to this number of entries. */
const MAX_COALESCED_ENTRIES = 500;

/** Sends the outbox to the server, in order, and each batch exactly once. */
export class Pusher {
  /** The server's record of this replica's last commit. Undefined when it must be read again. */
  private lastBatchId: string | null | undefined;
  /** Batches up to this sequence are sent one at a time, to isolate the one that is denied. */
  private isolatedThroughSequence = 0;

  constructor(
    private readonly store: ReplicaStore,
    private readonly remote: Remote,
  ) {}

  /** Makes at most one commit. Returns false if no batch was pending. */
  async pushNextBatches(): Promise<boolean> {
    const { store } = this;
    const pending = await store.read((sql) => readPendingBatches(sql, store.owner));
    const batches = this.selectBatches(pending);
    const lastBatch = batches.at(-1);
    if (!lastBatch) return false;

    const previousBatchId = this.lastBatchId;
    if (previousBatchId === undefined) {
      await this.recoverAcknowledgement();
      return true;
    }

    const commit = await store.read(async (sql, replica): Promise<Commit> => {
      const keys = await readPendingKeys(sql, store.owner, lastBatch.lastSequence);
      const changes = await readUnsentChanges(sql, store.owner, keys);
      return { replicaId: replica.id, batchId: lastBatch.id, previousBatchId, changes };
    });
    // If the request rejects, the commit may or may not have been applied.
    this.lastBatchId = undefined;
    if ((await this.remote.commit(commit)) === 'committed') {
      await store.write((sql) => acknowledgeBatches(sql, store.owner, commit.batchId));
      this.lastBatchId = commit.batchId;
    } else if (!(await this.resolveConflict(commit))) {
      if (batches.length > 1) this.isolatedThroughSequence = lastBatch.lastSequence;
      else await store.write((sql) => markBatchRefused(sql, lastBatch.id));
    }
    return true;
  }

  private selectBatches([first, ...rest]: OutboxBatch[]): OutboxBatch[] {
    if (!first) return [];
    const selected = [first];
    if (first.lastSequence <= this.isolatedThroughSequence) return selected;
    let { entryCount } = first;
    for (const batch of rest) {
      entryCount += batch.entryCount;
      if (entryCount > MAX_COALESCED_ENTRIES) break;
      selected.push(batch);
    }
    return selected;
  }

  /**
   * Detects a commit whose response was lost. Resending it would overwrite other devices' later
   * edits. Its records are refetched, since a pull may have masked such edits meanwhile.
   */
  private async recoverAcknowledgement(): Promise<void> {
    const { store } = this;
    const batchId = await this.remote.readLastBatchId((await store.readReplica()).id);
    if (batchId) await store.write((sql) => markBatchesForRefetch(sql, store.owner, batchId));
    this.lastBatchId = batchId;
  }

  /** Returns true if `commit` was denied because of stale local state, which is now refreshed. */
  private async resolveConflict(commit: Commit): Promise<boolean> {
    if (!(await this.remote.accountExists())) throw new AccountDeletedError();
    await this.recoverAcknowledgement();
    if (this.lastBatchId !== commit.previousBatchId) return true;

    const patches = commit.changes.filter(({ op }) => op === 'patch');
    const deleted = (await this.remote.readRecords(patches)).filter(({ record }) => !record);
    await this.store.write((sql) => applyRemoteRecords(sql, this.store.owner, deleted));
    return deleted.length > 0;
  }
}
