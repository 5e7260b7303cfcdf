import { extractCode } from '@alcorte/domain/groups/inviteCode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm } from '../fields/useForm';
import { Notice } from '../Notice';
import { FormSheet } from '../overlays/FormSheet';

interface JoinSheetProps {
  title: string;
  codeLength: number;
  /** What the group will see of the user. It is shown before they join. */
  disclosure: ReactNode;
  errorMessage: string | undefined;
  onJoin: (code: string) => Promise<void>;
  onClose: () => void;
}

export function JoinSheet({
  title,
  codeLength,
  disclosure,
  errorMessage,
  onJoin,
  onClose,
}: JoinSheetProps) {
  const { t } = useTranslation('groups');
  const schema = z.object({
    code: z
      .string()
      .transform((text) => extractCode(text, codeLength))
      .pipe(z.string(t('code.wrongLength', { length: codeLength }))),
  });
  const form = useForm(schema, { code: '' }, ({ code }) => onJoin(code));

  return (
    <FormSheet form={form} title={title} submitLabel={t('acceptAndJoin')} onClose={onClose}>
      <Notice tone="info" icon="eye-outline">
        {disclosure}
      </Notice>
      <form.AppField name="code">
        {(field) => (
          <field.Text
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            label={t('code.title')}
          />
        )}
      </form.AppField>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </FormSheet>
  );
}
