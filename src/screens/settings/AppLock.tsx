import { t } from 'i18next';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Ground } from '../../components/Ground';
import { useProvided } from '../../hooks/useProvided';
import { useServices } from '../../services/ServicesProvider';
import { createLockGuard, type LockGuard } from './lockGuard';
import { LockScreen } from './LockScreen';

const GuardContext = createContext<LockGuard | null>(null);

export function useLockSetting() {
  const { subscribe, state, setEnabled } = useProvided(GuardContext);
  return { enabled: useSyncExternalStore(subscribe, state).enabled === true, setEnabled };
}

/** Covers the app while it is locked. The screens stay mounted, so nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }) {
  const { lock } = useServices();
  const [guard] = useState(() => createLockGuard(lock, () => t('settings:lock.prompt')));
  const { enabled, locked } = useSyncExternalStore(guard.subscribe, guard.state);

  useEffect(() => {
    void guard.start();
    const listener = AppState.addEventListener('change', (status) => {
      if (status === 'background') guard.leave();
      if (status === 'active') void guard.comeBack();
    });
    return () => listener.remove();
  }, [guard]);

  return (
    <GuardContext value={guard}>
      <Ground>
        <View
          collapsable={false}
          aria-hidden={locked}
          style={[styles.app, locked && styles.hidden]}
        >
          {children}
        </View>
        {locked && enabled && <LockScreen onUnlock={guard.unlock} />}
      </Ground>
    </GuardContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
