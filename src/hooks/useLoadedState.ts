import { useAppStore, type AppState } from '../store';

/** Gives the state once the older months are in it, for an edit that must reach every row. */
export function useLoadedState(): () => Promise<AppState> {
  const store = useAppStore();
  return () =>
    new Promise((resolve) => {
      const unsubscribe = store.subscribe(check);
      function check() {
        if (!store.getState().ledger.complete) return;
        unsubscribe();
        resolve(store.getState());
      }
      check();
    });
}
