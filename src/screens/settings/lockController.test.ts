import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLockController, SYSTEM_UI_TIMEOUT_MS } from './lockController';

async function launchApp(deviceOverrides = {}) {
  const device = {
    isAvailable: async () => true,
    isEnabled: async () => true,
    setEnabled: vi.fn(),
    unlock: vi.fn(async () => true),
    hidePreview: vi.fn(),
    showPreview: vi.fn(),
    ...deviceOverrides,
  };
  const controller = createLockController(device, () => 'prompt');
  await controller.handleLaunch();
  return { controller, device };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('stays locked at launch when authentication fails', async () => {
  const { controller } = await launchApp({ unlock: async () => false });
  expect(controller.getState().locked).toBe(true);
});

test('unlocks at launch when authentication succeeds', async () => {
  const { controller } = await launchApp();
  expect(controller.getState().locked).toBe(false);
});

test('hides the app switcher preview at launch', async () => {
  const { device } = await launchApp();
  expect(device.hidePreview).toHaveBeenCalled();
});

test('locks when the setting cannot be read', async () => {
  const { controller } = await launchApp({
    isEnabled: () => Promise.reject(new Error('keychain unavailable')),
    unlock: async () => false,
  });
  expect(controller.getState().locked).toBe(true);
});

test('unlocks when the device no longer has a passcode', async () => {
  const { controller } = await launchApp({
    isAvailable: async () => false,
    unlock: async () => false,
  });
  expect(controller.getState().locked).toBe(false);
});

test('never prompts when disabled', async () => {
  const { controller, device } = await launchApp({ isEnabled: async () => false });
  controller.handleBackground({ causedBySystemUi: false });
  await controller.handleForeground();
  expect(device.unlock).not.toHaveBeenCalled();
  expect(controller.getState().locked).toBe(false);
});

test('locks on entering the background', async () => {
  const { controller } = await launchApp();
  controller.handleBackground({ causedBySystemUi: false });
  expect(controller.getState().locked).toBe(true);
});

test.each([
  { elapsedMs: SYSTEM_UI_TIMEOUT_MS, expectedLocked: false },
  { elapsedMs: SYSTEM_UI_TIMEOUT_MS + 1, expectedLocked: true },
])(
  'after $elapsedMs ms in a picker, locked is $expectedLocked',
  async ({ elapsedMs, expectedLocked }) => {
    const { controller, device } = await launchApp();
    device.unlock.mockResolvedValue(false);
    controller.handleBackground({ causedBySystemUi: true });
    vi.advanceTimersByTime(elapsedMs);
    await controller.handleForeground();
    expect(controller.getState().locked).toBe(expectedLocked);
  },
);

test('disabling requires authentication', async () => {
  const { controller, device } = await launchApp();
  device.unlock.mockResolvedValue(false);
  expect(await controller.setEnabled(false)).toBe('unauthenticated');
  expect(device.setEnabled).not.toHaveBeenCalled();
});

test('enabling requires an enrolled passcode or biometric', async () => {
  const { controller } = await launchApp({
    isEnabled: async () => false,
    isAvailable: async () => false,
  });
  expect(await controller.setEnabled(true)).toBe('unavailable');
});
