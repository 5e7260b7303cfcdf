/** Step N takes the database to `user_version` N. A released step is never edited. */
export const MIGRATIONS = [
  `CREATE TABLE records (
     owner TEXT NOT NULL,
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     month TEXT NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (owner, month, collection, id)
   ) WITHOUT ROWID;
   CREATE UNIQUE INDEX records_by_id ON records (owner, collection, id);
   CREATE TABLE media (path TEXT PRIMARY KEY, owner TEXT NOT NULL);
   CREATE TABLE device (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE replicas (owner TEXT PRIMARY KEY, state TEXT NOT NULL);
   CREATE TABLE outbox (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     owner TEXT NOT NULL,
     batch TEXT NOT NULL,
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     fields TEXT,
     status TEXT NOT NULL DEFAULT 'pending'
   );
   CREATE INDEX outbox_by_record ON outbox (owner, collection, id);`,
];
