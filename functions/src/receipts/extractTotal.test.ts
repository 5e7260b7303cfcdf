import { describe, expect, test } from 'vitest';
import { extractTotal } from './extractTotal';
import { normalizeLine } from './normalizeLine';

/** Each case is a title, the OCR lines joined by ` | `, and the expected total. */
function testCases(cases) {
  test.each(cases)('%s', (_title, text, expected) => {
    expect(extractTotal(normalizeLine(text).split(' | '))).toBe(expected);
  });
}

describe('selects the total over', () => {
  testCases([
    ['the subtotal and tax', 'SUB-TOTAL 100.00 | IVA 16% 16.00 | TOTAL 116.00', '116.00'],
    ['cash and change', 'TOTAL: $ 85.50 | EFECTIVO $ 200.00 | SU CAMBIO $ 114.50', '85.50'],
    ['the total tendered', 'TOTAL 85.50 | TOTAL PAGADO 100.00 | CAMBIO 14.50', '85.50'],
    ['an item count', 'TOTAL 9.50 | TOTAL ARTICULOS 12.00 | TOTAL DE PIEZAS: 12', '9.50'],
    ['savings', 'TOTAL 80.00 | AHORRO TOTAL 120.00 | USTED AHORRÓ $120.00', '80.00'],
    ['a loyalty balance', 'TOTAL 64.00 | SALDO TOTAL 950.00 | TOTAL PUNTOS 1,200.00', '64.00'],
    ['the tax total', 'TOTAL 58.00 | TOTAL IVA 8.00 | TOTAL DE IMPUESTOS 8.00', '58.00'],
    ['a product named Total', 'COLGATE TOTAL 45.00 | JABON 20.00 | TOTAL 65.00', '65.00'],
    [
      'a card payment with a cash withdrawal',
      'TOTAL 432.00 | TARJETA 932.00 | RETIRO DE EFECTIVO 500.00 | IMPORTE 932.00',
      '432.00',
    ],
    ['a prize', 'IMPORTE $40.00 | Participa y gana $10,000.00', '40.00'],
    [
      'the dollar equivalent',
      'TOTAL M.N. 360.00 | TOTAL USD 20.00 | TIPO DE CAMBIO 18.00',
      '360.00',
    ],
    ['a split payment', 'TOTAL 500.00 | TARJETA 300.00 | EFECTIVO 200.00 | CAMBIO 0.00', '500.00'],
    [
      'a payment partly in vouchers',
      'TOTAL 480.00 | VALES 300.00 | EFECTIVO 200.00 | CAMBIO 20.00',
      '480.00',
    ],
    [
      'a rounded cash payment',
      'TOTAL 45.50 | REDONDEO 0.50 | EFECTIVO 50.00 | CAMBIO 4.00',
      '45.50',
    ],
    ['fuel volume and price', 'MAGNA 20.842 LTS 23.99 500.00 | Total: $500.00', '500.00'],
    ['a lost-ticket fee', 'Importe 36.00 MXN | Boleto perdido $250.00', '36.00'],
    ['a column header', 'CANT DESCRIPCION TOTAL | 45.00 | PAN 10.00 | TOTAL 55.00', '55.00'],
    [
      'a pre-discount total',
      'A 60.00 | B 40.00 | TOTAL 100.00 | DESCUENTO -10.00 | TOTAL 90.00',
      '90.00',
    ],
  ]);
});

describe('tips', () => {
  testCases([
    [
      'excludes a table of tips under a heading',
      'Total 470.00 | Propina | 10% 47.00 Total 517.00 | 15% 70.50 Total 540.50',
      '470.00',
    ],
    ['includes a charged tip', 'CONSUMO $500.00 | PROPINA $50.00 | TOTAL $550.00', '550.00'],
    [
      'includes a charged percentage',
      'Monto $500.00 | Propina (10%) $50.00 | Total $550.00',
      '550.00',
    ],
    [
      'excludes a suggested tip',
      'TOTAL 500.00 | PROPINA SUGERIDA 50.00 | TOTAL A PAGAR 550.00',
      '500.00',
    ],
    [
      'excludes a table of tips',
      'TOTAL 200.00 | PROPINA 10% 20.00 TOTAL 220.00 | PROPINA 15% 30.00 TOTAL 230.00',
      '200.00',
    ],
    [
      'includes a suggested tip that was paid',
      'TOTAL 500.00 | PROPINA SUGERIDA 50.00 | GRAN TOTAL 550.00 | VISA 550.00',
      '550.00',
    ],
  ]);
});

