import { z } from 'zod';
import * as field from '../entities/fields';
import { defineCall } from './call';

/** A field that could not be read is null. */
const receiptSchema = z.object({
  merchant: field.name.nullable(),
  date: field.day.nullable(),
  /** Positive. */
  total: field.money.nullable(),
  suggestedCategoryId: field.id.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const EMPTY_RECEIPT: Receipt = {
  merchant: null,
  date: null,
  total: null,
  suggestedCategoryId: null,
};

export const extractReceipt = defineCall({
  name: 'extractReceipt',
  access: 'anyone',
  timeoutSeconds: 120,
  input: z.object({
    /** A JPEG, PNG or WebP file in base64. */
    photo: z.string(),
    /** The caller's local date, which is the upper bound for the purchase date. */
    today: field.day,
  }),
  output: z.discriminatedUnion('status', [
    receiptSchema.extend({ status: z.literal('ready') }),
    z.object({
      status: z.literal('failed'),
      reason: z.enum(['not-image', 'too-large', 'unreadable']),
    }),
  ]),
});

export type ReceiptResult = z.infer<typeof extractReceipt.output>;
