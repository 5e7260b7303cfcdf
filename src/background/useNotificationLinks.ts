import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesProvider';
import { useSession } from '../session/useSession';

/** A tapped notification opens its screen. */
export function useNotificationLinks(): void {
  const { notifier } = useServices();
  const { status } = useSession();
  const linkTo = useLinkTo();
  useEffect(() => {
    if (status === 'new') return;
    return notifier.onOpen((link) => {
      try {
        linkTo(`/${link}`);
      } catch {
        // A newer server can send a `link` that this build has no route for.
        linkTo('/');
      }
    });
  }, [notifier, linkTo, status]);
}
