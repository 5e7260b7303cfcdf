import type { Tier } from '@alcorte/domain/entities/user';

/** The store's side of a subscription. The server learns of a purchase from the store, not from here. */
export interface BillingService {
  getPlan(): Promise<Tier>;
  purchase(tier: Tier): Promise<Tier>;
  restore(): Promise<Tier>;
  /** Returns the function that stops listening. */
  onChange(listener: (tier: Tier) => void): () => void;
}
