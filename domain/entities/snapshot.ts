import { z } from 'zod';
import * as field from './fields';

/** Net worth at the end of a month. Its id is the month. */
export const snapshotSchema = z.object({
  id: field.id,
  month: field.month,
  assets: field.money,
  liabilities: field.money,
});
export type Snapshot = z.infer<typeof snapshotSchema>;
