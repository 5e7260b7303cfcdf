import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useToast } from '../components/overlays/ToastProvider';
import { useOnline } from '../hooks/useOnline';
import { useServices } from '../services/ServicesProvider';
import { useSession } from '../session/useSession';
import { createFirestoreRemote } from '../storage/sync/firestoreRemote';
import { SyncEngine, type SyncState } from '../storage/sync/syncEngine';
import { useAppDispatch, useAppSelector } from '../store';
import { syncStateChanged } from '../store/slices/syncSlice';
import { useLocalStore } from '../store/StoreProvider';

/** Runs a member's sync engine while the device is online. */
export function useSync(): void {
  const { firebase } = useServices();
  const { uid, eraseLocalData } = useSession();
  const local = useLocalStore();
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  useRefusalToast();

  const handleStateChange = useEffectEvent((state: SyncState) => {
    dispatch(syncStateChanged(state));
    if (state === 'account-deleted') void eraseLocalData();
  });

  useEffect(() => {
    if (!uid || !isOnline) return;
    const remote = createFirestoreRemote(firebase, uid);
    const appVersion = Constants.expoConfig?.version ?? '';
    const engine = new SyncEngine(local, remote, appVersion, (state) => handleStateChange(state));
    engine.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') engine.requestRun();
    });
    return () => {
      subscription.remove();
      engine.stop();
    };
  }, [firebase, isOnline, local, uid]);
}

function useRefusalToast(): void {
  const { t } = useTranslation('sync');
  const toast = useToast();
  const refusedCount = useAppSelector((state) => state.sync.refusedCount);
  const previousCount = useRef(refusedCount);
  useEffect(() => {
    if (refusedCount > previousCount.current) toast(t('refused', { count: refusedCount }));
    previousCount.current = refusedCount;
  }, [refusedCount, t, toast]);
}
