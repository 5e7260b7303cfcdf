import { randomUUID } from 'node:crypto';
import * as calls from '@alcorte/domain/calls/groups';
import { deleteAccount } from '@alcorte/domain/calls/membership';
import { patch } from '@alcorte/domain/changes';
import { MAX_PARTICIPANTS } from '@alcorte/domain/entities/challenge';
import { USER_ID } from '@alcorte/domain/entities/user';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMember, writeToCloud } from '../../../dev/samples/members';
import { WRONG_CODE_LIMIT } from '../../../functions/src/groups/inviteCodes';
import { openGroupServer } from '../../support/groups';

const challengeId = randomUUID();
const TERMS = { challengeId, name: 'Oaxaca', targetPerPerson: '5000.00', endDate: '2026-03-31' };
const END_INSTANT = Date.parse('2026-04-01T00:00:00-06:00');

let server, creator, friend, code;
beforeEach(async () => {
  server = openGroupServer();
  creator = await createMember(server, { displayName: 'Ximena' });
  friend = await createMember(server, { displayName: 'Beto' });
  ({ code } = await server.call(creator, calls.createChallenge, TERMS));
});

const tryJoin = (typedCode = code) =>
  server.getRefusalReason(friend, calls.joinChallenge, { code: typedCode });
const tryRecord = (login, operation, amount, fields = {}) =>
  server.getRefusalReason(login, calls.recordSavings, {
    challengeId,
    requestId: randomUUID(),
    operation,
    amount,
    ...fields,
  });

async function getProgress(login) {
  const [{ participants }] = await server.listRecords(login, 'challengeMemberships');
  return Object.fromEntries(participants.map(({ displayName, saved }) => [displayName, saved]));
}

describe('creating', () => {
  test('returns six characters with no look-alikes', () => {
    expect(code).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
  });

  test('is idempotent', async () => {
    expect(await server.call(creator, calls.createChallenge, TERMS)).toEqual({ code });
  });

  test('cannot overwrite another user’s challenge', async () => {
    expect(await server.getRefusalReason(friend, calls.createChallenge, TERMS)).toBe('not-allowed');
  });

  test('refuses an end date in the past', async () => {
    const terms = { ...TERMS, challengeId: randomUUID(), endDate: '2026-03-19' };
    expect(await server.getRefusalReason(creator, calls.createChallenge, terms)).toBe(
      'invalid-input',
    );
  });
});

describe('joining', () => {
  test('accepts a code in lower case with spaces', async () => {
    expect(await tryJoin(` ${[...code.toLowerCase()].join(' ')} `)).toBeNull();
  });

  test('twice keeps the participant’s savings', async () => {
    await tryJoin();
    await tryRecord(friend, 'add', '10.00');
    await tryJoin();
    expect(await getProgress(creator)).toEqual({ Ximena: '0.00', Beto: '10.00' });
  });

  test.each([
    ['succeeds until midnight of the end date', END_INSTANT - 1, null],
    ['is refused after the end date', END_INSTANT, 'challenge-ended'],
  ])('%s', async (_name, now, expectedReason) => {
    server.clock.now = now;
    expect(await tryJoin()).toBe(expectedReason);
  });

  test('a full challenge is refused', async () => {
    const challenge = await server.db.doc(`challenges/${challengeId}`).get();
    await challenge.ref.update({
      participants: Array(MAX_PARTICIPANTS).fill(challenge.get('participants')[0]),
    });
    expect(await tryJoin()).toBe('challenge-full');
  });

  test('is blocked for an hour after repeated unknown codes', async () => {
    for (let attempt = 0; attempt < WRONG_CODE_LIMIT.tries; attempt++) {
      expect(await tryJoin('000000')).toBe('unknown-code');
    }
    expect(await tryJoin()).toBe('too-many-tries');
    server.clock.now += WRONG_CODE_LIMIT.windowMs;
    expect(await tryJoin()).toBeNull();
  });
});

describe('recording savings', () => {
  test.each([
    ['add', '0.30'],
    ['set', '0.20'],
  ])('with "%s" gives %s', async (operation, expectedTotal) => {
    await tryRecord(creator, 'add', '0.10');
    await tryRecord(creator, operation, '0.20');
    expect(await getProgress(creator)).toEqual({ Ximena: expectedTotal });
  });

  test('ignores a repeated request', async () => {
    await tryRecord(creator, 'add', '100.00', { requestId: 'request' });
    await tryRecord(creator, 'add', '100.00', { requestId: 'request' });
    expect(await getProgress(creator)).toEqual({ Ximena: '100.00' });
  });

  test('changes only the caller’s total', async () => {
    await tryJoin();
    await tryRecord(friend, 'set', '1.00', { userId: creator.uid });
    expect(await getProgress(creator)).toEqual({ Ximena: '0.00', Beto: '1.00' });
  });

  test('is refused for a non-participant', async () => {
    expect(await tryRecord(friend, 'add', '1.00')).toBe('not-found');
  });

  test('is refused after the end date', async () => {
    server.clock.now = END_INSTANT;
    expect(await tryRecord(creator, 'add', '1.00')).toBe('challenge-ended');
  });
});

test('a new display name reaches the other participants', async () => {
  await tryJoin();
  await writeToCloud(server.db, friend.uid, [patch('users', USER_ID, { displayName: 'Alberto' })]);
  await server.call(friend, calls.publishDisplayName);
  expect(Object.keys(await getProgress(creator))).toEqual(['Ximena', 'Alberto']);
});

test('the challenge is deleted when its last participant leaves', async () => {
  await server.call(creator, calls.leaveChallenge, { challengeId });
  expect(await server.dumpDatabase()).not.toContain(TERMS.name);
});

test('a deleted account leaves no name or id behind', async () => {
  await tryJoin();
  await server.call(creator, deleteAccount, { confirmation: 'DELETE' });
  expect(await getProgress(friend)).toEqual({ Beto: '0.00' });
  expect(await server.dumpDatabase()).not.toMatch(new RegExp(`Ximena|${creator.uid}`));
});
