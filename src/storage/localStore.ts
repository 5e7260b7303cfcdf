import type { Change } from '@alcorte/domain/changes';
import type { Database, Sql } from './database';
import { discardRefused, requeueRefused } from './outbox';
import { writeChanges, type Update } from './records';
import { readSyncProgress, type SyncProgress } from './syncProgress';
import { writeTrackedChanges } from './trackChanges';

/** The owner of what is saved before there is an account. */
export const GUEST = 'guest';

/** One user's records on this phone. Screens read and write only this, online or not. */
export class LocalStore {
  private readonly updateListeners = new Set<(updates: Update[]) => void>();
  private readonly progressListeners = new Set<(progress: SyncProgress) => void>();
  private readonly editListeners = new Set<() => void>();

  constructor(
    readonly database: Database,
    readonly owner: string,
  ) {}

  save(changes: readonly Change[]): Promise<void> {
    const writeRecords = this.owner === GUEST ? writeChanges : writeTrackedChanges;
    return this.writeEdit((sql) => writeRecords(sql, this.owner, changes));
  }

  retryRefused(): Promise<void> {
    return this.writeEdit((sql) => requeueRefused(sql, this.owner));
  }

  discardRefused(): Promise<void> {
    return this.writeEdit((sql) => discardRefused(sql, this.owner));
  }

  /** Runs `operation` in one transaction, and notifies the listeners after the commit. */
  async write(operation: (sql: Sql) => Promise<Update[] | void>): Promise<void> {
    const { updates, progress } = await this.database.transaction(async (sql) => ({
      updates: (await operation(sql)) ?? [],
      progress: this.owner === GUEST ? null : await readSyncProgress(sql, this.owner),
    }));
    if (updates.length > 0) this.updateListeners.forEach((listener) => listener(updates));
    if (progress) this.progressListeners.forEach((listener) => listener(progress));
  }

  onUpdate(listener: (updates: Update[]) => void): () => void {
    this.updateListeners.add(listener);
    return () => this.updateListeners.delete(listener);
  }

  onSyncProgress(listener: (progress: SyncProgress) => void): () => void {
    this.progressListeners.add(listener);
    return () => this.progressListeners.delete(listener);
  }

  /** Calls `listener` after each write that originates on this device. */
  onEdit(listener: () => void): () => void {
    this.editListeners.add(listener);
    return () => this.editListeners.delete(listener);
  }

  private async writeEdit(operation: (sql: Sql) => Promise<Update[] | void>): Promise<void> {
    await this.write(operation);
    this.editListeners.forEach((listener) => listener());
  }
}
