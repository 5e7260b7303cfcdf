import { deleteAccount, forgetGuest, openAccount } from '@alcorte/domain/calls/membership';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { onSchedule } from 'firebase-functions/scheduler';
import { callable } from '../callable';
import type { Dependencies } from '../dependencies';
import { eraseAccount, finishDeletions } from './deletion';
import { openOnce } from './opening';

export function membershipFunctions(dependencies: Dependencies) {
  return {
    ...callable(dependencies, openAccount, async ({ profile }, { uid, user }) =>
      user ? { created: false, user } : openOnce(dependencies, uid, profile),
    ),
    ...callable(dependencies, deleteAccount, async (_input, { uid }) => {
      await eraseAccount(dependencies, uid);
      return {};
    }),
    ...callable(dependencies, forgetGuest, async (_input, { uid, tier }) => {
      if (tier !== 'guest') throw new Refusal('not-allowed');
      await eraseAccount(dependencies, uid);
      return {};
    }),
    deletionJob: onSchedule(
      { schedule: 'every 24 hours', timeoutSeconds: deleteAccount.timeoutSeconds },
      () => finishDeletions(dependencies),
    ),
  };
}
