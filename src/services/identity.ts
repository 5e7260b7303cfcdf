import {
  exchangeSignInCode,
  getRelayUrl,
  SIGN_IN_RETURN_URL,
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

/** The providers that this build offers. Each resolves to null when the user cancels. */
export type Identity = Partial<Record<IdentityProvider, () => Promise<AuthCredential | null>>>;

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

async function requestCredential(
  firebase: Firebase,
  provider: IdentityProvider,
  clientId: string,
): Promise<AuthCredential | null> {
  const { authorizationEndpoint, scopes, extraParams, createCredential } = PROVIDERS[provider];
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

  const { idToken } = await callServer(firebase, exchangeSignInCode, {
    provider,
    code: response.params.code ?? '',
    codeVerifier: request.codeVerifier ?? '',
    rawNonce,
  });
  return createCredential(idToken, rawNonce);
}

/** Offers each provider that has a client id in `clientIds`, and Apple only on iOS. */
export function phoneIdentity(
  firebase: Firebase,
  clientIds: Record<IdentityProvider, string | undefined> = {
    google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    apple: process.env.EXPO_PUBLIC_APPLE_SERVICE_ID,
  },
): Identity {
  const { google, apple } = clientIds;
  const identity: Identity = {};
  if (google) identity.google = () => requestCredential(firebase, 'google', google);
  if (apple && Platform.OS === 'ios') {
    identity.apple = () => requestCredential(firebase, 'apple', apple);
  }
  return identity;
}
