import { NAME_LENGTH } from './entities/fields';
import { findBrand } from './merchants/brands';
import { readDescriptor, type Descriptor } from './merchants/descriptor';
import { sentenceCase, spellingsIn, titleCase } from './merchants/spelling';
import type { Transfer } from './merchants/transfer';
import { MONTHS, wordsOf } from './merchants/words';
import { fold } from './text';

interface Merchant {
  /** What lists show. */
  name: string;
  /** What rules, search and recurring detection compare. A name has its descriptor's key. */
  key: string;
}

/** Parts a name into who it is, which makes the key, and a detail that doesn't. */
const DETAIL = ' · ';
const PARTY_LENGTH = 50;
const OPERATION_NAMES = { 'card-payment': 'Pago a tu tarjeta', cash: 'Retiro de efectivo' };

const GENERIC_KEYS = new Set([
  '',
  'transferencia',
  'mercado pago',
  'mercadopago',
  'paypal',
  'clip',
]);

/** Whether unrelated payees share `key`, so that no category can be learned for it. */
export const isGenericMerchantKey = (key: string): boolean => GENERIC_KEYS.has(key);

/** `Ana Soto · Renta` becomes `Ana Soto`. */
export const stripMerchantDetail = (name: string): string => name.split(DETAIL)[0] ?? name;

/** Takes a bank's descriptor, a name that this function gave, or what a person typed. */
export function normalizeMerchant(text: string): Merchant {
  return merchantOf(readDescriptor(text));
}

export function merchantOf(descriptor: Descriptor): Merchant {
  const name = formatName(descriptor).slice(0, NAME_LENGTH).trim();
  return { name, key: keyOf(name).slice(0, NAME_LENGTH) };
}

function formatName({ printed, wording, operation, transfer, seller }: Descriptor): string {
  if (printed.includes(DETAIL)) return printed;
  if (operation) return OPERATION_NAMES[operation];
  if (transfer) return nameOfTransfer(transfer, printed);
  if (seller.brand) return seller.brand.name;
  const words = seller.name.length > 0 ? seller.name : wordsOf(wording);
  return titleCase(words, spellingsIn(printed)) || printed;
}

function nameOfTransfer({ party, isPerson, concept, last4 }: Transfer, printed: string): string {
  const spellings = spellingsIn(printed);
  const purpose = sentenceCase(concept, spellings);
  const brand = isPerson ? null : findBrand(party);
  const who = brand?.name ?? (titleCase(party, spellings) || (last4 && `Cuenta ${last4}`));
  if (who) return who.slice(0, PARTY_LENGTH).trim() + DETAIL + (purpose || 'Transferencia');
  return purpose ? formatName({ ...readDescriptor(purpose), transfer: null }) : 'Transferencia';
}

function keyOf(name: string): string {
  const [who = '', detail] = fold(name).split(DETAIL);
  const words = wordsOf(who);
  if (words.length === 0) return who;
  // Julio and Abril are people too, so a payee keeps every word.
  if (detail !== undefined) return words.join(' ');
  const undated = words.filter(
    (word, index) =>
      index === 0 || !(MONTHS.has(word) || (word === 'de' && MONTHS.has(words[index + 1] ?? ''))),
  );
  // A number is a counter in "Tanda semana 3", and the name itself in "Bar 27".
  const uncounted = undated.filter((word, index) => index === 0 || !/^\d+$/.test(word));
  return (uncounted.length > 1 ? uncounted : undated).join(' ');
}
