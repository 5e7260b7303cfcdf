import type { PushTarget } from '@alcorte/domain/calls/advice';

/** A message that an offline phone can't receive in time is dropped, so none arrives at night. */
export const PUSH_TTL_MS = 2 * 3_600_000;

export interface PushMessage {
  /** A message replaces an earlier one with the same id on the device. At most 64 bytes. */
  collapseId: string;
  title: string;
  body: string;
  /** The path that a tap opens in the app. */
  link: string;
}

/** `dead` means that the token will never work again. */
export type PushResult = 'sent' | 'dead';

export interface PushSender {
  /** Rejects when the service fails. */
  send(target: PushTarget, message: PushMessage): Promise<PushResult>;
}
