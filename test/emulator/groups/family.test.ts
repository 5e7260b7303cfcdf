import * as calls from '@alcorte/domain/calls/groups';
import { deleteAccount } from '@alcorte/domain/calls/membership';
import { DAY_MS } from '@alcorte/domain/day';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSampleFamily } from '../../../dev/samples/family';
import { createMember } from '../../../dev/samples/members';
import { grantPlan } from '../../../functions/src/membership/grantPlan';
import { MONTH, openGroupServer } from '../../support/groups';
import { aGuest } from '../../support/server';

let server, family, owner, member;
beforeEach(async () => {
  server = openGroupServer();
  const user = { planEndsAt: server.clock.now + DAY_MS };
  ({
    family,
    owner,
    members: [member],
  } = await createSampleFamily(server, { user }, [{}]));
});

const tryJoin = (login, code = family.inviteCode) =>
  server.getRefusalReason(login, calls.joinFamily, { code });
const getMemberIds = async () =>
  (await server.db.doc(`families/${family.id}`).get()).get('memberIds');
const createLogins = (count) =>
  Promise.all(Array.from({ length: count }, () => createMember(server)));
const deleteLogin = (login) => server.call(login, deleteAccount, { confirmation: 'DELETE' });
const grantFamilyPlan = ({ uid }) =>
  grantPlan(server, uid, { plan: 'family', planEndsAt: server.clock.now + DAY_MS });

describe('creating', () => {
  test('needs the Family plan', async () => {
    const login = await createMember(server, { plan: 'pro' });
    expect(await server.getRefusalReason(login, calls.createFamily)).toBe('needs-family-plan');
  });

  test('twice returns the same family', async () => {
    expect(await server.call(owner, calls.createFamily)).toEqual({ familyId: family.id });
  });
});

describe('joining', () => {
  test('gives Pro', async () => {
    const login = await createMember(server);
    await tryJoin(login);
    expect(await server.getTier(login)).toBe('pro');
  });

  test('twice changes nothing', async () => {
    expect(await tryJoin(member)).toBeNull();
    expect(await getMemberIds()).toEqual([owner.uid, member.uid]);
  });

  test('a second family is refused', async () => {
    const other = await createSampleFamily(server, {}, []);
    expect(await tryJoin(member, other.family.inviteCode)).toBe('already-in-family');
  });

  test('as a guest is refused', async () => {
    expect(await tryJoin(aGuest())).toBe('needs-account');
  });

  test('by ten people at once leaves a family of five with exactly six', async () => {
    for (const login of await createLogins(3)) await tryJoin(login);
    const reasons = await Promise.all((await createLogins(10)).map((login) => tryJoin(login)));
    expect(reasons.filter((reason) => reason !== null)).toEqual(Array(9).fill('family-full'));
    expect(await getMemberIds()).toHaveLength(6);
  });
});

describe('roles', () => {
  test('only the owner receives the invite code', async () => {
    expect(await server.listRecords(owner, 'familyMemberships')).toMatchObject([
      { inviteCode: family.inviteCode },
    ]);
    expect(await server.listRecords(member, 'familyMemberships')).toMatchObject([
      { inviteCode: null },
    ]);
  });

  test.each(['removeFamilyMember', 'renewFamilyCode', 'dissolveFamily'])(
    'a member cannot call %s',
    async (name) => {
      expect(await server.getRefusalReason(member, calls[name], { userId: owner.uid })).toBe(
        'not-allowed',
      );
    },
  );

  test('an owner cannot remove a member of another family', async () => {
    const other = await createSampleFamily(server, {}, []);
    await server.call(other.owner, calls.removeFamilyMember, { userId: member.uid });
    expect(await server.getUser(member)).toMatchObject({ familyId: family.id });
  });

  test('a renewed code replaces the old one', async () => {
    const { code } = await server.call(owner, calls.renewFamilyCode);
    const login = await createMember(server);
    expect(await tryJoin(login)).toBe('unknown-code');
    expect(await tryJoin(login, code)).toBeNull();
  });

  test('a removed member cannot rejoin with the code that they know', async () => {
    await server.call(owner, calls.removeFamilyMember, { userId: member.uid });
    expect(await tryJoin(member)).toBe('unknown-code');
  });
});

test.each([
  ['leaving', () => server.call(member, calls.leaveFamily)],
  ['removal', () => server.call(owner, calls.removeFamilyMember, { userId: member.uid })],
  ['dissolution', () => server.call(owner, calls.dissolveFamily)],
])('%s ends a member’s access', async (_name, endMembership) => {
  await endMembership();
  expect(await server.getTier(member)).toBe('free');
  expect(await server.listRecords(member, 'familyMemberships')).toEqual([]);
  expect(await server.getRefusalReason(member, calls.getHousehold, { month: MONTH })).toBe(
    'not-allowed',
  );
});

describe('when the plan lapses', () => {
  beforeEach(() => {
    server.clock.now += DAY_MS;
  });

  test('Pro and the household view pause', async () => {
    expect(await server.getTier(member)).toBe('free');
    expect(await server.getRefusalReason(member, calls.getHousehold, { month: MONTH })).toBe(
      'family-paused',
    );
  });

  test('nobody can join', async () => {
    expect(await tryJoin(await createMember(server))).toBe('family-paused');
  });

  test('a renewal restores each member’s Pro', async () => {
    await grantFamilyPlan(owner);
    expect(await server.getTier(member)).toBe('pro');
  });
});

describe('when the owner deletes their account', () => {
  test('the earliest member becomes the owner', async () => {
    await tryJoin(await createMember(server, { createdAt: 0 }));
    await deleteLogin(owner);
    expect(await server.listRecords(member, 'familyMemberships')).toMatchObject([
      { role: 'owner' },
    ]);
    expect(await server.dumpDatabase()).not.toContain(owner.uid);
  });

  test('the family is paused until the new owner has the plan', async () => {
    const laterMember = await createMember(server);
    await tryJoin(laterMember);
    await deleteLogin(owner);
    expect(await server.getTier(laterMember)).toBe('free');
    await grantFamilyPlan(member);
    expect(await server.getTier(laterMember)).toBe('pro');
  });

  test('a family with no other member is deleted', async () => {
    await deleteLogin(member);
    await deleteLogin(owner);
    expect(await server.dumpDatabase()).toBe('[]');
  });
});
