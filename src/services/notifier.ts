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

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces everything that was scheduled before. */
  schedule(notifications: (LocalNotification & { at: Instant })[]): Promise<void>;
  /** The device's own FCM or APNs token. */
  pushTarget(): Promise<{ platform: 'ios' | 'android'; token: string }>;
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

export function phoneNotifier(): Notifier {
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
    permission: async () => (await Notifications.getPermissionsAsync()).status,
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await ensureChannel();
      return (await asErrand(Notifications.requestPermissionsAsync)).status;
    },
    async show(notification) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        content: contentOf(notification),
        trigger: { channelId },
      });
    },
    async schedule(notifications) {
      await ensureChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        await Notifications.scheduleNotificationAsync({
          content: contentOf(notification),
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: notification.at,
            channelId,
          },
        });
      }
    },
    async pushTarget() {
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
