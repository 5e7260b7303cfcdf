import type { Account } from '@alcorte/domain/entities/account';

/** The account's name and its current last digits, unless the name already contains them. */
export function formatAccountLabel({ name, last4s }: Account): string {
  const last4 = last4s.at(-1);
  return last4 && !name.includes(last4) ? `${name} ··${last4}` : name;
}
