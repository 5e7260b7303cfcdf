import { newBudget } from '@alcorte/domain/budgets/planning';
import { registerDevice } from '@alcorte/domain/calls/advice';
import * as calls from '@alcorte/domain/calls/groups';
import { deleteAccount } from '@alcorte/domain/calls/membership';
import { patch, put, remove } from '@alcorte/domain/changes';
import { USER_ID } from '@alcorte/domain/entities/user';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createSampleFamily } from '../../../dev/samples/family';
import { writeToCloud } from '../../../dev/samples/members';
import { anAccount } from '../../../dev/samples/records';
import { MONTH, openGroupServer, putExpense } from '../../support/groups';

const BUDGET = newBudget(MONTH, 'food', '1000.00');

let server, owner, member;
beforeEach(async () => {
  server = openGroupServer();
  const createSample = (amount) => ({
    changes: [put('accounts', anAccount()), putExpense(amount)],
  });
  ({
    owner,
    members: [member],
  } = await createSampleFamily(server, createSample('500.00'), [createSample('290.00')]));
});

const shareBudget = (login, budget = BUDGET) => server.call(login, calls.shareBudget, budget);
const listCopies = (login) => server.listRecords(login, 'sharedBudgets');

async function saveAndRefresh(login, changes) {
  await writeToCloud(server.db, login.uid, changes);
  await server.call(login, calls.refreshFamilyTotals, { months: [MONTH] });
}

async function claimThresholds(login) {
  const { alerts } = await server.call(login, calls.claimBudgetAlerts);
  return alerts.map(({ threshold }) => threshold);
}

describe('a budget shared by the family’s owner', () => {
  beforeEach(async () => {
    await shareBudget(owner);
  });

  test('counts every member’s spending', async () => {
    expect(await listCopies(member)).toMatchObject([{ limit: '1000.00', spent: '790.00' }]);
  });

  test('alerts each member once at each threshold', async () => {
    const thresholdsByEdit = [];
    for (const amount of ['20.00', '10.00', '200.00', '50.00']) {
      await saveAndRefresh(member, [putExpense(amount)]);
      thresholdsByEdit.push([
        ...(await claimThresholds(owner)),
        ...(await claimThresholds(member)),
      ]);
    }
    expect(thresholdsByEdit).toEqual([[80, 80], [], [100, 100], []]);
  });

  test('keeps its owner’s alert flags when sharing ends', async () => {
    await saveAndRefresh(owner, [putExpense('600.00')]);
    await server.call(owner, calls.unshareBudget, BUDGET);
    expect(await server.listRecords(owner, 'budgets')).toMatchObject([
      { familyId: null, alerted80: true, alerted100: true },
    ]);
  });

  test('takes the limit that its owner syncs', async () => {
    await saveAndRefresh(owner, [patch('budgets', BUDGET.id, { limit: '2000.00' })]);
    expect(await listCopies(member)).toMatchObject([{ limit: '2000.00' }]);
  });

  test('is removed for everyone when its owner deletes it', async () => {
    await saveAndRefresh(owner, [remove('budgets', BUDGET.id)]);
    expect(await listCopies(member)).toEqual([]);
  });

  test('blocks a second shared budget for its category', async () => {
    expect(await server.getRefusalReason(member, calls.shareBudget, BUDGET)).toBe(
      'budget-already-shared',
    );
  });

  test('cannot be unshared by another member', async () => {
    expect(await server.getRefusalReason(member, calls.unshareBudget, BUDGET)).toBe('not-allowed');
  });

  test('stops counting a member who leaves', async () => {
    await server.call(member, calls.leaveFamily);
    await saveAndRefresh(owner, []);
    expect(await listCopies(owner)).toMatchObject([{ spent: '500.00' }]);
  });
});

describe('a member with a registered device', () => {
  beforeEach(async () => {
    await server.call(member, registerDevice, { platform: 'android', token: 'a'.repeat(32) });
    await shareBudget(owner);
  });

  test('gets an alert by push instead of in the app', async () => {
    await saveAndRefresh(owner, [putExpense('20.00')]);
    await saveAndRefresh(owner, [putExpense('10.00')]);
    expect(server.pushes).toMatchObject([
      { title: 'Comida llegó al 80% del presupuesto familiar' },
    ]);
    expect(await claimThresholds(member)).toEqual([]);
  });

  test('gets it in the app if the push fails', async () => {
    vi.spyOn(server.push, 'send').mockResolvedValue('dead');
    await saveAndRefresh(owner, [putExpense('20.00')]);
    expect(await claimThresholds(member)).toEqual([80]);
  });

  test('gets no push with budget notifications off', async () => {
    await writeToCloud(server.db, member.uid, [patch('users', USER_ID, { notifyBudgets: false })]);
    await saveAndRefresh(owner, [putExpense('20.00')]);
    expect(server.pushes).toEqual([]);
  });
});

describe('a budget shared by a member', () => {
  beforeEach(async () => {
    await shareBudget(member);
  });

  test.each([
    ['they leave', () => server.call(member, calls.leaveFamily)],
    ['the family’s owner unshares it', () => server.call(owner, calls.unshareBudget, BUDGET)],
  ])('becomes personal when %s', async (_name, endSharing) => {
    await endSharing();
    expect(await server.listRecords(member, 'budgets')).toEqual([BUDGET]);
    expect([...(await listCopies(owner)), ...(await listCopies(member))]).toEqual([]);
  });

  test('is removed with their account', async () => {
    await server.call(member, deleteAccount, { confirmation: 'DELETE' });
    expect(await server.dumpDatabase()).not.toContain(member.uid);
  });
});

test('sharing does not repeat an alert that the budget’s owner has received', async () => {
  const budget = { ...BUDGET, limit: '900.00', alerted80: true };
  await writeToCloud(server.db, owner.uid, [put('budgets', budget)]);
  await shareBudget(owner, budget);
  expect([await claimThresholds(owner), await claimThresholds(member)]).toEqual([[], [80]]);
});

test('a budget for a custom category cannot be shared', async () => {
  const budget = { ...BUDGET, categoryId: 'plants' };
  expect(await server.getRefusalReason(owner, calls.shareBudget, budget)).toBe('invalid-input');
});
