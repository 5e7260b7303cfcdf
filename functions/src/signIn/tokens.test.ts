import { createHash, generateKeyPairSync } from 'node:crypto';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { afterEach, expect, test, vi } from 'vitest';
import { readOAuthClient } from './oauthClients';
import { exchangeCode, revokeAppleGrant } from './tokens';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const ENVIRONMENT = {
  GCLOUD_PROJECT: 'demo',
  GOOGLE_CLIENT_ID: 'google-client',
  GOOGLE_CLIENT_SECRET: 'google-secret',
  APPLE_SERVICE_ID: 'mx.alcorte.signin',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};
const GRANT = { code: 'code', codeVerifier: 'verifier', rawNonce: 'raw-nonce' };
const NONCE = createHash('sha256').update(GRANT.rawNonce).digest('hex');
const ID_TOKEN = new UnsecuredJWT({ nonce: NONCE }).encode();

const getClient = (provider) => readOAuthClient(provider, ENVIRONMENT, Date.now());

/** Replaces `fetch` with a token endpoint, and returns the list of its requests. */
function stubProvider(status = 200) {
  const requests = [];
  vi.stubGlobal('fetch', async (url, { body }) => {
    requests.push({ url, ...Object.fromEntries(body) });
    return Response.json({ id_token: ID_TOKEN, access_token: 'access' }, { status });
  });
  return requests;
}

afterEach(() => vi.unstubAllGlobals());

test('Google’s code is exchanged with the PKCE verifier', async () => {
  const requests = stubProvider();
  expect((await exchangeCode(await getClient('google'), GRANT)).idToken).toBe(ID_TOKEN);
  expect(requests).toEqual([
    {
      url: 'https://oauth2.googleapis.com/token',
      grant_type: 'authorization_code',
      code: 'code',
      code_verifier: 'verifier',
      client_id: 'google-client',
      client_secret: 'google-secret',
      redirect_uri: 'https://us-central1-demo.cloudfunctions.net/signInRelay',
    },
  ]);
});

test('Apple’s client secret is signed with the operator’s key', async () => {
  const { payload, protectedHeader } = await jwtVerify(
    (await getClient('apple')).clientSecret,
    publicKey,
  );
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
  expect(payload).toMatchObject({
    iss: 'TEAM',
    sub: 'mx.alcorte.signin',
    aud: 'https://appleid.apple.com',
  });
});

test('a code is useless to a caller who knows only the hashed nonce', async () => {
  stubProvider();
  await expect(
    exchangeCode(await getClient('apple'), { ...GRANT, rawNonce: NONCE }),
  ).rejects.toThrow('not-allowed');
});

test.each([
  [400, 'not-allowed'],
  [503, 'unavailable'],
])('HTTP %i from the provider is refused as %s', async (status, reason) => {
  stubProvider(status);
  await expect(exchangeCode(await getClient('google'), GRANT)).rejects.toThrow(reason);
});

test('a provider without settings is unavailable', async () => {
  await expect(readOAuthClient('google', { GCLOUD_PROJECT: 'demo' }, 0)).rejects.toThrow(
    'unavailable',
  );
});

test('revocation posts the new access token to Apple', async () => {
  const requests = stubProvider();
  await revokeAppleGrant(await getClient('apple'), GRANT);
  expect(requests[1]).toMatchObject({
    url: 'https://appleid.apple.com/auth/revoke',
    token: 'access',
  });
});
