import { randomUUID } from 'node:crypto';
import { chat, clearChat, MAX_QUESTION_LENGTH } from '@alcorte/domain/calls/chat';
import { put } from '@alcorte/domain/changes';
import { DAY_MS } from '@alcorte/domain/day';
import { expect, test } from 'vitest';
import { createMember } from '../../dev/samples/members';
import { anAccount } from '../../dev/samples/records';
import { CHAT_RATE_LIMIT } from '../../functions/src/chat/handlers';
import { readRecords } from '../../functions/src/records';
import { createRow } from '../support/chat';
import { aGuest, openServer } from '../support/server';

const server = openServer();
/** Still 30 November in Mexico City. */
server.clock.now = Date.parse('2026-12-01T03:00:00Z');

const LEDGER = [
  put('accounts', anAccount()),
  put('transactions', createRow('Toks', '-412.50', 'food')),
];

const createProMember = (user = {}, changes = LEDGER) =>
  createMember(server, { trialEndsAt: server.clock.now + DAY_MS, ...user }, changes);
const sendQuestion = (caller, question, id = randomUUID()) =>
  server.call(caller, chat, { id, question, previousQuestions: [] });
const readThread = ({ uid }) => readRecords(server.db, 'chatMessages', uid);

test('"este mes" is the month in the caller’s time zone', async () => {
  const { messages } = await sendQuestion(
    await createProMember(),
    'cuánto gasté en comida este mes',
  );
  expect(messages[1].text).toContain('En noviembre de 2026 gastaste $412.50 en Comida.');
});

test('a retried question is saved once, with its answer', async () => {
  const [member, id] = [await createProMember(), randomUUID()];
  await sendQuestion(member, 'en qué gasté más', id);
  const { messages } = await sendQuestion(member, 'en qué gasté más', id);
  expect(await readThread(member)).toEqual(messages);
});

test('a guest is refused', async () => {
  await expect(sendQuestion(aGuest(), 'cuánto debo')).rejects.toThrow('needs-account');
});

test('a member whose trial has ended is refused', async () => {
  const member = await createProMember({ trialEndsAt: server.clock.now - 1 });
  await expect(sendQuestion(member, 'cuánto debo')).rejects.toThrow('needs-pro');
});

test('a question over the length limit is refused', async () => {
  const question = 'a'.repeat(MAX_QUESTION_LENGTH + 1);
  await expect(sendQuestion(await createProMember(), question)).rejects.toThrow('invalid-input');
});

test('a question over the rate limit is refused', async () => {
  const member = await createProMember();
  await sendQuestion(member, 'cuánto debo');
  await server.db.doc(`rateLimits/${member.uid}_chat`).update({ count: CHAT_RATE_LIMIT.tries });
  await expect(sendQuestion(member, 'cuánto debo')).rejects.toThrow('too-many-tries');
});

test('a family member’s account and rows reach no answer', async () => {
  const family = { familyId: 'family', familyPlanEndsAt: server.clock.now + DAY_MS };
  const member = await createProMember(family);
  await createProMember(family, [
    put('accounts', anAccount({ name: 'Sorpresa' })),
    put('transactions', createRow('Joyería', '-7777.00', 'shopping')),
  ]);

  for (const question of ['cuánto tengo', 'mis compras más grandes', 'saldo de sorpresa']) {
    await sendQuestion(member, question);
  }

  const thread = JSON.stringify(await readThread(member));
  expect(thread).toContain('Toks');
  expect(thread).not.toMatch(/Sorpresa|Joyería|7,777/);
});

test('clearChat deletes the thread', async () => {
  const member = await createProMember();
  await sendQuestion(member, 'cuánto debo');
  await server.call(member, clearChat);
  expect(await readThread(member)).toEqual([]);
});
