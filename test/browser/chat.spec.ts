import { put } from '@alcorte/domain/changes';
import { addMonths, DAY_MS, firstDayOf, monthOf } from '@alcorte/domain/day';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, input, sheet, shown, today } from './support/app';
import { openAsMember } from './support/member';
import { expect, test } from './support/test';

async function openChat(page) {
  const lastMonth = firstDayOf(addMonths(monthOf(today()), -1));
  const rows = [
    aTransaction({ date: today(), amount: '-412.50', description: 'Toks', categoryId: 'food' }),
    aTransaction({ date: today(), amount: '-85.00', description: 'Oxxo' }),
    aTransaction({ date: lastMonth, amount: '-99.90', description: 'Vips', categoryId: 'food' }),
  ];
  await openAsMember(page, {
    user: { trialEndsAt: Date.now() + 20 * DAY_MS },
    changes: [put('accounts', anAccount()), ...rows.map((row) => put('transactions', row))],
    path: '/chat',
  });
}

async function askQuestion(page, question) {
  await input(page, 'Tu pregunta').fill(question);
  await button(page, 'Enviar').click();
}

test('an answer opens the rows behind its figure', async ({ page }) => {
  await openChat(page);
  await askQuestion(page, 'cuanto gaste en comida este mes');
  await expect(shown(page, 'gastaste $412.50 en Comida')).toBeVisible();

  await button(page, 'Ver movimientos').click();

  await expect(shown(page, 'Toks')).toBeVisible();
  await expect(shown(page, 'Oxxo')).toBeHidden();
});

test('the thread continues after a restart, until it is deleted', async ({ page }) => {
  await openChat(page);
  await askQuestion(page, 'cuanto gaste en comida este mes');
  await expect(shown(page, 'gastaste $412.50 en Comida')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'gastaste $412.50 en Comida')).toBeVisible();
  await askQuestion(page, 'y el mes pasado?');
  await expect(shown(page, 'gastaste $99.90 en Comida')).toBeVisible();

  await button(page, 'Borrar conversación').click();
  await button(sheet(page), 'Borrar conversación').click();
  await expect(shown(page, 'Pregúntale a tus números')).toBeVisible();
});

test('offline, the chat keeps the question and sends nothing', async ({ page, context }) => {
  await openChat(page);
  await input(page, 'Tu pregunta').fill('cuanto debo');

  await context.setOffline(true);

  await expect(shown(page, 'Necesita conexión')).toBeVisible();
  await expect(button(page, 'Enviar')).toBeDisabled();
  await expect(input(page, 'Tu pregunta')).toHaveValue('cuanto debo');
});
