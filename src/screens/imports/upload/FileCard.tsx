import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeText } from '../../../theme';
import { PDF_LOOK } from '../looks';

interface FileCardProps {
  fileName: string;
  /** In bytes. */
  size?: number;
  onChange?: () => unknown;
}

function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function FileCard({ fileName, size, onChange }: FileCardProps) {
  const { t } = useTranslation('imports');
  const isLargeText = useIsLargeText();
  const changeButton = onChange && (
    <Button kind="link" label={t('pick.change')} onPress={onChange} />
  );
  return (
    <Card list>
      <ListRow
        look={PDF_LOOK}
        title={fileName}
        detail={size === undefined ? undefined : formatFileSize(size)}
        trailing={!isLargeText && changeButton}
      />
      {isLargeText && changeButton}
    </Card>
  );
}
