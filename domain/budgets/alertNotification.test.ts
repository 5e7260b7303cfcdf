import { expect, test } from 'vitest';
import { NEW_USER } from '../entities/user';
import { buildAlertNotification } from './alertNotification';

const ALERT = {
  month: '2026-03',
  categoryId: 'food',
  threshold: 80,
  spent: '810.00',
  limit: '1000.00',
  familyId: null,
};

test('has no amounts by default', () => {
  expect(buildAlertNotification([ALERT], NEW_USER)).toEqual({
    title: 'Comida llegó al 80% de su presupuesto',
    body: 'Abre tu presupuesto para ver cómo vas.',
    link: 'budgets?month=2026-03',
  });
});

test('attributes a shared budget’s amounts to the family', () => {
  const user = { ...NEW_USER, language: 'en', notifyWithDetails: true };
  expect(buildAlertNotification([{ ...ALERT, familyId: 'family' }], user)).toMatchObject({
    title: 'Food reached 80% of the family budget',
    body: 'Your family has spent $810.00 of $1,000.00.',
  });
});

test('combines simultaneous alerts', () => {
  const alerts = [ALERT, { ...ALERT, categoryId: 'fuel', threshold: 100 }];
  expect(buildAlertNotification(alerts, NEW_USER).body).toBe('Comida 80% · Gasolina 100%');
});
