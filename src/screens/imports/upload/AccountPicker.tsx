import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useAccountOptions } from '../../../components/fields/AccountField';
import { OptionList } from '../../../components/fields/SelectField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { AccountSheet } from '../../accounts/AccountSheet';
import { NEW_ACCOUNT_LOOK } from '../looks';

export type AccountPickerSheet = 'list' | 'form' | null;

interface AccountPickerProps {
  /** Null matches or creates the account from the statement. */
  accountId: string | null;
  onChange: (accountId: string | null) => void;
  sheet: AccountPickerSheet;
  onSheetChange: (sheet: AccountPickerSheet) => void;
}

export function AccountPicker({ accountId, onChange, sheet, onSheetChange }: AccountPickerProps) {
  const { t } = useTranslation('imports');
  const savedOptions = useAccountOptions(accountId);
  const automaticKey = savedOptions.length > 0 ? 'detect' : 'new';
  const automaticOption = {
    value: null,
    label: t(`account.${automaticKey}`),
    detail: t(`account.${automaticKey}Detail`),
    look: NEW_ACCOUNT_LOOK,
  };
  const selected = savedOptions.find(({ value }) => value === accountId) ?? automaticOption;
  const closeSheet = () => onSheetChange(null);

  return (
    <Card list>
      <ListRow
        look={selected.look}
        title={selected.label}
        detail={selected.detail}
        trailing={<Icon name="chevron-down" />}
        onPress={() => onSheetChange('list')}
      />
      {sheet === 'list' && (
        <Sheet title={t('account.title')} onClose={closeSheet}>
          <OptionList<string | null>
            options={[automaticOption, ...savedOptions]}
            value={accountId}
            onChange={(selectedId) => {
              onChange(selectedId);
              closeSheet();
            }}
          />
          <Button
            kind="secondary"
            label={t('account.byHand')}
            onPress={() => onSheetChange('form')}
          />
        </Sheet>
      )}
      {sheet === 'form' && <AccountSheet onSaved={({ id }) => onChange(id)} onClose={closeSheet} />}
    </Card>
  );
}
