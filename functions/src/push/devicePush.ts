import { createApnsClient, sendWithApns, type ApnsClient } from './apns';
import { sendWithFcm } from './fcm';
import type { PushSender } from './pushSender';

/** Sends to a device's native token: through FCM on Android, and directly to APNs on iOS. */
export function createDevicePush(environment: Record<string, string | undefined>): PushSender {
  let apnsClient: Promise<ApnsClient> | undefined;
  return {
    async send({ platform, token }, message) {
      if (platform === 'ios') {
        apnsClient ??= createApnsClient(environment);
        return sendWithApns(await apnsClient, token, message);
      }
      const { getMessaging } = await import('firebase-admin/messaging');
      return sendWithFcm(getMessaging(), token, message);
    },
  };
}
