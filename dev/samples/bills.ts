import type { BillSources } from '@alcorte/domain/calendar/bills';
import { anAccount, anAnchor } from './records';

export const SAMPLE_CARD = anAccount({
  id: 'card',
  name: 'BBVA Crédito',
  type: 'credit',
  statementDay: 13,
  dueDay: 3,
});

/** Its printed due date, Holy Thursday of 2026, is one day before the card's `dueDay`. */
export const SAMPLE_CARD_ANCHOR = anAnchor({
  accountId: 'card',
  importId: 'march-import',
  day: '2026-03-13',
  balance: '13150.40',
  dueDate: '2026-04-02',
  noInterestPayment: '4150.40',
  minimumPayment: '520.00',
  plans: [
    {
      description: 'LIVERPOOL',
      number: 3,
      total: 12,
      originalAmount: '12000.00',
      pending: '9000.00',
      monthlyPayment: '1000.00',
    },
  ],
});

export function createBillSources(fields: Partial<BillSources> = {}): BillSources {
  return {
    accounts: [anAccount(), SAMPLE_CARD],
    anchors: [SAMPLE_CARD_ANCHOR],
    reminders: [],
    rows: [],
    ...fields,
  };
}
