import { recordSavings, SAVINGS_OPERATIONS } from '@alcorte/domain/calls/groups';
import type { ChallengeMembership } from '@alcorte/domain/entities/challenge';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { useGroupCall } from '../../components/groups/useGroupCall';
import { Notice } from '../../components/Notice';
import { FormSheet } from '../../components/overlays/FormSheet';
import { useFormat } from '../../hooks/useFormat';

const savingsFormSchema = z.object({ operation: z.enum(SAVINGS_OPERATIONS), amount: typed.money });

interface SavingsSheetProps {
  challenge: ChallengeMembership;
  onClose: () => void;
}

export function SavingsSheet({ challenge, onClose }: SavingsSheetProps) {
  const { t } = useTranslation(['challenges', 'common']);
  const format = useFormat();
  const [formId] = useState(() => randomUUID());
  const { sendRequest, errorMessage } = useGroupCall(recordSavings);
  const operationOptions = SAVINGS_OPERATIONS.map((value) => ({
    value,
    label: t(`savings.${value}`),
  }));

  const form = useForm(
    savingsFormSchema,
    { operation: 'add', amount: '' },
    async ({ operation, amount }) => {
      // A retry of the same values has the same key, so a lost response cannot add `amount` twice.
      const requestId = [formId, operation, amount].join(':');
      if (await sendRequest({ challengeId: challenge.id, requestId, operation, amount })) onClose();
    },
  );

  return (
    <FormSheet form={form} title={t('savings.title')} onClose={onClose}>
      <form.AppField name="operation">
        {(field) => <field.Chips label={t('savings.operation')} options={operationOptions} />}
      </form.AppField>
      <form.AppField name="amount">
        {(field) => (
          <field.Money
            autoFocus
            label={t('common:fields.amount')}
            hint={t('savings.hint', { amount: format.money(challenge.saved) })}
          />
        )}
      </form.AppField>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
    </FormSheet>
  );
}
