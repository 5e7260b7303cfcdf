import type { DeviceLock } from '../../src/services/deviceLock';

/** The browser's OK and Cancel stand in for a fingerprint. */
export const browserLock: DeviceLock = {
  isAvailable: async () => true,
  isEnabled: async () => localStorage.getItem('app-lock') === 'true',
  setEnabled: async (enabled) => localStorage.setItem('app-lock', String(enabled)),
  unlock: async (prompt) => confirm(prompt),
  hidePreview: async () => localStorage.setItem('app-preview', 'hidden'),
  showPreview: async () => localStorage.removeItem('app-preview'),
};
