import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { getReadingPeriod } from '@alcorte/domain/imports/period';
import {
  countIncludedRows,
  isPartOf,
  openParts,
  type Part,
} from '@alcorte/domain/imports/unfinished';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { ACCOUNT_LOOKS } from '../../../constants/looks';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useLedger';
import { useColors } from '../../../theme';
import { formatAccountLabel } from '../formatAccountLabel';
import { PDF_LOOK } from '../looks';
import { useTargetAccount } from '../useTargetAccount';
import { useUnfinishedImports } from '../useUnfinishedImports';
import { describeUploadError, isPasswordError } from './uploadErrors';
import type { UploadJob } from './useUploadQueue';

interface BatchListProps {
  jobs: UploadJob[];
  onRetry: (job: UploadJob) => void;
  /** Not a footer button, where the second tap of a double tap on Review's Confirm would land. */
  onCancel?: () => void;
}

export function BatchList({ jobs, onRetry, onCancel }: BatchListProps) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const imports = useRecords('imports');
  const readyUploads = useUnfinishedImports().filter(
    ({ id, status }) => status === 'ready' && jobs.some(({ importId }) => importId === id),
  );
  const [nextUpload] = readyUploads;
  const readCount = jobs.filter(({ status }) => status === 'ready').length;
  const openReview = (importId: string) => navigation.navigate('Review', { importId });

  return (
    <>
      <Card title={t('batch.progress', { readCount, fileCount: jobs.length })}>
        <ProgressBar label={t('steps.progress')} progress={readCount / jobs.length} />
        {nextUpload && (
          <Button
            label={t('batch.review', { count: readyUploads.length })}
            onPress={() => openReview(nextUpload.id)}
          />
        )}
        {onCancel && <Button kind="secondary" label={t('batch.cancel')} onPress={onCancel} />}
      </Card>
      <Card list>
        {jobs.map((job) => {
          const upload = readyUploads.find(({ id }) => id === job.importId);
          const [part] = upload ? openParts(upload, imports) : [];
          return upload && part ? (
            <ReadyRow
              key={job.importId}
              upload={upload}
              part={part}
              onPress={() => openReview(upload.id)}
            />
          ) : (
            <JobRow key={job.importId} job={job} onRetry={() => onRetry(job)} />
          );
        })}
      </Card>
    </>
  );
}

function ReadyRow({
  upload,
  part,
  onPress,
}: {
  upload: StatementImport;
  part: Part;
  onPress: () => void;
}) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const review = useRecords('reviews').find(({ id }) => id === part.id);
  const { account } = useTargetAccount(upload, part, review?.target ?? null);
  const rowCount = t('history.rows', { count: countIncludedRows([part]) });
  return (
    <ListRow
      look={ACCOUNT_LOOKS[account.type]}
      title={formatAccountLabel(account)}
      detail={`${format.range(getReadingPeriod(part.reading))} · ${rowCount}`}
      onPress={onPress}
    />
  );
}

function JobRow({ job, onRetry }: { job: UploadJob; onRetry: () => void }) {
  const { t } = useTranslation('imports');
  const colors = useColors();
  const isSaved = useRecords('imports').some((record) => isPartOf(record, job.importId));
  const { fileName, status, error } = job;

  if (error) {
    return (
      <ListRow
        look={{
          icon: isPasswordError(error) ? 'lock-outline' : 'alert-circle-outline',
          hue: 'red',
        }}
        title={fileName}
        detail={`${t('failed')}. ${describeUploadError(error)}`}
        trailing={
          !isPasswordError(error) && (
            <IconButton icon="refresh" label={t('batch.retry', { fileName })} onPress={onRetry} />
          )
        }
      />
    );
  }
  if (status === 'ready') {
    return isSaved ? (
      <ListRow look={{ icon: 'check', hue: 'green' }} title={fileName} detail={t('batch.saved')} />
    ) : (
      <ListRow
        look={{ icon: 'close', hue: 'slate' }}
        title={fileName}
        detail={t('batch.discarded')}
      />
    );
  }
  return (
    <ListRow
      look={PDF_LOOK}
      title={fileName}
      detail={t(status === 'running' ? 'steps.extracting.title' : 'batch.queued')}
      trailing={status === 'running' && <ActivityIndicator aria-hidden color={colors.brand} />}
    />
  );
}
