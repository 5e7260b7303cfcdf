import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useMedia } from '../../../hooks/useMedia';
import { FailureCard } from './FailureCard';
import { FileCard } from './FileCard';
import { PasswordCard } from './PasswordCard';
import { ProgressCard } from './ProgressCard';
import { isPasswordError } from './uploadErrors';
import { useUploadStatement } from './useUploadStatement';

interface UnreadImportProps {
  upload: StatementImport;
  onDiscard: () => unknown;
  onPickAnother: () => unknown;
}

/** An import that is extracting or failed, opened outside Upload. A retry sends the stored PDF. */
export function UnreadImport({ upload, onDiscard, onPickAnother }: UnreadImportProps) {
  const { t } = useTranslation(['review', 'common']);
  const media = useMedia();
  const { mutate: uploadStatement, data: retryError, isPending } = useUploadStatement();
  const { id: importId, fileName, filePath, accountId } = upload;
  const error = isPending ? null : (retryError ?? upload.error);
  const retry =
    media && filePath
      ? (password?: string) =>
          uploadStatement({
            importId,
            fileName,
            accountId,
            password,
            readBytes: () => media.get(filePath),
          })
      : undefined;

  function renderStatus() {
    if (!error) return <ProgressCard />;
    if (retry && isPasswordError(error)) {
      return (
        <PasswordCard fileCount={1} wasRejected={error === 'wrong-password'} onSubmit={retry} />
      );
    }
    return <FailureCard error={error} onRetry={retry} onPickAnother={onPickAnother} />;
  }

  return (
    <Screen
      title={t('common:uploadStatement')}
      footer={<Button fill kind="secondary" label={t('discard.action')} onPress={onDiscard} />}
    >
      <FileCard fileName={fileName} />
      {renderStatus()}
    </Screen>
  );
}
