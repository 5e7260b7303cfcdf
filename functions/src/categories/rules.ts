import type { SystemCategoryId } from '@alcorte/domain/categories';
import { findBrand } from '@alcorte/domain/merchants/brands';
import type { Descriptor } from '@alcorte/domain/merchants/descriptor';
import { GIVEN_NAMES, isSurname } from '@alcorte/domain/merchants/personalNames';
import type { Seller } from '@alcorte/domain/merchants/seller';
import type { Transfer } from '@alcorte/domain/merchants/transfer';
import * as wordings from './bankWordings';
import { matchConceptKeywords, matchMerchantKeywords } from './keywordScores';
import { CONFIDENCE, UNKNOWN_MATCH, type CategoryMatch } from './types';

/** Categorises a business by its name: with keywords alone, or for Pro with the model too. */
export type BusinessMatcher = (words: readonly string[]) => CategoryMatch | null;

const createMatch = (
  categoryId: SystemCategoryId,
  confidence: number = CONFIDENCE.certain,
): CategoryMatch => ({ categoryId, confidence });

function matchSeller(
  { brand, words }: Seller,
  matchBusiness: BusinessMatcher,
): CategoryMatch | null {
  return brand ? createMatch(brand.categoryId) : matchBusiness(words);
}

/** Accepts only strong evidence, because a party with unlisted names may still be a person. */
function matchParty({ party, isPerson }: Transfer): CategoryMatch | null {
  const [firstWord = ''] = party;
  if (isPerson && (GIVEN_NAMES.has(firstWord) || isSurname(firstWord))) return null;
  // A title or trade may precede a person's name: `DRA ANA SOTO`, `FARMACIA LOPEZ DIAZ`.
  const words = isPerson ? [firstWord] : party;
  const match = matchSeller({ words, name: words, brand: findBrand(words) }, matchMerchantKeywords);
  return match && match.confidence > CONFIDENCE.medium ? match : null;
}

function matchConcept({ concept }: Transfer): CategoryMatch | null {
  const match = matchConceptKeywords(concept);
  // `ahorro` does not prove that the other account is the user's, and a misclassification hides
  // spending.
  return match?.categoryId === 'own-transfer'
    ? createMatch('own-transfer', CONFIDENCE.medium)
    : match;
}

function categorizeSentTransfer(transfer: Transfer): CategoryMatch {
  const [best] = [matchConcept(transfer), matchParty(transfer)]
    .filter((match) => match !== null)
    .sort((a, b) => b.confidence - a.confidence);
  const isCompany = transfer.party.length > 0 && !transfer.isPerson;
  return best ?? createMatch('sent', isCompany ? CONFIDENCE.medium : CONFIDENCE.reliable);
}

function matchUnnamedCharge(wording: string): CategoryMatch | null {
  if (wordings.UNNAMED_BILL.test(wording)) return createMatch('utilities', CONFIDENCE.medium);
  if (wordings.UNNAMED_WITHDRAWAL.test(wording)) return createMatch('cash', CONFIDENCE.medium);
  return null;
}

/** Categorises money spent or sent, on either kind of account. */
export function categorizeCharge(
  { wording, operation, transfer, seller }: Descriptor,
  matchBusiness: BusinessMatcher,
): CategoryMatch {
  if (operation) return createMatch(operation);
  if (wordings.TAX_WITHHOLDING.test(wording)) return createMatch('government');
  if (!seller.brand && wordings.FEE.test(wording)) return createMatch('fees');
  if (!seller.brand && wordings.OWN_TRANSFER.test(wording)) return createMatch('own-transfer');
  if (wordings.LOAN_PAYMENT.test(wording)) return createMatch('loans', CONFIDENCE.high);
  if (transfer) return categorizeSentTransfer(transfer);
  if (wordings.CHEQUE.test(wording)) return createMatch('sent', CONFIDENCE.medium);
  if (wordings.PLAN_CONVERSION.test(wording)) return UNKNOWN_MATCH;
  if (wordings.UTILITY_BILL.test(wording)) return createMatch('utilities', CONFIDENCE.reliable);
  const unnamedMatch = matchUnnamedCharge(wording);
  // A bank's wording is weaker evidence than a keyword, but stronger than the model's prediction.
  if (unnamedMatch) return matchSeller(seller, matchMerchantKeywords) ?? unnamedMatch;
  return matchSeller(seller, matchBusiness) ?? UNKNOWN_MATCH;
}

