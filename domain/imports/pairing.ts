import { patch, remove, type Change } from '../changes';
import { daysBetween } from '../day';
import { holdsDebt, type Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';
import { groupBy, indexById } from '../lists';
import { isNegative, isZero, negate, toCentavos, type Money } from '../money';
import { bestMatches } from './bestMatches';
import type { Ledger } from './ledger';
import { namesAccount, namesAnyBank, paidCardId } from './paidCard';

/** A payment made before a long weekend is posted this much later. */
const MAX_DAYS_APART = 5;
/** These say that money moved, but not what for. */
const VAGUE_CATEGORIES = ['sent', 'received', 'other'];
/** Unrelated transactions often share an amount that is a multiple of this. */
const ROUND_AMOUNT_CENTAVOS = 5000;

type Accounts = ReadonlyMap<string, Account>;

const isTransfer = ({ categoryId }: Transaction) =>
  categoryId === 'card-payment' || categoryId === 'own-transfer';
const isVague = ({ categoryId }: Transaction) => VAGUE_CATEGORIES.includes(categoryId);
const isFree = (row: Transaction) =>
  row.pairId === null && !row.keepUnpaired && !isZero(row.amount);
const isRoundAmount = (amount: Money) => toCentavos(amount) % ROUND_AMOUNT_CENTAVOS === 0;
const daysApart = (a: Transaction, b: Transaction) => Math.abs(daysBetween(a.date, b.date));

/**
 * Pairs new or edited rows with their other halves, and parts a pair that an edit has broken.
 * `changed` holds the rows as they will be, and `ledger` what is saved now. Save the result after
 * the rows' own changes, in the same list.
 */
export function pairingChanges(changed: readonly Transaction[], ledger: Ledger): Change[] {
  const changedIds = new Set(changed.map(({ id }) => id));
  const partnerIds = new Set(changed.map(({ pairId }) => pairId));
  const saved = indexById(ledger.rows.filter(({ id }) => changedIds.has(id) || partnerIds.has(id)));
  const changes: Change[] = [];
  const unpairedRows: Transaction[] = [];

  for (const row of changed) {
    const before = saved.get(row.id);
    if (before && movesTheSameMoney(before, row) && (row.pairId || before.date === row.date))
      continue;
    const partner = saved.get(row.pairId ?? '');
    if (partner) changes.push(patch('transactions', partner.id, released(partner)));
    if (
      before &&
      (row.pairId || (row.counterAccountId && isTransfer(before) && !isTransfer(row)))
    ) {
      const chosen = before.categoryId !== row.categoryId && { categoryId: row.categoryId };
      const fields = { ...released(row), ...chosen };
      changes.push(patch('transactions', row.id, fields));
      unpairedRows.push({ ...row, ...fields });
    } else {
      unpairedRows.push(row);
    }
  }
  return [...changes, ...pairUnpairedRows(unpairedRows.filter(isFree), changedIds, ledger)];
}

/** Undoes a pairing for good: both rows get their categories back and are not paired again. */
export function unpairingChanges(row: Transaction, { rows }: Pick<Ledger, 'rows'>): Change[] {
  return rows
    .filter(({ id }) => id === row.id || id === row.pairId)
    .map((half) => patch('transactions', half.id, { ...released(half), keepUnpaired: true }));
}

/** Removes rows, and frees the other half of any pair among them. */
export function removalChanges(removed: readonly Transaction[], ledger: Ledger): Change[] {
  const ids = new Set(removed.map(({ id }) => id));
  const partners = ledger.rows.filter(
    ({ id, pairId }) => pairId && ids.has(pairId) && !ids.has(id),
  );
  return [
    ...removed.map(({ id }) => remove('transactions', id)),
    ...partners.map((partner) => {
      const fields = released(partner);
      const counterAccountId = paidCardId({ ...partner, ...fields }, ledger);
      return patch('transactions', partner.id, { ...fields, counterAccountId });
    }),
  ];
}

function movesTheSameMoney(before: Transaction, after: Transaction): boolean {
  return (
    before.amount === after.amount &&
    before.accountId === after.accountId &&
    before.categoryId === after.categoryId
  );
}

function released({ unpairedCategoryId }: Transaction) {
  return {
    pairId: null,
    counterAccountId: null,
    unpairedCategoryId: null,
    ...(unpairedCategoryId !== null && { categoryId: unpairedCategoryId }),
  };
}

function pairUnpairedRows(
  unpairedRows: Transaction[],
  changedIds: Set<string>,
  ledger: Ledger,
): Change[] {
  if (unpairedRows.length === 0) return [];
  const accounts = indexById(ledger.accounts);
  const oppositeAmounts = new Set(unpairedRows.map(({ amount }) => negate(amount)));
  const others = ledger.rows.filter(
    (row) => oppositeAmounts.has(row.amount) && isFree(row) && !changedIds.has(row.id),
  );
  const byAmount = groupBy([...others, ...unpairedRows], ({ amount }) => amount);
  const pairs = bestMatches(
    unpairedRows.flatMap((left) =>
      (byAmount.get(negate(left.amount)) ?? [])
        .filter((right) => canPair(left, right, accounts))
        .map((right) => ({ left, right, distance: distance(left, right) })),
    ),
  );
  const paired = new Set([...pairs].flat());
  return [
    ...[...pairs].flatMap(([a, b]) => join(a, b, accounts)),
    ...unpairedRows.flatMap((row) => {
      const cardId = !paired.has(row) && !row.counterAccountId && paidCardId(row, ledger);
      return cardId ? [patch('transactions', row.id, { counterAccountId: cardId })] : [];
    }),
  ];
}

/** Opposite amounts are often a coincidence, so a row that is not a transfer needs more evidence. */
function canPair(a: Transaction, b: Transaction, accounts: Accounts): boolean {
  const [outgoing, incoming] = isNegative(a.amount) ? [a, b] : [b, a];
  const source = accounts.get(outgoing.accountId);
  const target = accounts.get(incoming.accountId);
  if (!source || !target || source === target) return false;
  if (source.currency !== target.currency || daysApart(a, b) > MAX_DAYS_APART) return false;
  if (outgoing.categoryId === 'card-payment' && !holdsDebt(target)) return false;
  if (isTransfer(outgoing) && isTransfer(incoming)) return true;

  const namesTarget = namesAccount(outgoing, target);
  const namesSource = namesAccount(incoming, source);
  const isWithinOneDay = daysApart(a, b) <= 1;
  if (outgoing.categoryId === 'sent' && incoming.categoryId === 'received') {
    return isWithinOneDay ? namesTarget || namesSource : namesTarget && namesSource;
  }
  if (!isTransfer(outgoing) && !isTransfer(incoming)) return false;
  // A payment to a store's card is printed like a purchase at that store.
  if (outgoing.categoryId === 'shopping') return target.type === 'credit' && namesTarget;

  const candidate = isTransfer(outgoing) ? incoming : outgoing;
  if (!isVague(candidate)) return false;
  if (namesTarget || namesSource || !isRoundAmount(incoming.amount)) return true;
  const isPrintedPurchase = candidate.printed !== null && candidate.categoryId === 'other';
  // A card can be paid through another bank, so only a move between accounts is ruled out by one.
  const namesThirdBank = !holdsDebt(target) && namesAnyBank(candidate);
  return isWithinOneDay && !isPrintedPurchase && !namesThirdBank;
}

/** Rows that say they are transfers come first, and then the nearest date. */
function distance(a: Transaction, b: Transaction): number {
  const unsure = [a, b].filter((row) => !isTransfer(row)).length;
  const expected = a.counterAccountId === b.accountId || b.counterAccountId === a.accountId;
  return unsure * (MAX_DAYS_APART + 1) + daysApart(a, b) + (expected ? 0 : 0.5);
}

function join(a: Transaction, b: Transaction, accounts: Accounts): Change[] {
  const incoming = isNegative(a.amount) ? b : a;
  const categoryId =
    accounts.get(incoming.accountId)?.type === 'credit' ? 'card-payment' : 'own-transfer';
  const link = (row: Transaction, other: Transaction) =>
    patch('transactions', row.id, {
      pairId: other.id,
      counterAccountId: other.accountId,
      ...(row.categoryId !== categoryId && { categoryId, unpairedCategoryId: row.categoryId }),
    });
  return [link(a, b), link(b, a)];
}
