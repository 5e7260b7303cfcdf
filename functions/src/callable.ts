import type { Access, Call } from '@alcorte/domain/calls/call';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { USER_ID, type Tier, type User } from '@alcorte/domain/entities/user';
import { includesPro, tierInForce } from '@alcorte/domain/plans';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { Dependencies } from './dependencies';
import { logFailure } from './logFailure';
import { recordRef, toRecord } from './records';

export interface Member {
  uid: string;
  tier: Tier;
  user: User;
}

/** An anonymous sign-in, or a login whose account is not open yet. */
interface Guest {
  uid: string;
  tier: 'guest';
  user: null;
}

export type Caller<Who extends Access = 'anyone'> = Who extends 'member' | 'pro'
  ? Member
  : Member | Guest;

async function admit(
  { db, now }: Dependencies,
  { auth }: CallableRequest,
  access: Access,
): Promise<Caller> {
  if (!auth) throw new Refusal('needs-account');
  const { uid } = auth;
  const anonymous = auth.token.firebase.sign_in_provider === 'anonymous';
  const user = anonymous
    ? null
    : toRecord('users', uid, await recordRef(db, 'users', uid, USER_ID).get());
  if (!user) {
    // An ID token outlives its account, so a login with no user record is not a member.
    if (access !== (anonymous ? 'anyone' : 'signed-in')) throw new Refusal('needs-account');
    return { uid, tier: 'guest', user };
  }
  const tier = tierInForce(user, now());
  if (access === 'pro' && !includesPro(tier)) throw new Refusal('needs-pro');
  return { uid, tier, user };
}

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const input = schema.safeParse(data);
  if (!input.success) throw new Refusal('invalid-input');
  return input.data;
}

/** Defines the Cloud Function for `call`. Every error that `handle` throws becomes a typed reason. */
function defineFunction(
  call: Call,
  options: CallableOptions,
  handle: (request: CallableRequest) => Promise<unknown>,
) {
  const handler = onCall(
    { timeoutSeconds: call.timeoutSeconds ?? 60, ...options },
    async (request) => {
      try {
        return await handle(request);
      } catch (error) {
        if (error instanceof Refusal) {
          throw new HttpsError('failed-precondition', error.reason, { reason: error.reason });
        }
        logFailure(call.name, error);
        throw new HttpsError('internal', 'unavailable', { reason: 'unavailable' });
      }
    },
  );
  return { [call.name]: handler };
}

/** Wraps a handler with the checks of caller, plan and input. Spread the result into the exports. */
export function defineCallable<
  Input extends z.ZodType,
  Output extends z.ZodType,
  Who extends Access,
>(
  dependencies: Dependencies,
  call: Call<Input, Output, Who>,
  handle: (
    input: z.output<Input>,
    caller: Caller<Who>,
    request: CallableRequest,
  ) => Promise<z.input<Output>>,
  options: CallableOptions = {},
) {
  return defineFunction(call, options, async (request) => {
    const caller = await admit(dependencies, request, call.access);
    return handle(parseInput(call.input, request.data), caller as Caller<Who>, request);
  });
}

/** Like `defineCallable`, for a caller with no login. */
export function definePublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output, 'public'>,
  handle: (input: z.output<Input>) => Promise<z.input<Output>>,
) {
  return defineFunction(call, {}, (request) => handle(parseInput(call.input, request.data)));
}
