import { createChallenge } from '@alcorte/domain/calls/groups';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { Notice } from '../../components/Notice';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useToday } from '../../hooks/useToday';

interface CreateChallengeSheetProps {
  onCreated: (challengeId: string) => void;
  onClose: () => void;
}

export function CreateChallengeSheet({ onCreated, onClose }: CreateChallengeSheetProps) {
  const { t } = useTranslation(['challenges', 'common']);
  const today = useToday();
  const [challengeId] = useState(() => randomUUID());
  const { sendRequest, errorMessage } = useGroupCall(createChallenge, (records) =>
    records.challengeMemberships.some(({ id }) => id === challengeId),
  );

  const schema = z.object({
    name: typed.name,
    targetPerPerson: typed.positiveMoney,
    endDate: typed.chosen.refine((day) => day >= today, t('pastDate')),
  });
  const form = useForm(schema, { name: '', targetPerPerson: '', endDate: null }, async (terms) => {
    if (await sendRequest({ challengeId, ...terms })) onCreated(challengeId);
  });

  return (
    <FormSheet form={form} title={t('create')} submitLabel={t('create')} onClose={onClose}>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <form.AppField name="name">
        {(field) => <field.Text label={t('common:fields.name')} placeholder={t('nameExample')} />}
      </form.AppField>
      <form.AppField name="targetPerPerson">
        {(field) => <field.Money label={t('target')} />}
      </form.AppField>
      <form.AppField name="endDate">
        {(field) => <field.Date label={t('endDate')} min={today} />}
      </form.AppField>
      <Notice tone="info" icon="eye-outline">
        {t('disclosure')}
      </Notice>
    </FormSheet>
  );
}
