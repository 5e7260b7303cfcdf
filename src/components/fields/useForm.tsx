import { createFormHook, createFormHookContexts, revalidateLogic } from '@tanstack/react-form';
import type { ComponentType } from 'react';
import type { z } from 'zod';
import { SwitchRow } from '../SwitchRow';
import { AccountField } from './AccountField';
import { CategoryField } from './CategoryField';
import { DateField } from './DateField';
import { ChipsField, SelectField } from './SelectField';
import { MoneyField, TextField } from './TextField';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

function bound<Props extends { value: unknown }>(Control: ComponentType<Props>) {
  return function BoundField(props: Omit<Props, 'value' | 'onChange' | 'error'>) {
    const field = useFieldContext<Props['value']>();
    const [issue] = field.state.meta.errors as z.core.$ZodIssue[];
    const binding = {
      value: field.state.value,
      onChange: field.handleChange,
      error: issue?.message,
    };
    return <Control {...(props as unknown as Props)} {...binding} />;
  };
}

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  formComponents: {},
  fieldComponents: {
    Text: bound(TextField),
    Money: bound(MoneyField),
    Date: bound(DateField),
    Select: bound(SelectField<unknown>),
    Chips: bound(ChipsField<unknown>),
    Account: bound(AccountField),
    Category: bound(CategoryField),
    Switch: bound(SwitchRow),
  },
});

/**
 * A form whose rules are one zod schema, built from `typed`. Errors show on submit and then follow
 * the typing: `<form.AppField name="limit">{(field) => <field.Money label="…" />}</form.AppField>`.
 */
export function useForm<Typed, Saved>(
  schema: z.ZodType<Saved, Typed>,
  defaultValues: NoInfer<Typed>,
  onSubmit: (values: Saved) => unknown,
) {
  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSubmit(schema.parse(value)),
  });
}
