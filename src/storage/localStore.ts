import type { Change } from '@alcorte/domain/changes';
import type { Database, Sql } from './database';
import { writeChanges, type Update } from './records';

/** The owner of what is saved before there is an account. */
export const GUEST = 'guest';

/** One user's records on this phone. Screens read and write only this, online or not. */
export class LocalStore {
  private readonly listeners = new Set<(updates: Update[]) => void>();

  constructor(
    readonly database: Database,
    readonly owner: string,
  ) {}

  save(changes: readonly Change[]): Promise<void> {
    return this.write((sql) => writeChanges(sql, this.owner, changes));
  }

  /** Runs one transaction, and tells listeners what it changed once it has committed. */
  async write(work: (sql: Sql) => Promise<Update[]>): Promise<void> {
    const updates = await this.database.transaction(work);
    if (updates.length > 0) this.listeners.forEach((listener) => listener(updates));
  }

  onUpdate(listener: (updates: Update[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
