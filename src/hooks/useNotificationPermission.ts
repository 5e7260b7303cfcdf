import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesProvider';

const queryKey = ['notification-permission'];

/**
 * `permission` is undefined until the phone answers, and is read again on each return from its
 * settings. `ask` prompts only a user who has not decided yet, and answers whether it is granted.
 */
export function useNotificationPermission() {
  const { notifier, openSettings } = useServices();
  const client = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey,
    queryFn: () => notifier.permission(),
    networkMode: 'always',
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  const ask = useCallback(async () => {
    const current = await notifier.permission();
    const answer = current === 'undetermined' ? await notifier.requestPermission() : current;
    client.setQueryData(queryKey, answer);
    return answer === 'granted';
  }, [notifier, client]);

  return { permission, ask, openSettings };
}
