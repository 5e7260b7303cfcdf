import { checkAccount, exchangeSignInCode, revokeAppleAccess } from '@alcorte/domain/calls/signIn';
import { USER_ID } from '@alcorte/domain/entities/user';
import { onRequest } from 'firebase-functions/https';
import { defineCallable, definePublicCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { recordRef } from '../records';
import { readOAuthClient } from './oauthClients';
import { buildReturnUrl } from './relay';
import { exchangeCode, revokeAppleGrant } from './tokens';

export function createSignInFunctions(dependencies: Dependencies) {
  const { db, now } = dependencies;
  return {
    // Apple posts its authorization response as a form. Google sends it in the query string.
    signInRelay: onRequest((request, response) => {
      const parameters: unknown = request.method === 'POST' ? request.body : request.query;
      response.set('Cache-Control', 'no-store').redirect(303, buildReturnUrl(parameters));
    }),
    ...definePublicCallable(exchangeSignInCode, async (input) => {
      const client = await readOAuthClient(input.provider, process.env, now());
      const { idToken } = await exchangeCode(client, input);
      return { idToken };
    }),
    ...defineCallable(dependencies, revokeAppleAccess, async (grant) => {
      await revokeAppleGrant(await readOAuthClient('apple', process.env, now()), grant);
      return {};
    }),
    ...definePublicCallable(checkAccount, async ({ uid }) => {
      const { exists } = await recordRef(db, 'users', uid, USER_ID).get();
      return { exists };
    }),
  };
}
