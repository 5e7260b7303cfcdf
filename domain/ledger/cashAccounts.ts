import type { Day } from '../day';
import type { Account } from '../entities/account';
import { indexById } from '../lists';

function isTrackedOn({ archived, cashTrackedUntil }: Account, date: Day): boolean {
  return !archived || (cashTrackedUntil !== null && date <= cashTrackedUntil);
}

/**
 * Returns a function that maps a withdrawal to the id of the cash account that receives it: the
 * oldest one in the same currency that is tracked on `date`. Undefined means that it is spending.
 */
export function createCashAccountResolver(accounts: readonly Account[]) {
  const accountsById = indexById(accounts);
  const cashAccounts = accounts
    .filter(({ type }) => type === 'cash')
    .sort((a, b) => a.createdAt - b.createdAt);

  return (sourceAccountId: string, date: Day): string | undefined => {
    const source = accountsById.get(sourceAccountId);
    if (!source || source.type === 'cash') return undefined;
    return cashAccounts.find(
      (account) => account.currency === source.currency && isTrackedOn(account, date),
    )?.id;
  };
}
