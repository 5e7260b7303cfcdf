import * as Notifications from 'expo-notifications';
import { beforeEach, expect, it, vi } from 'vitest';
import { phoneNotifier } from './notifier';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  cancelAllScheduledNotificationsAsync: async () => (scheduledTitles = []),
  scheduleNotificationAsync: async ({ content }) => scheduledTitles.push(content.title),
}));

let scheduledTitles;
beforeEach(() => {
  scheduledTitles = [];
});

const createNotification = (title, delayMs = 3_600_000) => ({
  title,
  body: '',
  link: 'calendar',
  at: Date.now() + delayMs,
});

it.each([
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
])('reports the permission as %s for %j', async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await phoneNotifier().permission()).toBe(expected);
});

it('keeps only the later of two overlapping schedules', async () => {
  const notifier = phoneNotifier();
  await Promise.all([
    notifier.schedule([createNotification('first')]),
    notifier.schedule([createNotification('second')]),
  ]);
  expect(scheduledTitles).toEqual(['second']);
});

it('skips a notification whose time has passed', async () => {
  await phoneNotifier().schedule([createNotification('past', -1), createNotification('future')]);
  expect(scheduledTitles).toEqual(['future']);
});
