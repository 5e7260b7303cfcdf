import { DAY_MS, type Instant } from './day';
import type { Membership, Tier } from './entities/user';

export const TRIAL_DAYS = 30;

export type Allowance = 'statements' | 'receipts';

/** A member's are per month; a guest's are in all. */
export const ALLOWANCES: Record<Tier | 'guest', Record<Allowance, number>> = {
  guest: { statements: 1, receipts: 5 },
  free: { statements: 20, receipts: 60 },
  plus: { statements: 100, receipts: 300 },
  pro: { statements: 300, receipts: 1000 },
  family: { statements: 300, receipts: 1000 },
};

/** What the user bought, while it lasts. */
export function paidTier({ plan, planEndsAt }: Membership, now: Instant): Tier {
  return planEndsAt === null || now < planEndsAt ? plan : 'free';
}

export function trialDaysLeft({ trialEndsAt }: Membership, now: Instant): number {
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil(((trialEndsAt ?? 0) - now) / DAY_MS)));
}

/** The tier in force: the paid one, raised to Pro by a family or the trial. */
export function tierInForce(membership: Membership, now: Instant): Tier {
  const paid = paidTier(membership, now);
  if (paid === 'family') return paid;
  const throughFamily = now < (membership.familyPlanEndsAt ?? 0);
  return throughFamily || trialDaysLeft(membership, now) > 0 ? 'pro' : paid;
}

export const includesPro = (tier: Tier | 'guest'): boolean => tier === 'pro' || tier === 'family';
