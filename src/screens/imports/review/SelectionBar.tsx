import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryGrid } from '../../../components/fields/CategoryField';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { BulkAction, RowActions } from './useRowActions';

const BUTTONS = [
  { action: 'include', icon: 'checkbox-marked-outline', color: 'text' },
  { action: 'exclude', icon: 'checkbox-blank-off-outline', color: 'text' },
  { action: 'categorize', icon: 'tag-outline', color: 'text' },
  { action: 'delete', icon: 'trash-can-outline', color: 'danger' },
] as const;

interface SelectionBarProps {
  rows: readonly ReviewRow[];
  actions: RowActions;
  onDone: () => void;
}

export function SelectionBar({ rows, actions, onDone }: SelectionBarProps) {
  const { t } = useTranslation('review');
  const [isCategorizing, setIsCategorizing] = useState(false);

  function runAction(action: BulkAction | 'categorize') {
    if (action === 'categorize') return setIsCategorizing(true);
    actions.applyBulkAction(rows, action);
    onDone();
  }

  function selectCategory(categoryId: string) {
    actions.categorizeRows(rows, categoryId);
    onDone();
  }

  return (
    <>
      {BUTTONS.map(({ action, icon, color }) => (
        <Touchable
          key={action}
          disabled={rows.length === 0}
          onPress={() => runAction(action)}
          style={styles.button}
        >
          <Icon name={icon} color={color} />
          <Text variant="small" color={color} centered>
            {t(`selection.${action}`)}
          </Text>
        </Touchable>
      ))}
      {isCategorizing && (
        <Sheet
          title={t('selection.count', { count: rows.length })}
          onClose={() => setIsCategorizing(false)}
        >
          <CategoryGrid value={null} onChange={selectCategory} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
