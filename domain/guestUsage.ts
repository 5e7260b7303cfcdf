import { put, type Change } from './changes';
import type { Allowance } from './plans';

const getFlagPrefix = (kind: Allowance) => `guest-read-${kind}-`;

/**
 * Guests can't read the server's counter, so the device stores one flag per `fileId`. Flags
 * outlive a discarded import or a deleted receipt, as the server's count does.
 */
export const recordGuestRead = (kind: Allowance, fileId: string): Change =>
  put('flags', { id: getFlagPrefix(kind) + fileId });

export const countGuestReads = (flags: readonly { id: string }[], kind: Allowance): number =>
  flags.filter(({ id }) => id.startsWith(getFlagPrefix(kind))).length;
