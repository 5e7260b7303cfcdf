import { z } from 'zod';
import { rowFilterSchema } from '../ledger/filter';
import * as field from './fields';

/** The screen that shows what is behind a figure. */
const chatLinkSchema = z.discriminatedUnion('route', [
  z.object({ route: z.literal('Rows'), title: z.string(), filter: rowFilterSchema }),
  z.object({ route: z.literal('Account'), accountId: field.id }),
  z.object({ route: z.enum(['Calendar', 'Recurring', 'Wealth', 'Afford']) }),
]);
export type ChatLink = z.infer<typeof chatLinkSchema>;

const chatDetailSchema = z.object({
  label: z.string(),
  value: z.string(),
  note: z.string().default(''),
  link: chatLinkSchema,
});
export type ChatDetail = z.input<typeof chatDetailSchema>;

export const chatMessageSchema = z.object({
  id: field.id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The figures that are listed under `text`. */
  details: z.array(chatDetailSchema).default([]),
  link: chatLinkSchema.nullable().default(null),
  /** False when the assistant requested clarification or declined. */
  understood: z.boolean().default(true),
  /** True when the operator's language model wrote `text`. */
  isModelReply: z.boolean().default(false),
  createdAt: field.instant,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
