import { createHash } from 'node:crypto';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { OAuthClient } from './oauthClients';

const REQUEST_TIMEOUT_MS = 20_000;

const tokenResponseSchema = z.object({ id_token: z.string() });

interface Grant {
  code: string;
  codeVerifier: string;
  rawNonce: string;
}

/** Returns the ID token for `code`. Firebase Authentication verifies its signature on sign-in. */
export async function exchangeCode(
  client: OAuthClient,
  { code, codeVerifier, rawNonce }: Grant,
): Promise<string> {
  const response = await fetch(client.tokenEndpoint, {
    method: 'POST',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      code,
      client_id: client.clientId,
      client_secret: client.clientSecret,
      redirect_uri: client.redirectUri,
      ...(client.supportsPkce && { code_verifier: codeVerifier }),
    }),
  });
  if (!response.ok) throw new Refusal(response.status < 500 ? 'not-allowed' : 'unavailable');

  const idToken = tokenResponseSchema.parse(await response.json()).id_token;
  // For a provider without PKCE, this check is what makes an intercepted code useless.
  const expectedNonce = createHash('sha256').update(rawNonce).digest('hex');
  if (decodeJwt(idToken).nonce !== expectedNonce) throw new Refusal('not-allowed');
  return idToken;
}
