import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useIsHidden } from '../components/Hideable';

/** iOS has no live regions. On Android, `aria-live` on a View does the same. */
export function announceOnIos(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
}

/** Makes VoiceOver read `message` when it appears or changes, unless the caller is hidden. */
export function useAnnouncement(message: string | undefined): void {
  const isHidden = useIsHidden();
  useEffect(() => {
    if (message && !isHidden) announceOnIos(message);
  }, [message, isHidden]);
}
