import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { REVIEW_FILTERS } from '@alcorte/domain/imports/reviewList';
import type { ReviewRow } from '@alcorte/domain/imports/reviewRows';
import { isIncluded } from '@alcorte/domain/imports/reviewSummary';
import type { Part } from '@alcorte/domain/imports/unfinished';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipChoice } from '../../../components/Chip';
import { SearchField } from '../../../components/fields/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ReviewList } from './ReviewList';
import { ReviewNotices } from './ReviewNotices';
import { ReviewSheets, type ReviewSheet } from './ReviewSheets';
import { SelectionBar } from './SelectionBar';
import { StatementSummaryCard } from './StatementSummaryCard';
import type { ReviewResult } from './useCloseReview';
import { useReview } from './useReview';
import { useRowActions } from './useRowActions';
import { useRowSelection } from './useRowSelection';
import { useVisibleRows } from './useVisibleRows';

interface ReviewEditorProps {
  upload: StatementImport;
  part: Part;
  /** The file's other unconfirmed accounts. */
  otherParts: Part[];
  isClosing: boolean;
  onSelectPart: (partId: string) => void;
  onConfirm: (result: ReviewResult) => unknown;
  onDiscard: () => unknown;
}

export function ReviewEditor({
  upload,
  part,
  otherParts,
  isClosing,
  onSelectPart,
  onConfirm,
  onDiscard,
}: ReviewEditorProps) {
  const { t } = useTranslation(['review', 'common']);
  const state = useReview(upload, part);
  const { rows, account, review } = state;
  const actions = useRowActions(state);
  const { filter, setFilter, query, setQuery, rowsByFilter, visibleRows } = useVisibleRows(rows);
  const { selection, toggleSelected, selectRows, endSelection } = useRowSelection();
  const [sheet, setSheet] = useState<ReviewSheet | null>(null);
  const openRow = useCallback(({ position }: ReviewRow) => {
    Keyboard.dismiss();
    setSheet({ type: 'row', position });
  }, []);

  function getHeaderProps() {
    if (selection) {
      return {
        title: t('selection.count', { count: selection.size }),
        actions: (
          <>
            <Button
              kind="link"
              label={t('selection.all')}
              onPress={() => selectRows(visibleRows)}
            />
            <IconButton icon="close" label={t('selection.end')} onPress={endSelection} />
          </>
        ),
      };
    }
    if (query !== null) {
      return {
        title: <SearchField autoFocus label={t('search')} value={query} onChange={setQuery} />,
        actions: <Button kind="link" label={t('common:done')} onPress={() => setQuery(null)} />,
      };
    }
    return {
      title: t('title'),
      actions: (
        <>
          <IconButton icon="magnify" label={t('search')} onPress={() => setQuery('')} />
          <IconButton
            icon="dots-vertical"
            label={t('menu.title')}
            onPress={() => setSheet({ type: 'menu' })}
          />
        </>
      ),
    };
  }

  const footer = selection ? (
    <SelectionBar
      rows={rowsByFilter.all.filter(({ position }) => selection.has(position))}
      actions={actions}
      onDone={endSelection}
    />
  ) : (
    <>
      <Button
        kind="secondary"
        label={t('discard.action')}
        disabled={isClosing}
        onPress={onDiscard}
      />
      <Button
        fill
        label={t('confirm', { count: rows.filter(isIncluded).length })}
        disabled={isClosing}
        onPress={() => onConfirm({ upload, part, account, rows, joinDigits: review.joinDigits })}
      />
    </>
  );

  return (
    <Screen {...getHeaderProps()} footer={footer} scroll={false}>
      <ReviewList
        rows={visibleRows}
        currency={account.currency}
        query={query}
        emptyMessage={t(`empty.${query ? 'search' : filter}`)}
        selection={selection}
        onToggle={selection ? toggleSelected : actions.toggleIncluded}
        onPress={selection ? toggleSelected : openRow}
        onLongPress={toggleSelected}
      >
        {query === null && (
          <>
            <StatementSummaryCard
              state={state}
              onChangeAccount={() => setSheet({ type: 'account' })}
            />
            <ReviewNotices
              state={state}
              otherParts={otherParts}
              onSelectPart={onSelectPart}
              onOpenSheet={setSheet}
            />
          </>
        )}
        <ChipChoice
          label={t('filters.label')}
          value={filter}
          onChange={setFilter}
          options={REVIEW_FILTERS.map((value) => ({
            value,
            label: `${t(`filters.${value}`)} ${rowsByFilter[value].length}`,
          }))}
        />
      </ReviewList>
      {sheet && (
        <ReviewSheets
          sheet={sheet}
          state={state}
          actions={actions}
          onChange={setSheet}
          onStartSelection={() => selectRows([])}
        />
      )}
    </Screen>
  );
}
