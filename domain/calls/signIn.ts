import { z } from 'zod';
import { defineCall } from './call';

export const IDENTITY_PROVIDERS = ['google', 'apple'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

/** The only URL that the relay redirects to. */
export const SIGN_IN_RETURN_URL = 'alcorte://oauth';

/** The https redirect URI that is registered with Google and Apple. */
export const getRelayUrl = (projectId: string): string =>
  `https://us-central1-${projectId}.cloudfunctions.net/signInRelay`;

/** An authorization code, with the two secrets of the request that produced it. */
const grantSchema = z.object({
  code: z.string().min(1).max(2048),
  codeVerifier: z.string().min(43).max(128),
  /** The authorization request carried the SHA-256 of this value as its `nonce`. */
  rawNonce: z.string().min(32).max(128),
});
export type AuthorizationGrant = z.infer<typeof grantSchema>;

export const exchangeSignInCode = defineCall({
  name: 'exchangeSignInCode',
  access: 'public',
  input: grantSchema.extend({ provider: z.enum(IDENTITY_PROVIDERS) }),
  output: z.object({ idToken: z.string() }),
});

/** Apple requires this before an account is deleted. No token is stored, so it takes a new grant. */
export const revokeAppleAccess = defineCall({
  name: 'revokeAppleAccess',
  access: 'signed-in',
  input: grantSchema,
  output: z.object({}),
});

/** Tells a device whose login was revoked whether to erase its copy of the account. */
export const checkAccount = defineCall({
  name: 'checkAccount',
  access: 'public',
  timeoutSeconds: 10,
  input: z.object({ uid: z.string().regex(/^[\w-]{1,128}$/) }),
  output: z.object({ exists: z.boolean() }),
});
