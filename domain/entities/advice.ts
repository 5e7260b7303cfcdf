import { z } from 'zod';
import * as field from './fields';

export const INSIGHT_KINDS = [
  'payment-shortfall',
  'interest-and-fees',
  'double-charge',
  'high-utilization',
  'instalment-load',
  'price-rise',
  'new-subscription',
  'category-spike',
  'small-purchases',
  'budget-pace',
  'missing-statement',
] as const;
export type InsightKind = (typeof INSIGHT_KINDS)[number];

const FEE_CAUSES = [
  'card-interest',
  'loan-interest',
  'late-payment',
  'annual-fee',
  'atm',
  'account-fee',
  'other',
] as const;
export type FeeCause = (typeof FEE_CAUSES)[number];

const accountFields = { accountId: field.id, accountName: field.name };
/** `customName` is null for a system category, whose name depends on the language. */
const categoryFields = { categoryId: field.id, customName: field.name.nullable() };

const defineFacts = <Kind extends InsightKind, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) => z.object({ kind: z.literal(kind), ...shape });

/** The figures that an insight's text quotes. Amounts are in pesos. */
const factsSchema = z.discriminatedUnion('kind', [
  defineFacts('payment-shortfall', {
    ...accountFields,
    dueDate: field.day,
    amountDue: field.money,
    minimumDue: field.money.nullable(),
    earlierBills: field.money,
    debitBalance: field.money,
    balanceDate: field.day,
  }),
  defineFacts('interest-and-fees', {
    ...accountFields,
    composition: z.enum(['interest', 'fees', 'both']),
    mainCause: z.enum(FEE_CAUSES),
    includesTax: z.boolean(),
    firstDate: field.day,
    lastDate: field.day,
  }),
  defineFacts('double-charge', {
    ...accountFields,
    merchant: field.description,
    amount: field.money,
    chargeCount: z.int(),
    chargeDate: field.day,
  }),
  defineFacts('high-utilization', {
    ...accountFields,
    percent: z.int(),
    debt: field.money,
    creditLimit: field.money,
    balanceDate: field.day,
  }),
  defineFacts('instalment-load', {
    planCount: z.int(),
    percent: z.int(),
    monthlyIncome: field.money,
    pending: field.money,
    firstPayoffMonth: field.month,
  }),
  defineFacts('price-rise', {
    merchant: field.description,
    oldPrice: field.money,
    newPrice: field.money,
    riseDate: field.day,
  }),
  defineFacts('new-subscription', {
    merchant: field.description,
    price: field.money,
    chargeCount: z.int(),
    firstDate: field.day,
  }),
  defineFacts('category-spike', {
    ...categoryFields,
    month: field.month,
    spent: field.money,
    average: field.money,
    baselineMonthCount: z.int(),
    topMerchant: field.description,
    topMerchantTotal: field.money,
  }),
  defineFacts('small-purchases', {
    month: field.month,
    purchaseCount: z.int(),
    maxAmount: field.money,
    yearlyCost: field.money,
    topMerchant: field.description,
    topMerchantTotal: field.money,
  }),
  defineFacts('budget-pace', {
    ...categoryFields,
    limit: field.money,
    spent: field.money,
    runOutDate: field.day,
    dailyAllowance: field.money,
  }),
  defineFacts('missing-statement', {
    ...accountFields,
    firstMonth: field.month,
    lastMonth: field.month,
    averageSpending: field.money,
  }),
]);
export type InsightFacts = z.infer<typeof factsSchema>;
export type FactsByKind = { [Kind in InsightKind]: Extract<InsightFacts, { kind: Kind }> };

export const insightSchema = z.object({
  id: field.id,
  facts: factsSchema,
  /** The insight's value in pesos. Each kind's detector defines it. */
  value: field.money,
  /** The day of the newest evidence. */
  date: field.day,
  /** The last day on which a forecast holds. Null for a statement about the past. */
  validUntil: field.day.nullable(),
  rowIds: z.array(field.id),
  dismissed: z.boolean(),
});
export type Insight = z.infer<typeof insightSchema>;

/** One notification. Its id is its insight's id. */
export const adviceLogSchema = z.object({
  id: field.id,
  kind: z.enum(INSIGHT_KINDS),
  /** The time of the latest attempt. */
  sentAt: field.instant,
  status: z.enum(['reserved', 'failed', 'sent']),
  attemptCount: z.int().min(1),
  title: z.string(),
  text: z.string(),
});
export type AdviceLog = z.infer<typeof adviceLogSchema>;
