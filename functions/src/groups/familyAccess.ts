import { Refusal } from '@alcorte/domain/calls/refusal';
import type { Instant } from '@alcorte/domain/day';
import type { User } from '@alcorte/domain/entities/user';
import { hasActiveFamily } from '@alcorte/domain/groups/familyPlan';
import type { Family } from './familyStore';

export function requireActiveFamilyId(user: User, now: Instant): string {
  if (!user.familyId) throw new Refusal('not-allowed');
  if (!hasActiveFamily(user, now)) throw new Refusal('family-paused');
  return user.familyId;
}

export function requireMembership(family: Family | null, userId: string): Family {
  if (!family?.memberIds.includes(userId)) throw new Refusal('not-allowed');
  return family;
}
