import type { ReceiptResult } from '@alcorte/domain/calls/receipts';
import type { Day } from '@alcorte/domain/day';
import { negate, ZERO } from '@alcorte/domain/money';
import type { Categorizer } from '../categories/categorizer';
import { decodePhoto } from '../ocr/decodePhoto';
import type { GreyImage } from '../ocr/geometry';
import { recognizePhoto, type Resolution } from '../ocr/recognizePhoto';
import { extractDate } from './extractDate';
import { extractMerchant } from './extractMerchant';
import { extractTotal } from './extractTotal';
import { normalizeLine } from './normalizeLine';

/** In base64, this stays under the 32 MB request limit of a Cloud Function. */
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;

interface ReadOptions {
  today: Day;
  categorize: Categorizer;
}

async function recognizeFields(photo: GreyImage, today: Day, resolution: Resolution) {
  const lines = await recognizePhoto(photo, resolution);
  const normalizedLines = lines.map(({ text }) => normalizeLine(text));
  return {
    merchant: extractMerchant(lines),
    date: extractDate(normalizedLines, today),
    total: extractTotal(normalizedLines),
  };
}

/** Retries at a higher resolution when the total or the date is missing. */
async function recognizeFieldsWithRetry(photo: GreyImage, today: Day) {
  const first = await recognizeFields(photo, today, 'standard');
  if (first.total && first.date) return first;
  const second = await recognizeFields(photo, today, 'high');
  return {
    merchant: first.merchant ?? second.merchant,
    date: first.date ?? second.date,
    total: first.total ?? second.total,
  };
}

export async function readReceipt(
  bytes: Uint8Array,
  { today, categorize }: ReadOptions,
): Promise<ReceiptResult> {
  if (bytes.length > MAX_PHOTO_BYTES) return { status: 'failed', reason: 'too-large' };
  const photo = await decodePhoto(bytes);
  if (typeof photo === 'string') return { status: 'failed', reason: photo };

  const { merchant, date, total } = await recognizeFieldsWithRetry(photo, today);
  if (!total && !date) return { status: 'failed', reason: 'unreadable' };
  const suggestedCategoryId = merchant
    ? categorize({ description: merchant, amount: negate(total ?? ZERO), accountType: 'debit' })
        .categoryId
    : null;
  return { status: 'ready', merchant, date, total, suggestedCategoryId };
}
