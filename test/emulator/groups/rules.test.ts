import { randomUUID } from 'node:crypto';
import * as calls from '@alcorte/domain/calls/groups';
import {
  arrayUnion,
  collection,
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
import { createSampleFamily } from '../../../dev/samples/family';
import { createMember } from '../../../dev/samples/members';
import { MONTH, openGroupServer, putExpense } from '../../support/groups';
import { connectAs, isAllowed, loadRules } from '../../support/rulesEnvironment';

const server = openGroupServer();
const challengeId = randomUUID();
let family, owner, logins, challengeCode;

beforeAll(async () => {
  await loadRules(server);
  const sample = await createSampleFamily(server, { changes: [putExpense('10.00')] }, [{}, {}]);
  ({ family, owner } = sample);
  const [member, exMember] = sample.members;
  logins = { member, 'former member': exMember, stranger: await createMember(server) };

  await server.call(owner, calls.shareBudget, {
    month: MONTH,
    categoryId: 'food',
    limit: '100.00',
  });
  await server.call(exMember, calls.leaveFamily);
  const terms = { challengeId, name: 'Oaxaca', targetPerPerson: '100.00', endDate: '2026-12-31' };
  challengeCode = (await server.call(owner, calls.createChallenge, terms)).code;
  await server.call(member, calls.joinChallenge, { code: challengeCode });
});

const queryByField = (client, name, field, value) =>
  getDocs(query(collection(client, name), where(field, '==', value)));
const updateFields = (client, path, fields) =>
  updateDoc(doc(client, path), { ...fields, updatedAt: serverTimestamp() });

const FORBIDDEN_REQUESTS = {
  'create a family': (client, uid) =>
    setDoc(doc(client, 'families/new'), { ownerId: uid, memberIds: [uid] }),
  'add itself to a family': (client, uid) =>
    updateFields(client, `families/${family.id}`, { memberIds: arrayUnion(uid) }),
  'become a family’s owner': (client, uid) =>
    updateFields(client, `families/${family.id}`, { ownerId: uid }),
  'set its own role': (client, uid) =>
    updateFields(client, `familyMemberships/${uid}_${family.id}`, { role: 'owner' }),
  'set its own familyId': (client, uid) =>
    updateFields(client, `users/${uid}`, { familyId: 'other' }),
  'read a family’s code': (client) => getDoc(doc(client, `families/${family.id}`)),
  'read the owner’s copy of the code': (client) =>
    getDoc(doc(client, `familyMemberships/${owner.uid}_${family.id}`)),
  'list family codes': (client) => getDocs(collection(client, 'families')),
  'list challenge codes': (client) => getDocs(collection(client, 'challenges')),
  'query a challenge by code': (client) =>
    queryByField(client, 'challenges', 'code', challengeCode),
  'change a challenge’s participants': (client) =>
    updateFields(client, `challenges/${challengeId}`, { participants: [] }),
  'change another’s progress': (client) =>
    updateFields(client, `challengeMemberships/${owner.uid}_${challengeId}`, { saved: '1.00' }),
  'change another’s shared limit': (client) =>
    updateFields(client, `budgets/${owner.uid}_${MONTH}-food`, { limit: '1.00' }),
  'query shared budgets by family': (client) =>
    queryByField(client, 'sharedBudgets', 'familyId', family.id),
  'read another’s transactions': (client) =>
    queryByField(client, 'transactions', 'userId', owner.uid),
  'read another’s cached totals': (client) =>
    getDoc(doc(client, `ledgerSummaries/${owner.uid}_${MONTH}`)),
};

describe.each(['member', 'former member', 'stranger'])('the client of a %s', (role) => {
  test.each(Object.entries(FORBIDDEN_REQUESTS))('cannot %s', async (_name, sendRequest) => {
    const login = logins[role];
    expect(await isAllowed(sendRequest(connectAs(server, login), login.uid))).toBe(false);
  });
});

describe.each(['familyMemberships', 'sharedBudgets'])('%s', (name) => {
  async function readOwnDocuments(login) {
    const { docs } = await queryByField(connectAs(server, login), name, 'userId', login.uid);
    return docs.map((snapshot) => snapshot.data());
  }

  test('a member reads their own copy', async () => {
    expect(await readOwnDocuments(logins.member)).toMatchObject([{ ownerId: owner.uid }]);
  });

  test('a former member reads only a tombstone', async () => {
    const login = logins['former member'];
    expect(await readOwnDocuments(login)).toEqual([
      {
        userId: login.uid,
        deleted: true,
        version: expect.any(Number),
        updatedAt: expect.anything(),
      },
    ]);
  });
});
