import type { Instant } from '@alcorte/domain/day';
import type { DeviceLock } from '../../services/deviceLock';
import { asErrand } from '../../services/errands';

/** The app locks if a picker or share sheet keeps it in the background for longer than this. */
export const SYSTEM_UI_TIMEOUT_MS = 3 * 60_000;

interface LockState {
  /** Null until the setting has loaded. */
  enabled: boolean | null;
  locked: boolean;
}

type SetEnabledResult = 'changed' | 'unauthenticated' | 'unavailable';

/** The app lock's state machine, as an external store for `useSyncExternalStore`. */
export function createLockController(device: DeviceLock, getPrompt: () => string) {
  const listeners = new Set<() => void>();
  let state: LockState = { enabled: null, locked: true };
  let background: { since: Instant; causedBySystemUi: boolean } | null = null;
  let isUnlocking = false;

  function updateState(change: Partial<LockState>) {
    state = { ...state, ...change };
    listeners.forEach((listener) => listener());
  }

  const authenticateUser = () => asErrand(() => device.unlock(getPrompt())).catch(() => false);

  async function requestUnlock() {
    if (isUnlocking) return;
    isUnlocking = true;
    try {
      // With no passcode enrolled, authentication always fails and would lock the user out.
      if (!(await device.isAvailable()) || (await authenticateUser())) {
        updateState({ locked: false });
      }
    } finally {
      isUnlocking = false;
    }
  }

  async function handleLaunch() {
    // Fail closed if the setting can't be read.
    const enabled = await device.isEnabled().catch(() => true);
    updateState({ enabled, locked: enabled });
    if (enabled) await Promise.all([device.hidePreview(), requestUnlock()]);
  }

  function handleBackground({ causedBySystemUi }: { causedBySystemUi: boolean }) {
    if (!state.enabled) return;
    background ??= { since: Date.now(), causedBySystemUi };
    if (!background.causedBySystemUi) updateState({ locked: true });
  }

  async function handleForeground() {
    if (!background) return;
    const { since, causedBySystemUi } = background;
    background = null;
    // The absolute value also catches a clock that was set back.
    if (causedBySystemUi && Math.abs(Date.now() - since) <= SYSTEM_UI_TIMEOUT_MS) return;
    updateState({ locked: true });
    await requestUnlock();
  }

  async function setEnabled(enabled: boolean): Promise<SetEnabledResult> {
    const isAvailable = await device.isAvailable();
    if (enabled && !isAvailable) return 'unavailable';
    if (isAvailable && !(await authenticateUser())) return 'unauthenticated';
    await device.setEnabled(enabled);
    updateState({ enabled });
    await (enabled ? device.hidePreview() : device.showPreview());
    return 'changed';
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    getState: () => state,
    subscribe,
    handleLaunch,
    handleBackground,
    handleForeground,
    requestUnlock,
    setEnabled,
  };
}

export type LockController = ReturnType<typeof createLockController>;
