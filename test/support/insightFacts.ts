import type { InsightFacts } from '@alcorte/domain/entities/advice';

const account = { accountId: 'card', accountName: 'BBVA Crédito' };
const category = { categoryId: 'food', customName: null };
const topMerchant = { topMerchant: 'Starbucks', topMerchantTotal: '612.50' };

/** One sample of each kind. */
export const SAMPLE_FACTS: InsightFacts[] = [
  {
    kind: 'payment-shortfall',
    ...account,
    dueDate: '2026-05-20',
    amountDue: '9000.00',
    minimumDue: '600.00',
    earlierBills: '0.00',
    debitBalance: '7765.50',
    balanceDate: '2026-05-12',
  },
  {
    kind: 'interest-and-fees',
    ...account,
    composition: 'interest',
    mainCause: 'card-interest',
    includesTax: true,
    firstDate: '2026-04-28',
    lastDate: '2026-04-28',
  },
  {
    kind: 'double-charge',
    ...account,
    merchant: 'Walmart',
    amount: '1234.50',
    chargeCount: 2,
    chargeDate: '2026-04-10',
  },
  {
    kind: 'high-utilization',
    ...account,
    percent: 75,
    debt: '30000.00',
    creditLimit: '40000.00',
    balanceDate: '2026-04-30',
  },
  {
    kind: 'instalment-load',
    planCount: 2,
    percent: 25,
    monthlyIncome: '20000.00',
    pending: '31000.00',
    firstPayoffMonth: '2026-06',
  },
  {
    kind: 'price-rise',
    merchant: 'Netflix',
    oldPrice: '249.00',
    newPrice: '279.00',
    riseDate: '2026-04-07',
  },
  {
    kind: 'new-subscription',
    merchant: 'Netflix',
    price: '249.00',
    chargeCount: 3,
    firstDate: '2026-02-07',
  },
  {
    kind: 'category-spike',
    ...category,
    ...topMerchant,
    month: '2026-04',
    spent: '5000.00',
    average: '2000.00',
    baselineMonthCount: 3,
  },
  {
    kind: 'small-purchases',
    ...topMerchant,
    month: '2026-04',
    purchaseCount: 18,
    maxAmount: '150.00',
    yearlyCost: '14814.00',
  },
  {
    kind: 'budget-pace',
    ...category,
    limit: '3000.00',
    spent: '2310.00',
    runOutDate: '2026-05-20',
    dailyAllowance: '43.00',
  },
  {
    kind: 'missing-statement',
    ...account,
    firstMonth: '2026-04',
    lastMonth: '2026-04',
    averageSpending: '1234.50',
  },
];
