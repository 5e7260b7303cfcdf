import { holdsDebt, type Account, type AccountType } from '@alcorte/domain/entities/account';
import type { Goal } from '@alcorte/domain/entities/goal';
import type { Books } from '@alcorte/domain/ledger/totals';
import { toPhraseKey } from '../parsing/tokenize';
import { getLexicon } from './lexicon';
import { listPhrases } from './phrases';

export interface UserNames extends Books {
  goals: readonly Goal[];
}

/** What a phrase can mean in one user's data. The words around it decide which applies. */
export interface UserMeaning {
  accountIds?: string[];
  /** True for "tarjeta" and "cuenta", which yield to a more specific phrase beside them. */
  isGenericAccount?: boolean;
  goalIds?: string[];
  categoryId?: string;
}

const TYPE_PHRASES: Record<AccountType, string> = {
  credit: 'tarjeta(|s) de credito, tdc, tc, credit card(|s), cc',
  debit:
    'debito, tarjeta(|s) de debito, tdd, cuenta de (nomina|cheques), debit, debit card(|s), checking',
  cash: 'efectivo, cartera, cash, wallet',
  savings: 'ahorro(|s), cuenta(|s) de ahorro(|s), savings, savings account(|s)',
  investment: 'inversion(|es), invertido, investment(|s), invested',
  loan: 'prestamo(|s), loan(|s)',
};
const CARD_PHRASES = 'tarjeta(|s), plastico, credito, card(|s), credit';
const BANK_ACCOUNT_PHRASES = 'cuenta, account';
const ALL_ACCOUNT_PHRASES = 'cuentas, banco(|s), accounts, bank(|s)';

/** A name that contains one phrase of a group also matches the group's other phrases. */
const SYNONYM_GROUPS = [
  'bbva, bancomer',
  'banamex, citibanamex, citi',
  'amex, american express',
  'nu, nubank, morada, moradita',
  'emergencia, emergencias, emergency',
  'fondo, fund',
  'viaje, vacaciones, trip, vacation, travel',
  'auto, automotriz, coche, carro, car',
  'hipoteca, hipotecario, mortgage',
  'casa, depa, departamento, house, home, apartment',
  'enganche, down payment',
  'boda, wedding',
  'japon, japan',
  'europa, europe',
  'playa, beach',
  'nuevo, nueva, new',
  'laptop, compu, computadora, computer',
  'nomina, payroll',
  'oro, gold',
].map(listPhrases);

const NAME_CONNECTIVE =
  /^(?:\d{1,3}|a|al|con|de|del|el|en|la|las|los|mi|mis|para|por|un|una|for|in|my|of|the|to|dinero|money)$/;

function listNamePhrases(name: string): string[] {
  const key = toPhraseKey(name);
  const { meanings } = getLexicon();
  const words = key.split(' ').filter((word) => {
    return !NAME_CONNECTIVE.test(word) && meanings.es.get(word)?.cue === undefined;
  });
  const synonyms = SYNONYM_GROUPS.filter((group) =>
    group.some((phrase) => ` ${key} `.includes(` ${phrase} `)),
  );
  return [key, key.replaceAll(' ', ''), ...words, ...synonyms.flat()].filter(Boolean);
}

export function buildUserPhrases({ accounts, categories, goals }: UserNames) {
  const phrases = new Map<string, UserMeaning>();
  const listIds = (predicate: (account: Account) => boolean) =>
    accounts.filter(predicate).map(({ id }) => id);

  function addIds(keys: string[], field: 'accountIds' | 'goalIds', ids: string[]): void {
    for (const key of keys) {
      const meaning = phrases.get(key);
      phrases.set(key, {
        ...meaning,
        [field]: [...new Set([...(meaning?.[field] ?? []), ...ids])],
      });
    }
  }

  function addGenericPhrases(list: string, accountIds: string[]): void {
    for (const key of listPhrases(list)) phrases.set(key, { accountIds, isGenericAccount: true });
  }

  for (const { id, name, institution, last4s } of accounts) {
    addIds([...listNamePhrases(name), ...listNamePhrases(institution), ...last4s], 'accountIds', [
      id,
    ]);
  }
  for (const [accountType, list] of Object.entries(TYPE_PHRASES)) {
    addIds(
      listPhrases(list),
      'accountIds',
      listIds(({ type }) => type === accountType),
    );
  }
  addIds(
    ['dolares', 'dollars', 'dollar', 'usd'],
    'accountIds',
    listIds(({ currency }) => currency === 'USD'),
  );
  addGenericPhrases(
    CARD_PHRASES,
    listIds(({ type }) => type === 'credit'),
  );
  addGenericPhrases(
    BANK_ACCOUNT_PHRASES,
    listIds((account) => !holdsDebt(account)),
  );
  addGenericPhrases(
    ALL_ACCOUNT_PHRASES,
    listIds(() => true),
  );
  for (const { id, name } of goals) addIds(listNamePhrases(name), 'goalIds', [id]);
  for (const { id, name } of categories) {
    const singular = toPhraseKey(name).replace(/s$/, '');
    for (const key of [singular, `${singular}s`]) {
      phrases.set(key, { ...phrases.get(key), categoryId: id });
    }
  }
  return phrases;
}
