import type { Call } from '@alcorte/domain/calls/call';
import { Refusal, REFUSAL_REASONS } from '@alcorte/domain/calls/refusal';
import NetInfo from '@react-native-community/netinfo';
import { signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import type { Firebase } from './firebase';

const refusalSchema = z.object({ details: z.object({ reason: z.enum(REFUSAL_REASONS) }) });

/** Rejects only with a Refusal. Offline it refuses at once and queues nothing. */
export async function callServer<Input extends z.ZodType, Output extends z.ZodType>(
  { auth, functions }: Firebase,
  call: Call<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  if ((await NetInfo.fetch()).isConnected === false) throw new Refusal('offline');
  try {
    await auth.authStateReady();
    if (!auth.currentUser && call.access === 'anyone') await signInAnonymously(auth);
    const timeout = ((call.timeoutSeconds ?? 60) + 10) * 1000;
    const { data } = await httpsCallable(functions, call.name, { timeout })(input);
    return call.output.parse(data);
  } catch (error) {
    throw new Refusal(refusalSchema.safeParse(error).data?.details.reason ?? 'unavailable');
  }
}
