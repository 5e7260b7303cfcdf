import {
  exchangeSignInCode,
  getRelayUrl,
  revokeAppleAccess,
  SIGN_IN_RETURN_URL,
  type AuthorizationGrant,
  type IdentityProvider,
} from '@alcorte/domain/calls/signIn';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { GoogleAuthProvider, OAuthProvider, type AuthCredential } from 'firebase/auth';
import { Platform } from 'react-native';
import { callServer } from '../api/callServer';
import type { Firebase } from '../api/firebase';
import { asErrand } from './errands';

interface IdentityService {
  /** Resolves to null when the user cancels. */
  requestCredential: () => Promise<AuthCredential | null>;
  /** Present if the provider requires it on account deletion. Resolves to false if cancelled. */
  revokeAccess?: () => Promise<boolean>;
}

/** The providers that this build offers. */
export type Identity = Partial<Record<IdentityProvider, IdentityService>>;

interface ProviderConfig {
  authorizationEndpoint: string;
  scopes: string[];
  extraParams: Record<string, string>;
  createCredential: (idToken: string, rawNonce: string) => AuthCredential;
}

const PROVIDERS: Record<IdentityProvider, ProviderConfig> = {
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    scopes: ['openid', 'email', 'profile'],
    extraParams: { prompt: 'select_account' },
    createCredential: (idToken) => GoogleAuthProvider.credential(idToken),
  },
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    scopes: ['email'],
    extraParams: { response_mode: 'form_post' },
    createCredential: (idToken, rawNonce) =>
      new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
  },
};

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Opens the provider's authorization page. Resolves to null when the user cancels. */
async function requestGrant(
  firebase: Firebase,
  provider: IdentityProvider,
  clientId: string,
): Promise<AuthorizationGrant | null> {
  const { authorizationEndpoint, scopes, extraParams } = PROVIDERS[provider];
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri: getRelayUrl(String(firebase.auth.app.options.projectId)),
    state: randomUUID(),
    extraParams: { ...extraParams, nonce },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });

  // `promptAsync` would wait for the relay's https URL, which never reaches the app.
  const browserResult = await asErrand(() => openAuthSessionAsync(url, SIGN_IN_RETURN_URL));
  if (browserResult.type !== 'success') return null;
  const response = request.parseReturnUrl(browserResult.url);
  if (response.type !== 'success') {
    const errorCode = response.type === 'error' ? String(response.error?.code) : response.type;
    if (CANCELLATION_ERRORS.includes(errorCode)) return null;
    throw new Error(`Authorization with ${provider} failed: ${errorCode}.`);
  }

  return { code: response.params.code ?? '', codeVerifier: request.codeVerifier ?? '', rawNonce };
}

async function requestCredential(firebase: Firebase, provider: IdentityProvider, clientId: string) {
  const grant = await requestGrant(firebase, provider, clientId);
  if (!grant) return null;
  const { idToken } = await callServer(firebase, exchangeSignInCode, { provider, ...grant });
  return PROVIDERS[provider].createCredential(idToken, grant.rawNonce);
}

async function requestAppleRevocation(firebase: Firebase, clientId: string) {
  const grant = await requestGrant(firebase, 'apple', clientId);
  if (grant) await callServer(firebase, revokeAppleAccess, grant);
  return grant !== null;
}

/** Offers each provider that has a client id in `clientIds`, and Apple only on iOS. */
export function createPhoneIdentity(
  firebase: Firebase,
  clientIds: Record<IdentityProvider, string | undefined> = {
    google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    apple: process.env.EXPO_PUBLIC_APPLE_SERVICE_ID,
  },
): Identity {
  const { google, apple } = clientIds;
  const identity: Identity = {};
  if (google) {
    identity.google = { requestCredential: () => requestCredential(firebase, 'google', google) };
  }
  if (apple && Platform.OS === 'ios') {
    identity.apple = {
      requestCredential: () => requestCredential(firebase, 'apple', apple),
      revokeAccess: () => requestAppleRevocation(firebase, apple),
    };
  }
  return identity;
}
