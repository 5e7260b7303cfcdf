import type { PushTarget } from '@alcorte/domain/calls/advice';
import type { Instant } from '@alcorte/domain/day';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { APP_NAME } from '../constants/brand';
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
  /** The device's own FCM or APNs token. */
  pushTarget(): Promise<PushTarget>;
  /** Reports tapped notifications, the one that launched the app included. */
  onOpen(listener: (link: string) => void): () => void;
}

const channelId = 'default';

const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: APP_NAME,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

const contentOf = ({ title, body, link }: LocalNotification) => ({ title, body, data: { link } });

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
  if (notifications.length > 0) await ensureChannel();
  for (const notification of notifications) {
    // iOS rejects a date trigger that has passed.
    if (notification.at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: contentOf(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.at,
        channelId,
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
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  return {
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await ensureChannel();
      return toPermission(await asErrand(Notifications.requestPermissionsAsync));
    },
    async show(notification) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        content: contentOf(notification),
        trigger: { channelId },
      });
    },
    schedule(notifications) {
      // Calls are serialized, since two that interleave would leave duplicate notifications.
      const replace = () => replaceScheduled(notifications);
      scheduleQueue = scheduleQueue.then(replace, replace);
      return scheduleQueue;
    },
    async pushTarget() {
      // Remote notifications name this channel, so it must exist before the first one arrives.
      await ensureChannel();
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
