import { put } from '@alcorte/domain/changes';
import { MAX_STATEMENT_BYTES } from '@alcorte/domain/entities/statement';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { button, input, openAsGuest, openTab, sheet, shown } from './support/app';
import { openAsMember, signIn, waitForSync } from './support/member';
import {
  acceptConsent,
  countMediaFiles,
  createStatementFile,
  pickFiles,
  toPdfFile,
} from './support/statements';
import { expect, test } from './support/test';

const FAILURE_TITLE = 'No pudimos leer este estado de cuenta';
const DEBIT = {
  accountType: 'debit',
  last4: '7310',
  periodStart: '2024-05-01',
  periodEnd: '2024-05-31',
  openingBalance: '1000.00',
  rows: [
    { date: '2024-05-02', description: 'OXXO SAN ANGEL', amount: '-85.50' },
    { date: '2024-05-04', description: 'STARBUCKS INSURGENTES', amount: '-250.00' },
    { date: '2024-05-15', description: 'PAGO DE NOMINA', amount: '16000.00' },
    { date: '2024-05-20', description: 'PAGO TARJETA DE CREDITO', amount: '-1200.00' },
  ],
};
const CARD = {
  ...DEBIT,
  accountType: 'credit',
  last4: '4821',
  openingBalance: '1200.00',
  rows: [
    { date: '2024-05-07', description: 'NETFLIX.COM', amount: '-249.00' },
    { date: '2024-05-20', description: 'BMOVIL.PAGO TDC', amount: '1200.00' },
  ],
};

async function uploadAsGuest(page, file) {
  await openAsGuest(page, [], '/upload');
  await pickFiles(page, [file]);
  await acceptConsent(page);
}

function recordExtractionRequests(page) {
  const urls = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/extractStatement') && urls.push(request.url()),
  );
  return urls;
}

test('check 1: a guest uploads a statement, reviews its categories and confirms it', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Explorar sin cuenta').click();
  await button(page, 'Agregar').click();
  await button(sheet(page), 'Subir estado de cuenta').click();
  await pickFiles(page, [await createStatementFile(DEBIT)]);
  await acceptConsent(page);

  await expect(shown(page, 'Cuadra al centavo')).toBeVisible();
  await expect(button(page, /^Oxxo −\$85\.50 Súper/)).toBeVisible();
  await expect(button(page, /^Starbucks −\$250\.00 Comida/)).toBeVisible();
  await button(page, 'Confirmar 4').click();

  await expect(shown(page, '$15,464.50')).toBeVisible();
  await expect(shown(page, '$335.50')).toBeVisible();
  await expect(page).not.toHaveURL(/review/);
  await page.reload();
  await openTab(page, 'Movimientos');
  await expect(shown(page, /^4 movimientos$/)).toBeVisible();
  await expect(button(page, /^Oxxo −\$85\.50 Súper/)).toBeVisible();
  expect(await countMediaFiles(page)).toBe(1);
});

test('check 3: a charge saved one day earlier is flagged as a duplicate and unchecked', async ({
  page,
}) => {
  const account = anAccount({ name: 'Nómina', institution: '' });
  const charge = aTransaction({ date: '2024-05-03', amount: '-250.00' });
  await openAsGuest(page, [put('accounts', account), put('transactions', charge)], '/upload');
  await button(page, /^Detectar la cuenta/).click();
  await sheet(page).getByRole('radio', { name: 'Nómina' }).click();
  await pickFiles(page, [await createStatementFile(DEBIT)]);
  await acceptConsent(page);

  await expect(button(page, /^Starbucks/)).toContainText(
    'Posible duplicado: tu registro del 3 may',
  );
  await expect(page.getByRole('checkbox', { name: 'Incluir Starbucks' })).not.toBeChecked();
  await expect(button(page, 'Confirmar 3')).toBeVisible();
});

test('an upload cut off by a restart is retried, and Discard removes its file', async ({
  page,
}) => {
  await page.route('**/extractStatement', () => {}, { times: 1 });
  await Promise.all([
    page.waitForRequest('**/extractStatement'),
    uploadAsGuest(page, await createStatementFile(DEBIT)),
  ]);
  await page.goto('/');
  await button(page, `estado.pdf ${FAILURE_TITLE}`).click();
  await button(page, 'Reintentar').click();
  await expect(button(page, 'Confirmar 4')).toBeVisible();

  await button(page, 'Descartar').click();
  await button(page, 'Sí, descartar').click();
  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
  await expect(shown(page, 'Por terminar')).toBeHidden();
  expect(await countMediaFiles(page)).toBe(0);
});

