import { signOut } from 'firebase/auth';
import type { Services } from '../services';
import { ERASED, purgeErasedMedia, transferMedia } from '../storage/media';
import { deleteOwnerRecords, evictSyncedRecords } from '../storage/ownerData';
import { readOwner, writeOwner } from './savedOwner';

/**
 * Closes the session of `owner` and, with `erase`, deletes all of their local data. `onClosed` runs
 * once the closure is stored, and only if `owner` was still the active one.
 */
export async function endSession(
  { database, files, firebase, media, notifier }: Services,
  owner: string,
  { erase, onClosed }: { erase: boolean; onClosed: () => void },
): Promise<void> {
  const wasActive = await database.transaction(async (sql) => {
    if (erase) {
      await deleteOwnerRecords(sql, owner);
      await transferMedia(sql, owner, ERASED);
    } else {
      await evictSyncedRecords(sql, owner);
    }
    const isActive = (await readOwner(sql)) === owner;
    if (isActive) await writeOwner(sql, null);
    return isActive;
  });
  if (!wasActive) return;
  onClosed();

  const cleanupSteps = [
    () => firebase.auth.currentUser?.uid === owner && signOut(firebase.auth),
    () => notifier.schedule([]),
    () => notifier.dismissAll(),
    () => files.clearCache(),
    () => media && purgeErasedMedia(database, media),
  ];
  // The steps are independent, and the session is already closed if one of them fails.
  await Promise.allSettled(cleanupSteps.map(async (runStep) => runStep()));
}
