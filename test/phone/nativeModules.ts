// Fakes for the native half of Expo's modules, so that their JavaScript half runs unchanged.
// Import this file before any module that uses them.

import { DeviceEventEmitter } from 'react-native';

// jest-expo imitates Expo Go, where remote notifications throw.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const createDeviceState = () => ({
  permission: { status: 'granted', granted: true, canAskAgain: true },
  channels: {},
  scheduled: [],
  lastResponse: null,
  secureValues: {},
  securityLevel: 3,
  authenticationResult: { success: true },
  isPreviewHidden: false,
  sharedFiles: [],
});

export const device = createDeviceState();
export const resetDevice = () => Object.assign(device, createDeviceState());

/** Before the app has subscribed, this is the tap that launches it. */
export function tapNotification(link) {
  device.lastResponse = { notification: { request: { content: { data: { link } } } } };
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', device.lastResponse);
}

const hidePreview = async () => (device.isPreviewHidden = true);
const showPreview = async () => (device.isPreviewHidden = false);

Object.assign(globalThis.expo.modules, {
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: async () => device.securityLevel,
    authenticateAsync: async () => device.authenticationResult,
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => (device.channels[id] = channel),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => device.permission,
    requestPermissionsAsync: async () => device.permission,
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (_id, content, trigger) =>
      device.scheduled.push({ content, trigger }),
    cancelAllScheduledNotificationsAsync: async () => (device.scheduled = []),
  },
  ExpoNotificationsEmitter: {
    removeListeners() {},
    getLastNotificationResponse: () => device.lastResponse,
    clearLastNotificationResponse: () => (device.lastResponse = null),
  },
  ExpoNotificationsHandlerModule: { removeListeners() {} },
  ExpoPushTokenManager: {
    removeListeners() {},
    getDevicePushTokenAsync: async () => 'device-token',
  },
  ExpoScreenCapture:
    process.env.EXPO_OS === 'ios'
      ? { enableAppSwitcherProtection: hidePreview, disableAppSwitcherProtection: showPreview }
      : { preventScreenCapture: hidePreview, allowScreenCapture: showPreview },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.secureValues[key] ?? null,
    setValueWithKeyAsync: async (value, key) => (device.secureValues[key] = value),
  },
  ExpoSharing: {
    shareAsync: async (uri, options) => device.sharedFiles.push({ uri, ...options }),
  },
});
