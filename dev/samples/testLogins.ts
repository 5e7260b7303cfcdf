import { newBudget } from '@alcorte/domain/budgets/planning';
import { patch, put, type Change } from '@alcorte/domain/changes';
import { addDays, DAY_MS, monthOf, type Day } from '@alcorte/domain/day';
import { budgetId } from '@alcorte/domain/entities/budget';
import type { User } from '@alcorte/domain/entities/user';
import { TRIAL_DAYS } from '@alcorte/domain/plans';
import type { Dependencies } from '../../functions/src/dependencies';
import { refreshSharedBudgets } from '../../functions/src/groups/sharedBudgetCopies';
import { createSampleFamily } from './family';
import { changesOf, sampleLedger } from './ledger';
import { createMember, writeToCloud } from './members';

type Server = Pick<Dependencies, 'db' | 'auth'>;

interface TestLogin {
  label: string;
  user: Partial<User> & Pick<User, 'email'>;
}

const INDIVIDUAL_LOGINS: TestLogin[] = [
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

const FAMILY_OWNER: TestLogin = {
  label: 'Family owner',
  user: { email: 'family@alcorte.example', displayName: 'Olivia' },
};
const FAMILY_MEMBER: TestLogin = {
  label: 'Family member',
  user: { email: 'member@alcorte.example', displayName: 'Mateo' },
};

export const TEST_LOGINS = [...INDIVIDUAL_LOGINS, FAMILY_OWNER, FAMILY_MEMBER];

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

async function seedFamily(server: Server, today: Day): Promise<void> {
  const { family, owner } = await createSampleFamily(
    server,
    { user: FAMILY_OWNER.user, changes: createSampleData(today, 4) },
    [{ user: FAMILY_MEMBER.user, changes: createSampleData(today, 5) }],
  );
  const month = monthOf(today);
  await writeToCloud(server.db, owner.uid, [
    patch('budgets', budgetId(month, 'groceries'), { limit: '12000.00', familyId: family.id }),
  ]);
  await refreshSharedBudgets(server.db, family.id, month, today);
}

/** Creates each test login that the emulators lack, with five months of synthetic data. */
export async function seedTestLogins(server: Server, today: Day): Promise<void> {
  const { users } = await server.auth.getUsers(
    TEST_LOGINS.map(({ user }) => ({ email: user.email })),
  );
  const existingEmails = new Set(users.map(({ email }) => email));
  for (const [index, { user }] of INDIVIDUAL_LOGINS.entries()) {
    if (!existingEmails.has(user.email))
      await createMember(server, user, createSampleData(today, index + 1));
  }
  const isFamilySeeded = [FAMILY_OWNER, FAMILY_MEMBER].some(({ user }) =>
    existingEmails.has(user.email),
  );
  if (!isFamilySeeded) await seedFamily(server, today);
}
