import { registerDevice } from '@alcorte/domain/calls/advice';
import { put } from '@alcorte/domain/changes';
import { addDays, DAY_MS } from '@alcorte/domain/day';
import { expect, test, vi } from 'vitest';
import { buildDoubleChargeChanges, buildLogEntry } from '../../dev/samples/advice';
import { adviseUser } from '../../functions/src/advice/adviseUser';
import { HOUR_MS } from '../../functions/src/rateLimit';
import {
  buildShortfallChanges,
  buildTarget,
  NOON,
  openAdviceServer,
} from '../support/adviceServer';

vi.mock('../../functions/src/logFailure');

const putLogEntries = (...sentTimes) =>
  sentTimes.map((sentAt) => put('adviceLog', buildLogEntry({ sentAt })));
const runConcurrently = (count, task) => Promise.all(Array.from({ length: count }, () => task()));

test('a notification counts for seven days, and not a millisecond longer', async () => {
  const server = openAdviceServer();
  const { uid, save } = await server.addUser();
  await save(putLogEntries(NOON - 7 * DAY_MS, NOON - 4 * DAY_MS));

  await adviseUser(server, uid);
  expect(server.pushes).toHaveLength(0);
  server.clock.now += 1;
  await adviseUser(server, uid);
  expect(server.pushes).toHaveLength(1);
});

test('20 concurrent runs of the job visit each user once', async () => {
  const server = openAdviceServer();
  const users = await runConcurrently(3, () =>
    server.addUser({ changes: buildShortfallChanges(5) }),
  );
  await runConcurrently(20, server.runJob);
  expect(server.pushes.map(({ token }) => token).sort()).toEqual(
    users.map(({ target }) => target.token).sort(),
  );
});

test('20 concurrent visits that bypass the lease stop at the cap', async () => {
  const server = openAdviceServer();
  const { uid, read } = await server.addUser({ changes: buildShortfallChanges(5) });
  await server.runJob();
  // A visit may run out of transaction retries under this contention, and then sends nothing.
  await Promise.allSettled(Array.from({ length: 20 }, () => adviseUser(server, uid)));
  expect(server.pushes).toHaveLength(2);
  expect(await read('adviceLog')).toHaveLength(2);
});

test('the log entry is reserved before the send', async () => {
  const server = openAdviceServer();
  const { read } = await server.addUser();
  let logDuringSend;
  vi.spyOn(server.push, 'send').mockImplementation(async () => {
    logDuringSend = await read('adviceLog');
    return 'sent';
  });
  await server.runJob();
  expect(logDuringSend).toMatchObject([{ status: 'reserved', sentAt: NOON }]);
});

test('a failed send is retried in its own slot, and the cap still holds', async () => {
  const server = openAdviceServer();
  const { save, read } = await server.addUser({ changes: buildShortfallChanges(3) });
  await save(putLogEntries(NOON - DAY_MS));
  const send = vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('timeout'));

  for (const hours of [0, 1, 2, 25, 49]) await server.runJob(NOON + hours * HOUR_MS);
  expect(server.pushes).toMatchObject([{ collapseId: send.mock.calls[0][1].collapseId }]);
  expect((await read('adviceLog')).filter(({ sentAt }) => sentAt >= NOON)).toMatchObject([
    { status: 'sent', attemptCount: 2, sentAt: NOON + HOUR_MS },
  ]);
});

test('a send that reaches one of two devices is not repeated', async () => {
  const server = openAdviceServer();
  await server.call(await server.addUser(), registerDevice, buildTarget());
  vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('timeout'));
  for (const hours of [0, 1, 24]) await server.runJob(NOON + hours * HOUR_MS);
  expect(server.pushes).toHaveLength(1);
});

test('over 90 days with failing sends, no seven days hold three notifications and none repeats', async () => {
  const server = openAdviceServer();
  const { save } = await server.addUser();
  const deliveries = [];
  let attemptCount = 0;
  vi.spyOn(server.push, 'send').mockImplementation(async (_target, { collapseId }) => {
    if (++attemptCount % 4 === 0) throw new Error('unavailable');
    deliveries.push({ collapseId, time: server.clock.now });
    return 'sent';
  });

  for (let dayIndex = 0; dayIndex < 90; dayIndex++) {
    const today = addDays('2026-05-15', dayIndex);
    if (dayIndex % 3 === 0)
      await save(buildDoubleChargeChanges(today, `Tienda ${dayIndex}`, '500.00'));
    if (dayIndex % 20 === 0) await save(buildShortfallChanges(3, today, addDays(today, 7)));
    for (const hours of [0, 6]) await server.runJob(NOON + dayIndex * DAY_MS + hours * HOUR_MS);
  }

  const spansOfThree = deliveries.slice(2).map(({ time }, index) => time - deliveries[index].time);
  expect(deliveries.length).toBeGreaterThanOrEqual(20);
  expect(Math.min(...spansOfThree)).toBeGreaterThan(7 * DAY_MS);
  expect(new Set(deliveries.map(({ collapseId }) => collapseId)).size).toBe(deliveries.length);
});
