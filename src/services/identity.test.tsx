import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { callServer } from '../api/callServer';
import { createPhoneIdentity } from './identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('../api/callServer', () => ({ callServer: jest.fn(async () => ({ idToken: 'token' })) }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const FIREBASE = { auth: { app: { options: { projectId: 'demo' } } } };
const CLIENT_IDS = { google: 'google-client', apple: 'apple-service' };
const identity = createPhoneIdentity(FIREBASE, CLIENT_IDS);

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);

/** Makes the browser return `response` with the request's state, and returns the request. */
function stubBrowser(response) {
  const request = {};
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    Object.assign(request, Object.fromEntries(new URL(url).searchParams));
    const query = new URLSearchParams({ state: request.state, ...response });
    return { type: 'success', url: `${returnUrl}?${query}` };
  });
  return request;
}

beforeEach(() => jest.clearAllMocks());

test.each(['google', 'apple'])('%s yields a Firebase credential', async (provider) => {
  stubBrowser({ code: 'code' });
  expect(await identity[provider].requestCredential()).toMatchObject({
    providerId: `${provider}.com`,
    idToken: 'token',
  });
});

test('the browser sees only hashes of the secrets that the exchange needs', async () => {
  const request = stubBrowser({ code: 'code' });
  await identity.google.requestCredential();
  const { codeVerifier, rawNonce } = callServer.mock.calls[0][2];
  expect(request).toMatchObject({
    response_type: 'code',
    redirect_uri: 'https://us-central1-demo.cloudfunctions.net/signInRelay',
    code_challenge: hashText(codeVerifier, 'base64url'),
    nonce: hashText(rawNonce, 'hex'),
  });
});

test('a response with another state is rejected before the exchange', async () => {
  stubBrowser({ code: 'code', state: 'other' });
  await expect(identity.google.requestCredential()).rejects.toThrow('state_mismatch');
  expect(callServer).not.toHaveBeenCalled();
});

test('declining on the provider’s page resolves to null', async () => {
  stubBrowser({ error: 'user_cancelled_authorize' });
  expect(await identity.apple.requestCredential()).toBeNull();
});

test('closing the browser resolves to null', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await identity.google.requestCredential()).toBeNull();
});

test('Android offers Google only', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  expect(Object.keys(createPhoneIdentity(FIREBASE, CLIENT_IDS))).toEqual(['google']);
  platform.restore();
});
