import type { Instant } from '@alcorte/domain/day';
import type { AdviceLog, Insight } from '@alcorte/domain/entities/advice';
import { USER_ID, type User } from '@alcorte/domain/entities/user';
import { LOG_HISTORY_MS, selectAdvice } from '@alcorte/domain/insights/selectAdvice';
import { describeInsight } from '@alcorte/domain/insights/text/describeInsight';
import { includesPro, tierInForce } from '@alcorte/domain/plans';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { envelope, recordRef, toDocument, toRecord } from '../records';
import { getLocalTime } from './localTime';

export const canReceiveAdvice = (user: User, now: Instant): boolean =>
  user.notifyAdvice && includesPro(tierInForce(user, now));

export async function readAdviceLog(
  { db, now }: Dependencies,
  userId: string,
  transaction?: Transaction,
): Promise<AdviceLog[]> {
  const query = db
    .collection('adviceLog')
    .where('userId', '==', userId)
    .where('sentAt', '>=', now() - LOG_HISTORY_MS);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.flatMap((snapshot) => toRecord('adviceLog', userId, snapshot) ?? []);
}

export function selectUserAdvice(
  user: User,
  insights: readonly Insight[],
  log: readonly AdviceLog[],
  now: Instant,
): Insight | null {
  const today = getLocalTime(now, user.timeZone).day;
  return selectAdvice(insights, { log, mutedKinds: user.mutedAdvice, now, today });
}

/**
 * Selects one of `insights` and writes its log entry, in a transaction that reads the log and the
 * user. This transaction alone enforces the cap. Returns null if nothing may be sent.
 */
export function reserveAdvice(
  dependencies: Dependencies,
  userId: string,
  insights: readonly Insight[],
): Promise<{ insight: Insight; user: User } | null> {
  const { db, now } = dependencies;
  return db.runTransaction(async (transaction) => {
    const userSnapshot = await transaction.get(recordRef(db, 'users', userId, USER_ID));
    const user = toRecord('users', userId, userSnapshot);
    if (!user || !canReceiveAdvice(user, now())) return null;
    const log = await readAdviceLog(dependencies, userId, transaction);
    const insight = selectUserAdvice(user, insights, log, now());
    if (!insight) return null;

    const { title, body, recommendation } = describeInsight(insight, user);
    const entry: AdviceLog = {
      id: insight.id,
      kind: insight.facts.kind,
      sentAt: now(),
      status: 'reserved',
      attemptCount: (log.find(({ id }) => id === insight.id)?.attemptCount ?? 0) + 1,
      title,
      text: `${body} ${recommendation}`,
    };
    transaction.set(recordRef(db, 'adviceLog', userId, entry.id), toDocument(userId, entry));
    return { insight, user };
  });
}

export async function recordSendResult(
  db: Firestore,
  userId: string,
  entryId: string,
  result: Pick<AdviceLog, 'status' | 'sentAt'>,
): Promise<void> {
  await recordRef(db, 'adviceLog', userId, entryId).update({ ...result, ...envelope(userId) });
}
