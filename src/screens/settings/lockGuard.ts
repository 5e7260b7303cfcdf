import type { Instant } from '@alcorte/domain/day';
import type { DeviceLock } from '../../services/deviceLock';
import { asErrand, isOnErrand } from '../../services/errands';

/** After this long in a picker or a share sheet, the phone may have changed hands. */
export const ERRAND_GRACE_MS = 3 * 60_000;

export interface LockState {
  /** Null until the setting is read. */
  enabled: boolean | null;
  locked: boolean;
}

export type LockChange = 'changed' | 'refused' | 'unavailable';

/** Decides when the app is covered and when the phone asks its owner to unlock it. */
export function createLockGuard(device: DeviceLock, prompt: () => string) {
  const listeners = new Set<() => void>();
  let state: LockState = { enabled: null, locked: true };
  let absence: { since: Instant; excused: boolean } | null = null;
  let asking = false;

  function update(change: Partial<LockState>) {
    state = { ...state, ...change };
    listeners.forEach((listener) => listener());
  }

  const isOwner = () => asErrand(() => device.unlock(prompt())).catch(() => false);

  async function unlock() {
    if (asking) return;
    asking = true;
    try {
      // Only the owner can remove the phone's passcode, and without one nothing could unlock.
      if (!(await device.isAvailable()) || (await isOwner())) update({ locked: false });
    } finally {
      asking = false;
    }
  }

  async function start() {
    // A setting that can't be read counts as on.
    const enabled = await device.isEnabled().catch(() => true);
    update({ enabled, locked: enabled });
    if (enabled) await Promise.all([device.hidePreview(), unlock()]);
  }

  function leave() {
    if (!state.enabled) return;
    absence ??= { since: Date.now(), excused: isOnErrand() };
    if (!absence.excused) update({ locked: true });
  }

  async function comeBack() {
    if (!absence) return;
    const { since, excused } = absence;
    absence = null;
    if (excused && Math.abs(Date.now() - since) <= ERRAND_GRACE_MS) return;
    update({ locked: true });
    await unlock();
  }

  async function setEnabled(enabled: boolean): Promise<LockChange> {
    const available = await device.isAvailable();
    if (enabled && !available) return 'unavailable';
    if (available && !(await isOwner())) return 'refused';
    await device.setEnabled(enabled);
    update({ enabled });
    await (enabled ? device.hidePreview() : device.showPreview());
    return 'changed';
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { state: () => state, subscribe, start, leave, comeBack, unlock, setEnabled };
}

export type LockGuard = ReturnType<typeof createLockGuard>;
