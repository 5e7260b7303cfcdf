import type { DeviceLock } from '../../src/services/deviceLock';

/** The browser's OK and Cancel stand in for a fingerprint. */
export const browserLock: DeviceLock = {
  isAvailable: async () => true,
  isEnabled: async () => localStorage.getItem('app-lock') === 'true',
  setEnabled: async (enabled) => localStorage.setItem('app-lock', String(enabled)),
  unlock: async (prompt) => confirm(prompt),
};
