import { useStore } from '@tanstack/react-form';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { useForm } from '../../components/fields/useForm';
import { useDelayedValue } from '../../hooks/useDelayedValue';

/**
 * A form whose `input` follows the typing, and is undefined while a field is invalid. Until it is
 * valid, `submitButton` reveals the errors.
 */
export function useCalculatorForm<Typed, Input>(
  schema: z.ZodType<Input, Typed>,
  defaultValues: NoInfer<Typed>,
) {
  const { t } = useTranslation('tools');
  const form = useForm(schema, defaultValues, () => Keyboard.dismiss());
  const values = useDelayedValue(useStore(form.store, (state) => state.values));
  const input = useMemo(() => schema.safeParse(values).data, [schema, values]);
  const submitButton = input === undefined && (
    <Button label={t('calculate')} onPress={() => form.handleSubmit()} />
  );
  return { form, input, submitButton };
}
