import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet, type SheetProps } from '../../../components/overlays/Sheet';
import type { FilterSheetProps } from './filterTypes';

interface FilterSheetFrameProps
  extends
    Pick<SheetProps, 'title' | 'onClose' | 'children'>,
    Pick<FilterSheetProps, 'clearAction'> {
  /** Omitted when selecting an option applies it immediately. */
  onSubmit?: () => unknown;
}

export function FilterSheetFrame({ clearAction, onSubmit, ...sheetProps }: FilterSheetFrameProps) {
  const { t } = useTranslation('transactions');
  const footer = (clearAction || onSubmit) && (
    <>
      {clearAction && <Button kind="secondary" fill={!onSubmit} {...clearAction} />}
      {onSubmit && <Button fill label={t('filters.apply')} onPress={onSubmit} />}
    </>
  );
  return <Sheet {...sheetProps} footer={footer} />;
}
