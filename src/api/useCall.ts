import type { Call } from '@alcorte/domain/calls/call';
import type { Refusal } from '@alcorte/domain/calls/refusal';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useServices } from '../services/ServicesProvider';
import { callServer } from './callServer';

/** A mutation that calls one Cloud Function. `message` words its refusal. */
export function useCall<Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output>,
) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const mutation = useMutation<z.output<Output>, Refusal, z.input<Input>>({
    mutationFn: (input) => callServer(firebase, call, input),
    networkMode: 'always',
    // An input can hold a file or its password, so it is not kept.
    gcTime: 0,
  });
  return {
    ...mutation,
    message: mutation.error ? t(`refusals.${mutation.error.reason}`) : undefined,
  };
}
