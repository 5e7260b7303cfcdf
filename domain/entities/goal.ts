import { z } from 'zod';
import * as field from './fields';

export const goalSchema = z.object({
  id: field.id,
  name: field.name,
  target: field.money,
  saved: field.money,
  deadline: field.day.nullable(),
  createdAt: field.instant,
});
export type Goal = z.infer<typeof goalSchema>;
