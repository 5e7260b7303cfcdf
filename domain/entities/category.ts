import { z } from 'zod';
import * as field from './fields';

export const CATEGORY_KINDS = ['expense', 'income', 'transfer'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

/** One of the user's own categories. System categories are code, not data. */
export const categorySchema = z.object({
  id: field.id,
  name: field.name,
  kind: z.enum(CATEGORY_KINDS),
  icon: field.name,
});
export type Category = z.infer<typeof categorySchema>;

/** "This merchant always goes in that category." */
export const categoryRuleSchema = z.object({
  id: field.id,
  merchantKey: field.merchantKey,
  merchant: field.description,
  categoryId: field.id,
});
export type CategoryRule = z.infer<typeof categoryRuleSchema>;

/** The id comes from the merchant, so two devices that make the same rule make one. */
export function categoryRule(rule: Omit<CategoryRule, 'id'>): CategoryRule {
  return { id: `rule-${rule.merchantKey.replace(/\//g, '-')}`, ...rule };
}
