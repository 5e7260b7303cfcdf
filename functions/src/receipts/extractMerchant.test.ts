import { expect, test } from 'vitest';
import { extractMerchant } from './extractMerchant';

const createLines = (lines) => lines.split(' | ').map((text) => ({ text, confidence: 0.95 }));

test.each([
  ['a legal name', 'Cadena Comercial Oxxo, S.A. de C.V. | LAS PALMAS', 'Oxxo'],
  [
    'the store before its parent company',
    'Bodega Aurrera | NUEVA WAL MART DE MEXICO',
    'Bodega Aurrera',
  ],
  ['a brand below a misread logo', 'Soxlama | TIENDAS SORIANA SA DE CV', 'Soriana'],
  ['a brand with a branch number', 'STARBUCKS 38122 | REFORMA', 'Starbucks'],
  ['the name below the acquirer', 'BBVA | VENTA | MARISCOS EL FARO', 'Mariscos El Faro'],
  ['the name in a greeting', 'BIENVENIDO A FONDA LA MILPA', 'Fonda La Milpa'],
  [
    'the name above a street named like a brand',
    'FONDA LA MILPA | LIVERPOOL 123 COL. JUAREZ',
    'Fonda La Milpa',
  ],
  ['a web domain', 'TOTAL 85.50 | Facture en www.chedraui.com.mx', 'Chedraui'],
])('extracts %s', (_title, text, expected) => {
  expect(extractMerchant(createLines(text))).toBe(expected);
});

test('skips a low-confidence line', () => {
  const lines = [{ text: 'wmrrl', confidence: 0.3 }, ...createLines('FONDA LA MILPA')];
  expect(extractMerchant(lines)).toBe('Fonda La Milpa');
});

test('returns null when the header has no name', () => {
  expect(extractMerchant(createLines('RFC: XAXX010101000 | PAN 45.00 | VUELVA PRONTO'))).toBeNull();
});