test('Cancel during extraction leaves no file and no unfinished review', async ({ page }) => {
  await page.route('**/extractStatement', () => {});
  await Promise.all([
    page.waitForRequest('**/extractStatement'),
    uploadAsGuest(page, await createStatementFile(DEBIT)),
  ]);
  await button(page, 'Cancelar').click();
  await expect.poll(() => countMediaFiles(page)).toBe(0);
  await expect(button(page, 'Subir mi primer PDF')).toBeVisible();
  await expect(shown(page, 'Por terminar')).toBeHidden();
});

test('an unreadable file names its cause, and another can be picked', async ({ page }) => {
  const file = await createStatementFile(DEBIT);
  await uploadAsGuest(page, toPdfFile(file.buffer.subarray(0, 300)));
  await expect(page.getByRole('alert')).toContainText(`${FAILURE_TITLE}El archivo está dañado`);
  await expect(button(page, 'Reintentar')).toBeVisible();

  await pickFiles(page, [file], 'Elegir otro PDF');
  await expect(button(page, 'Confirmar 4')).toBeVisible();
  expect(await countMediaFiles(page)).toBe(1);
});

test('declining consent sends nothing, and the next upload asks again', async ({ page }) => {
  const requests = recordExtractionRequests(page);
  await openAsGuest(page, [], '/upload');
  await pickFiles(page, [await createStatementFile(DEBIT)]);
  await button(sheet(page), 'Cancelar').click();
  await pickFiles(page, [await createStatementFile(DEBIT)]);
  await expect(sheet(page)).toContainText('¿Enviar tu estado de cuenta?');
  expect(requests).toEqual([]);
});

test('a guest’s second statement is refused with an offer to sign up, and is not kept', async ({
  page,
}) => {
  await uploadAsGuest(page, await createStatementFile(DEBIT));
  await button(page, 'Confirmar 4').waitFor();
  await page.goto('/upload');
  await pickFiles(page, [await createStatementFile(CARD)]);
  await expect(button(sheet(page), 'Crear cuenta gratis')).toBeVisible();
  expect(await countMediaFiles(page)).toBe(1);
});

test('a file over 10 MB is refused without a request', async ({ page }) => {
  const requests = recordExtractionRequests(page);
  await uploadAsGuest(page, toPdfFile(Buffer.alloc(MAX_STATEMENT_BYTES + 1, '%PDF-')));
  await expect(page.getByRole('alert')).toContainText('más de 10 MB');
  expect(requests).toEqual([]);
});

test('a failed MediaStore write shows an error, and sends and saves nothing', async ({ page }) => {
  const requests = recordExtractionRequests(page);
  await page.addInitScript(
    'Cache.prototype.put = () => Promise.reject(new Error("Quota exceeded"))',
  );
  await uploadAsGuest(page, await createStatementFile(DEBIT));
  await expect(page.getByRole('alert')).toContainText('No se pudo guardar el PDF');
  await page.goto('/imports');
  await expect(shown(page, 'Aún no subes ninguno')).toBeVisible();
  expect(requests).toEqual([]);
});

test('a member uploads two locked PDFs with one password, each to its own account', async ({
  page,
  newPhone,
}) => {
  const password = 'XAXX010101000';
  const login = await openAsMember(page, { path: '/upload' });
  await pickFiles(page, [
    await createStatementFile({ ...DEBIT, password }, 'debito.pdf'),
    await createStatementFile({ ...CARD, password }, 'tarjeta.pdf'),
  ]);
  await acceptConsent(page);
  await input(page, 'Contraseña del PDF').fill(password);
  await button(page, 'Abrir los 2 PDF').click();
  await button(page, /^BBVA Crédito ··4821/).click();
  await button(page, 'Confirmar 2').click();
  await button(page, 'Revisar el que falta').click();
  await button(page, 'Confirmar 4').click();
  await expect(shown(page, '$584.50')).toBeVisible();
  await waitForSync(page);

  const secondPhone = await newPhone();
  await signIn(secondPhone, login);
  await expect(shown(secondPhone, '$15,215.50')).toBeVisible();
  await expect(shown(secondPhone, 'Por terminar')).toBeHidden();
});
