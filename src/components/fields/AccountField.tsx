import { useTranslation } from 'react-i18next';
import { ACCOUNT_LOOKS } from '../../constants/looks';
import { useRecords } from '../../hooks/useLedger';
import type { FieldProps } from './FieldFrame';
import { SelectField, type Option } from './SelectField';

/** The open accounts, and the one with id `kept` even when it is archived. */
export function useAccountOptions(kept?: string | null): Option<string>[] {
  const { t } = useTranslation();
  return useRecords('accounts')
    .filter(({ id, archived }) => !archived || id === kept)
    .map(({ id, name, type, currency, last4s }) => ({
      value: id,
      label: name,
      detail: [t(`accountTypes.${type}`), currency, ...last4s.slice(-1)].join(' · '),
      look: ACCOUNT_LOOKS[type],
    }));
}

export function AccountField(
  props: FieldProps & { value: string | null; onChange: (accountId: string) => void },
) {
  return <SelectField {...props} options={useAccountOptions(props.value)} />;
}
