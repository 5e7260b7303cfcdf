import type { PushSender } from './pushSender';

export function devicePush(_settings: Record<string, string | undefined>): PushSender {
  return { send: () => Promise.reject(new Error('No push service is set up')) };
}
