import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import type { Firebase } from '../api/firebase';
import type { Database } from '../storage/database';
import type { BillingService } from './billingService';
import { phoneLock, type DeviceLock } from './deviceLock';
import { phoneFiles, type Files } from './files';
import type { Identity } from './identity';
import type { MediaStore } from './mediaStore';
import { phoneNotifier, type Notifier } from './notifier';

/** What only a phone has. */
export interface DeviceServices {
  files: Files;
  notifier: Notifier;
  lock: DeviceLock;
  openSettings: () => Promise<void>;
}

export interface Services extends DeviceServices {
  firebase: Firebase;
  database: Database;
  identity: Identity;
  /** Null in a build that can't sell plans. */
  billing: BillingService | null;
  /** Null in a build that keeps no files. */
  media: MediaStore | null;
}

export function phoneServices(): DeviceServices {
  // NetInfo would otherwise probe a Google address, even for a guest.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    files: phoneFiles,
    notifier: phoneNotifier(),
    lock: phoneLock,
    openSettings: () => Linking.openSettings(),
  };
}
