import type { Language } from '@alcorte/domain/text';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SelectField, type Option } from '../../components/fields/SelectField';
import { SectionTitle } from '../../components/SectionTitle';
import { useSaveProfile, useUser } from '../../hooks/useUser';
import { PHONE_LANGUAGE } from '../../i18n/language';

type LanguageSetting = Language | 'system';

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const { language, languageFollowsPhone, displayCurrency } = useUser();
  const saveProfile = useSaveProfile();

  // Language names are not translated, so a user can find theirs from any language.
  const languageOptions: Option<LanguageSetting>[] = [
    { value: 'system', label: t('display.followPhone') },
    { value: 'es', label: 'Español' },
    { value: 'en', label: 'English' },
  ];
  const currencyOptions = Object.entries(t('display.currencies', { returnObjects: true })).map(
    ([code, name]) => ({ value: code, label: `${name} (${code})` }),
  );

  const saveLanguage = (setting: LanguageSetting) =>
    saveProfile({
      languageFollowsPhone: setting === 'system',
      language: setting === 'system' ? PHONE_LANGUAGE : setting,
    });

  return (
    <>
      <SectionTitle>{t('display.title')}</SectionTitle>
      <Card>
        <SelectField
          label={t('display.language')}
          options={languageOptions}
          value={languageFollowsPhone ? 'system' : language}
          onChange={saveLanguage}
        />
        <SelectField
          label={t('display.currency')}
          hint={t('display.currencyHint')}
          options={currencyOptions}
          value={displayCurrency}
          onChange={(currency) => saveProfile({ displayCurrency: currency })}
        />
      </Card>
    </>
  );
}
