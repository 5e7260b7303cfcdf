import { z } from 'zod';
import { DEFAULT_TIME_ZONE } from '../day';
import { HOME_CURRENCY } from '../money';
import { LANGUAGES } from '../text';
import * as field from './fields';

export const TIERS = ['free', 'plus', 'pro', 'family'] as const;
export type Tier = (typeof TIERS)[number];

/** Each owner has one user record, under this id. */
export const USER_ID = 'me';

/** The part of the user's record that its owner writes. */
export const profileSchema = z.object({
  displayName: field.name,
  /** The language in use, which the server needs too. */
  language: z.enum(LANGUAGES),
  languageFollowsPhone: z.boolean(),
  timeZone: field.name,
  displayCurrency: field.currency,
  notifyBudgets: z.boolean(),
  notifyReminders: z.boolean(),
  notifyAdvice: z.boolean(),
  /** Lets notifications name amounts and merchants. */
  notifyWithDetails: z.boolean(),
  mutedAdvice: z.array(field.name).max(30),
});
export type Profile = z.infer<typeof profileSchema>;

/** The part that only the server writes. */
const membershipSchema = z.object({
  email: z.string().max(320),
  authProvider: z.enum(['email', 'google', 'apple']).nullable(),
  createdAt: field.instant,
  plan: z.enum(TIERS),
  planEndsAt: field.instant.nullable(),
  trialEndsAt: field.instant.nullable(),
  familyId: field.id.nullable(),
  /** When the plan of the family's owner ends. */
  familyPlanEndsAt: field.instant.nullable(),
  usage: z.object({ month: field.month, statements: z.int(), receipts: z.int() }).nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const userSchema = z.object({
  id: field.id,
  ...profileSchema.shape,
  ...membershipSchema.shape,
});
export type User = z.infer<typeof userSchema>;

export const USER_SERVER_FIELDS = membershipSchema.keyof().options;

export const NEW_USER: User = {
  id: USER_ID,
  displayName: '',
  language: 'es',
  languageFollowsPhone: true,
  timeZone: DEFAULT_TIME_ZONE,
  displayCurrency: HOME_CURRENCY,
  notifyBudgets: true,
  notifyReminders: true,
  notifyAdvice: true,
  notifyWithDetails: false,
  mutedAdvice: [],
  email: '',
  authProvider: null,
  createdAt: 0,
  plan: 'free',
  planEndsAt: null,
  trialEndsAt: null,
  familyId: null,
  familyPlanEndsAt: null,
  usage: null,
};
