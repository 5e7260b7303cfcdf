export const REFUSAL_REASONS = [
  'offline',
  'unavailable',
  'invalid-input',
  'needs-account',
  'account-deleted',
  'needs-pro',
  'needs-family-plan',
  'allowance-used',
  'guest-allowance-used',
  'guests-paused',
  'too-many-tries',
  'not-allowed',
  'not-found',
  'unknown-code',
  'family-full',
  'family-paused',
  'already-in-family',
  'budget-already-shared',
  'challenge-ended',
  'challenge-full',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** A typed "no". The server throws it, and the app receives it again and words it. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
