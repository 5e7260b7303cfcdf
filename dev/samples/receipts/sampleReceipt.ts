import { addDays, toDate, type Day } from '@alcorte/domain/day';
import { toMoney, type Money } from '@alcorte/domain/money';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { seededRandom } from '../random';

interface SampleReceipt {
  merchant: string;
  date: Day;
  total: Money;
  /** Markup: a leading `^` centres, a leading `#` doubles the height, a tab right-aligns the rest. */
  lines: string[];
}

const PRODUCTS = [
  'LECHE ENTERA 1L',
  'PAN BLANCO 680G',
  'REFRESCO 600ML',
  'CREMA DENTAL TOTAL 12',
  'HUEVO BLANCO 18PZ',
  'JABON TOCADOR',
  'TORTILLA MAIZ KG',
  'AGUA NATURAL 1.5L',
  'CAFE SOLUBLE 200G',
];
const DISHES = ['ORDEN PASTOR', 'AGUA JAMAICA', 'SOPA AZTECA', 'ENCHILADAS', 'CAFE DE OLLA'];

export const formatCents = (cents: number) =>
  (Math.round(cents) / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });

type ItemFormatter = (name: string, price: string) => string;

function generateSale(seed: number) {
  const random = seededRandom(seed * 7919);
  const priceStep = random.pick([1, 10, 50, 100]);
  const prices = Array.from(
    { length: random.pick([1, 2, 3, 4, 6, 9, 22]) },
    () => random.between(1200 / priceStep, 24_000 / priceStep) * priceStep,
  );
  const total = prices.reduce((a, b) => a + b);
  const subtotal = Math.round(total / 1.16);
  const date = addDays('2024-01-01', random.between(0, 500));
  const formatItems = (names: string[], formatItem: ItemFormatter) =>
    prices.map((price) => formatItem(random.pick(names), formatCents(price)));
  return {
    date,
    total,
    subtotal,
    tax: total - subtotal,
    cash: (Math.floor(total / 20_000) + 1) * 20_000,
    itemCount: prices.length,
    time: `${random.between(10, 22)}:${random.between(10, 59)}`,
    generateDigits: (length: number) => Array.from({ length }, () => random.between(0, 9)).join(''),
    formatDate: (pattern: string, offsetDays = 0) =>
      format(toDate(addDays(date, offsetDays)), pattern, { locale: es }),
    formatProducts: (formatItem: ItemFormatter) => formatItems(PRODUCTS, formatItem),
    formatDishes: (formatItem: ItemFormatter) => formatItems(DISHES, formatItem),
  };
}

export interface ReceiptTemplate {
  merchant: string;
  /** The amounts of `sale` are in centavos. */
  formatLines: (sale: ReturnType<typeof generateSale>) => string[];
}

export function generateReceipt(template: ReceiptTemplate, seed: number): SampleReceipt {
  const sale = generateSale(seed);
  return {
    merchant: template.merchant,
    date: sale.date,
    total: toMoney(sale.total / 100),
    lines: template.formatLines(sale),
  };
}
