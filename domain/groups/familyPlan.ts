import type { Instant } from '../day';
import type { Membership } from '../entities/user';

const NO_EXPIRY: Instant = Date.UTC(9999, 0, 1);

/** Returns the `familyPlanEndsAt` of every member of the family that `owner` owns. */
export function getFamilyPlanEnd(owner: Pick<Membership, 'plan' | 'planEndsAt'>): Instant | null {
  return owner.plan === 'family' ? (owner.planEndsAt ?? NO_EXPIRY) : null;
}

/** False for a user with no family, and while the plan of the family's owner has lapsed. */
export const hasActiveFamily = (
  user: Pick<Membership, 'familyPlanEndsAt'>,
  now: Instant,
): boolean => now < (user.familyPlanEndsAt ?? 0);
