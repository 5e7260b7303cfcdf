import { newBudget } from '@alcorte/domain/budgets/planning';
import { put, type Change } from '@alcorte/domain/changes';
import { addDays, DAY_MS, monthOf, type Day } from '@alcorte/domain/day';
import type { User } from '@alcorte/domain/entities/user';
import { TRIAL_DAYS } from '@alcorte/domain/plans';
import type { Dependencies } from '../../functions/src/dependencies';
import { changesOf, sampleLedger } from './ledger';
import { createMember } from './members';

interface TestLogin {
  label: string;
  user: Partial<User> & Pick<User, 'email'>;
}

export const TEST_LOGINS: TestLogin[] = [
  { label: 'Free', user: { email: 'free@alcorte.example', displayName: 'Fernanda' } },
  {
    label: 'Pro trial',
    user: {
      email: 'trial@alcorte.example',
      displayName: 'Tomás',
      trialEndsAt: Date.now() + TRIAL_DAYS * DAY_MS,
    },
  },
  { label: 'Pro', user: { email: 'pro@alcorte.example', displayName: 'Paola', plan: 'pro' } },
];

const BUDGET_LIMITS = {
  groceries: '6000.00',
  food: '2500.00',
  shopping: '4000.00',
  transport: '800.00',
};

function createSampleData(today: Day, seed: number): Change[] {
  const goal = {
    id: 'emergency-fund',
    name: 'Fondo de emergencia',
    target: '60000.00',
    saved: '21500.00',
    deadline: addDays(today, 365),
    createdAt: 0,
  };
  return [
    ...changesOf(sampleLedger({ today, seed })),
    ...Object.entries(BUDGET_LIMITS).map(([categoryId, limit]) =>
      put('budgets', newBudget(monthOf(today), categoryId, limit)),
    ),
    put('goals', goal),
  ];
}

/** Creates each test login that the emulators lack, with five months of synthetic data. */
export async function seedTestLogins(
  server: Pick<Dependencies, 'db' | 'auth'>,
  today: Day,
): Promise<void> {
  const { users } = await server.auth.getUsers(
    TEST_LOGINS.map(({ user }) => ({ email: user.email })),
  );
  const existingEmails = new Set(users.map(({ email }) => email));
  for (const [index, { user }] of TEST_LOGINS.entries()) {
    if (!existingEmails.has(user.email))
      await createMember(server, user, createSampleData(today, index + 1));
  }
}
