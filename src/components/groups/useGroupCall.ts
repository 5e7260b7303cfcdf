import type { Call } from '@alcorte/domain/calls/call';
import type { Refusal } from '@alcorte/domain/calls/refusal';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { callServer } from '../../api/callServer';
import { useServices } from '../../services/ServicesProvider';
import { useAppStore, type AppState, type AppStore } from '../../store';

const SYNC_TIMEOUT_MS = 10_000;

/** Resolves when `predicate` holds for the store's records, or after SYNC_TIMEOUT_MS. */
function waitForRecords(store: AppStore, predicate: (records: AppState['records']) => boolean) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(stopWaiting, SYNC_TIMEOUT_MS);
    const unsubscribe = store.subscribe(checkRecords);
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    function checkRecords() {
      if (predicate(store.getState().records)) stopWaiting();
    }
    checkRecords();
  });
}

/**
 * Calls a function whose effect reaches the phone through sync. The call stays pending until
 * `isSynced` holds, so the screen never shows the old state after a success.
 */
export function useGroupCall<Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output>,
  isSynced: (records: AppState['records'], output: z.output<Output>) => boolean = () => true,
) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const store = useAppStore();
  const { mutateAsync, isPending, error } = useMutation<z.output<Output>, Refusal, z.input<Input>>({
    async mutationFn(input) {
      const output = await callServer(firebase, call, input);
      await waitForRecords(store, (records) => isSynced(records, output));
      return output;
    },
    networkMode: 'always',
  });

  return {
    /** Resolves to null on a refusal, which `errorMessage` then describes. */
    sendRequest: (input: z.input<Input>) => mutateAsync(input).catch(() => null),
    isPending,
    errorMessage: error ? t(`refusals.${error.reason}`) : undefined,
  };
}
