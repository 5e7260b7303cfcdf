import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

export interface DeviceLock {
  /** False when the phone has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  isEnabled(): Promise<boolean>;
  setEnabled(enabled: boolean): Promise<void>;
  /** Asks for biometrics, and offers the phone's passcode when they fail. */
  unlock(prompt: string): Promise<boolean>;
  /** Hides the app's picture in the app switcher. */
  hidePreview(): Promise<void>;
  showPreview(): Promise<void>;
}

const SETTING = 'app-lock';

/** Android hides the preview only together with screenshots. */
async function preventScreenCapture(): Promise<void> {
  // A recreated activity loses the flag, and the library ignores a repeated call unless it is reset.
  await ScreenCapture.allowScreenCaptureAsync();
  await ScreenCapture.preventScreenCaptureAsync();
}

export const phoneLock: DeviceLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  isEnabled: async () => (await getItemAsync(SETTING)) === 'true',
  setEnabled: (enabled) => setItemAsync(SETTING, String(enabled)),
  unlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  hidePreview: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : preventScreenCapture(),
  showPreview: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.disableAppSwitcherProtectionAsync()
      : ScreenCapture.allowScreenCaptureAsync(),
};
