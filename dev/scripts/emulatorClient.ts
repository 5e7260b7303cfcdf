import { randomUUID } from 'node:crypto';
import type { Call } from '@alcorte/domain/calls/call';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInAnonymously,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { LOOPBACK, PROJECT_ID } from '../ports';
import type { Login } from '../samples/members';
import { TEST_PORTS } from './testPorts';

const CALL_TIMEOUT_MS = 540_000;

/** Signs in to the test emulators with the client SDK, as `login` or, without one, as a guest. */
export async function connectClient(login?: Login) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo' }, randomUUID());
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${LOOPBACK}:${TEST_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, LOOPBACK, TEST_PORTS.functions);
  if (login) await signInWithEmailAndPassword(auth, login.email, login.password);
  else await signInAnonymously(auth);

  return {
    async callFunction<Input extends z.ZodType, Output extends z.ZodType>(
      contract: Call<Input, Output>,
      input: z.input<Input>,
    ): Promise<z.output<Output>> {
      const { data } = await httpsCallable(functions, contract.name, { timeout: CALL_TIMEOUT_MS })(
        input,
      );
      return contract.output.parse(data);
    },
  };
}

export type EmulatorClient = Awaited<ReturnType<typeof connectClient>>;
