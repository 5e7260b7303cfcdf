import type { Messaging } from 'firebase-admin/messaging';
import { PUSH_TTL_MS, type PushMessage, type PushResult } from './pushSender';

const DEAD_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

export async function sendWithFcm(
  messaging: Pick<Messaging, 'send'>,
  token: string,
  { collapseId, title, body, link }: PushMessage,
): Promise<PushResult> {
  try {
    await messaging.send({
      token,
      notification: { title, body },
      data: { link },
      android: {
        ttl: PUSH_TTL_MS,
        notification: { channelId: 'default', tag: collapseId, visibility: 'private' },
      },
    });
    return 'sent';
  } catch (error) {
    if (DEAD_TOKEN_CODES.includes((error as { code?: string }).code ?? '')) return 'dead';
    throw error;
  }
}
