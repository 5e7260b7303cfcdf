import { compareText } from '@alcorte/domain/lists';
import { onTestFinished, vi } from 'vitest';
import { LocalStore } from '../../src/storage/localStore';
import { ensureReplica } from '../../src/storage/replica';
import { createFirestoreRemote } from '../../src/storage/sync/firestoreRemote';
import { SyncEngine } from '../../src/storage/sync/syncEngine';
import { readSyncProgress } from '../../src/storage/syncProgress';
import { memoryDatabase } from './memoryDatabase';
import { connectAs } from './rulesEnvironment';

export const POLL_OPTIONS = { timeout: 90_000, interval: 20 };

export const sortById = (records) => [...records].sort((a, b) => compareText(a.id, b.id));

/**
 * The listeners are inert: the emulator corrupts a gRPC listen stream under concurrent writes.
 * The browser tests cover them over WebChannel, which is also what a phone uses.
 */
function connectRemote(server, uid) {
  const ignoreChanges = () => () => {};
  return {
    ...createFirestoreRemote({ firestoreLite: connectAs(server, { uid }) }, uid),
    watchChanges: ignoreChanges,
    watchAccountDeletion: ignoreChanges,
  };
}

/** A member's device: the real store and sync engine on in-memory SQLite. It starts offline. */
export async function createDevice(server, { uid }, { signedIn = true } = {}) {
  const remote = connectRemote(server, uid);
  const database = await memoryDatabase();
  if (signedIn) await database.transaction((sql) => ensureReplica(sql, uid, false));
  const local = new LocalStore(database, uid);
  let engine;

  const device = {
    database,
    local,
    remote,
    appVersion: '1.0.0',
    state: 'stopped',
    /** Drops all in-memory state, as a killed process does. Requests in flight still arrive. */
    stop: () => engine?.stop(),
    start() {
      device.stop();
      engine = new SyncEngine(local, remote, device.appVersion, (state) => (device.state = state));
      engine.start();
    },
    waitForState: (expected) => vi.waitUntil(() => device.state === expected, POLL_OPTIONS),
    /** Goes online, syncs until idle, and goes offline again. */
    async syncOnce() {
      device.start();
      await device.waitForState('idle');
      device.stop();
    },
    readProgress: () => database.transaction((sql) => readSyncProgress(sql, uid)),
    async readRecords(collection, owner = uid) {
      const rows = await database.transaction((sql) =>
        sql.query('SELECT data FROM records WHERE owner = ? AND collection = ?', [
          owner,
          collection,
        ]),
      );
      return sortById(rows.map(({ data }) => JSON.parse(data)));
    },
  };
  onTestFinished(device.stop);
  return device;
}

/** Moves `Date.now()` forward by `offsetMs` for the rest of the test. */
export function advanceClock(offsetMs) {
  const originalNow = Date.now;
  Date.now = () => originalNow() + offsetMs;
  onTestFinished(() => {
    Date.now = originalNow;
  });
}
