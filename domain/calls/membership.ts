import { z } from 'zod';
import { profileSchema, userSchema } from '../entities/user';
import { defineCall } from './call';

/** Typed by the user, the same in every language. */
export const DELETION_WORD = 'DELETE';

/** Makes the user's record and starts the trial, once. Later calls only return the record. */
export const openAccount = defineCall({
  name: 'openAccount',
  access: 'signed-in',
  input: z.object({ profile: profileSchema }),
  output: z.object({ created: z.boolean(), user: userSchema }),
});

/** Open to a login with no user record, so that it can finish what a failed call began. */
export const deleteAccount = defineCall({
  name: 'deleteAccount',
  access: 'signed-in',
  input: z.object({ confirmation: z.literal(DELETION_WORD) }),
  output: z.object({}),
  timeoutSeconds: 540,
});

/** Removes a guest's anonymous sign-in, with its counts and digests. */
export const forgetGuest = defineCall({
  name: 'forgetGuest',
  access: 'anyone',
  input: z.object({}),
  output: z.object({}),
  timeoutSeconds: 20,
});
