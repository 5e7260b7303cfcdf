import type { SystemCategoryId } from '@alcorte/domain/categories';
import type { AccountType } from '@alcorte/domain/entities/account';
import type { IconName } from '../components/Icon';
import type { Hue } from '../theme';

export interface Look {
  icon: IconName;
  hue: Hue;
}

export const CATEGORY_LOOKS: Record<SystemCategoryId, Look> = {
  groceries: { icon: 'cart-outline', hue: 'green' },
  food: { icon: 'silverware-fork-knife', hue: 'amber' },
  transport: { icon: 'bus', hue: 'cyan' },
  fuel: { icon: 'gas-station-outline', hue: 'lime' },
  housing: { icon: 'home-outline', hue: 'blue' },
  utilities: { icon: 'flash-outline', hue: 'indigo' },
  subscriptions: { icon: 'autorenew', hue: 'pink' },
  shopping: { icon: 'shopping-outline', hue: 'violet' },
  health: { icon: 'heart-pulse', hue: 'red' },
  education: { icon: 'school-outline', hue: 'indigo' },
  entertainment: { icon: 'ticket-outline', hue: 'plum' },
  travel: { icon: 'airplane', hue: 'cyan' },
  'personal-care': { icon: 'spa-outline', hue: 'plum' },
  pets: { icon: 'paw', hue: 'lime' },
  insurance: { icon: 'shield-check-outline', hue: 'blue' },
  fees: { icon: 'percent-outline', hue: 'red' },
  government: { icon: 'bank-outline', hue: 'slate' },
  donations: { icon: 'hand-heart-outline', hue: 'pink' },
  loans: { icon: 'hand-coin-outline', hue: 'amber' },
  cash: { icon: 'cash', hue: 'lime' },
  sent: { icon: 'send-outline', hue: 'indigo' },
  other: { icon: 'help-circle-outline', hue: 'slate' },
  salary: { icon: 'briefcase-outline', hue: 'green' },
  interest: { icon: 'trending-up', hue: 'green' },
  received: { icon: 'cash-plus', hue: 'green' },
  'card-payment': { icon: 'credit-card-check-outline', hue: 'blue' },
  'own-transfer': { icon: 'swap-horizontal', hue: 'blue' },
};

export const ACCOUNT_LOOKS: Record<AccountType, Look> = {
  debit: { icon: 'bank-outline', hue: 'cyan' },
  credit: { icon: 'credit-card-outline', hue: 'blue' },
  cash: { icon: 'wallet-outline', hue: 'lime' },
  savings: { icon: 'piggy-bank-outline', hue: 'green' },
  investment: { icon: 'chart-line', hue: 'violet' },
  loan: { icon: 'hand-coin-outline', hue: 'amber' },
};

/** What the user can pick for a category of their own. */
export const OWN_CATEGORY_LOOKS = [
  { icon: 'tag-outline', hue: 'slate' },
  { icon: 'gift-outline', hue: 'pink' },
  { icon: 'baby-carriage', hue: 'cyan' },
  { icon: 'coffee-outline', hue: 'amber' },
  { icon: 'car-outline', hue: 'blue' },
  { icon: 'soccer', hue: 'green' },
  { icon: 'music-note-outline', hue: 'plum' },
  { icon: 'tshirt-crew-outline', hue: 'violet' },
  { icon: 'storefront-outline', hue: 'indigo' },
  { icon: 'party-popper', hue: 'red' },
  { icon: 'sprout-outline', hue: 'lime' },
  { icon: 'account-group-outline', hue: 'blue' },
] as const satisfies Look[];
