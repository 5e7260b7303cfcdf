import { z } from 'zod';
import * as field from './fields';

export const MAX_FAMILY_MEMBERS = 6;

const familyMemberSchema = z.object({ userId: field.id, displayName: field.name });
export type FamilyMember = z.infer<typeof familyMemberSchema>;

/** One member's copy of their family. `id` is the family's id. */
export const familyMembershipSchema = z.object({
  id: field.id,
  role: z.enum(['owner', 'member']),
  /** Null unless `role` is `owner`. */
  inviteCode: field.name.nullable(),
  ownerId: field.id,
  /** In join order. */
  members: z.array(familyMemberSchema).max(MAX_FAMILY_MEMBERS),
});
export type FamilyMembership = z.infer<typeof familyMembershipSchema>;

/** One member's copy of a shared budget. `id` is the id of the owner's budget. */
export const sharedBudgetSchema = z.object({
  id: field.id,
  familyId: field.id,
  ownerId: field.id,
  month: field.month,
  categoryId: field.id,
  limit: field.money,
  /** `spent` and `refunded` are totals over all members. */
  spent: field.money,
  refunded: field.money,
  alerted80: z.boolean(),
  alerted100: z.boolean(),
  /** True from a threshold crossing until one of this member's devices claims the alert. */
  hasPendingAlert: z.boolean(),
});
export type SharedBudget = z.infer<typeof sharedBudgetSchema>;
