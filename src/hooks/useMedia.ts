import { useMemo } from 'react';
import type { MediaStore } from '../services/mediaStore';
import { useServices } from '../services/ServicesProvider';
import { ownedMedia } from '../storage/media';
import { useLocalStore } from '../store/StoreProvider';

/** The current user's files, or null in a build with no MediaStore. */
export function useMedia(): MediaStore | null {
  const { database, media } = useServices();
  const { owner } = useLocalStore();
  return useMemo(() => media && ownedMedia(database, media, owner), [database, media, owner]);
}
