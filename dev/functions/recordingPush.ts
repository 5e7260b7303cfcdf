import { getFirestore } from 'firebase-admin/firestore';
import type { PushSender } from '../../functions/src/push/pushSender';

/** There is no emulator for FCM or APNs, so pushes are kept in the Firestore emulator. */
export const recordingPush: PushSender = {
  async send(target, message) {
    await getFirestore()
      .collection('recordedPushes')
      .add({ ...target, ...message });
    return 'sent';
  },
};
