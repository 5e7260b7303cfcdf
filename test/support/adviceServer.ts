import { randomUUID } from 'node:crypto';
import { registerDevice } from '@alcorte/domain/calls/advice';
import { put } from '@alcorte/domain/changes';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { buildDoubleChargeChanges } from '../../dev/samples/advice';
import { writeToCloud } from '../../dev/samples/members';
import { anAccount, anAnchor } from '../../dev/samples/records';
import { readRecords } from '../../functions/src/records';
import { openServer } from './server';

export const NOON = Date.parse('2026-05-15T12:00:00-06:00');

export const buildTarget = () => ({ platform: 'android', token: randomUUID() });

/** `cardCount` bills that an empty debit account can't pay. Only the cap limits these insights. */
export const buildShortfallChanges = (cardCount, day = '2026-05-15', dueDate = '2026-05-22') => [
  put('anchors', anAnchor({ day, balance: '0.00' })),
  ...Array.from({ length: cardCount }, (_, index) => `card-${index}`).flatMap((accountId) => [
    put('accounts', anAccount({ id: accountId, type: 'credit' })),
    put(
      'anchors',
      anAnchor({ accountId, day, dueDate, balance: '900.00', noInterestPayment: '900.00' }),
    ),
  ]),
];

/** A server whose clock starts at `NOON`. */
export function openAdviceServer() {
  const server = openServer();
  server.clock.now = NOON;

  /** Adds a Pro user with a registered device. The default `changes` yield one insight. */
  async function addUser({
    user = {},
    changes = buildDoubleChargeChanges('2026-05-10', 'Walmart', '842.50'),
  } = {}) {
    const login = { uid: randomUUID() };
    const target = buildTarget();
    const saveChanges = (savedChanges) => writeToCloud(server.db, login.uid, savedChanges);
    await saveChanges([
      put('users', { ...NEW_USER, plan: 'pro', ...user }),
      put('accounts', anAccount()),
      ...changes,
    ]);
    await server.call(login, registerDevice, target);
    return {
      ...login,
      target,
      save: saveChanges,
      read: (name) => readRecords(server.db, name, login.uid),
    };
  }

  function runJob(now = server.clock.now) {
    server.clock.now = now;
    return server.functions.adviceJob.run({ scheduleTime: new Date(now).toISOString() });
  }

  return { ...server, addUser, runJob };
}
