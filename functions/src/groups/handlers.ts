import * as calls from '@alcorte/domain/calls/groups';
import { defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { claimBudgetAlerts } from './budgetAlerts';
import {
  createChallenge,
  joinChallenge,
  leaveChallenge,
  recordSavings,
  renameParticipant,
} from './challenges';
import {
  createFamily,
  dissolveFamily,
  joinFamily,
  leaveFamily,
  removeMember,
  renewInviteCode,
} from './family';
import { republishFamily } from './familyStore';
import { getHousehold } from './household';
import { refreshFamilyTotals, shareBudget, unshareBudget } from './sharedBudgets';

const toEmptyResponse = () => ({});

export function createGroupFunctions(dependencies: Dependencies) {
  const { db } = dependencies;
  return {
    ...defineCallable(dependencies, calls.createFamily, async (_input, { uid }) => ({
      familyId: await createFamily(dependencies, uid),
    })),
    ...defineCallable(dependencies, calls.joinFamily, async ({ code }, { uid }) => ({
      familyId: await joinFamily(dependencies, uid, code),
    })),
    ...defineCallable(dependencies, calls.leaveFamily, (_input, { uid }) =>
      leaveFamily(db, uid).then(toEmptyResponse),
    ),
    ...defineCallable(dependencies, calls.removeFamilyMember, ({ userId }, { uid }) =>
      removeMember(db, uid, userId).then(toEmptyResponse),
    ),
    ...defineCallable(dependencies, calls.renewFamilyCode, async (_input, { uid }) => ({
      code: await renewInviteCode(db, uid),
    })),
    ...defineCallable(dependencies, calls.dissolveFamily, (_input, { uid }) =>
      dissolveFamily(db, uid).then(toEmptyResponse),
    ),

    ...defineCallable(dependencies, calls.getHousehold, (input, caller) =>
      getHousehold(dependencies, caller, input),
    ),
    ...defineCallable(
      dependencies,
      calls.refreshFamilyTotals,
      ({ months }, caller) =>
        refreshFamilyTotals(dependencies, caller, months).then(toEmptyResponse),
      // A member's first call reads a year of their transactions.
      { memory: '512MiB', concurrency: 20 },
    ),
    ...defineCallable(dependencies, calls.shareBudget, (input, caller) =>
      shareBudget(dependencies, caller, input).then(toEmptyResponse),
    ),
    ...defineCallable(dependencies, calls.unshareBudget, (input, caller) =>
      unshareBudget(dependencies, caller, input).then(toEmptyResponse),
    ),
    ...defineCallable(dependencies, calls.claimBudgetAlerts, async (_input, caller) => ({
      alerts: await claimBudgetAlerts(dependencies, caller),
    })),

    ...defineCallable(dependencies, calls.createChallenge, async (input, { uid }) => ({
      code: await createChallenge(dependencies, uid, input),
    })),
    ...defineCallable(dependencies, calls.joinChallenge, async ({ code }, { uid }) => ({
      challengeId: await joinChallenge(dependencies, uid, code),
    })),
    ...defineCallable(dependencies, calls.recordSavings, (input, { uid }) =>
      recordSavings(dependencies, uid, input).then(toEmptyResponse),
    ),
    ...defineCallable(dependencies, calls.leaveChallenge, ({ challengeId }, { uid }) =>
      leaveChallenge(db, uid, challengeId).then(toEmptyResponse),
    ),

    ...defineCallable(dependencies, calls.publishDisplayName, async (_input, { uid, user }) => {
      if (user.familyId) await republishFamily(db, user.familyId);
      await renameParticipant(db, uid, user.displayName);
      return {};
    }),
  };
}
