import { openAccount } from '@alcorte/domain/calls/membership';
import { DAY_MS } from '@alcorte/domain/day';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { beforeEach, expect, test } from 'vitest';
import { grantPlan } from '../../../functions/src/membership/grantPlan';
import { aGuest, openServer } from '../../support/server';

const server = openServer();
let login;
beforeEach(async () => {
  login = await server.auth.createUser({});
});

const callOpenAccount = (caller, profileOverrides = {}) =>
  server.call(caller, openAccount, { profile: { ...NEW_USER, ...profileOverrides } });

test('the first sign-up starts a 30-day trial by the server clock', async () => {
  expect(await callOpenAccount(login)).toMatchObject({
    created: true,
    user: { plan: 'free', trialEndsAt: server.clock.now + 30 * DAY_MS },
  });
});

test('a later call does not restart the trial', async () => {
  const { user } = await callOpenAccount(login);
  server.clock.now += 45 * DAY_MS;
  expect(await callOpenAccount(login)).toEqual({ created: false, user });
});

test('parallel calls create the account once', async () => {
  const results = await Promise.all([callOpenAccount(login), callOpenAccount(login)]);
  expect(results.filter(({ created }) => created)).toHaveLength(1);
});

test('server fields in the submitted profile are ignored', async () => {
  const { user } = await callOpenAccount(login, { plan: 'family', familyPlanEndsAt: 9e12 });
  expect(user).toMatchObject({ plan: 'free', familyPlanEndsAt: null });
});

test.each([
  ['a guest', aGuest()],
  ['a signed-out caller', null],
])('%s cannot start a trial', async (_description, caller) => {
  await expect(callOpenAccount(caller)).rejects.toMatchObject({ reason: 'needs-account' });
});

test('a granted plan leaves the trial unchanged', async () => {
  const { user } = await callOpenAccount(login);
  const grant = { plan: 'plus', planEndsAt: server.clock.now + 60 * DAY_MS };
  await grantPlan(server, login.uid, grant);
  const userDocument = await server.db.doc(`users/${login.uid}`).get();
  expect(userDocument.data()).toMatchObject({ ...grant, trialEndsAt: user.trialEndsAt });
});

test('a plan cannot be granted to a missing account', async () => {
  const grant = { plan: 'pro', planEndsAt: server.clock.now + DAY_MS };
  await expect(grantPlan(server, login.uid, grant)).rejects.toMatchObject({
    reason: 'needs-account',
  });
});

test('the production functions accept no purchase report from a client', () => {
  expect(server.functions).not.toHaveProperty('reportPurchase');
});
