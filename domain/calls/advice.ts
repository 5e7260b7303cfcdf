import { z } from 'zod';
import * as field from '../entities/fields';
import { defineCall } from './call';

const tokenSchema = z.string().regex(/^[\w:.-]{16,4096}$/);

export const pushTargetSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('android'), token: tokenSchema }),
  z.object({ platform: z.literal('ios'), token: tokenSchema.regex(/^[0-9a-f]+$/i) }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

/** Recomputes the caller's insights if they are stale. The records arrive through sync. */
export const refreshInsights = defineCall({
  name: 'refreshInsights',
  access: 'pro',
  input: z.object({}),
  output: z.object({ insightCount: z.int() }),
});

export const dismissInsight = defineCall({
  name: 'dismissInsight',
  access: 'pro',
  input: z.object({ insightId: field.id, dismissed: z.boolean() }),
  output: z.object({}),
});

export const registerDevice = defineCall({
  name: 'registerDevice',
  access: 'member',
  input: pushTargetSchema,
  output: z.object({}),
  timeoutSeconds: 20,
});

/** Public, so that a phone that signed out offline can finish later. The token is the credential. */
export const unregisterDevice = defineCall({
  name: 'unregisterDevice',
  access: 'public',
  input: z.object({ token: tokenSchema }),
  output: z.object({}),
  timeoutSeconds: 20,
});
