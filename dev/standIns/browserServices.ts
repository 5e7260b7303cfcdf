import type { DeviceServices } from '../../src/services';
import { browserFiles } from './browserFiles';
import { browserLock } from './browserLock';
import { browserNotifier } from './browserNotifier';

export function browserServices(): DeviceServices {
  return {
    files: browserFiles,
    notifier: browserNotifier,
    lock: browserLock,
    openSettings: async () => alert('On a phone, this opens the app’s settings.'),
  };
}
