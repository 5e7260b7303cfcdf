import { randomUUID } from 'node:crypto';
import {
  CLOUD_COLLECTIONS,
  documentId,
  listOwnerFields,
  specOf,
} from '@alcorte/domain/collections';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMember } from '../../dev/samples/members';
import { envelope, recordRef } from '../../functions/src/records';
import { SERVER_COLLECTIONS } from '../../functions/src/serverCollections';
import { connectAs, isAllowed, loadRules } from '../support/rulesEnvironment';
import { buildSampleFields } from '../support/sampleFields';
import { aGuest, openServer } from '../support/server';

const SEEDED_IDS = ['editable', 'deletable'];

const server = openServer();
const guest = aGuest();
let owner;
let clients;

function seedRecords(userId) {
  const batch = server.db.batch();
  for (const name of CLOUD_COLLECTIONS) {
    if (name === 'users') continue;
    const data = { ...buildSampleFields(name), ...envelope(userId) };
    for (const id of SEEDED_IDS) batch.set(recordRef(server.db, name, userId, id), data);
  }
  return batch.commit();
}

beforeAll(async () => {
  await loadRules(server);
  owner = await createMember(server, { familyId: 'family' });
  await Promise.all([owner.uid, guest.uid, 'deleted'].map(seedRecords));
  clients = {
    owner: connectAs(server, owner),
    stranger: connectAs(server, await createMember(server)),
    'family member': connectAs(server, await createMember(server, { familyId: 'family' })),
    guest: connectAs(server, guest),
    'signed-out client': connectAs(server, null),
  };
});

/** Tries every operation on the seeded records of `userId`, and returns the allowed ones' names. */
async function listAllowedOperations(client, name, userId) {
  const fields = buildSampleFields(name);
  const ownerFields = Object.fromEntries(listOwnerFields(name).map((key) => [key, fields[key]]));
  const clientEnvelope = { ...envelope(userId), updatedAt: serverTimestamp() };
  const [editableRef, deletableRef] = SEEDED_IDS.map((id) =>
    doc(client, name, documentId(name, userId, id)),
  );
  const missingRef = doc(client, name, `${userId}_${randomUUID()}`);

  const requests = {
    get: getDoc(editableRef),
    list: getDocs(query(collection(client, name), where('userId', '==', userId))),
    listUnfiltered: getDocs(collection(client, name)),
    create: setDoc(missingRef, { ...ownerFields, ...clientEnvelope }),
    update: updateDoc(editableRef, { ...ownerFields, updatedAt: serverTimestamp() }),
    tombstone: setDoc(deletableRef, { ...clientEnvelope, deleted: true }),
    delete: deleteDoc(deletableRef),
  };
  const results = await Promise.all(Object.values(requests).map(isAllowed));
  return Object.keys(requests).filter((_operation, index) => results[index]);
}

function listOwnerOperations(name) {
  if (specOf(name).writer === 'server') return ['get', 'list'];
  if (name === 'users') return ['get', 'list', 'update'];
  return ['get', 'list', 'create', 'update', 'tombstone'];
}

describe.each(CLOUD_COLLECTIONS)('%s', (name) => {
  const expected = listOwnerOperations(name);

  test(`the owner can only ${expected.join(', ')}`, async () => {
    expect(await listAllowedOperations(clients.owner, name, owner.uid)).toEqual(expected);
  });

  test.each(['stranger', 'family member', 'guest', 'signed-out client'])(
    'a %s can do nothing',
    async (role) => {
      expect(await listAllowedOperations(clients[role], name, owner.uid)).toEqual([]);
    },
  );
});

test.each(['chatMessages', 'insights', 'adviceLog'])('only the server writes %s', (name) => {
  expect(listOwnerOperations(name)).toEqual(['get', 'list']);
});

test.each(['users', 'transactions'])('a guest has no %s under their own uid', async (name) => {
  expect(await listAllowedOperations(clients.guest, name, guest.uid)).toEqual([]);
});

test('a login without a user document cannot write', async () => {
  const client = connectAs(server, { uid: 'deleted' });
  expect(await listAllowedOperations(client, 'transactions', 'deleted')).toEqual(['get', 'list']);
});

test.each([...SERVER_COLLECTIONS, 'deletions'])('%s is closed to its subject', async (name) => {
  const reference = doc(clients.owner, name, `${owner.uid}_statements`);
  await server.db.doc(reference.path).set({ userId: owner.uid });
  expect(await isAllowed(getDoc(reference))).toBe(false);
  expect(await isAllowed(setDoc(reference, { userId: owner.uid }))).toBe(false);
  expect(await isAllowed(deleteDoc(reference))).toBe(false);
});

describe('replicas', () => {
  const firstCommit = { batchId: '1'.repeat(32), previousBatchId: null };
  const getReference = (client, digit) =>
    doc(client, 'users', owner.uid, 'replicas', digit.repeat(32));

  test('a repeated commit is refused', async () => {
    await setDoc(getReference(clients.owner, 'a'), firstCommit);
    expect(await isAllowed(setDoc(getReference(clients.owner, 'a'), firstCommit))).toBe(false);
  });

  test('a stranger can neither read nor write one', async () => {
    expect(await isAllowed(getDoc(getReference(clients.stranger, 'b')))).toBe(false);
    expect(await isAllowed(setDoc(getReference(clients.stranger, 'b'), firstCommit))).toBe(false);
  });
});
