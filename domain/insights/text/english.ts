import { yearOf } from '../../day';
import type { FeeCause } from '../../entities/advice';
import { divide, isPositive } from '../../money';
import type { Templates } from './templates';

const FEE_NAMES = { interest: 'interest', fees: 'fees', both: 'interest and fees' };

const FEE_RECOMMENDATIONS: Record<FeeCause, string> = {
  'card-interest':
    'Pay the full “pago para no generar intereses” by the due date, and avoid cash advances on the card.',
  'loan-interest':
    'Ask your bank whether you can repay principal early with no penalty. That cuts the interest still to come.',
  'late-payment':
    'Turn on the payment reminder in the calendar, or set up autopay for at least the minimum.',
  'annual-fee':
    'Call your bank and ask it to waive the annual fee. If it won’t, other cards charge none.',
  atm: 'Withdraw with your debit card at your own bank’s ATMs, or ask for cash at the supermarket checkout.',
  'account-fee':
    'Ask your bank what balance waives this fee, or switch to an account that doesn’t charge it.',
  other: 'Ask your bank how to avoid this charge. If you don’t recognise it, dispute it.',
};

export const ENGLISH_TEMPLATES: Templates = {
  'payment-shortfall': (facts, { money, day }, value) => ({
    title: `You’re ${money(value)} short for your ${facts.accountName} payment`,
    privateTitle: 'Check your next payment',
    body:
      `${money(facts.amountDue)} is due on ${day(facts.dueDate)}. ` +
      `You have ${money(facts.debitBalance)} in debit, going by your ${day(facts.balanceDate)} balance and what you logged since.` +
      (isPositive(facts.earlierBills)
        ? ` You also have ${money(facts.earlierBills)} in other payments.`
        : ''),
    recommendation: facts.minimumDue
      ? `If you already paid, mark it in the calendar. If not, set the difference aside before then or pay as much as you can, and never less than the ${money(facts.minimumDue)} minimum.`
      : 'If you already paid, mark it in the calendar. If not, set the difference aside before then or pay as much as you can to keep the interest down.',
    valueLabel: 'Short by',
  }),
  'interest-and-fees': (facts, { money, day }, value) => ({
    title: `You were charged ${money(value)} in ${FEE_NAMES[facts.composition]}`,
    privateTitle: 'There’s a charge you can avoid',
    body:
      `It was on ${facts.accountName}, ` +
      (facts.firstDate === facts.lastDate
        ? `on ${day(facts.lastDate)}.`
        : `between ${day(facts.firstDate)} and ${day(facts.lastDate)}.`) +
      (facts.includesTax ? ' The amount includes IVA.' : ''),
    recommendation: FEE_RECOMMENDATIONS[facts.mainCause],
    valueLabel: 'It cost you',
  }),
  'double-charge': (facts, { money, day }) => ({
    title: `Did ${facts.merchant} overcharge you?`,
    privateTitle: 'We spotted a possible double charge',
    body: `${facts.accountName} shows ${facts.chargeCount} identical charges of ${money(facts.amount)} on ${day(facts.chargeDate)}.`,
    recommendation:
      'If you bought only once, ask the merchant for a refund or dispute it with your bank. Do it soon, as there is a deadline.',
    valueLabel: 'You could get back',
  }),
  'high-utilization': (facts, { money, day }, value) => ({
    title: `${facts.accountName} reached ${facts.percent}% of its limit`,
    privateTitle: 'Check your card usage',
    body: `On ${day(facts.balanceDate)} you owed ${money(facts.debt)} of a ${money(facts.creditLimit)} limit. Usage this high can weigh on your credit history.`,
    recommendation: `Give the card a rest and pay what you can before it closes. ${money(value)} brings it down to 30%.`,
    valueLabel: 'To get down to 30%',
  }),
  'instalment-load': (facts, { money, wholeMoney, month }, value) => ({
    title: `Instalments take ${facts.percent}% of your income`,
    privateTitle: 'Check your installment plans',
    body:
      `You pay ${money(value)} a month on ${facts.planCount === 1 ? 'one plan' : `${facts.planCount} plans`}, ` +
      `and about ${wholeMoney(facts.monthlyIncome)} comes into your accounts. You still owe ${money(facts.pending)}.`,
    recommendation: `Hold off on another plan until ${month(facts.firstPayoffMonth)} ${yearOf(facts.firstPayoffMonth)}, when ${facts.planCount === 1 ? 'this' : 'the first'} one is paid off.`,
    valueLabel: 'Each month',
  }),
  'price-rise': (facts, { money, day }, value) => ({
    title: `${facts.merchant} went up to ${money(facts.newPrice)}`,
    privateTitle: 'A service you pay for went up',
    body: `You used to pay ${money(facts.oldPrice)}, and on ${day(facts.riseDate)} it charged ${money(facts.newPrice)}. That’s ${money(value)} more a year.`,
    recommendation:
      'See if it has a cheaper plan or an offer. If you hardly use it, now is a good time to cancel.',
    valueLabel: 'Extra per year',
  }),
  'new-subscription': (facts, { money, day }, value) => ({
    title: `New recurring charge: ${facts.merchant}`,
    privateTitle: 'You have a new recurring charge',
    body: `It has made ${facts.chargeCount} charges of ${money(facts.price)} since ${day(facts.firstDate)}. A year would cost ${money(value)}.`,
    recommendation:
      'If it was a free trial or you no longer use it, cancel before the next charge.',
    valueLabel: 'Cost per year',
  }),
  'category-spike': (facts, { money, wholeMoney, month, category }, value) => ({
    title: `You spent ${wholeMoney(value)} more than usual on ${category(facts)}`,
    privateTitle: 'Some spending was out of the ordinary',
    body:
      `${month(facts.month)} came to ${money(facts.spent)}, against an average of ${wholeMoney(facts.average)} over ${facts.baselineMonthCount} earlier months. ` +
      `The biggest part was ${facts.topMerchant}, at ${money(facts.topMerchantTotal)}.`,
    recommendation: `If it wasn’t a one-off, set a budget of about ${wholeMoney(facts.average)} and we’ll tell you when you reach 80%.`,
    valueLabel: 'Above your average',
  }),
  'small-purchases': (facts, { money, wholeMoney, month }, value) => ({
    title: `Small purchases added up to ${money(value)}`,
    privateTitle: 'See what your small purchases add up to',
    body: `In ${month(facts.month)} you made ${facts.purchaseCount} purchases of ${money(facts.maxAmount)} or less. At that rate it’s ${wholeMoney(facts.yearlyCost)} a year.`,
    recommendation: `Skip one in three and you save about ${wholeMoney(divide(facts.yearlyCost, 3))} a year. Start with ${facts.topMerchant}, where they came to ${money(facts.topMerchantTotal)}.`,
    valueLabel: 'In one month',
  }),
  'budget-pace': (facts, { money, wholeMoney, day, category }, value) => ({
    title: `Your ${category(facts)} budget could run out on ${day(facts.runOutDate)}`,
    privateTitle: 'A budget is running ahead of the month',
    body: `You’ve spent ${money(facts.spent)} of ${money(facts.limit)}. At this rate you end the month about ${wholeMoney(value)} over.`,
    recommendation: `To make it last, spend at most ${money(facts.dailyAllowance)} a day in this category.`,
    valueLabel: 'You’d be over by',
  }),
  'missing-statement': (facts, { wholeMoney, month }) => ({
    title:
      facts.firstMonth === facts.lastMonth
        ? `Your ${month(facts.firstMonth)} statement is missing`
        : `Your ${month(facts.firstMonth)} to ${month(facts.lastMonth)} statements are missing`,
    privateTitle: 'Time to upload your statement',
    body: `You usually spend about ${wholeMoney(facts.averageSpending)} a month with ${facts.accountName}. Without those transactions, your totals fall short.`,
    recommendation:
      'Download the PDF from your bank’s app and upload it. We’ll check it for interest and double charges.',
    valueLabel: 'Estimated spending',
  }),
};