/** Categorises a positive row on a credit card: a payment, cashback or a refund. */
export function categorizeCardCredit(
  { wording, operation, transfer, seller }: Descriptor,
  matchBusiness: BusinessMatcher,
): CategoryMatch {
  if (operation) return createMatch(operation);
  if (wordings.FEE.test(wording)) return createMatch('fees', CONFIDENCE.high);
  if (wordings.YIELD.test(wording)) return createMatch('interest');
  if (transfer) return createMatch('card-payment');
  if (wordings.PLAN_CONVERSION.test(wording)) return UNKNOWN_MATCH;
  // `PAGO EN OXXO` pays the card at a shop; `MERCADO PAGO*ZARA` is a refund.
  const isPayment = wordings.DEPOSIT.test(wording.replace(/\b(?:mercado|sr) pago\b/, ''));
  if (isPayment && !wordings.REFUND.test(wording))
    return createMatch('card-payment', CONFIDENCE.high);
  if (!seller.brand && wordings.BONUS.test(wording))
    return createMatch('interest', CONFIDENCE.medium);
  return matchSeller(seller, matchBusiness) ?? UNKNOWN_MATCH;
}

function isSalary({ wording, transfer }: Descriptor): boolean {
  if (wordings.LOAN_DISBURSEMENT.test(wording)) return false;
  return (
    wordings.SALARY.test(wording) ||
    (!transfer?.isPerson && wordings.EMPLOYER_PAYMENT.test(wording))
  );
}

function categorizeReceivedTransfer(transfer: Transfer, wording: string): CategoryMatch {
  const sender = transfer.isPerson ? null : matchParty(transfer);
  if (sender?.categoryId === 'own-transfer') return sender;
  const concept = matchConcept(transfer);
  if (concept?.categoryId === 'own-transfer') return concept;
  const isRefund = sender && sender.categoryId !== 'government' && wordings.REFUND.test(wording);
  return isRefund ? sender : createMatch('received', CONFIDENCE.high);
}

/** Categorises a positive row on a debit account: income, a move between accounts or a refund. */
export function categorizeDeposit(
  descriptor: Descriptor,
  matchBusiness: BusinessMatcher,
): CategoryMatch {
  const { wording, transfer, seller } = descriptor;
  if (transfer && wordings.RETURNED_TRANSFER.test(wording)) return categorizeSentTransfer(transfer);
  const isRefund = wordings.REFUND.test(wording);
  if (isRefund && wordings.FEE.test(wording)) return createMatch('fees', CONFIDENCE.high);
  if (wordings.YIELD.test(wording)) return createMatch('interest');
  if (wordings.OWN_TRANSFER.test(wording)) return createMatch('own-transfer');
  if (isSalary(descriptor)) return createMatch('salary');
  if (transfer) return categorizeReceivedTransfer(transfer, wording);
  if (!isRefund && wordings.DEPOSIT.test(wording)) return createMatch('received', CONFIDENCE.high);
  if (!seller.brand && wordings.BONUS.test(wording))
    return createMatch('interest', CONFIDENCE.medium);

  // Some banks print only the sender's concept, so a trade word alone does not prove a refund.
  const merchant = isRefund || seller.brand ? matchSeller(seller, matchBusiness) : null;
  const isIncome = !merchant || ['government', 'loans', 'sent'].includes(merchant.categoryId);
  return isIncome ? createMatch('received', CONFIDENCE.medium) : merchant;
}
