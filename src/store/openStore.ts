import { addMonths, monthOf, type Month } from '@alcorte/domain/day';
import { newestAnchors } from '@alcorte/domain/ledger/balances';
import { chunk } from '@alcorte/domain/lists';
import { createAppStore, type AppStore } from '.';
import type { LocalStore } from '../storage/localStore';
import { readMonths, readRows, readSmallRecords, type SmallRecords } from '../storage/records';
import { readSyncProgress } from '../storage/syncProgress';
import { monthsLoaded } from './slices/ledgerSlice';
import { recordsLoaded, recordsUpdated } from './slices/recordsSlice';
import { syncProgressChanged } from './slices/syncSlice';

const MONTHS_PER_READ = 3;

/** The first month that the dashboard needs: the latest two, and any that moves a balance. */
function firstNeededMonth({ accounts, anchors }: SmallRecords, latest: Month): Month {
  const newest = newestAnchors(anchors);
  return accounts
    .filter(({ archived }) => !archived)
    .map(({ id }) => monthOf(newest.get(id)?.day ?? ''))
    .reduce((a, b) => (a < b ? a : b), addMonths(latest, -1));
}

/** Resolves as soon as the dashboard can be drawn. `loadOlder` then reads the other months. */
export async function openStore(
  local: LocalStore,
): Promise<{ store: AppStore; loadOlder: () => Promise<void> }> {
  const { database, owner } = local;
  const store = createAppStore();
  local.onUpdate((updates) => store.dispatch(recordsUpdated(updates)));
  local.onSyncProgress((progress) => store.dispatch(syncProgressChanged(progress)));

  const older = await database.transaction(async (sql) => {
    const records = await readSmallRecords(sql, owner);
    const all = await readMonths(sql, owner);
    const first = all[0] ? firstNeededMonth(records, all[0]) : '';
    const needed = all.filter((month) => month >= first);
    store.dispatch(recordsLoaded(records));
    store.dispatch(syncProgressChanged(await readSyncProgress(sql, owner)));
    store.dispatch(
      monthsLoaded({
        months: await readRows(sql, owner, needed),
        complete: needed.length === all.length,
      }),
    );
    return chunk(all.slice(needed.length), MONTHS_PER_READ);
  });

  async function loadOlder() {
    for (const some of older) {
      await database.transaction(async (sql) => {
        store.dispatch(
          monthsLoaded({
            months: await readRows(sql, owner, some),
            complete: some === older.at(-1),
          }),
        );
      });
    }
  }
  return { store, loadOlder };
}
