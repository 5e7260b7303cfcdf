import { extractReceipt } from '@alcorte/domain/calls/receipts';
import { USER_ID } from '@alcorte/domain/entities/user';
import { ALLOWANCES } from '@alcorte/domain/plans';
import { expect, test } from 'vitest';
import { createMember } from '../../dev/samples/members';
import { renderPhoto } from '../../dev/samples/receipts/renderPhoto';
import { withAllowance } from '../../functions/src/membership/allowance';
import { recordRef } from '../../functions/src/records';
import { aGuest, openServer } from '../support/server';

const server = openServer();
const NOT_AN_IMAGE = Buffer.from('not an image');

const callExtractReceipt = (caller, bytes) =>
  server.call(caller, extractReceipt, { photo: bytes.toString('base64'), today: '2027-01-08' });

async function getChargedCount({ uid }) {
  const user = await recordRef(server.db, 'users', uid, USER_ID).get();
  return user.get('usage')?.receipts ?? 0;
}

test('a successful extraction is charged to the allowance', async () => {
  const member = await createMember(server);
  const photo = await renderPhoto(['^FONDA LA MILPA', '03/12/2026 14:32', 'TOTAL\t$185.50']);
  expect(await callExtractReceipt(member, photo)).toMatchObject({
    status: 'ready',
    total: '185.50',
  });
  expect(await getChargedCount(member)).toBe(1);
});

test('a failed extraction is not charged', async () => {
  const member = await createMember(server);
  expect(await callExtractReceipt(member, NOT_AN_IMAGE)).toEqual({
    status: 'failed',
    reason: 'not-image',
  });
  expect(await getChargedCount(member)).toBe(0);
});

test('a guest with no allowance left is refused', async () => {
  const guest = aGuest();
  const caller = { uid: guest.uid, tier: 'guest', user: null };
  for (let index = 0; index < ALLOWANCES.guest.receipts; index++) {
    const reading = { kind: 'receipts', digest: `digest-${index}` };
    await withAllowance(server, caller, reading, async () => ({ status: 'ready' }));
  }
  await expect(callExtractReceipt(guest, NOT_AN_IMAGE)).rejects.toThrow('guest-allowance-used');
});

test('a signed-out caller is refused', async () => {
  await expect(callExtractReceipt(null, NOT_AN_IMAGE)).rejects.toThrow('needs-account');
});
