import { addDays, monthOf, type Day } from '@alcorte/domain/day';
import { getWindowStart, type InsightSources } from '@alcorte/domain/insights/context';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { readRecords } from '../records';

const MAX_ROW_COUNT = 3000;

const SOURCE_COLLECTIONS = [
  'transactions',
  'anchors',
  'budgets',
  'reminders',
  'recurring',
  'imports',
  'accounts',
  'categories',
] as const;

export async function readInsightSources(
  db: Firestore,
  userId: string,
  today: Day,
): Promise<InsightSources> {
  const fullWindowStart = getWindowStart(today);
  const [rows, anchors, budgets, imports, reminders, recurring, accounts, categories] =
    await Promise.all([
      readRecords(db, 'transactions', userId, (query) =>
        query
          .where('date', '>=', fullWindowStart)
          .where('date', '<=', today)
          .orderBy('date', 'desc')
          .limit(MAX_ROW_COUNT),
      ),
      readRecords(db, 'anchors', userId, (query) => query.where('day', '>=', fullWindowStart)),
      readRecords(db, 'budgets', userId, (query) => query.where('month', '==', monthOf(today))),
      readRecords(db, 'imports', userId, (query) =>
        query.where('periodEnd', '>=', fullWindowStart),
      ),
      readRecords(db, 'reminders', userId),
      readRecords(db, 'recurring', userId),
      readRecords(db, 'accounts', userId),
      readRecords(db, 'categories', userId),
    ]);
  // When the limit is reached, the oldest day may be partial, so the window starts after it.
  const lastRow = rows[MAX_ROW_COUNT - 1];
  const windowStart = lastRow ? addDays(lastRow.date, 1) : fullWindowStart;
  return {
    today,
    windowStart,
    rows,
    anchors,
    budgets,
    imports,
    reminders,
    recurring,
    accounts,
    categories,
  };
}

/** Whether any source record was written or deleted after `since`. Costs one read a collection. */
export async function hasSourceChanges(
  db: Firestore,
  userId: string,
  since: Timestamp,
): Promise<boolean> {
  const snapshots = await Promise.all(
    SOURCE_COLLECTIONS.map((name) =>
      db
        .collection(name)
        .where('userId', '==', userId)
        .where('updatedAt', '>', since)
        .select()
        .limit(1)
        .get(),
    ),
  );
  return snapshots.some(({ empty }) => !empty);
}
