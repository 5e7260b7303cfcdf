import type { Day } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { findMatchingCharge } from '@alcorte/domain/ledger/findMatchingCharge';
import { negate } from '@alcorte/domain/money';
import { parseMoney } from '@alcorte/domain/moneyText';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useAllRows } from '../../hooks/useLedger';

interface DuplicateNoticeProps {
  totalText: string;
  date: Day | null;
  /** Absent in a build without a MediaStore. */
  onAttach?: (transaction: Transaction) => unknown;
}

/** Warns when the charge may already be saved, for example from a statement. */
export function DuplicateNotice({ totalText, date, onAttach }: DuplicateNoticeProps) {
  const { t } = useTranslation('receipts');
  const format = useFormat();
  const rows = useAllRows();
  const match = useMemo(() => {
    const total = parseMoney(totalText);
    return total.ok && date
      ? findMatchingCharge(rows, { amount: negate(total.amount), date })
      : null;
  }, [rows, totalText, date]);
  if (!match) return null;

  const attachAction =
    onAttach && !match.receiptPath
      ? { label: t('review.attach'), onPress: () => onAttach(match) }
      : undefined;
  return (
    <Notice icon="content-copy" action={attachAction}>
      {t('review.alreadySaved', {
        description: match.description,
        date: format.day(match.date, 'medium'),
      })}
    </Notice>
  );
}
