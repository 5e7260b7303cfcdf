import { t } from 'i18next';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { Ground } from '../../components/Ground';
import { Hideable } from '../../components/Hideable';
import { useProvided } from '../../hooks/useProvided';
import { isOnErrand } from '../../services/errands';
import { useServices } from '../../services/ServicesProvider';
import { createLockController, type LockController } from './lockController';
import { LockScreen } from './LockScreen';

const LockContext = createContext<LockController | null>(null);

export function useLockSetting() {
  const { subscribe, getState, setEnabled } = useProvided(LockContext);
  return { enabled: useSyncExternalStore(subscribe, getState).enabled === true, setEnabled };
}

/** Hides `children` while the app is locked. */
export function AppLock({ children }: { children: ReactNode }) {
  const { lock } = useServices();
  const [controller] = useState(() => createLockController(lock, () => t('settings:lock.prompt')));
  const { enabled, locked } = useSyncExternalStore(controller.subscribe, controller.getState);

  useEffect(() => {
    void controller.handleLaunch();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void controller.handleForeground();
      if (appState === 'background') {
        // iOS shows system UI in the foreground, so there `background` always means the user left.
        controller.handleBackground({
          causedBySystemUi: Platform.OS === 'android' && isOnErrand(),
        });
      }
    });
    return () => subscription.remove();
  }, [controller]);

  return (
    <LockContext value={controller}>
      <Ground>
        <Hideable isHidden={locked}>{children}</Hideable>
        {locked && enabled && <LockScreen onUnlock={controller.requestUnlock} />}
      </Ground>
    </LockContext>
  );
}
