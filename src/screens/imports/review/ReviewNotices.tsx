import { dayAt } from '@alcorte/domain/day';
import { findSimilarAccount, suggestAccountName } from '@alcorte/domain/imports/targetAccount';
import { countIncludedRows, type Part } from '@alcorte/domain/imports/unfinished';
import { findMismatch, findRepetition } from '@alcorte/domain/imports/warnings';
import { abs, isNegative, isZero } from '@alcorte/domain/money';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useLedger';
import { useUser } from '../../../hooks/useUser';
import { formatAccountLabel } from '../formatAccountLabel';
import { describeMismatch } from './describeMismatch';
import type { ReviewSheet } from './ReviewSheets';
import type { ReviewState } from './useReview';

interface NoticeProps {
  state: ReviewState;
  onOpenSheet: (sheet: ReviewSheet) => void;
}

interface ReviewNoticesProps extends NoticeProps {
  otherParts: Part[];
  onSelectPart: (partId: string) => void;
}

export function ReviewNotices({ otherParts, onSelectPart, ...props }: ReviewNoticesProps) {
  const { t } = useTranslation('review');
  const { language } = useFormat();
  return (
    <>
      <VerdictNotice {...props} />
      <AccountNotice {...props} />
      <RepetitionNotice state={props.state} />
      {otherParts.map((part) => (
        <Notice
          key={part.id}
          tone="info"
          icon="file-multiple-outline"
          onPress={() => onSelectPart(part.id)}
        >
          {t('otherAccount.message', {
            account: suggestAccountName(part, [props.state.account], language),
            count: countIncludedRows([part]),
          })}
        </Notice>
      ))}
    </>
  );
}

function VerdictNotice({ state: { verdict, part, rows }, onOpenSheet }: NoticeProps) {
  const { t } = useTranslation('review');
  const format = useFormat();
  if (verdict.check === 'unchecked') return <Notice tone="muted">{t('gap.unchecked')}</Notice>;
  if (verdict.check !== 'differs') return null;
  if (isZero(verdict.gap)) return <Notice tone="danger">{t('gap.unknown')}</Notice>;

  const { currency, gap } = part.reading;
  const amount = format.money(abs(verdict.gap), { currency });
  const nearestRow = rows.find(({ position }) => position === gap?.nearRow);
  const sentences = [
    t(isNegative(verdict.gap) ? 'gap.charges' : 'gap.credits', { amount }),
    nearestRow &&
      t('gap.near', { description: nearestRow.description, day: format.day(nearestRow.date) }),
    t('gap.advice'),
  ];
  return (
    <Notice
      tone="danger"
      action={{ label: t('menu.add'), onPress: () => onOpenSheet({ type: 'add' }) }}
    >
      {sentences.filter(Boolean).join(' ')}
    </Notice>
  );
}

function AccountNotice({ state, onOpenSheet }: NoticeProps) {
  const { t } = useTranslation(['review', 'common']);
  const accounts = useRecords('accounts');
  const { part, account, isNewAccount, review, setReview } = state;
  const { reading } = part;
  const similarAccount =
    isNewAccount && part.main && !review.target && findSimilarAccount(reading, accounts);
  const mismatch = findMismatch(reading, account);
  const changeAction = {
    label: t('account.change'),
    onPress: () => onOpenSheet({ type: 'account' }),
  };
  const createJoinAction = (accountId: string) => ({
    label: t('account.same'),
    onPress: () =>
      setReview((current) => ({ ...current, target: { accountId }, joinDigits: true })),
  });

  if (similarAccount) {
    return (
      <Notice
        tone="info"
        icon="credit-card-sync-outline"
        action={createJoinAction(similarAccount.id)}
      >
        {t('account.similar', { account: formatAccountLabel(similarAccount) })}
      </Notice>
    );
  }
  if (mismatch === 'digits' && review.joinDigits) {
    return (
      <Notice tone="positive" icon="credit-card-check-outline" action={changeAction}>
        {t('account.joined', { last4: reading.last4, account: account.name })}
      </Notice>
    );
  }
  if (mismatch) {
    return (
      <Notice
        icon="alert-outline"
        action={mismatch === 'digits' ? createJoinAction(account.id) : changeAction}
      >
        {describeMismatch(mismatch, reading, account)}
      </Notice>
    );
  }
  return (
    account.archived && (
      <Notice action={changeAction}>{t('account.archived', { account: account.name })}</Notice>
    )
  );
}

function RepetitionNotice({ state: { upload, part, account } }: Pick<NoticeProps, 'state'>) {
  const { t } = useTranslation('review');
  const format = useFormat();
  const { timeZone } = useUser();
  const repetition = findRepetition(upload, part.reading, account.id, useRecords('imports'));
  if (!repetition) return null;
  return (
    <Notice icon="content-duplicate">
      {repetition.kind === 'same-file'
        ? t('sameFile', { day: format.day(dayAt(repetition.importedAt, timeZone), 'medium') })
        : t('overlap', { period: format.range(repetition.period) })}
    </Notice>
  );
}
