import { describe, expect, test, vi } from 'vitest';
import { sendWithApns } from './apns';
import { createDevicePush } from './devicePush';
import { sendWithFcm } from './fcm';

const TOKEN = 'ab'.repeat(32);
const MESSAGE = {
  collapseId: 'id1',
  title: 'Título',
  body: 'Texto',
  link: 'insights?insightId=id1',
};

describe('FCM', () => {
  const sendWithError = (code) =>
    sendWithFcm({ send: vi.fn().mockRejectedValue({ code }) }, TOKEN, MESSAGE);

  test('sends the text, the link and the collapse tag', async () => {
    const send = vi.fn().mockResolvedValue('message-id');
    expect(await sendWithFcm({ send }, TOKEN, MESSAGE)).toBe('sent');
    expect(send.mock.calls[0][0]).toMatchObject({
      token: TOKEN,
      notification: { title: 'Título', body: 'Texto' },
      data: { link: MESSAGE.link },
      android: { notification: { tag: 'id1' } },
    });
  });

  test('reports an unregistered token as dead', async () => {
    expect(await sendWithError('messaging/registration-token-not-registered')).toBe('dead');
  });

  test.each(['messaging/server-unavailable', 'messaging/invalid-argument'])(
    'rejects on %s',
    async (code) => {
      await expect(sendWithError(code)).rejects.toEqual({ code });
    },
  );
});

describe('APNs', () => {
  function createClient(failed = []) {
    return {
      bundleId: 'mx.alcorte.app',
      provider: { send: vi.fn().mockResolvedValue({ failed }) },
    };
  }

  test('sends an alert, with the link where expo-notifications reads it', async () => {
    const client = createClient();
    expect(await sendWithApns(client, TOKEN, MESSAGE)).toBe('sent');
    const [notification, token] = client.provider.send.mock.calls[0];
    expect(token).toBe(TOKEN);
    expect(JSON.parse(notification.compile())).toEqual({
      aps: { alert: { title: 'Título', body: 'Texto' } },
      body: { link: MESSAGE.link },
    });
    expect(notification.headers()).toMatchObject({
      'apns-topic': 'mx.alcorte.app',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'id1',
    });
  });

  test.each(['Unregistered', 'BadDeviceToken'])('reports %s as dead', async (reason) => {
    expect(await sendWithApns(createClient([{ response: { reason } }]), TOKEN, MESSAGE)).toBe(
      'dead',
    );
  });

  test.each([
    ['apns/InvalidProviderToken', { status: 403, response: { reason: 'InvalidProviderToken' } }],
    ['apns/connection-failed', { error: new Error('socket closed') }],
  ])('rejects with %s', async (code, failure) => {
    await expect(sendWithApns(createClient([failure]), TOKEN, MESSAGE)).rejects.toMatchObject({
      code,
    });
  });

  test('names the settings that are missing', async () => {
    const push = createDevicePush({ APNS_KEY: 'key', APNS_KEY_ID: 'id' });
    await expect(push.send({ platform: 'ios', token: TOKEN }, MESSAGE)).rejects.toMatchObject({
      code: 'apns/invalid-settings/APPLE_TEAM_ID,APNS_BUNDLE_ID',
    });
  });
});
