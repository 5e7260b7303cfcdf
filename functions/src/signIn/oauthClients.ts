import { Refusal } from '@alcorte/domain/calls/refusal';
import { getRelayUrl, type IdentityProvider } from '@alcorte/domain/calls/signIn';
import type { Instant } from '@alcorte/domain/day';
import * as logger from 'firebase-functions/logger';
import { importPKCS8, SignJWT } from 'jose';

export interface OAuthClient {
  tokenEndpoint: string;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
  supportsPkce: boolean;
}

type Environment = Record<string, string | undefined>;

const APPLE_ISSUER = 'https://appleid.apple.com';
const APPLE_SECRET_LIFETIME_SECONDS = 300;

function requireSetting(environment: Environment, name: string): string {
  const value = environment[name];
  if (value) return value;
  logger.error(`Sign-in needs the setting ${name}.`);
  throw new Refusal('unavailable');
}

/** Apple's client secret is a JWT signed with the operator's private key. */
async function signAppleSecret(environment: Environment, now: Instant): Promise<string> {
  const issuedAt = Math.floor(now / 1000);
  const privateKey = await importPKCS8(requireSetting(environment, 'APPLE_SIGN_IN_KEY'), 'ES256');
  return new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: requireSetting(environment, 'APPLE_SIGN_IN_KEY_ID') })
    .setIssuer(requireSetting(environment, 'APPLE_TEAM_ID'))
    .setSubject(requireSetting(environment, 'APPLE_SERVICE_ID'))
    .setAudience(APPLE_ISSUER)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + APPLE_SECRET_LIFETIME_SECONDS)
    .sign(privateKey);
}

export async function readOAuthClient(
  provider: IdentityProvider,
  environment: Environment,
  now: Instant,
): Promise<OAuthClient> {
  const redirectUri = getRelayUrl(requireSetting(environment, 'GCLOUD_PROJECT'));
  if (provider === 'google') {
    return {
      tokenEndpoint: 'https://oauth2.googleapis.com/token',
      clientId: requireSetting(environment, 'GOOGLE_CLIENT_ID'),
      clientSecret: requireSetting(environment, 'GOOGLE_CLIENT_SECRET'),
      redirectUri,
      supportsPkce: true,
    };
  }
  return {
    tokenEndpoint: `${APPLE_ISSUER}/auth/token`,
    clientId: requireSetting(environment, 'APPLE_SERVICE_ID'),
    clientSecret: await signAppleSecret(environment, now),
    redirectUri,
    supportsPkce: false,
  };
}
