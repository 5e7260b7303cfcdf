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
    if (status !== 'new') return notifier.onOpen((link) => linkTo(`/${link}`));
  }, [notifier, linkTo, status]);
}
