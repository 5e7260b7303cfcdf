import { DAY_MS, daysBetween, type Day, type Instant } from '../day';
import type { AdviceLog, Insight, InsightKind } from '../entities/advice';
import { RECENT_DAYS } from './context';
import { estimateSaving, isUrgent, rankInsights } from './ranking';

const CAP_COUNT = 2;
const CAP_WINDOW_MS = 7 * DAY_MS;
/** Spreads the two notifications over the week, which leaves room for an urgent one. */
const MIN_GAP_DAYS = 3;
const MIN_SAVING_PESOS = 50;
const MAX_ATTEMPTS = 3;

/** For kinds that describe a lasting state, whose insight gets a new id every month. */
const COOLDOWN_DAYS: Partial<Record<InsightKind, number>> = {
  'small-purchases': 120,
  'instalment-load': 90,
  'high-utilization': 28,
  'missing-statement': 14,
};

/** Longer than every cooldown, and than the time for which one insight can be sent. */
export const LOG_HISTORY_MS = 130 * DAY_MS;

/**
 * The first instant at which the cap allows another notification. Entries of every status count,
 * since a send that failed or was never confirmed may still have been delivered.
 */
function getCapReleaseTime(log: readonly AdviceLog[]): Instant {
  const oldestCounted = log.map(({ sentAt }) => sentAt).sort((a, b) => b - a)[CAP_COUNT - 1];
  return oldestCounted === undefined ? 0 : oldestCounted + CAP_WINDOW_MS + 1;
}

interface SelectionInput {
  /** The entries of the last `LOG_HISTORY_MS`. */
  log: readonly AdviceLog[];
  mutedKinds: readonly string[];
  now: Instant;
  today: Day;
}

function isWorthSending(insight: Insight, { mutedKinds, today }: SelectionInput): boolean {
  return (
    !mutedKinds.includes(insight.facts.kind) &&
    daysBetween(insight.date, today) <= RECENT_DAYS &&
    (isUrgent(insight) || estimateSaving(insight) >= MIN_SAVING_PESOS)
  );
}

function isAllowedByLog(insight: Insight, { log, now }: SelectionInput): boolean {
  const ownEntry = log.find(({ id }) => id === insight.id);
  if (ownEntry && (ownEntry.status !== 'failed' || ownEntry.attemptCount >= MAX_ATTEMPTS)) {
    return false;
  }
  // A retry reuses its own entry, so only the other entries limit it.
  const otherEntries = log.filter((entry) => entry !== ownEntry);
  if (now < getCapReleaseTime(otherEntries)) return false;
  if (isUrgent(insight)) return true;
  return otherEntries.every(({ kind, sentAt }) => {
    const cooldownDays = kind === insight.facts.kind ? COOLDOWN_DAYS[kind] : undefined;
    return now - sentAt >= (cooldownDays ?? MIN_GAP_DAYS) * DAY_MS;
  });
}

/** Returns the most valuable insight that may be sent at `input.now`, or null. */
export function selectAdvice(insights: readonly Insight[], input: SelectionInput): Insight | null {
  return (
    rankInsights(insights, input.today).find(
      (insight) => isWorthSending(insight, input) && isAllowedByLog(insight, input),
    ) ?? null
  );
}
