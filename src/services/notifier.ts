import type { PushTarget } from '@alcorte/domain/calls/advice';
import type { Instant } from '@alcorte/domain/day';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { asErrand } from './errands';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The path that a tap opens, such as `budgets`. */
  link: string;
}

export type ScheduledNotification = LocalNotification & { at: Instant };

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces everything that was scheduled before. */
  schedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes the delivered notifications from the notification centre. */
  dismissAll(): Promise<void>;
  /** The device's own FCM or APNs token. */
  pushTarget(): Promise<PushTarget>;
  /** Reports tapped notifications, the one that launched the app included. */
  onOpen(listener: (link: string) => void): () => void;
}

/** Android's channels. The server sends remote notifications to `default`. */
type ChannelId = 'budgets' | 'reminders' | 'default';

/** Creates the channel, or renames it in the current language. */
async function ensureChannel(channelId: ChannelId): Promise<void> {
  if (Platform.OS !== 'android') return;
  // Only HIGH importance shows a banner.
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  const channels = {
    budgets: { name: t('settings:notifications.notifyBudgets.label'), importance: HIGH },
    reminders: { name: t('settings:notifications.notifyReminders.label'), importance: HIGH },
    default: { name: t('settings:notifications.remoteChannel'), importance: DEFAULT },
  };
  await Notifications.setNotificationChannelAsync(channelId, channels[channelId]);
}

function buildContent({ title, body, link }: LocalNotification) {
  return { title, body, sound: true, data: { link } };
}

/** Android 13 and later report `status: 'denied'` before the first prompt, so `status` is not used. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await ensureChannel('reminders');
  for (const notification of notifications) {
    // iOS rejects a date trigger that has passed.
    if (notification.at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: buildContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.at,
        channelId: 'reminders',
      },
    });
  }
}

export function phoneNotifier(): Notifier {
  let scheduleQueue = Promise.resolve();
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await ensureChannel('default');
      return toPermission(await asErrand(Notifications.requestPermissionsAsync));
    },
    async show(notification) {
      await ensureChannel('budgets');
      await Notifications.scheduleNotificationAsync({
        content: buildContent(notification),
        trigger: { channelId: 'budgets' },
      });
    },
    schedule(notifications) {
      // Calls are serialized, since two that interleave would leave duplicate notifications.
      const runReplacement = () => replaceScheduled(notifications);
      scheduleQueue = scheduleQueue.then(runReplacement, runReplacement);
      return scheduleQueue;
    },
    dismissAll: Notifications.dismissAllNotificationsAsync,

    async pushTarget() {
      // Remote notifications name this channel, so it must exist before the first one arrives.
      await ensureChannel('default');
      const token = await Notifications.getDevicePushTokenAsync();
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(token.data) };
    },
    onOpen(listener) {
      function report(response: Notifications.NotificationResponse | null) {
        const link = response?.notification.request.content.data?.link;
        if (typeof link !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(link);
      }
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
