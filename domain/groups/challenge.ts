import { dayAt, daysBetween, type Instant } from '../day';
import type { ChallengeMembership } from '../entities/challenge';

type Deadline = Pick<ChallengeMembership, 'endDate' | 'timeZone'>;

/** Includes the current day: 1 on `endDate`, and 0 once the challenge has ended. */
export function countRemainingDays({ endDate, timeZone }: Deadline, now: Instant): number {
  return Math.max(0, daysBetween(dayAt(now, timeZone), endDate) + 1);
}

export const hasChallengeEnded = (challenge: Deadline, now: Instant): boolean =>
  countRemainingDays(challenge, now) === 0;
