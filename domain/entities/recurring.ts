import { z } from 'zod';
import * as field from './fields';

export const CADENCES = ['weekly', 'monthly', 'yearly'] as const;
export type Cadence = (typeof CADENCES)[number];

/**
 * The user's answer about a recurring charge, with its amount and next date at that time.
 * The charges themselves are detected from the ledger and never stored.
 */
export const recurringSchema = z.object({
  id: field.id,
  merchantKey: field.merchantKey,
  /** Without the sign. */
  amount: field.money,
  cadence: z.enum(CADENCES),
  nextDate: field.day,
  status: z.enum(['suggested', 'confirmed', 'dismissed']),
});
export type Recurring = z.infer<typeof recurringSchema>;
