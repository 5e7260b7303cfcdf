import { MIGRATIONS } from './migrations';

type SqlValue = string | number | null;

/** The little that the app asks of SQLite. */
export interface Sql {
  script(statements: string): Promise<void>;
  query<Row = never>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  /** Transactions run one at a time, in the order asked. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(sql: Sql): Promise<Database> {
  let queue: Promise<unknown> = Promise.resolve();

  async function run<Result>(work: (sql: Sql) => Promise<Result>) {
    await sql.script('BEGIN');
    try {
      const result = await work(sql);
      await sql.script('COMMIT');
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      await sql.script('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  await run(migrate);
  return {
    transaction(work) {
      const result = queue.then(() => run(work));
      queue = result.catch(() => {});
      return result;
    },
  };
}

async function migrate(sql: Sql) {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length)
    throw new Error('This data was saved by a newer version of the app.');
  if (version === MIGRATIONS.length) return;
  await sql.script(
    `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
  );
}
