import type { Tier } from '@alcorte/domain/entities/user';
import type { PaidTier } from '@alcorte/domain/plans';

/** The store's side of a subscription. The server learns of a purchase from the store, not from here. */
export interface BillingService {
  getPlan(): Promise<Tier>;
  /** Gives the plan held afterwards, which is the earlier one if the user backs out. */
  purchase(tier: PaidTier): Promise<Tier>;
  /** Gives `free` when the store has no active purchase. */
  restore(): Promise<Tier>;
  /** Returns the function that stops listening. */
  onChange(listener: (tier: Tier) => void): () => void;
}
