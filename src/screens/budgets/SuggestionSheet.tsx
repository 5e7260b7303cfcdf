import { newBudget, type SuggestedLimit } from '@alcorte/domain/budgets/planning';
import type { Month } from '@alcorte/domain/day';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/overlays/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useFormat } from '../../hooks/useFormat';
import { useAddBudgets } from './useAddBudgets';

interface SuggestionSheetProps {
  month: Month;
  suggestions: readonly SuggestedLimit[];
  averagedMonths: readonly Month[];
  onClose: () => void;
}

export function SuggestionSheet({
  month,
  suggestions,
  averagedMonths,
  onClose,
}: SuggestionSheetProps) {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const getCategory = useCategoryLookup();
  const addBudgets = useAddBudgets();
  const [isExcluded, setIsExcluded] = useState<Record<string, boolean>>({});
  const budgets = suggestions
    .filter(({ categoryId }) => !isExcluded[categoryId])
    .map(({ categoryId, limit }) => newBudget(month, categoryId, limit));

  async function acceptSuggestions() {
    if (await addBudgets(budgets)) onClose();
  }

  return (
    <Sheet
      title={t('suggest.title')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('suggest.accept', { count: budgets.length })}
          disabled={budgets.length === 0}
          onPress={acceptSuggestions}
        />
      }
    >
      <Text color="muted">
        {t('suggest.basis', {
          months: averagedMonths.map((averaged) => format.month(averaged, 'name')).join(', '),
        })}
      </Text>
      <Column>
        {suggestions.map(({ categoryId, average, limit }) => (
          <SwitchRow
            key={categoryId}
            label={getCategory(categoryId).name}
            detail={t('suggest.detail', {
              limit: format.money(limit, { whole: true }),
              average: format.money(average, { whole: true }),
            })}
            value={!isExcluded[categoryId]}
            onChange={(isIncluded) => setIsExcluded({ ...isExcluded, [categoryId]: !isIncluded })}
          />
        ))}
      </Column>
    </Sheet>
  );
}
