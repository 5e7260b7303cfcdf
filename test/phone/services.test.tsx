import { device, resetDevice, tapNotification } from './nativeModules';

import { File, Paths } from 'expo-file-system';
import { SecurityLevel } from 'expo-local-authentication';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { phoneMedia } from '../../dev/standIns/localMedia';
import '../../src/i18n';
import { phoneServices } from '../../src/services';

const { files, lock, notifier } = phoneServices();

beforeEach(() => void resetDevice());

describe('notifier', () => {
  const createNotification = (title, delayMs = 3_600_000) => ({
    title,
    body: '',
    link: 'calendar',
    at: Date.now() + delayMs,
  });
  const getScheduledTitles = () => device.scheduled.map(({ content }) => content.title);

  test.each([
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ])('reports the permission as %s for %j', async (expected, response) => {
    device.permission = response;
    expect(await notifier.permission()).toBe(expected);
  });

  test('schedules a reminder with its time, sound and link', async () => {
    const reminder = createNotification('due');
    await notifier.schedule([reminder]);
    expect(device.scheduled).toMatchObject([
      {
        content: { sound: true, data: { link: 'calendar' } },
        trigger: { type: 'date', timestamp: reminder.at },
      },
    ]);
  });

  test('keeps only the later of two overlapping schedules', async () => {
    await Promise.all([
      notifier.schedule([createNotification('first')]),
      notifier.schedule([createNotification('second')]),
    ]);
    expect(getScheduledTitles()).toEqual(['second']);
  });

  test('skips a reminder whose time has passed', async () => {
    await notifier.schedule([createNotification('past', -1), createNotification('future')]);
    expect(getScheduledTitles()).toEqual(['future']);
  });

  test('labels the push token with the platform', async () => {
    expect(await notifier.pushTarget()).toEqual({ platform: Platform.OS, token: 'device-token' });
  });

  test('reports the launch notification to the first listener only', () => {
    const listener = jest.fn();
    tapNotification('budgets');
    const unsubscribers = [notifier.onOpen(listener), notifier.onOpen(listener)];
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    expect(listener.mock.calls).toEqual([['budgets']]);
  });

  if (Platform.OS === 'android') {
    test('shows an alert on a channel that allows banners', async () => {
      await notifier.show(createNotification('80%'));
      expect(device.channels[device.scheduled[0].trigger.channelId]).toEqual({
        name: 'Alertas de presupuesto',
        importance: AndroidImportance.HIGH,
      });
    });
  }
});

describe('lock', () => {
  test.each([
    ['NONE', false],
    ['SECRET', true],
  ])('with security level %s, isAvailable is %s', async (level, expected) => {
    device.securityLevel = SecurityLevel[level];
    expect(await lock.isAvailable()).toBe(expected);
  });

  test.each([true, false])('stores the setting %s', async (isEnabled) => {
    await lock.setEnabled(isEnabled);
    expect(await lock.isEnabled()).toBe(isEnabled);
  });

  test('does not unlock when the prompt is cancelled', async () => {
    device.authenticationResult = { success: false, error: 'user_cancel' };
    expect(await lock.unlock('Desbloquear')).toBe(false);
  });

  test('hides the preview again after the window is recreated', async () => {
    await lock.hidePreview();
    device.isPreviewHidden = false;
    await lock.hidePreview();
    expect(device.isPreviewHidden).toBe(true);
  });
});

describe('files', () => {
  const EXPORT = { name: 'deducibles 2026.csv', mimeType: 'text/csv', text: 'Súper,−1' };

  function createPickedFile() {
    const file = new File(Paths.cache, 'DocumentPicker', 'statement.pdf');
    file.create({ intermediates: true, overwrite: true });
    file.write(Uint8Array.of(1, 2, 3));
    return file;
  }

  test('reads the bytes of a picked file', async () => {
    expect([...(await files.read(createPickedFile().uri))]).toEqual([1, 2, 3]);
  });

  test('discards a picked file, and allows a repeated call', () => {
    const file = createPickedFile();
    files.discard(file.uri);
    files.discard(file.uri);
    expect(file.exists).toBe(false);
  });

  test('shares the URI of a file that holds the text', async () => {
    await files.share(EXPORT);
    expect(await new File(device.sharedFiles[0].uri).text()).toBe(EXPORT.text);
  });

  test('clearCache deletes shared and picked files', async () => {
    await files.share(EXPORT);
    const cachedFiles = [new File(device.sharedFiles[0].uri), createPickedFile()];
    files.clearCache();
    expect(cachedFiles.map((file) => file.exists)).toEqual([false, false]);
  });
});

describe('the development MediaStore', () => {
  test('returns the stored bytes', async () => {
    const path = await phoneMedia.put('receipt', Uint8Array.of(7));
    expect([...(await phoneMedia.get(path))]).toEqual([7]);
  });

  test('returns null for a removed file', async () => {
    const path = await phoneMedia.put('statement', Uint8Array.of(7));
    await phoneMedia.remove(path);
    expect(await phoneMedia.get(path)).toBeNull();
  });
});
