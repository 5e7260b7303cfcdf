import { CLOUD_COLLECTIONS, type CollectionName } from '@alcorte/domain/collections';
import type { LocalStore } from '../localStore';
import type { Replica } from '../replica';
import { Puller } from './puller';
import { Pusher } from './pusher';
import { AccountDeletedError, type Remote, type Unsubscribe } from './remote';
import { ReplicaStore } from './replicaStore';

/** `idle` has pulled every known change and sent every pending edit. */
export type SyncState = 'stopped' | 'syncing' | 'idle' | 'failing' | 'account-deleted';

/** Lets the notifications of one commit, which arrive by collection, share one pull. */
const DEBOUNCE_MS = 25;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Synchronizes one member's LocalStore with the server. Pulls and pushes alternate in one loop, so
 * a pulled document is never older than an acknowledged edit.
 */
export class SyncEngine {
  private readonly store: ReplicaStore;
  private readonly puller: Puller;
  private readonly pusher: Pusher;
  private readonly listeners = new Map<CollectionName | 'account' | 'edits', Unsubscribe>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private isRunRequested = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly local: LocalStore,
    private readonly remote: Remote,
    private readonly appVersion: string,
    private readonly onStateChange: (state: SyncState) => void,
  ) {
    this.store = new ReplicaStore(local);
    this.puller = new Puller(this.store, remote);
    this.pusher = new Pusher(this.store, remote);
  }

  start(): void {
    this.listeners.set(
      'edits',
      this.local.onEdit(() => this.requestRun()),
    );
    this.requestRun();
  }

  /** Final: a stopped engine cannot be started again. */
  stop(): void {
    this.setState('stopped');
    this.store.close();
    clearTimeout(this.timer);
    this.listeners.forEach((unsubscribe) => unsubscribe());
  }

  /** Syncs soon, without waiting for a retry delay. */
  requestRun(): void {
    if (this.isRunRequested) return;
    this.isRunRequested = true;
    this.setState('syncing');
    if (!this.isRunning) this.scheduleRun(DEBOUNCE_MS);
  }

  private setState(state: SyncState): void {
    if (!this.store.isClosed) this.onStateChange(state);
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.store.isClosed) this.timer = setTimeout(() => void this.run(), delayMs);
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    try {
      const { cursors } = await this.syncUntilIdle();
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.setState('idle');
      // The periodic run sends no request unless a rescan is due or a listener has failed.
      const rescanTimes = Object.values(cursors).map(({ rescan }) => rescan?.dueAt ?? Infinity);
      this.scheduleRun(Math.min(Math.min(...rescanTimes) - Date.now(), MAX_RETRY_DELAY_MS));
    } catch (error) {
      this.handleFailure(error);
    } finally {
      this.isRunning = false;
      if (this.isRunRequested) this.scheduleRun(DEBOUNCE_MS);
    }
  }

  private async syncUntilIdle(): Promise<Replica> {
    await this.puller.resetCursorsAfterUpdate(this.appVersion);
    for (;;) {
      this.isRunRequested = false;
      await this.puller.pullNextPages();
      const isCaughtUp = this.puller.staleCollections.size === 0;
      const replica = await this.store.readReplica();
      if (isCaughtUp) this.attachListeners(replica);
      await this.puller.refetchMarkedRecords();
      const hasPushed = await this.pusher.pushNextBatches();
      if (isCaughtUp && !hasPushed && !this.isRunRequested) return replica;
    }
  }

  private handleFailure(error: unknown): void {
    if (error instanceof AccountDeletedError) return this.setState('account-deleted');
    this.setState('failing');
    this.scheduleRun(this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Attaches the listeners that are missing. One that fails is attached again by the next run. */
  private attachListeners({ cursors }: Replica): void {
    if (this.store.isClosed) return;
    for (const name of CLOUD_COLLECTIONS) {
      if (this.listeners.has(name)) continue;
      const unsubscribe = this.remote.watchChanges(name, cursors[name]?.position ?? null, {
        next: () => {
          this.detachListener(name);
          this.puller.staleCollections.add(name);
          this.requestRun();
        },
        error: () => this.detachListener(name),
      });
      this.listeners.set(name, unsubscribe);
    }
    if (!this.listeners.has('account')) {
      const unsubscribe = this.remote.watchAccountDeletion({
        next: () => this.setState('account-deleted'),
        error: () => this.detachListener('account'),
      });
      this.listeners.set('account', unsubscribe);
    }
  }

  private detachListener(name: CollectionName | 'account'): void {
    this.listeners.get(name)?.();
    this.listeners.delete(name);
  }
}
