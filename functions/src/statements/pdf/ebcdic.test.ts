import { describe, expect, test } from 'vitest';
import { decodeEbcdic } from './ebcdic';

const decodeText = (text) =>
  String.fromCharCode(
    ...decodeEbcdic(Uint16Array.from(text, (character) => character.charCodeAt(0))),
  );

describe('decodeEbcdic', () => {
  test('decodes letters, accents, digits and punctuation', () => {
    expect(decodeText('ÃäÅÕãÁ@ÄÅ \xc4\x55\x81 [ñkòðõKõð')).toBe('CUENTA DE Día $1,205.50');
  });

  test('keeps plain words on a coded page', () => {
    expect(decodeText('ÃäÅÕãÁ@ÄÅ ÃäÅÕãÁ COPIA')).toBe('CUENTA DE CUENTA COPIA');
  });

  test('keeps a page of accented Spanish', () => {
    expect(decodeText('Depósito del año, comisión')).toBe('Depósito del año, comisión');
  });
});
