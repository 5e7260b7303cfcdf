import { randomUUID } from 'node:crypto';
import {
  CLOUD_COLLECTIONS,
  documentId,
  listOwnerFields,
  specOf,
} from '@alcorte/domain/collections';
import { NOTE_LENGTH } from '@alcorte/domain/entities/fields';
import { transactionSchema } from '@alcorte/domain/entities/transaction';
import { NEW_USER, profileSchema } from '@alcorte/domain/entities/user';
import { deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';
import { beforeAll, expect, test } from 'vitest';
import { createMember } from '../../dev/samples/members';
import { envelope } from '../../functions/src/records';
import { connectAs, isAllowed, loadRules } from '../support/rulesEnvironment';
import { buildSampleFields } from '../support/sampleFields';
import { openServer } from '../support/server';

const server = openServer();
let uid;
let client;

beforeAll(async () => {
  await loadRules(server);
  ({ uid } = await createMember(server));
  client = connectAs(server, { uid });
});

/** Stores a valid record in `name`, and returns whether its owner may update it with `fields`. */
async function canUpdate(name, fields) {
  const reference = doc(client, name, documentId(name, uid, randomUUID()));
  await server.db.doc(reference.path).set({ ...buildSampleFields(name), ...envelope(uid) });
  return isAllowed(updateDoc(reference, { updatedAt: serverTimestamp(), ...fields }));
}

test.each(CLOUD_COLLECTIONS.filter((name) => specOf(name).writer === 'owner'))(
  'every field of %s refuses a value of another type',
  async (name) => {
    const fields = listOwnerFields(name);
    const results = await Promise.all(
      fields.map((field) => canUpdate(name, { [field]: new Date(0) })),
    );
    expect(fields.filter((_field, index) => results[index])).toEqual([]);
  },
);

test.each([
  ['users', { plan: 'pro' }],
  ['users', { planEndsAt: null }],
  ['users', { trialEndsAt: 4_000_000_000_000 }],
  ['users', { familyId: 'other' }],
  ['users', { familyPlanEndsAt: 4_000_000_000_000 }],
  ['users', { usage: deleteField() }],
  ['users', { email: 'other@alcorte.example' }],
  ['budgets', { familyId: 'other' }],
  ['imports', { statement: null }],
  ['imports', { error: null }],
  ['imports', { deadline: 2 }],
])('the owner cannot write the server’s field in %s: %o', async (name, fields) => {
  expect(await canUpdate(name, fields)).toBe(false);
});

test.each([
  ['an unknown field', { isAdmin: true }],
  ['a missing field', { amount: deleteField() }],
  ['an amount without centavos', { amount: '12' }],
  ['a month that does not exist', { date: '2026-13-01' }],
  ['an unknown source', { source: 'bank' }],
  ['a note past its limit', { note: '🌮'.repeat(NOTE_LENGTH + 1) }],
  ['an unknown nested field', { 'printed.extra': 1 }],
  ['a nested number out of range', { 'instalment.total': 0 }],
  ['another owner', { userId: 'other' }],
  ['a client timestamp', { updatedAt: new Date(0) }],
  ['another document version', { version: 99 }],
  ['a tombstone that keeps its content', { deleted: true }],
])('a transaction with %s is refused', async (_title, fields) => {
  expect(await canUpdate('transactions', fields)).toBe(false);
});

test('a list past its limit is refused', async () => {
  expect(await canUpdate('accounts', { last4s: Array(11).fill('1234') })).toBe(false);
});

test.each(['x', 'ñ', '\n', '🌮'])('the longest valid note of %j is accepted', async (character) => {
  const note = transactionSchema.shape.note.parse(character.repeat(NOTE_LENGTH));
  expect(await canUpdate('transactions', { note })).toBe(true);
});

test('a login cannot create its own user document', async () => {
  const reference = doc(connectAs(server, { uid: 'unopened' }), 'users', 'unopened');
  const data = {
    ...profileSchema.parse(NEW_USER),
    ...envelope('unopened'),
    updatedAt: serverTimestamp(),
  };
  expect(await isAllowed(setDoc(reference, data))).toBe(false);
});
