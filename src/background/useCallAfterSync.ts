import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../store';

const DEBOUNCE_MS = 500;

/**
 * Runs `sendRequest` once for each value of `key`, after sync has been idle for DEBOUNCE_MS. A null
 * `key` sends nothing. A request that keeps failing is sent again after the next sync.
 */
export function useCallAfterSync(key: string | null, sendRequest: () => Promise<unknown>): void {
  const sentKey = useRef<string | null>(null);
  const isReady = useAppSelector(
    ({ sync }) => key !== null && sync.state === 'idle' && sync.pendingCount === 0,
  );
  const { mutate } = useMutation({
    mutationFn: sendRequest,
    onError: () => {
      sentKey.current = null;
    },
    retry: 3,
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    if (key === null) sentKey.current = null;
    if (!isReady || key === sentKey.current) return;
    const timer = setTimeout(() => {
      sentKey.current = key;
      mutate();
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isReady, key, mutate]);
}
