import { createHash } from 'node:crypto';
import { Refusal } from '@alcorte/domain/calls/refusal';
import type { AuthorizationGrant } from '@alcorte/domain/calls/signIn';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { OAuthClient } from './oauthClients';

const REQUEST_TIMEOUT_MS = 20_000;

const APPLE_REVOCATION_ENDPOINT = 'https://appleid.apple.com/auth/revoke';

const tokenResponseSchema = z.object({ id_token: z.string(), access_token: z.string() });

async function postAsClient(client: OAuthClient, url: string, parameters: Record<string, string>) {
  const response = await fetch(url, {
    method: 'POST',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    body: new URLSearchParams({
      client_id: client.clientId,
      client_secret: client.clientSecret,
      ...parameters,
    }),
  });
  if (!response.ok) throw new Refusal(response.status < 500 ? 'not-allowed' : 'unavailable');
  return response;
}

/** Returns the tokens for `code`. Firebase Authentication verifies the ID token's signature. */
export async function exchangeCode(
  client: OAuthClient,
  { code, codeVerifier, rawNonce }: AuthorizationGrant,
): Promise<{ idToken: string; accessToken: string }> {
  const response = await postAsClient(client, client.tokenEndpoint, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: client.redirectUri,
    ...(client.supportsPkce && { code_verifier: codeVerifier }),
  });
  const tokens = tokenResponseSchema.parse(await response.json());
  // For a provider without PKCE, this check is what makes an intercepted code useless.
  const expectedNonce = createHash('sha256').update(rawNonce).digest('hex');
  if (decodeJwt(tokens.id_token).nonce !== expectedNonce) throw new Refusal('not-allowed');
  return { idToken: tokens.id_token, accessToken: tokens.access_token };
}

export async function revokeAppleGrant(
  client: OAuthClient,
  grant: AuthorizationGrant,
): Promise<void> {
  const { accessToken } = await exchangeCode(client, grant);
  await postAsClient(client, APPLE_REVOCATION_ENDPOINT, {
    token: accessToken,
    token_type_hint: 'access_token',
  });
}
