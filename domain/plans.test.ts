import { expect, test } from 'vitest';
import { DAY_MS } from './day';
import { NEW_USER } from './entities/user';
import { tierInForce, trialDaysLeft, usageIn } from './plans';

const NOW = Date.UTC(2026, 2, 10);

test.each([
  ['no plan', {}, 'free'],
  ['an active trial', { trialEndsAt: NOW + 1 }, 'pro'],
  ['an expired trial', { trialEndsAt: NOW }, 'free'],
  ['Plus during the trial', { plan: 'plus', planEndsAt: NOW + 1, trialEndsAt: NOW + 1 }, 'pro'],
  ['Plus after the trial', { plan: 'plus', planEndsAt: NOW + 1, trialEndsAt: NOW }, 'plus'],
  [
    'Family during the trial',
    { plan: 'family', planEndsAt: NOW + 1, trialEndsAt: NOW + 1 },
    'family',
  ],
  ['an expired Pro plan', { plan: 'pro', planEndsAt: NOW }, 'free'],
  ['an active family membership', { familyPlanEndsAt: NOW + 1 }, 'pro'],
  ['an expired family membership', { familyPlanEndsAt: NOW }, 'free'],
])('the effective tier with %s', (_description, membership, expectedTier) => {
  expect(tierInForce({ ...NEW_USER, ...membership }, NOW)).toBe(expectedTier);
});

test.each([
  ['a device clock behind the server', 30 * DAY_MS + 60_000, 30],
  ['one millisecond remaining', 1, 1],
  ['an expired trial', -DAY_MS, 0],
])('trial days left with %s', (_description, remainingMs, expectedDays) => {
  expect(trialDaysLeft({ ...NEW_USER, trialEndsAt: NOW + remainingMs }, NOW)).toBe(expectedDays);
});

test('usage from an earlier month counts as zero', () => {
  const usage = { month: '2026-02', statements: 20, receipts: 3 };
  expect(usageIn({ ...NEW_USER, usage }, '2026-03')).toEqual({
    month: '2026-03',
    statements: 0,
    receipts: 0,
  });
});
