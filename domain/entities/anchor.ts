import { z } from 'zod';
import * as field from './fields';

export const MAX_INSTALMENT_PLANS = 100;

export const instalmentSchema = z.object({ number: z.int().min(0), total: z.int().min(1) });
export type Instalment = z.infer<typeof instalmentSchema>;

export const instalmentPlanSchema = instalmentSchema.extend({
  description: field.description,
  originalAmount: field.money.nullable(),
  /** What is still owed after this statement's instalment. */
  pending: field.money.nullable(),
  monthlyPayment: field.money,
});
export type InstalmentPlan = z.infer<typeof instalmentPlanSchema>;

/** A known balance: a statement's closing figures, or one that the user typed. */
export const anchorSchema = z.object({
  id: field.id,
  accountId: field.id,
  day: field.day,
  /** As the bank prints it: debt is positive. */
  balance: field.money,
  /** Null when typed. */
  importId: field.id.nullable(),
  dueDate: field.day.nullable(),
  noInterestPayment: field.money.nullable(),
  minimumPayment: field.money.nullable(),
  plans: z.array(instalmentPlanSchema).max(MAX_INSTALMENT_PLANS),
  createdAt: field.instant,
});
export type Anchor = z.infer<typeof anchorSchema>;

export function typedAnchor(
  fields: Pick<Anchor, 'id' | 'accountId' | 'day' | 'balance' | 'createdAt'>,
): Anchor {
  return {
    importId: null,
    dueDate: null,
    noInterestPayment: null,
    minimumPayment: null,
    plans: [],
    ...fields,
  };
}
