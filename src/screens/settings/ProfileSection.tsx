import { NAME_LENGTH } from '@alcorte/domain/entities/fields';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { ListRow } from '../../components/ListRow';
import { FormSheet } from '../../components/overlays/FormSheet';
import { usePlanStatus } from '../../components/plans/usePlanStatus';
import { SectionTitle } from '../../components/SectionTitle';
import { useSaveProfile, useUser } from '../../hooks/useUser';

export function ProfileSection() {
  const { t } = useTranslation(['settings', 'plans']);
  const navigation = useNavigation();
  const { displayName } = useUser();
  const { label, source, trialDaysRemaining } = usePlanStatus();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionTitle>{t('profile.title')}</SectionTitle>
      <Card list>
        <ListRow
          look={{ icon: 'account-outline', hue: 'blue' }}
          title={t('profile.edit')}
          detail={displayName || t('profile.add')}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          look={{ icon: 'star-four-points-outline', hue: 'amber' }}
          title={t('plans:current')}
          detail={
            source === 'trial'
              ? `${label} · ${t('plans:daysLeft', { count: trialDaysRemaining })}`
              : label
          }
          onPress={() => navigation.navigate('Plans')}
        />
      </Card>
      {isEditing && <NameSheet displayName={displayName} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const nameSchema = z.object({ displayName: typed.optionalText(NAME_LENGTH) });

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const saveProfile = useSaveProfile();
  const form = useForm(nameSchema, { displayName }, async (fields) => {
    if (await saveProfile(fields)) onClose();
  });
  return (
    <FormSheet title={t('profile.edit')} form={form} onClose={onClose}>
      <form.AppField name="displayName">
        {(field) => (
          <field.Text
            label={t('common:fields.name')}
            hint={t('profile.hint')}
            autoFocus
            autoCapitalize="words"
            autoComplete="name"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
