import { z } from 'zod';
import * as field from './fields';

export const insightSchema = z.object({ id: field.id, value: field.money });
export type Insight = z.infer<typeof insightSchema>;

export const adviceLogSchema = z.object({ id: field.id, sentAt: field.instant, text: z.string() });
export type AdviceLog = z.infer<typeof adviceLogSchema>;
