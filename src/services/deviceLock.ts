import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

export interface DeviceLock {
  /** False when the phone has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  isEnabled(): Promise<boolean>;
  setEnabled(enabled: boolean): Promise<void>;
  unlock(prompt: string): Promise<boolean>;
}

const SETTING = 'app-lock';

export const phoneLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  isEnabled: async () => (await getItemAsync(SETTING)) === 'true',
  setEnabled: (enabled) => setItemAsync(SETTING, String(enabled)),
  unlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
