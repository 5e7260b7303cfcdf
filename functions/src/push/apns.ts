import type { Provider } from '@parse/node-apn';
import { z } from 'zod';
import { PUSH_TTL_MS, type PushMessage, type PushResult } from './pushSender';

const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

const settingsSchema = z.object({
  APNS_KEY: z.string().min(1),
  APNS_KEY_ID: z.string().min(1),
  APPLE_TEAM_ID: z.string().min(1),
  APNS_BUNDLE_ID: z.string().min(1),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

export interface ApnsClient {
  provider: Pick<Provider, 'send'>;
  bundleId: string;
}

/** Loaded on first use, so that it does not slow the cold start of other functions. */
const loadLibrary = async () => (await import('@parse/node-apn')).default;

/** `logFailure` logs an error's `code` and drops its message. */
const createError = (code: string) => Object.assign(new Error(code), { code });

export async function createApnsClient(
  environment: Record<string, string | undefined>,
): Promise<ApnsClient> {
  const { data: settings, error } = settingsSchema.safeParse(environment);
  if (error) {
    throw createError(`apns/invalid-settings/${error.issues.flatMap(({ path }) => path).join()}`);
  }
  const apn = await loadLibrary();
  const provider = new apn.Provider({
    token: { key: settings.APNS_KEY, keyId: settings.APNS_KEY_ID, teamId: settings.APPLE_TEAM_ID },
    production: settings.APNS_ENVIRONMENT === 'production',
  });
  return { provider, bundleId: settings.APNS_BUNDLE_ID };
}

export async function sendWithApns(
  { provider, bundleId }: ApnsClient,
  token: string,
  { collapseId, title, body, link }: PushMessage,
): Promise<PushResult> {
  const apn = await loadLibrary();
  const notification = new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId,
    expiry: Math.floor((Date.now() + PUSH_TTL_MS) / 1000),
    alert: { title, body },
    // On iOS, expo-notifications takes a remote notification's data from its `body` key.
    payload: { body: { link } },
  });
  const [failure] = (await provider.send(notification, token)).failed;
  if (!failure) return 'sent';
  const reason = failure.response?.reason ?? String(failure.status ?? 'connection-failed');
  if (DEAD_TOKEN_REASONS.includes(reason)) return 'dead';
  throw createError(`apns/${reason}`);
}
