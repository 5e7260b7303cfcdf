import { put } from '@alcorte/domain/changes';
import sharp from 'sharp';
import { renderPhoto } from '../../dev/samples/receipts/renderPhoto';
import { anAccount } from '../../dev/samples/records';
import { button, input, openAsGuest, sheet, shown } from './support/app';
import { LAUNCH_OPTIONS } from './support/phone';
import { expect, test } from './support/test';

const HAVE_ENOUGH_DATA = 4;
const RECEIPT_LINES = [
  '^Cadena Comercial Oxxo, S.A. de C.V.',
  'FOLIO 4471\t03/12/2024 14:32',
  'CAFE SOLUBLE 200G\t85.50',
  'TOTAL\t$85.50',
  'EFECTIVO\t$200.00',
  'SU CAMBIO\t$114.50',
];

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, '--use-fake-device-for-media-stream'],
  },
});

async function openReceiptScreen(page, changes = []) {
  await openAsGuest(page, changes);
  await button(page, 'Agregar').click();
  await button(sheet(page), 'Fotografiar ticket').click();
}

async function pickFromGallery(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Elegir de la galería').click();
  await (await fileChooser).setFiles({ name: 'ticket.jpg', mimeType: 'image/jpeg', buffer });
}

async function takePhoto(page) {
  // In a browser, expo-camera reports ready before the video has a frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await button(page, 'Tomar foto').click();
  await expect(button(page, 'Leer ticket')).toBeVisible();
}

test('check 7: a denied camera shows an explanation, a settings link and the gallery', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openReceiptScreen(page);
  await expect(shown(page, 'La cámara se necesita para fotografiar tus tickets')).toBeVisible();

  const dialogMessages = [];
  page.on('dialog', (dialog) => {
    dialogMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await button(page, 'Abrir ajustes').click();
  await expect.poll(() => dialogMessages).toEqual([expect.stringContaining('settings')]);

  await pickFromGallery(page, await renderPhoto(RECEIPT_LINES));
  await expect(button(page, 'Leer ticket')).toBeEnabled();
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('a 12-megapixel photo is shrunk, read, edited and saved with its image', async ({
    page,
  }) => {
    await openReceiptScreen(page, [
      put('accounts', anAccount()),
      put('accounts', anAccount({ id: 'wallet', name: 'Cartera', type: 'cash', createdAt: 1 })),
    ]);
    const photo = await renderPhoto(RECEIPT_LINES, { rotationDegrees: 8 });
    await pickFromGallery(page, await sharp(photo).resize(3000, 4000).toBuffer());
    await button(page, 'Leer ticket').click();
    const request = page.waitForRequest(
      (sent) => sent.url().endsWith('/extractReceipt') && sent.method() === 'POST',
    );
    await button(sheet(page), 'Aceptar y enviar').click();
    const upload = Buffer.from((await request).postDataJSON().data.photo, 'base64');
    expect(await sharp(upload).metadata()).toMatchObject({ format: 'jpeg', width: 1732 });

    await expect(input(page, 'Total')).toHaveValue('85.50', { timeout: 90_000 });
    await expect(input(page, 'Comercio')).toHaveValue('Oxxo');
    await expect(button(page, /^Fecha: 3 .*dic.* 2024$/)).toBeVisible();
    await expect(button(page, 'Categoría: Súper')).toBeVisible();
    await input(page, 'Comercio').fill('Oxxo de la esquina');
    await button(page, /^Pagado con/).click();
    await sheet(page).getByText('Cartera').click();
    await button(page, 'Confirmar').click();
    await expect(shown(page, 'Ticket guardado')).toBeVisible();

    await expect(page).not.toHaveURL(/receipt/);
    await page.goto('/transactions');
    await shown(page, 'Oxxo de la esquina').click();
    await expect(input(sheet(page), 'Monto')).toHaveValue('85.50');
    await expect(button(sheet(page), 'Cuenta: Cartera')).toBeVisible();
    await expect(button(sheet(page), 'Ver el ticket completo')).toBeVisible();
  });

  test('a camera photo is previewed and can be retaken', async ({ page }) => {
    await openReceiptScreen(page);
    await takePhoto(page);
    await button(page, 'Repetir').click();
    await expect(button(page, 'Tomar foto')).toBeEnabled();
  });

  test('offline, extraction is disabled and manual entry is offered', async ({ page, context }) => {
    await openReceiptScreen(page);
    await takePhoto(page);
    await context.setOffline(true);
    await expect(shown(page, 'Necesita conexión')).toBeVisible();
    await expect(button(page, 'Leer ticket')).toBeDisabled();
    await button(page, 'Escribir los datos').click();
    await expect(input(page, 'Total')).toHaveValue('');
  });
});
