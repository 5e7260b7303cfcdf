import { DAY_MS, type Instant, type Month } from './day';
import type { Membership, Tier } from './entities/user';
import { hasActiveFamily } from './groups/familyPlan';

export const TRIAL_DAYS = 30;

export type PaidTier = Exclude<Tier, 'free'>;
export type Allowance = 'statements' | 'receipts';

/** A member's are per month; a guest's are in all. */
export const ALLOWANCES: Record<Tier | 'guest', Record<Allowance, number>> = {
  guest: { statements: 1, receipts: 5 },
  free: { statements: 20, receipts: 60 },
  plus: { statements: 100, receipts: 300 },
  pro: { statements: 300, receipts: 1000 },
  family: { statements: 300, receipts: 1000 },
};

/** One charge covers this many readings of the same file. */
export const READS_PER_CHARGE = 10;

/** The server keeps a user's read counts and file digests for this long after their last read. */
export const USAGE_RETENTION_DAYS = 90;

type Usage = NonNullable<Membership['usage']>;

/** The readings charged so far. The server's month may be ahead of a traveller's. */
export function usageIn({ usage }: Membership, month: Month): Usage {
  return usage && usage.month >= month ? usage : { month, statements: 0, receipts: 0 };
}

/** What the user bought, while it lasts. */
export function paidTier({ plan, planEndsAt }: Membership, now: Instant): Tier {
  return planEndsAt === null || now < planEndsAt ? plan : 'free';
}

export function trialDaysLeft({ trialEndsAt }: Membership, now: Instant): number {
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil(((trialEndsAt ?? 0) - now) / DAY_MS)));
}

/** The tier in force: the paid one, raised to Pro by a family or the trial. */
export function tierInForce(membership: Membership, now: Instant): Tier {
  const source = planSource(membership, now);
  return source === 'family' || source === 'trial' ? 'pro' : paidTier(membership, now);
}

type PlanSource = 'free' | 'paid' | 'family' | 'trial';

/** Why the user has the tier in force. */
export function planSource(membership: Membership, now: Instant): PlanSource {
  const paid = paidTier(membership, now);
  if (includesPro(paid)) return 'paid';
  if (hasActiveFamily(membership, now)) return 'family';
  if (trialDaysLeft(membership, now) > 0) return 'trial';
  return paid === 'free' ? 'free' : 'paid';
}

export const includesPro = (tier: Tier | 'guest'): boolean => tier === 'pro' || tier === 'family';
