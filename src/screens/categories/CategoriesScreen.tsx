import type { Category } from '@alcorte/domain/entities/category';
import { compareText } from '@alcorte/domain/lists';
import { fold } from '@alcorte/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCategoryLookup } from '../../hooks/useCategories';
import { useRecords } from '../../hooks/useLedger';
import { CategorySheet } from './CategorySheet';
import { RuleRow } from './RuleRow';

export function CategoriesScreen() {
  const { t } = useTranslation(['categories', 'common']);
  const getCategory = useCategoryLookup();
  const rules = useRecords('categoryRules');
  const categories = [...useRecords('categories')].sort((a, b) =>
    compareText(fold(a.name), fold(b.name)),
  );
  const [editTarget, setEditTarget] = useState<Category | 'new' | null>(null);

  return (
    <Screen
      title={t('title')}
      footer={<Button fill icon="plus" label={t('add')} onPress={() => setEditTarget('new')} />}
    >
      <Card title={t('own')} list={categories.length > 0}>
        {categories.length === 0 && <Text color="muted">{t('noneOwn')}</Text>}
        {categories.map((category) => (
          <ListRow
            key={category.id}
            title={category.name}
            detail={t(`common:categoryKinds.${category.kind}`)}
            look={getCategory(category.id)}
            onPress={() => setEditTarget(category)}
          />
        ))}
      </Card>
      <Card title={t('rules')} list={rules.length > 0}>
        {rules.length === 0 && <Text color="muted">{t('noRules')}</Text>}
        {rules.map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </Card>
      {editTarget && (
        <CategorySheet
          category={editTarget === 'new' ? undefined : editTarget}
          onClose={() => setEditTarget(null)}
        />
      )}
    </Screen>
  );
}
