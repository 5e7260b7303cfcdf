import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Ground } from './Ground';
import { ErrorState, LoadingState } from './States';

interface OpeningProps<Value> {
  name: string;
  open: () => Promise<Value>;
  children: (value: Value) => ReactNode;
}

/** Holds the app back until one thing that it needs has opened, and offers a retry if it can't. */
export function Opening<Value extends object>({ name, open, children }: OpeningProps<Value>) {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    queryKey: ['opening', name],
    queryFn: open,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    structuralSharing: false,
  });
  if (data) return children(data);
  return (
    <Ground>
      {error ? (
        <ErrorState title={t('couldNotStart')} message={error.message} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Ground>
  );
}
