import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/services/notifier';

function read<Value>(key: string, initial: Value): Value {
  return (
    (JSON.parse(localStorage.getItem(`notifications/${key}`) ?? 'null') as Value | null) ?? initial
  );
}

function write<Value>(key: string, value: Value): Value {
  localStorage.setItem(`notifications/${key}`, JSON.stringify(value));
  return value;
}

/**
 * Keeps the permission and what was shown or scheduled in localStorage, under `notifications/`.
 * A `notification-tap` event on the window, with a link as its detail, stands in for a tap.
 */
export const browserNotifier: Notifier = {
  permission: async () => read<NotificationPermission>('permission', 'undetermined'),
  requestPermission: async () =>
    write('permission', read<NotificationPermission>('permission', 'granted')),
  show: async (notification) =>
    void write('shown', [...read<LocalNotification[]>('shown', []), notification]),
  schedule: async (notifications) => void write('scheduled', notifications),
  dismissAll: async () => void write('shown', []),
  pushTarget: async () => ({
    platform: 'android',
    token: write('token', read('token', crypto.randomUUID())),
  }),
  onOpen(listener) {
    const report = (event: Event) => listener((event as CustomEvent<string>).detail);
    addEventListener('notification-tap', report);
    return () => removeEventListener('notification-tap', report);
  },
};
