import { dismissInsight, refreshInsights, registerDevice } from '@alcorte/domain/calls/advice';
import { patch, put } from '@alcorte/domain/changes';
import { DAY_MS } from '@alcorte/domain/day';
import { USER_ID } from '@alcorte/domain/entities/user';
import { expect, test, vi } from 'vitest';
import { buildLogEntry } from '../../dev/samples/advice';
import { TIME_BUDGET_MS, WORKER_COUNT } from '../../functions/src/advice/adviceJob';
import { HOUR_MS } from '../../functions/src/rateLimit';
import { NOON, openAdviceServer } from '../support/adviceServer';

vi.mock('../../functions/src/logFailure');

test('sends a private notification in the user’s language, which links to the insight', async () => {
  const server = openAdviceServer();
  const { target, read } = await server.addUser({ user: { language: 'en' } });
  await server.runJob();
  const [{ id }] = await read('insights');
  expect(id).toMatch(/^[0-9a-f]{32}$/);
  expect(server.pushes).toEqual([
    {
      ...target,
      collapseId: id,
      title: 'We spotted a possible double charge',
      body: 'Tap to see the details and what you can do.',
      link: `insights?insightId=${id}`,
    },
  ]);
});

test.each([
  ['an active trial', { plan: 'free', trialEndsAt: NOON + 1 }, 1],
  ['the Family plan', { plan: 'family' }, 1],
  ['a family’s plan', { plan: 'free', familyPlanEndsAt: NOON + 1 }, 1],
  ['an unknown time zone', { timeZone: 'Nowhere/Land' }, 1],
  ['an ended trial', { plan: 'free', trialEndsAt: NOON }, 0],
  ['Plus', { plan: 'plus' }, 0],
  ['advice turned off', { notifyAdvice: false }, 0],
  ['that kind muted', { mutedAdvice: ['double-charge'] }, 0],
])('counts the notifications of a user with %s', async (_title, user, expectedCount) => {
  const server = openAdviceServer();
  await server.addUser({ user });
  await server.runJob();
  expect(server.pushes).toHaveLength(expectedCount);
});

test('sends and logs nothing when there is no insight', async () => {
  const server = openAdviceServer();
  const { read } = await server.addUser({ changes: [] });
  await server.runJob();
  expect([...server.pushes, ...(await read('adviceLog'))]).toEqual([]);
});

test('does not send a dismissed insight', async () => {
  const server = openAdviceServer();
  const user = await server.addUser();
  await server.call(user, refreshInsights);
  const [{ id }] = await user.read('insights');
  await server.call(user, dismissInsight, { insightId: id, dismissed: true });
  await server.runJob(NOON + 3 * DAY_MS);
  expect(server.pushes).toEqual([]);
});

test('sends an insight that had to wait, although no record has changed', async () => {
  const server = openAdviceServer();
  const { save } = await server.addUser();
  await save([put('adviceLog', buildLogEntry({ sentAt: NOON - 2 * DAY_MS }))]);
  await server.runJob();
  expect(server.pushes).toHaveLength(0);
  await server.runJob(NOON + DAY_MS);
  expect(server.pushes).toHaveLength(1);
});

test('waits for 10:00 in the user’s time zone', async () => {
  const server = openAdviceServer();
  await server.addUser({ user: { timeZone: 'Asia/Tokyo' } });
  await server.runJob(Date.parse('2026-05-16T03:00:00+09:00'));
  await server.runJob(Date.parse('2026-05-16T09:59:00+09:00'));
  expect(server.pushes).toHaveLength(0);
  await server.runJob(Date.parse('2026-05-16T10:00:00+09:00'));
  expect(server.pushes).toHaveLength(1);
});

test('a paused user is due again as soon as their phone registers', async () => {
  const server = openAdviceServer();
  const user = await server.addUser({ user: { plan: 'free' } });
  await server.runJob();
  await user.save([patch('users', USER_ID, { plan: 'pro' })]);
  await server.call(user, registerDevice, user.target);
  await server.runJob();
  expect(server.pushes).toHaveLength(1);
});

test('one user’s failure does not stop the others, and is retried an hour later', async () => {
  const server = openAdviceServer();
  const [brokenUser, otherUser] = await Promise.all([server.addUser(), server.addUser()]);
  await brokenUser.save([patch('users', USER_ID, { plan: 'unknown' })]);
  await server.runJob();
  expect(server.pushes).toMatchObject([otherUser.target]);

  await brokenUser.save([patch('users', USER_ID, { plan: 'pro' })]);
  await server.runJob(NOON + HOUR_MS);
  expect(server.pushes).toMatchObject([otherUser.target, brokenUser.target]);
});

test('a run that times out leaves the remaining users to the next run', async () => {
  const server = openAdviceServer();
  const userCount = WORKER_COUNT + 3;
  await Promise.all(Array.from({ length: userCount }, () => server.addUser()));
  const send = vi.spyOn(server.push, 'send').mockImplementationOnce(async () => {
    server.clock.now += TIME_BUDGET_MS;
    return 'sent';
  });

  await server.runJob();
  expect(send).toHaveBeenCalledTimes(WORKER_COUNT);
  await server.runJob();
  expect(new Set(send.mock.calls.map(([{ token }]) => token)).size).toBe(userCount);
  expect(send).toHaveBeenCalledTimes(userCount);
});
