import { patchChanged, put } from '@alcorte/domain/changes';
import {
  CATEGORY_KINDS,
  type Category,
  type CategoryKind,
} from '@alcorte/domain/entities/category';
import { isCategoryNameTaken } from '@alcorte/domain/ledger/customCategories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';
import { useForm } from '../../components/fields/useForm';
import { FormSheet } from '../../components/overlays/FormSheet';
import { OWN_CATEGORY_LOOKS } from '../../constants/looks';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useLedger';
import { useSave } from '../../hooks/useSave';
import { newStamp } from '../../storage/newStamp';
import { IconPicker } from './IconPicker';
import { useDeleteCategory } from './useDeleteCategory';

interface CategorySheetProps {
  /** The category to edit. When omitted, the sheet creates one of `initialKind`. */
  category?: Category;
  initialKind?: CategoryKind;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({
  category,
  initialKind = 'expense',
  onSaved,
  onClose,
}: CategorySheetProps) {
  const { t } = useTranslation(['categories', 'common']);
  const { language } = useFormat();
  const save = useSave();
  const deleteCategory = useDeleteCategory(onClose);
  const [{ id, ...initialValues }] = useState<Category>(
    () =>
      category ?? {
        id: newStamp().id,
        name: '',
        kind: initialKind,
        icon: OWN_CATEGORY_LOOKS[0].icon,
      },
  );
  const otherCategories = useRecords('categories').filter((other) => other.id !== id);

  const schema = z.object({
    name: typed.name.refine(
      (name) => !isCategoryNameTaken(name, otherCategories, language),
      t('nameTaken'),
    ),
    kind: z.enum(CATEGORY_KINDS),
    icon: z.string(),
  });
  const form = useForm(schema, initialValues, async (values) => {
    const savedCategory = { id, ...values };
    const changes = category
      ? patchChanged('categories', category, values)
      : [put('categories', savedCategory)];
    if (!(await save(changes))) return;
    onSaved?.(savedCategory);
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={t(category ? 'edit' : 'add')}
      onClose={onClose}
      destructive={
        category && { label: t('common:delete'), onPress: () => deleteCategory(category) }
      }
    >
      <form.AppField name="name">
        {(field) => <field.Text label={t('common:fields.name')} autoFocus={!category} />}
      </form.AppField>
      <form.AppField name="kind">
        {(field) => (
          <field.Chips
            label={t('kind')}
            options={CATEGORY_KINDS.map((value) => ({
              value,
              label: t(`common:categoryKinds.${value}`),
            }))}
          />
        )}
      </form.AppField>
      <form.AppField name="icon">
        {(field) => <IconPicker value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
    </FormSheet>
  );
}
