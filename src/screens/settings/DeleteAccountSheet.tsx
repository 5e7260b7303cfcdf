import { deleteAccount, DELETION_WORD } from '@alcorte/domain/calls/membership';
import { useMutation } from '@tanstack/react-query';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { callServer } from '../../api/callServer';
import { Button } from '../../components/Button';
import { useForm } from '../../components/fields/useForm';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../services/ServicesProvider';
import { useSession } from '../../session/useSession';

const confirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .pipe(
      z.literal(DELETION_WORD, {
        error: () => translate('settings:deletion.mismatch', { word: DELETION_WORD }),
      }),
    ),
});

interface DeleteAccountSheetProps {
  onExport: () => void;
  onClose: () => void;
}

export function DeleteAccountSheet({ onExport, onClose }: DeleteAccountSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { firebase, identity } = useServices();
  const { eraseLocalData } = useSession();
  const { plan, familyId, authProvider } = useUser();
  const isOnline = useOnline();

  const { mutate, isPending, isError } = useMutation({
    async mutationFn(input: z.output<typeof confirmationSchema>) {
      if (authProvider === 'apple') {
        // Cancelling Apple's prompt keeps the account. A failed revocation does not block deletion.
        const isAuthorized = await identity.apple?.revokeAccess?.().catch(() => true);
        if (isAuthorized === false) return;
      }
      await callServer(firebase, deleteAccount, input);
      await eraseLocalData();
    },
    networkMode: 'always',
  });
  const form = useForm(confirmationSchema, { confirmation: '' }, (input) => mutate(input));

  return (
    <Sheet
      title={t('deletion.title')}
      onClose={() => {
        // Stay open during the call, so that a failure is shown.
        if (!isPending) onClose();
      }}
      footer={
        <Button
          fill
          kind="danger"
          label={t('deletion.confirm')}
          busy={isPending}
          disabled={!isOnline}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <Text color="muted">{t('deletion.message')}</Text>
      {familyId !== null && <Notice icon="account-group-outline">{t('deletion.family')}</Notice>}
      {plan !== 'free' && <Notice icon="credit-card-outline">{t('deletion.billing')}</Notice>}
      <Button
        kind="secondary"
        icon="tray-arrow-up"
        label={t('deletion.exportFirst')}
        disabled={isPending}
        onPress={onExport}
      />
      {!isOnline && <Notice icon="wifi-off">{t('common:refusals.offline')}</Notice>}
      {isError && <Notice tone="danger">{t('deletion.unfinished')}</Notice>}
      <form.AppField name="confirmation">
        {(field) => (
          <field.Text
            label={t('deletion.field', { word: DELETION_WORD })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
