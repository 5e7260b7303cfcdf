import { dismissInsight, refreshInsights } from '@alcorte/domain/calls/advice';
import { put, remove } from '@alcorte/domain/changes';
import { expect, test } from 'vitest';
import { buildDoubleChargeChanges } from '../../dev/samples/advice';
import { aTransaction } from '../../dev/samples/records';
import { recordRef } from '../../functions/src/records';
import { openAdviceServer } from '../support/adviceServer';

const server = openAdviceServer();

async function addUserWithInsight() {
  const user = await server.addUser();
  await server.call(user, refreshInsights);
  const [insight] = await user.read('insights');
  const readDocument = () => recordRef(server.db, 'insights', user.uid, insight.id).get();
  return { user, insight, readDocument };
}

test('a refresh right after a save includes the new rows', async () => {
  const { user } = await addUserWithInsight();
  await user.save(buildDoubleChargeChanges('2026-05-12', 'Soriana', '300.00'));
  expect(await server.call(user, refreshInsights)).toEqual({ insightCount: 2 });
});

test('an insight whose evidence is deleted becomes a tombstone', async () => {
  const { user, insight, readDocument } = await addUserWithInsight();
  await user.save([remove('transactions', insight.rowIds[0])]);
  await server.call(user, refreshInsights);
  expect(Object.keys((await readDocument()).data()).sort()).toEqual([
    'deleted',
    'updatedAt',
    'userId',
    'version',
  ]);
});

test('an unchanged insight is not written again', async () => {
  const { user, readDocument } = await addUserWithInsight();
  const { updateTime } = await readDocument();
  await user.save([put('transactions', aTransaction({ date: '2026-05-12', amount: '-20.00' }))]);
  await server.call(user, refreshInsights);
  expect((await readDocument()).updateTime).toEqual(updateTime);
});

test('a user without Pro is refused', async () => {
  const user = await server.addUser({ user: { plan: 'plus' } });
  await expect(server.call(user, refreshInsights)).rejects.toThrow('needs-pro');
});

test('a user cannot dismiss another user’s insight', async () => {
  const { insight } = await addUserWithInsight();
  const request = server.call(await server.addUser(), dismissInsight, {
    insightId: insight.id,
    dismissed: true,
  });
  await expect(request).rejects.toThrow('not-found');
});
