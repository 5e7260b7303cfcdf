import { registerDevice, unregisterDevice } from '@alcorte/domain/calls/advice';
import { deleteAccount } from '@alcorte/domain/calls/membership';
import { collection, doc, getDocs, query, setDoc, where } from 'firebase/firestore/lite';
import { expect, test, vi } from 'vitest';
import { readPushTargets } from '../../functions/src/push/pushTokens';
import { buildTarget, openAdviceServer } from '../support/adviceServer';
import { connectAs, isAllowed, loadRules } from '../support/rulesEnvironment';
import { aGuest } from '../support/server';

const PRIVATE_COLLECTIONS = ['pushTokens', 'adviceSchedules', 'insightRuns'];

async function countDocuments({ db }, names) {
  const snapshots = await Promise.all(names.map((name) => db.collection(name).get()));
  return snapshots.map(({ size }) => size);
}

test('a signed-out phone can remove its token, which ends the user’s schedule', async () => {
  const server = openAdviceServer();
  const { target } = await server.addUser();
  await server.call(null, unregisterDevice, { token: target.token });
  await server.runJob();
  expect(server.pushes).toEqual([]);
  expect(await countDocuments(server, PRIVATE_COLLECTIONS)).toEqual([0, 0, 0]);
});

test('a token moves to the user who registered it last', async () => {
  const server = openAdviceServer();
  const [previousUser, nextUser] = await Promise.all([server.addUser(), server.addUser()]);
  await server.call(nextUser, registerDevice, previousUser.target);
  expect(await readPushTargets(server.db, previousUser.uid)).toEqual([]);
});

test('a dead token is deleted, and the other device keeps its own', async () => {
  const server = openAdviceServer();
  const user = await server.addUser();
  await server.call(user, registerDevice, { platform: 'ios', token: 'ab'.repeat(32) });
  vi.spyOn(server.push, 'send').mockImplementation(async ({ platform }) =>
    platform === 'ios' ? 'dead' : 'sent',
  );
  await server.runJob();
  expect(await readPushTargets(server.db, user.uid)).toEqual([user.target]);
});

test('an eleventh device evicts the oldest', async () => {
  const server = openAdviceServer();
  const user = await server.addUser();
  const newerTargets = Array.from({ length: 10 }, buildTarget);
  server.clock.now += 1;
  for (const target of newerTargets) await server.call(user, registerDevice, target);
  expect(new Set(await readPushTargets(server.db, user.uid))).toEqual(new Set(newerTargets));
});

test('a guest cannot register a device', async () => {
  await expect(openAdviceServer().call(aGuest(), registerDevice, buildTarget())).rejects.toThrow(
    'needs-account',
  );
});

test('an APNs token must be hexadecimal', async () => {
  const server = openAdviceServer();
  const request = server.call(await server.addUser(), registerDevice, {
    platform: 'ios',
    token: 'z'.repeat(64),
  });
  await expect(request).rejects.toThrow('invalid-input');
});

test('deleting the account removes its tokens, schedule, insights and log', async () => {
  const server = openAdviceServer();
  const user = await server.addUser();
  const names = [...PRIVATE_COLLECTIONS, 'insights', 'adviceLog'];
  await server.runJob();
  expect(await countDocuments(server, names)).toEqual([1, 1, 1, 1, 1]);
  await server.call(user, deleteAccount, { confirmation: 'DELETE' });
  expect(await countDocuments(server, names)).toEqual([0, 0, 0, 0, 0]);
});

test('the rules keep tokens, schedules and runs from their own user', async () => {
  const server = openAdviceServer();
  const { uid } = await server.addUser();
  await loadRules(server);
  const client = connectAs(server, { uid });
  const results = await Promise.all(
    PRIVATE_COLLECTIONS.flatMap((name) => [
      isAllowed(getDocs(query(collection(client, name), where('userId', '==', uid)))),
      isAllowed(setDoc(doc(client, name, uid), { userId: uid })),
    ]),
  );
  expect(results).not.toContain(true);
});
