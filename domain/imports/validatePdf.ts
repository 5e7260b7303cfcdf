import { MAX_STATEMENT_BYTES } from '../entities/statement';

/** PDF readers accept the `%PDF-` signature anywhere in this many leading bytes. */
const HEADER_BYTES = 1024;

/** Returns why `bytes` must not be sent to the reader, or null if they may. */
export function validatePdf(bytes: Uint8Array): 'too-large' | 'not-pdf' | null {
  if (bytes.length > MAX_STATEMENT_BYTES) return 'too-large';
  return String.fromCharCode(...bytes.subarray(0, HEADER_BYTES)).includes('%PDF-')
    ? null
    : 'not-pdf';
}
