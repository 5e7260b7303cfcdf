import { z } from 'zod';
import * as field from './fields';

export const recurringSchema = z.object({
  id: field.id,
  merchantKey: field.merchantKey,
  amount: field.money,
  cadence: z.enum(['weekly', 'monthly', 'yearly']),
  nextDate: field.day,
  status: z.enum(['suggested', 'confirmed', 'dismissed']),
});
export type Recurring = z.infer<typeof recurringSchema>;
