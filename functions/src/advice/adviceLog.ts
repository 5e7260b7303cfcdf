import { dayAt, type Instant } from '@alcorte/domain/day';
import type { AdviceLog, Insight } from '@alcorte/domain/entities/advice';
import { USER_ID, type User } from '@alcorte/domain/entities/user';
import { LOG_HISTORY_MS, selectAdvice } from '@alcorte/domain/insights/selectAdvice';
import { describeInsight } from '@alcorte/domain/insights/text/describeInsight';
import { includesPro, tierInForce } from '@alcorte/domain/plans';
import type { Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { envelope, readRecords, recordRef, toDocument, toRecord } from '../records';

export const canReceiveAdvice = (user: User, now: Instant): boolean =>
  user.notifyAdvice && includesPro(tierInForce(user, now));

export function readAdviceLog({ db, now }: Dependencies, userId: string): Promise<AdviceLog[]> {
  return readRecords(db, 'adviceLog', userId, (query) =>
    query.where('sentAt', '>=', now() - LOG_HISTORY_MS),
  );
}

export function selectUserAdvice(
  user: User,
  insights: readonly Insight[],
  log: readonly AdviceLog[],
  now: Instant,
): Insight | null {
  const today = dayAt(now, user.timeZone);
  return selectAdvice(insights, { log, mutedKinds: user.mutedAdvice, now, today });
}

/**
 * Selects one of `insights` and writes its log entry, or returns null if none may be sent. This
 * enforces the cap: each reservation reads the user's document before the log and then writes it,
 * so one user's reservations are serialized and each sees the entries of those before it.
 */
export function reserveAdvice(
  dependencies: Dependencies,
  userId: string,
  insights: readonly Insight[],
): Promise<{ insight: Insight; user: User } | null> {
  const { db, now } = dependencies;
  const userRef = recordRef(db, 'users', userId, USER_ID);
  return db.runTransaction(async (transaction) => {
    const user = toRecord('users', userId, await transaction.get(userRef));
    if (!user || !canReceiveAdvice(user, now())) return null;
    const log = await readAdviceLog(dependencies, userId);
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
    transaction.update(userRef, envelope(userId));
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
