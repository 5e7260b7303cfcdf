import { SIGN_IN_RETURN_URL } from '@alcorte/domain/calls/signIn';
import { z } from 'zod';

const parameter = z.string().min(1).max(2048);

// Any app can register the URL scheme, so all other parameters, tokens included, are stripped.
const responseSchema = z.union([
  z.object({ state: parameter, code: parameter }),
  z.object({ state: parameter, error: parameter }),
]);

/** Returns the app URL for a provider's authorization response. */
export function buildReturnUrl(parameters: unknown): string {
  const forwardedParameters = responseSchema.safeParse(parameters).data ?? {
    error: 'invalid_request',
  };
  return `${SIGN_IN_RETURN_URL}?${new URLSearchParams(forwardedParameters).toString()}`;
}
