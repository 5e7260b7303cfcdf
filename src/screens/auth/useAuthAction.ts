import { Refusal } from '@alcorte/domain/calls/refusal';
import { useMutation } from '@tanstack/react-query';
import { useOnline } from '../../hooks/useOnline';
import { describeAuthError } from '../../session/authErrors';

/** A mutation on the login. Offline it is refused at once. `message` describes its error. */
export function useAuthAction<Input = void>(action: (input: Input) => Promise<void>) {
  const isOnline = useOnline();
  const mutation = useMutation({
    async mutationFn(input: Input) {
      if (!isOnline) throw new Refusal('offline');
      await action(input);
    },
    networkMode: 'always',
    // The input can hold a password, so it is not cached.
    gcTime: 0,
  });
  return { ...mutation, message: mutation.error ? describeAuthError(mutation.error) : undefined };
}
