import { put } from '@alcorte/domain/changes';
import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { findMatches } from '@alcorte/domain/imports/duplicates';
import {
  buildReviewRows,
  createReview,
  applyEdits,
  applyMatches,
  applyRules,
} from '@alcorte/domain/imports/reviewRows';
import { sumPrintedRows, computeVerdict } from '@alcorte/domain/imports/reviewSummary';
import type { Part } from '@alcorte/domain/imports/unfinished';
import { useEffect, useMemo, useState } from 'react';
import { useAllRows, useRecords } from '../../../hooks/useLedger';
import { useSave } from '../../../hooks/useSave';
import { useAppStore } from '../../../store';
import { useTargetAccount } from '../useTargetAccount';

/** Component state that is written to `reviews` after each change, so a tap never waits for SQLite. */
function usePersistedReview(partId: string) {
  const store = useAppStore();
  const save = useSave();
  const [initialReview] = useState(
    () => store.getState().records.reviews.find(({ id }) => id === partId) ?? createReview(partId),
  );
  const [review, setReview] = useState(initialReview);
  useEffect(() => {
    if (review !== initialReview) void save([put('reviews', review)]);
  }, [review, initialReview, save]);
  return [review, setReview] as const;
}

/** Derives the rows in memoised stages, so an edit recomputes only the last stage. */
export function useReview(upload: StatementImport, part: Part) {
  const { reading } = part;
  const [review, setReview] = usePersistedReview(part.id);
  const { account, isNewAccount } = useTargetAccount(upload, part, review.target);
  const rules = useRecords('categoryRules');
  const categories = useRecords('categories');
  const accounts = useRecords('accounts');
  const imports = useRecords('imports');
  const transactions = useAllRows();

  const extractedRows = useMemo(() => buildReviewRows(reading), [reading]);
  const printedTotals = useMemo(() => sumPrintedRows(reading), [reading]);
  const matches = useMemo(
    () => findMatches(reading, account.id, { accounts, rows: transactions, imports }),
    [reading, account.id, accounts, transactions, imports],
  );
  const uneditedRows = useMemo(
    () => applyMatches(applyRules(extractedRows, rules, categories), matches),
    [extractedRows, rules, categories, matches],
  );
  const rows = useMemo(() => applyEdits(uneditedRows, review), [uneditedRows, review]);
  const verdict = useMemo(
    () => computeVerdict(reading, printedTotals, rows),
    [reading, printedTotals, rows],
  );

  return { upload, part, account, isNewAccount, rows, verdict, review, setReview };
}

export type ReviewState = ReturnType<typeof useReview>;
