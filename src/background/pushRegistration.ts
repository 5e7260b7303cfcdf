import { registerDevice, unregisterDevice } from '@alcorte/domain/calls/advice';
import { callServer } from '../api/callServer';
import { withTimeout } from '../api/withTimeout';
import type { Services } from '../services';
import { deleteDeviceValue, readDeviceValue, writeDeviceValue } from '../storage/deviceValues';

type PushServices = Pick<Services, 'database' | 'firebase' | 'notifier'>;

/** Holds the token that the server may have. It outlives the session, so removal can be retried. */
const TOKEN_KEY = 'push-token';
/** iOS never answers a token request while APNs is unreachable. */
const TOKEN_TIMEOUT_MS = 15_000;

let queue = Promise.resolve();

async function updateRegistration(
  { database, firebase, notifier }: PushServices,
  shouldRegister: boolean,
): Promise<void> {
  const target = shouldRegister ? await withTimeout(notifier.pushTarget(), TOKEN_TIMEOUT_MS) : null;
  const storedToken = await database.transaction((sql) => readDeviceValue(sql, TOKEN_KEY));
  if (storedToken && storedToken !== target?.token) {
    await callServer(firebase, unregisterDevice, { token: storedToken });
    await database.transaction((sql) => deleteDeviceValue(sql, TOKEN_KEY));
  }
  if (!target) return;
  // Stored first, since the server can save the token even if its response is lost.
  await database.transaction((sql) => writeDeviceValue(sql, TOKEN_KEY, target.token));
  await callServer(firebase, registerDevice, target);
}

/** Calls are serialized, so one user's removal can't overtake the next user's registration. */
export function setPushRegistration(
  services: PushServices,
  shouldRegister: boolean,
): Promise<void> {
  const runUpdate = () => updateRegistration(services, shouldRegister);
  queue = queue.then(runUpdate, runUpdate);
  return queue;
}
