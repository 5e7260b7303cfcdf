import { z } from 'zod';
import { isSystemCategory, SYSTEM_CATEGORIES } from '../categories';
import { isDay } from '../day';
import { challengeTermsSchema } from '../entities/challenge';
import * as field from '../entities/fields';
import { currencyBalanceSchema, currencyTotalsSchema } from '../groups/household';
import { normalizeCode } from '../groups/inviteCode';
import { isNegative, isPositive } from '../money';
import { defineCall } from './call';

const emptySchema = z.object({});
const codeSchema = z.object({ code: field.name.transform(normalizeCode) });
const familyIdSchema = z.object({ familyId: field.id });
const challengeIdSchema = z.object({ challengeId: z.uuid() });
const positiveMoney = field.money.refine(isPositive);

const defineMemberCall = <Input extends z.ZodType, Output extends z.ZodType>(
  name: string,
  input: Input,
  output: Output,
) => defineCall({ name, access: 'member', input, output });

/** A user-defined category exists for one member only, so its budget cannot be shared. */
export const isShareableCategory = (categoryId: string): boolean =>
  isSystemCategory(categoryId) && SYSTEM_CATEGORIES[categoryId].kind === 'expense';

const budgetKeySchema = z.object({
  month: field.month,
  categoryId: field.id.refine(isShareableCategory),
});

export const createFamily = defineMemberCall('createFamily', emptySchema, familyIdSchema);
export const joinFamily = defineMemberCall('joinFamily', codeSchema, familyIdSchema);
export const leaveFamily = defineMemberCall('leaveFamily', emptySchema, emptySchema);
export const renewFamilyCode = defineMemberCall('renewFamilyCode', emptySchema, codeSchema);
export const dissolveFamily = defineMemberCall('dissolveFamily', emptySchema, emptySchema);

/** Also renews the invite code, which the removed member knows. */
export const removeFamilyMember = defineMemberCall(
  'removeFamilyMember',
  z.object({ userId: field.id }),
  emptySchema,
);

/** With `allowStale`, returns cached figures even if a member has synced an edit since. */
export const getHousehold = defineMemberCall(
  'getHousehold',
  z.object({ month: field.month, allowStale: z.boolean().default(false) }),
  z.object({
    month: field.month,
    isStale: z.boolean(),
    balances: z.array(currencyBalanceSchema),
    totals: z.array(currencyTotalsSchema),
    /** `asOf` is the date of the member's newest balance, or null if they have none. */
    members: z.array(z.object({ userId: field.id, asOf: field.day.nullable() })),
  }),
);
export type Household = z.infer<typeof getHousehold.output>;

/** Creates the caller's budget if it has not synced yet, and shares it. */
export const shareBudget = defineMemberCall(
  'shareBudget',
  budgetKeySchema.extend({ limit: positiveMoney }),
  emptySchema,
);

/** Allowed for the budget's owner and for the family's owner. */
export const unshareBudget = defineMemberCall('unshareBudget', budgetKeySchema, emptySchema);

/** Recomputes the family's stale summaries and its shared budgets for `months`. */
export const refreshFamilyTotals = defineMemberCall(
  'refreshFamilyTotals',
  z.object({ months: z.array(field.month).max(2) }),
  emptySchema,
);

/** Returns each pending alert to the first device that asks. */
export const claimBudgetAlerts = defineMemberCall(
  'claimBudgetAlerts',
  emptySchema,
  z.object({
    alerts: z.array(
      budgetKeySchema.extend({
        familyId: field.id.nullable(),
        threshold: z.literal([80, 100]),
        spent: field.money,
        limit: field.money,
      }),
    ),
  }),
);

/** The client generates `challengeId`, so a retry creates no duplicate. */
export const createChallenge = defineMemberCall(
  'createChallenge',
  challengeIdSchema
    .extend(challengeTermsSchema.shape)
    .refine(
      ({ name, targetPerPerson, endDate }) =>
        name.trim() !== '' && isPositive(targetPerPerson) && isDay(endDate),
    ),
  codeSchema,
);

export const joinChallenge = defineMemberCall('joinChallenge', codeSchema, challengeIdSchema);
export const leaveChallenge = defineMemberCall('leaveChallenge', challengeIdSchema, emptySchema);

export const SAVINGS_OPERATIONS = ['add', 'set'] as const;

/** Adds `amount` to the caller's total, or sets the total. `requestId` is an idempotency key. */
export const recordSavings = defineMemberCall(
  'recordSavings',
  challengeIdSchema.extend({
    requestId: field.id,
    operation: z.enum(SAVINGS_OPERATIONS),
    amount: field.money.refine((amount) => !isNegative(amount)),
  }),
  emptySchema,
);

/** Copies the caller's display name to their family and challenges. */
export const publishDisplayName = defineMemberCall('publishDisplayName', emptySchema, emptySchema);
