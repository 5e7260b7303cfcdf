import { useAppStore, type AppState } from '../store';
import { selectLedgerComplete } from '../store/selectors';

/** Returns a function that resolves to the state once it holds every transaction. */
export function useLoadedState(): () => Promise<AppState> {
  const store = useAppStore();
  return () =>
    new Promise((resolve) => {
      const unsubscribe = store.subscribe(resolveIfComplete);
      function resolveIfComplete() {
        if (!selectLedgerComplete(store.getState())) return;
        unsubscribe();
        resolve(store.getState());
      }
      resolveIfComplete();
    });
}
