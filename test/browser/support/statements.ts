import type { Page } from '@playwright/test';
import { statementPdf } from '../../../dev/samples/statementPdf';
import type { StatementSpec } from '../../../dev/samples/statements/spec';
import { button } from './app';

export const toPdfFile = (bytes: Uint8Array, name = 'estado.pdf') => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
});

export async function createStatementFile(spec: StatementSpec, name?: string) {
  return toPdfFile(await statementPdf(spec), name);
}

/** Presses the Upload screen's button named `label`, and answers the picker with `files`. */
export async function pickFiles(
  page: Page,
  files: ReturnType<typeof toPdfFile>[],
  label = 'Elegir PDF',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles(files);
}

export const acceptConsent = (page: Page) => button(page, 'Aceptar y enviar').click();

/** Counts the files in the browser's MediaStore. */
export const countMediaFiles = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('media')).keys()).length);
