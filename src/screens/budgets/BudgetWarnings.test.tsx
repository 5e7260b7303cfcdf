import { newBudget } from '@alcorte/domain/budgets/planning';
import { put } from '@alcorte/domain/changes';
import { DAY_MS } from '@alcorte/domain/day';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { screen } from '@testing-library/react-native';
import { anAccount, aTransaction } from '../../../dev/samples/records';
import { renderInApp } from '../../../test/components/renderInApp';
import { BudgetWarnings } from './BudgetWarnings';

const MONTH = '2026-03';

const PERSONAL_BUDGETS_AT_85 = ['food', 'fuel', 'pets'].flatMap((categoryId) => [
  put('budgets', newBudget(MONTH, categoryId, '100.00')),
  put('transactions', aTransaction({ date: `${MONTH}-10`, amount: '-85.00', categoryId })),
]);

const SHARED_BUDGET_AT_120 = [
  put('users', { ...NEW_USER, familyId: 'family', familyPlanEndsAt: Date.now() + DAY_MS }),
  put('familyMemberships', {
    id: 'family',
    role: 'member',
    inviteCode: null,
    ownerId: 'owner',
    members: [],
  }),
  put('sharedBudgets', {
    ...newBudget(MONTH, 'groceries', '100.00'),
    familyId: 'family',
    ownerId: 'owner',
    spent: '120.00',
    refunded: '0.00',
    hasPendingAlert: false,
  }),
];

test('an exceeded shared budget is not hidden behind milder personal warnings', async () => {
  const changes = [
    put('accounts', anAccount()),
    ...PERSONAL_BUDGETS_AT_85,
    ...SHARED_BUDGET_AT_120,
  ];
  await renderInApp(<BudgetWarnings month={MONTH} />, { changes });
  await screen.findAllByText(/85%/);
  expect(screen.getByText(/120%/)).toBeOnTheScreen();
});
