import { describe, expect, test } from 'vitest';
import { NAME_LENGTH } from './entities/fields';
import { isGenericMerchantKey, normalizeMerchant } from './merchant';
import { listBrands } from './merchants/brands';

const getKey = (text) => normalizeMerchant(text).key;

const NAMES = [
  ['MERPAGO*TAQ LOS PRIMOS', 'Taq Los Primos'],
  ['CLIPMXCAFE NIN', 'Café Nin'],
  ['OXXO LIVERPOOL RFC: CCO 8605231N4 16:41 AUT: 123456', 'Oxxo'],
  ['OXXOLAS AGUILAS', 'Oxxo'],
  ['OXXO GAS LINCOLN', 'Oxxo Gas'],
  ['STR*UBER EATS', 'Uber Eats'],
  ['AUTOZONE 7123', 'AutoZone'],
  ['REFACCIONARIA 2000', 'Refaccionaria'],
  ['03 DE 06 LIVERPOOL POLANCO', 'Liverpool'],
  ['FARMACIAS DEL AHOR', 'Farmacias del Ahorro'],
  ['Panadería La Espiga SA DE CV', 'Panadería La Espiga'],
  ['FONDA FINA CIUDAD DE MEXIC', 'Fonda Fina'],
  ['COMISION POR DISPOSICION', 'Comisión por Disposición'],
  ['ZTL*TAQUERIALOSPRIMOS', 'Taquería Los Primos'],
  ['MERPAGO*PAPELERIAELVIRA', 'Papelería Elvira'],
  ['AGUA DE PUEBLA', 'Agua de Puebla'],
  ['CAFE NIN; Tarjeta Digital ***4412', 'Café Nin'],
  ['CAFE NIN USD $10.00 TIPO DE CAMBIO $18.00', 'Café Nin'],
  ['CARGO POR PAGO TARDIO', 'Pago Tardío'],
  ['BMOVIL.PAGO TDC', 'Pago a tu tarjeta'],
  ['DISP ATM PROPIO TARJ DEB', 'Retiro de efectivo'],
  ['SPEI ENVIADO BANORTE 0012345renta 00072180001234567890 ANA SOTO RUIZ', 'Ana Soto Ruiz · Renta'],
  ['PAGO SPEI BENEF:ANA SOTO RUIZ , RENTA HSBC', 'Ana Soto Ruiz · Renta'],
  ['Transferencia enviada Luz Maria Soto', 'Luz Maria Soto · Transferencia'],
  ['PAGO CUENTA DE TERCERO BNET 1234567890 tacos', 'Cuenta 7890 · Tacos'],
];

describe('name', () => {
  test.each(NAMES)('%s is shown as %s', (descriptor, expected) => {
    expect(normalizeMerchant(descriptor).name).toBe(expected);
  });

  test('text without Latin letters is kept', () => {
    expect(normalizeMerchant('寿司 🍣').name).toBe('寿司 🍣');
  });

  test('a long descriptor fits the stored field', () => {
    expect(normalizeMerchant('tienda grande '.repeat(500)).name.length).toBeLessThanOrEqual(
      NAME_LENGTH,
    );
  });

  test('every brand name normalises to itself', () => {
    const names = listBrands().map(({ name }) => name);
    expect(names.filter((name) => normalizeMerchant(name).name !== name)).toEqual([]);
  });
});

describe('key', () => {
  test('a transfer that names nobody has a generic key', () => {
    expect(isGenericMerchantKey(getKey('ENVIO DIMO 5512345678'))).toBe(true);
  });

  test.each(NAMES)('%s has the key of its name', (descriptor, name) => {
    expect(getKey(descriptor)).toBe(getKey(name));
  });

  test.each([
    ['NETFLIX.COM 866-579', 'PAYPAL *NETFLIX'],
    ['CAFÉ NIN', '  cafe   nin '],
    ['Colegiatura de marzo', 'Colegiatura abril'],
    ['Ana Soto · Renta', 'Ana Soto · Tacos'],
  ])('%s and %s are one merchant', (first, second) => {
    expect(getKey(first)).toBe(getKey(second));
  });

  test.each([
    ['UBER TRIP', 'UBER EATS'],
    ['MERPAGO*CAFE NIN', 'MERPAGO*FONDA FINA'],
    ['Transferencia enviada Ana Soto', 'Transferencia enviada Omar Cano'],
  ])('%s and %s are different merchants', (first, second) => {
    expect(getKey(first)).not.toBe(getKey(second));
  });
});
