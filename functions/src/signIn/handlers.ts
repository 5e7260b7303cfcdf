import { checkAccount, exchangeSignInCode } from '@alcorte/domain/calls/signIn';
import { USER_ID } from '@alcorte/domain/entities/user';
import { onRequest } from 'firebase-functions/https';
import { publicCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { recordRef } from '../records';
import { exchangeCode } from './exchangeCode';
import { readOAuthClient } from './oauthClients';
import { buildReturnUrl } from './relay';

export function signInFunctions({ db, now }: Dependencies) {
  return {
    // Apple posts its authorization response as a form. Google sends it in the query string.
    signInRelay: onRequest((request, response) => {
      const parameters: unknown = request.method === 'POST' ? request.body : request.query;
      response.set('Cache-Control', 'no-store').redirect(303, buildReturnUrl(parameters));
    }),
    ...publicCallable(exchangeSignInCode, async (input) => {
      const client = await readOAuthClient(input.provider, process.env, now());
      return { idToken: await exchangeCode(client, input) };
    }),
    ...publicCallable(checkAccount, async ({ uid }) => {
      const { exists } = await recordRef(db, 'users', uid, USER_ID).get();
      return { exists };
    }),
  };
}
