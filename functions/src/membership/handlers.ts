import { deleteAccount, forgetGuest, openAccount } from '@alcorte/domain/calls/membership';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { USER_ID } from '@alcorte/domain/entities/user';
import { onSchedule } from 'firebase-functions/scheduler';
import { defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { recordRef } from '../records';
import { eraseAccount, finishDeletions } from './deletion';
import { openOnce } from './opening';

export function membershipFunctions(dependencies: Dependencies) {
  return {
    ...defineCallable(dependencies, openAccount, async ({ profile }, { uid, user }) =>
      user ? { created: false, user } : openOnce(dependencies, uid, profile),
    ),
    ...defineCallable(dependencies, deleteAccount, async (_input, { uid }) => {
      await eraseAccount(dependencies, uid);
      return {};
    }),
    ...defineCallable(dependencies, forgetGuest, async (_input, { uid }) => {
      // An anonymous token stays valid after its uid is linked to an account, so check the record.
      const userDocument = await recordRef(dependencies.db, 'users', uid, USER_ID).get();
      if (userDocument.exists) throw new Refusal('not-allowed');
      await eraseAccount(dependencies, uid);
      return {};
    }),
    deletionJob: onSchedule(
      { schedule: 'every 24 hours', timeoutSeconds: deleteAccount.timeoutSeconds },
      () => finishDeletions(dependencies),
    ),
  };
}
