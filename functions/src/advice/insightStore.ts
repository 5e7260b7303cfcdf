import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import { addDays, isWithin, type Day } from '@alcorte/domain/day';
import { insightSchema, type Insight } from '@alcorte/domain/entities/advice';
import { USER_ID } from '@alcorte/domain/entities/user';
import { detectInsights } from '@alcorte/domain/insights/detectInsights';
import type { Finding } from '@alcorte/domain/insights/finding';
import { indexById } from '@alcorte/domain/lists';
import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';
import { envelope, recordRef, tombstone, toDocument, toRecord } from '../records';
import { serverCollection } from '../serverCollections';
import { hasSourceChanges, readInsightSources } from './insightSources';

/** The latest computation of a user's insights. */
interface InsightRun {
  /** The user's local day. */
  day: Day;
  /** Firestore's clock just before the sources were read. */
  startedAt: Timestamp;
  /** Lets the insights be read without the tombstones of earlier ones. */
  insightIds: string[];
}

const getRunRef = (db: Firestore, userId: string) =>
  serverCollection(db, 'insightRuns').doc(userId);

async function readRunInsights(
  db: Firestore,
  userId: string,
  run: InsightRun | undefined,
  transaction?: Transaction,
): Promise<Insight[]> {
  const refs = (run?.insightIds ?? []).map((id) => recordRef(db, 'insights', userId, id));
  if (refs.length === 0) return [];
  const snapshots = await (transaction ? transaction.getAll(...refs) : db.getAll(...refs));
  return snapshots.flatMap((snapshot) => toRecord('insights', userId, snapshot) ?? []);
}

/** Returns no insight if a figure overflows the money format, since phones would reject it. */
function toInsights(userId: string, { key, evidence, validUntil, ...fields }: Finding): Insight[] {
  // The id is sent to FCM and APNs, so it must not reveal the merchant or amount in `key`.
  const id = createHash('sha256')
    .update(JSON.stringify([userId, fields.facts.kind, ...key]))
    .digest('hex')
    .slice(0, 32);
  const rowIds = evidence.map((row) => row.id);
  const insight = { ...fields, id, rowIds, validUntil: validUntil ?? null, dismissed: false };
  return insightSchema.safeParse(insight).success ? [insight] : [];
}

/** Replaces the stored insights, writing only those that changed. Dismissals are kept. */
function saveInsights(
  db: Firestore,
  userId: string,
  computedInsights: Insight[],
  run: Omit<InsightRun, 'insightIds'>,
) {
  const runRef = getRunRef(db, userId);
  return db.runTransaction(async (transaction) => {
    const [user, runSnapshot] = await transaction.getAll(
      recordRef(db, 'users', userId, USER_ID),
      runRef,
    );
    if (!user?.exists) return [];
    const lastRun = runSnapshot?.data() as InsightRun | undefined;
    const storedInsights = await readRunInsights(db, userId, lastRun, transaction);
    if (lastRun && lastRun.startedAt.toMillis() > run.startedAt.toMillis()) return storedInsights;

    const storedById = indexById(storedInsights);
    const insightsById = indexById(
      computedInsights.map((insight) => ({
        ...insight,
        dismissed: storedById.get(insight.id)?.dismissed ?? false,
      })),
    );
    for (const [id, insight] of insightsById) {
      if (isDeepStrictEqual(insight, storedById.get(id))) continue;
      transaction.set(recordRef(db, 'insights', userId, id), toDocument(userId, insight));
    }
    for (const id of storedById.keys()) {
      if (insightsById.has(id)) continue;
      transaction.set(recordRef(db, 'insights', userId, id), tombstone(userId));
    }
    transaction.set(runRef, {
      ...run,
      insightIds: [...insightsById.keys()],
      userId,
      version: DOCUMENT_VERSION,
    });
    return [...insightsById.values()];
  });
}

/**
 * Returns the user's insights and the day on which they were computed. They are recomputed if a
 * source record has changed since then, or if that day is more than `maxAgeDays` before `today`.
 */
export async function loadInsights(
  db: Firestore,
  userId: string,
  today: Day,
  maxAgeDays = 0,
): Promise<{ insights: Insight[]; computedOn: Day }> {
  const runSnapshot = await getRunRef(db, userId).get();
  const lastRun = runSnapshot.data() as InsightRun | undefined;
  const isFresh =
    lastRun &&
    isWithin(lastRun.day, { from: addDays(today, -maxAgeDays), to: today }) &&
    !(await hasSourceChanges(db, userId, lastRun.startedAt));
  if (isFresh) {
    return { insights: await readRunInsights(db, userId, lastRun), computedOn: lastRun.day };
  }
  const findings = detectInsights(await readInsightSources(db, userId, today));
  const computedInsights = findings.flatMap((finding) => toInsights(userId, finding));
  const run = { day: today, startedAt: runSnapshot.readTime };
  return { insights: await saveInsights(db, userId, computedInsights, run), computedOn: today };
}

export function setInsightDismissed(
  db: Firestore,
  userId: string,
  insightId: string,
  dismissed: boolean,
): Promise<void> {
  const ref = recordRef(db, 'insights', userId, insightId);
  return db.runTransaction(async (transaction) => {
    if (!toRecord('insights', userId, await transaction.get(ref))) throw new Refusal('not-found');
    transaction.update(ref, { dismissed, ...envelope(userId) });
  });
}
