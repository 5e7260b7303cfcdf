import { openParts } from '@alcorte/domain/imports/unfinished';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { EmptyState, LoadingState } from '../../../components/States';
import { useLedgerComplete, useRecords } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/types';
import { UnreadImport } from '../upload/UnreadImport';
import { useUnfinishedImports } from '../useUnfinishedImports';
import { ReviewEditor } from './ReviewEditor';
import { useCloseReview } from './useCloseReview';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { t } = useTranslation('review');
  const upload = useUnfinishedImports().find(({ id }) => id === route.params.importId);
  const imports = useRecords('imports');
  // Duplicate detection needs every saved transaction.
  const isLedgerComplete = useLedgerComplete();
  const { isClosing, confirmPart, discardUpload, replaceUpload } = useCloseReview();
  const [selectedPartId, setSelectedPartId] = useState<string>();
  const parts = useMemo(() => (upload ? openParts(upload, imports) : []), [upload, imports]);
  const part = parts.find(({ id }) => id === selectedPartId) ?? parts[0];

  if (upload && upload.status !== 'ready') {
    return (
      <UnreadImport
        upload={upload}
        onDiscard={() => discardUpload(upload)}
        onPickAnother={() => replaceUpload(upload)}
      />
    );
  }
  if (upload && part && isLedgerComplete) {
    return (
      <ReviewEditor
        key={part.id}
        upload={upload}
        part={part}
        otherParts={parts.filter((other) => other !== part)}
        isClosing={isClosing}
        onSelectPart={setSelectedPartId}
        onConfirm={confirmPart}
        onDiscard={() => discardUpload(upload)}
      />
    );
  }
  return (
    <Screen title={t('title')}>
      {part || isClosing ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="file-check-outline"
          title={t('closed.title')}
          message={t('closed.message')}
          action={{ label: t('closed.action'), onPress: () => navigation.replace('Imports') }}
        />
      )}
    </Screen>
  );
}