describe('formats', () => {
  test.each([
    ['TOTAL $1,234.50', '1234.50'],
    ['TOTAL 1.234,50', '1234.50'],
    ['TOTAL $ 1 234.50', '1234.50'],
    ['TOTAL 1, 234. 50', '1234.50'],
    ['T O T A L : 85,50', '85.50'],
    ['**** TOTAL......85.50', '85.50'],
    ['TOTALAPAGAR:S85.50MXN', '85.50'],
    ['T0TAI 85.50', '85.50'],
    ['TOTAL (3 ARTICULOS) $85.50', '85.50'],
    ['ARTICULOS: 3 TOTAL: $85.50', '85.50'],
    ['TOTAL:$1OO.5O', '100.50'],
    ['TOTAL 85 50', '85.50'],
    ['TOTAL $85.5', '85.50'],
    ['Tot. $59.00', '59.00'],
    ['Total $120', '120.00'],
    ['TOTAL 500.0000', '500.00'],
  ])('parses %s', (line, expected) => {
    expect(extractTotal([normalizeLine(line)])).toBe(expected);
  });
});

describe('amounts in words', () => {
  testCases([
    ['parses one line', 'SON: CIENTO VEINTIÚN PESOS 50/100 M.N.', '121.50'],
    [
      'parses wrapped lines',
      '(DOS MIL TRESCIENTOS CUA | RENTA Y CINCO PESOS | 00/100 M.N.)',
      '2345.00',
    ],
    ['parses merged, misread words', 'MILD0SCIENT0SDIECISEISPES0S 05/100MN', '1216.05'],
    [
      'corrects a misread total',
      'TOTAL 86.50 | DEBITO 85.50 | OCHENTA Y CINCO PESOS 50/100',
      '85.50',
    ],
  ]);
});

describe('recovers from', () => {
  testCases([
    ['an amount below its label', 'TOTAL A PAGAR | $85.50', '85.50'],
    ['an amount above its label', 'PAN 85.50 | $85.50 | TOTAL | GRACIAS', '85.50'],
    ['a currency sign read as a digit', 'TOTAL 585.50 | EFECTIVO 100.00 | CAMBIO 14.50', '85.50'],
    ['a space inside the amount', 'TOTAL $3 7.04', '37.04'],
    [
      'an amount on the wrong row',
      'CONSUMO 90.00 | PROPINA 9.00 | TOTAL | APROBACION 8879 $99.00',
      '99.00',
    ],
    ['a comma read as a space', 'SUBTOTAL 1,100.00 | IVA 176.00 | TOTAL 1 276.00', '1276.00'],
    ['an item count before the amount', 'VESTIDO 899.00 | Total 1 899.00', '899.00'],
    [
      'a fuel slip with no total',
      'PRODUCTO LITROS PRECIO IMPORTE | MAGNA 20.842 $23.99 $500.00',
      '500.00',
    ],
    ['a voucher with no label', 'Taquería El Paisa | $260.00 MXN | Pago aprobado', '260.00'],
    [
      'a total label beside the last item',
      'PAN 63.00 | LECHE 79.00 | TOTAL 223.00 | $ 365.00',
      '365.00',
    ],
    [
      'a total label beside the tip',
      '123.02 | Alimentos 19.68 | I.V.A. $142.70 | Total a pagar 21.41',
      '142.70',
    ],
    ['a dropped decimal point', 'PAN 85.50 | TOTAL 8550', '85.50'],
    ['an illegible total', 'TOTAL | EFECTIVO 100.00 | CAMBIO 14.50', '85.50'],
    ['an illegible label', 'SUBTOTAL 100.00 | IVA 16.00 | XQZRW 116.00', '116.00'],
    [
      'amounts shifted down a row',
      'SUBTOTAL | IVA 100.00 | TOTAL 16.00 | EFECTIVO 116.00 | CAMBIO 200.00 | 84.00',
      '116.00',
    ],
    [
      'amounts shifted up a row',
      '30.00 | PAN 55.50 | LECHE 85.50 | TOTAL 100.00 | EFECTIVO 14.50 | CAMBIO',
      '85.50',
    ],
  ]);
});

describe('returns null for', () => {
  testCases([
    ['items without a total', 'LECHE 28.00 | PAN 45.00', null],
    ['a subtotal without a total', 'LECHE 28.00 | PAN 45.00 | SUBTOTAL 73.00', null],
    ['cash without change', 'EFECTIVO 200.00', null],
    ['an unconfirmed integer among decimals', 'PAN 45.00 | LECHE 28.00 | TOTAL 7', null],
    ['text without amounts', 'GRACIAS POR SU COMPRA | 03.12.26 14:32', null],
  ]);
});
