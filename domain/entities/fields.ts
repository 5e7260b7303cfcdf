import { z } from 'zod';
import { DAY_PATTERN, MONTH_PATTERN } from '../day';
import { MONEY_PATTERN } from '../money';

export const NAME_LENGTH = 80;
export const DESCRIPTION_LENGTH = 300;
export const NOTE_LENGTH = 1000;

/** Ids become part of a Firestore document's name, which can't hold a slash. */
export const id = z
  .string()
  .max(160)
  .regex(/^[^/]+$/);
export const money = z.string().regex(MONEY_PATTERN);
export const day = z.string().regex(DAY_PATTERN);
export const month = z.string().regex(MONTH_PATTERN);
export const instant = z.int().min(0);
export const name = z.string().max(NAME_LENGTH);
export const description = z.string().max(DESCRIPTION_LENGTH);
export const merchantKey = z.string().max(NAME_LENGTH);
export const currency = z.string().regex(/^[A-Z]{3}$/);
export const last4 = z.string().regex(/^\d{4}$/);
export const mediaPath = z.string().max(300);
export const dayOfMonth = z.int().min(1).max(31);
