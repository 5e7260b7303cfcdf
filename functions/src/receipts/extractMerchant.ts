import { normalizeMerchant } from '@alcorte/domain/merchant';
import { findBrand } from '@alcorte/domain/merchants/brands';
import { anyOf, wordsOf } from '@alcorte/domain/merchants/words';
import { fold } from '@alcorte/domain/text';
import type { OcrLine } from '../ocr/recognizePhoto';

const MAX_HEADER_LINES = 8;
/** Logos and background texture are recognized with a lower confidence. */
const MIN_NAME_CONFIDENCE = 0.7;

const AMOUNT = /\d[.,]\d\d(?![\d.,])/;
const GREETING =
  /^\W*(?:bienvenid[oa@]s?(?: a\b)?|gracias por (?:su|tu) (?:compra|visita|preferencia)(?: en\b)?|gracias por comprar en)/i;
const WEB_DOMAIN = /([a-z0-9-]{3,})\.(?:com|mx)\b/;
const ADDRESS = anyOf(
  /^(?:av|ave|avenida|calle|blvd|boulevard|calz|calzada|carr|carretera|prol|paseo|plaza|local)\b/,
  /\b(?:col|colonia|fracc|c ?p ?\d+|km|esq|no \d+|num \d+)\b/,
);
const NON_NAME = anyOf(
  /^(?:r ?f ?c|tel|telefono|suc|sucursal|unidad|regimen|fecha|hora|folio|caja|cajero|mesa|mesero|cant|www)\b/,
  /^(?:venta|nota|ticket|recibo|comprobante|factura|copia|original|cliente|cuenta|orden|reimpresion|total)\b/,
  // A card voucher starts with the name of the acquirer.
  /^(?:bbva|bancomer|(?:citi)?banamex|banorte|santander|hsbc|scotiabank|inbursa|banregio|afirme|banbajio|banco)/,
  /^(?:getnet|clip|mercado ?pago|netpay|billpocket|zettle|evo|prosa|fiserv|american express)\b/,
);

const tokenizeText = (text: string) => wordsOf(fold(text));

function isPlausibleName({ text, confidence }: OcrLine): boolean {
  const words = tokenizeText(text).join(' ');
  return (
    confidence >= MIN_NAME_CONFIDENCE &&
    /[a-z]{4}/.test(words) &&
    !/\d{3}/.test(words) &&
    !NON_NAME.test(words)
  );
}

function findBrandName(texts: string[]): string | undefined {
  return texts.map((text) => findBrand(tokenizeText(text))).find(Boolean)?.name;
}

/** Prefers a known brand in the header, then the first name in it, then a brand's web domain. */
export function extractMerchant(lines: OcrLine[]): string | null {
  const firstAmountIndex = lines.findIndex(({ text }) => AMOUNT.test(text));
  const header = lines
    .slice(0, firstAmountIndex < 0 ? undefined : firstAmountIndex)
    .slice(0, MAX_HEADER_LINES)
    .map((line) => ({ ...line, text: line.text.replace(GREETING, '') }))
    .filter(({ text }) => !ADDRESS.test(tokenizeText(text).join(' ')));
  const brandName = findBrandName(header.map(({ text }) => text));
  if (brandName) return brandName;
  const nameLine = header.find(isPlausibleName);
  if (nameLine) return normalizeMerchant(nameLine.text).name;
  return findBrandName(lines.map(({ text }) => WEB_DOMAIN.exec(fold(text))?.[1] ?? '')) ?? null;
}
