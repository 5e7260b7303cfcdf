import { z } from 'zod';
import type { Month } from '../day';
import * as field from './fields';

export const budgetSchema = z.object({
  id: field.id,
  month: field.month,
  categoryId: field.id,
  limit: field.money,
  alerted80: z.boolean(),
  alerted100: z.boolean(),
  /** Set by the server while the budget is shared. */
  familyId: field.id.nullable().default(null),
});
export type Budget = z.infer<typeof budgetSchema>;

export const BUDGET_SERVER_FIELDS: readonly (keyof Budget)[] = ['familyId'];

export const budgetId = (month: Month, categoryId: string): string => `${month}-${categoryId}`;
