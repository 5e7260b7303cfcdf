import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../Button';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  form: AnyFormApi;
  submitLabel?: string;
  /** Shown in red beside Save. */
  destructive?: Action;
}

/** A sheet with a Save button, which asks before typed text is lost. */
export function FormSheet({ form, submitLabel, destructive, ...sheet }: FormSheetProps) {
  const { t } = useTranslation();
  const submitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <Sheet
      {...sheet}
      hasEdits={() => !form.state.isDefaultValue}
      footer={
        <>
          {destructive && <Button kind="danger" {...destructive} />}
          <Button
            fill
            label={submitLabel ?? t('save')}
            busy={submitting}
            onPress={() => form.handleSubmit()}
          />
        </>
      }
    />
  );
}
