import { defineCall } from '@alcorte/domain/calls/call';
import * as field from '@alcorte/domain/entities/fields';
import { TIERS } from '@alcorte/domain/entities/user';
import { z } from 'zod';

export const purchaseSchema = z.object({
  plan: z.enum(TIERS).exclude(['free']),
  planEndsAt: field.instant,
});

/** Replaces the app store's server notification. Only the dev entry point exports it. */
export const reportPurchase = defineCall({
  name: 'reportPurchase',
  access: 'member',
  input: purchaseSchema,
  output: z.object({}),
});
