import { z } from 'zod';
import * as field from './fields';

export const chatMessageSchema = z.object({
  id: field.id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: field.instant,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
