import type { Sql } from '../database';
import type { LocalStore } from '../localStore';
import type { Update } from '../records';
import { readReplica, type Replica } from '../replica';

type Operation<Result> = (sql: Sql, replica: Replica) => Promise<Result>;

/**
 * A sync engine's access to SQLite. It rejects once it is closed or the replica is deleted, so a
 * response that arrives after sign-out writes nothing.
 */
export class ReplicaStore {
  readonly owner: string;
  isClosed = false;

  constructor(private readonly local: LocalStore) {
    this.owner = local.owner;
  }

  read<Result>(operation: Operation<Result>): Promise<Result> {
    return this.local.database.transaction((sql) => this.runIfOpen(sql, operation));
  }

  write(operation: Operation<Update[] | void>): Promise<void> {
    return this.local.write((sql) => this.runIfOpen(sql, operation));
  }

  readReplica(): Promise<Replica> {
    return this.read(async (_sql, replica) => replica);
  }

  close(): void {
    this.isClosed = true;
  }

  private async runIfOpen<Result>(sql: Sql, operation: Operation<Result>): Promise<Result> {
    const replica = await readReplica(sql, this.owner);
    if (this.isClosed || !replica) throw new Error('The replica is closed or deleted.');
    return operation(sql, replica);
  }
}
