import { DAY_MS, dayAt, type Instant } from '@alcorte/domain/day';
import type { Insight } from '@alcorte/domain/entities/advice';
import { USER_ID, type User } from '@alcorte/domain/entities/user';
import type { Dependencies } from '../dependencies';
import { readPushTargets, sendToDevices } from '../push/pushTokens';
import { HOUR_MS } from '../rateLimit';
import { recordRef, toRecord } from '../records';
import {
  canReceiveAdvice,
  readAdviceLog,
  recordSendResult,
  reserveAdvice,
  selectUserAdvice,
} from './adviceLog';
import { loadInsights } from './insightStore';
import { getNextDaytime } from './localTime';
import { buildPushMessage } from './pushMessage';

/** While no record changes and there is nothing to send, insights this old are reused. */
const MAX_IDLE_AGE_DAYS = 2;

/** When to visit the user again, or why no advice can be sent. */
export type NextVisit = Instant | 'ineligible' | 'no-device';

/** Returns insights computed today, or none if there is nothing to send. */
async function loadCandidates(
  dependencies: Dependencies,
  userId: string,
  user: User,
): Promise<Insight[]> {
  const { db, now } = dependencies;
  const today = dayAt(now(), user.timeZone);
  const [log, { insights, computedOn }] = await Promise.all([
    readAdviceLog(dependencies, userId),
    loadInsights(db, userId, today, MAX_IDLE_AGE_DAYS),
  ]);
  if (!selectUserAdvice(user, insights, log, now())) return [];
  return computedOn === today ? insights : (await loadInsights(db, userId, today)).insights;
}

/** Sends the user at most one notification. It is safe to call concurrently. */
export async function adviseUser(dependencies: Dependencies, userId: string): Promise<NextVisit> {
  const { db, now } = dependencies;
  const [userSnapshot, targets] = await Promise.all([
    recordRef(db, 'users', userId, USER_ID).get(),
    readPushTargets(db, userId),
  ]);
  const user = toRecord('users', userId, userSnapshot);
  const visitTime = now();
  if (!user || targets.length === 0) return 'no-device';
  if (!canReceiveAdvice(user, visitTime)) return 'ineligible';
  const scheduleAfter = (delayMs: number) => getNextDaytime(visitTime + delayMs, user.timeZone);
  const daytimeStart = scheduleAfter(0);
  if (daytimeStart > visitTime) return daytimeStart;

  const candidates = await loadCandidates(dependencies, userId, user);
  const reservation =
    candidates.length > 0 && (await reserveAdvice(dependencies, userId, candidates));
  if (!reservation) return scheduleAfter(DAY_MS);

  const message = buildPushMessage(reservation.insight, reservation.user);
  const wasSent = await sendToDevices(dependencies, targets, message);
  await recordSendResult(db, userId, reservation.insight.id, {
    status: wasSent ? 'sent' : 'failed',
    sentAt: now(),
  });
  return scheduleAfter(wasSent ? DAY_MS : HOUR_MS);
}
