import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import {
  buildConfirmChanges,
  findMonthWithMostRows,
  type Confirmation,
} from '@alcorte/domain/imports/confirm';
import { isIncluded } from '@alcorte/domain/imports/reviewSummary';
import { suggestAccountName } from '@alcorte/domain/imports/targetAccount';
import { countIncludedRows, openParts } from '@alcorte/domain/imports/unfinished';
import { findMismatch } from '@alcorte/domain/imports/warnings';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useFormat } from '../../../hooks/useFormat';
import { useSave } from '../../../hooks/useSave';
import { useShownMonth } from '../../../hooks/useShownMonth';
import type { ScreenProps } from '../../../navigation/types';
import { useAppStore } from '../../../store';
import { useReadLedger } from '../useReadLedger';
import { useDiscardImport } from '../useUnfinishedImports';
import { describeMismatch } from './describeMismatch';

export type ReviewResult = Omit<Confirmation, 'now'>;

/** The actions that end a review. While one runs, further calls are ignored. */
export function useCloseReview() {
  const { t } = useTranslation('review');
  const navigation = useNavigation<ScreenProps<'Review'>['navigation']>();
  const { language } = useFormat();
  const [, showMonth] = useShownMonth();
  const store = useAppStore();
  const readLedger = useReadLedger();
  const discardImport = useDiscardImport();
  const confirm = useConfirm();
  const toast = useToast();
  const save = useSave();
  // A second tap can arrive before `isClosing` is rendered.
  const isLocked = useRef(false);
  const [isClosing, setIsClosing] = useState(false);

  /** `action` resolves to true when it has navigated away, which keeps the lock. */
  async function runExclusively(action: () => Promise<boolean>) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsClosing(true);
    if (await action()) return;
    isLocked.current = false;
    setIsClosing(false);
  }

  async function acceptMismatch({ part, account }: ReviewResult) {
    const mismatch = findMismatch(part.reading, account);
    if (mismatch === null || mismatch === 'digits') return true;
    return confirm({
      title: t('mismatch.title', { account: account.name }),
      message: describeMismatch(mismatch, part.reading, account),
      confirmLabel: t('mismatch.saveAnyway'),
      destructive: true,
    });
  }

  async function offerNextPart(upload: StatementImport) {
    const { imports, accounts } = readLedger();
    const [nextPart] = openParts(upload, imports);
    if (!nextPart) return false;
    return confirm({
      title: t('otherAccount.title'),
      message: t('otherAccount.message', {
        account: suggestAccountName(nextPart, accounts, language),
        count: countIncludedRows([nextPart]),
      }),
      confirmLabel: t('otherAccount.review'),
      cancelLabel: t('otherAccount.later'),
    });
  }

  async function confirmPart(result: ReviewResult) {
    if (!(await acceptMismatch(result))) return false;
    if (!(await save(buildConfirmChanges({ ...result, now: Date.now() }, readLedger()))))
      return false;
    const savedRows = result.rows.filter(isIncluded);
    const month = findMonthWithMostRows(savedRows);
    if (month) showMonth(month);
    toast(t('saved', { count: savedRows.length }));
    if (await offerNextPart(result.upload)) return false;

    const isInBatch = navigation.getState().routes.at(-2)?.name === 'Upload';
    if (isInBatch && store.getState().records.uploads.length > 0) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Home' });
    return true;
  }

  async function discardUpload(upload: StatementImport) {
    const isAccepted =
      upload.status !== 'ready' ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.keep'),
        destructive: true,
      }));
    if (!isAccepted || !(await discardImport(upload))) return false;
    navigation.goBack();
    return true;
  }

  async function replaceUpload(upload: StatementImport) {
    if (!(await discardImport(upload))) return false;
    navigation.replace('Upload');
    return true;
  }

  return {
    isClosing,
    confirmPart: (result: ReviewResult) => runExclusively(() => confirmPart(result)),
    discardUpload: (upload: StatementImport) => runExclusively(() => discardUpload(upload)),
    replaceUpload: (upload: StatementImport) => runExclusively(() => replaceUpload(upload)),
  };
}
