import type { Account } from '@alcorte/domain/entities/account';
import type { AccountReading } from '@alcorte/domain/entities/statement';
import type { Mismatch } from '@alcorte/domain/imports/warnings';
import { t } from 'i18next';

export function describeMismatch(
  mismatch: Mismatch,
  reading: AccountReading,
  account: Account,
): string {
  const values = {
    currency: { printed: reading.currency, saved: account.currency },
    kind: {
      printed: t(`accountTypes.${reading.accountType}`).toLowerCase(),
      saved: t(`accountTypes.${account.type}`).toLowerCase(),
    },
    bank: { printed: reading.bankName, saved: account.institution },
    digits: { printed: reading.last4, saved: account.last4s.at(-1) },
  };
  return t(`mismatch.${mismatch}`, { ns: 'review', account: account.name, ...values[mismatch] });
}
