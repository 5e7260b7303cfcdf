import { includesPro } from '@alcorte/domain/plans';
import { useEffect } from 'react';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useOnline } from '../hooks/useOnline';
import { useTier, useUser } from '../hooks/useUser';
import { useActiveFamily } from '../screens/family/useFamily';
import { useServices } from '../services/ServicesProvider';
import { useBeforeSignOut } from '../session/useBeforeSignOut';
import { setPushRegistration } from './pushRegistration';

const RETRY_DELAY_MS = 60_000;

/**
 * Keeps this device's push token on the server only while its user can receive advice or shared
 * budget alerts. It also runs with no member signed in, which completes an offline sign-out.
 */
export function usePushRegistration(): void {
  const services = useServices();
  const { permission } = useNotificationPermission();
  const { notifyAdvice, notifyBudgets } = useUser();
  const receivesAdvice = includesPro(useTier()) && notifyAdvice;
  const receivesSharedAlerts = useActiveFamily() !== undefined && notifyBudgets;
  const shouldRegister = (receivesAdvice || receivesSharedAlerts) && permission === 'granted';
  const isReady = useOnline() && permission !== undefined;

  useBeforeSignOut(() => setPushRegistration(services, false));

  useEffect(() => {
    if (!isReady) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    function attemptUpdate() {
      setPushRegistration(services, shouldRegister).catch(() => {
        if (!isCancelled) retryTimer = setTimeout(attemptUpdate, RETRY_DELAY_MS);
      });
    }
    attemptUpdate();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [isReady, services, shouldRegister]);
}
