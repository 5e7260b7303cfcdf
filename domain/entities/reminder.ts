import { z } from 'zod';
import * as field from './fields';

export const reminderSchema = z.object({
  id: field.id,
  accountId: field.id,
  kind: z.enum(['statement', 'due']),
  daysBefore: z.int().min(0).max(15),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
