import { Refusal } from '@alcorte/domain/calls/refusal';
import { t } from 'i18next';
import type { UploadError } from './useUploadStatement';

export const isPasswordError = (error: UploadError | null): boolean =>
  error === 'password' || error === 'wrong-password';

/** The cause of `error` and what to do about it, in the user's language. */
export function describeUploadError(error: UploadError): string {
  return error instanceof Refusal
    ? t(`refusals.${error.reason}`)
    : t(`failures.${error}`, { ns: 'imports' });
}
