import { expect, test } from 'vitest';
import { repairLetters } from './repairLetters';

test('replaces a zero between letters', () => {
  expect(repairLetters('MERPAGO*TAC0S')).toBe('MERPAGO*TACOS');
});

test.each(['A0B12C', '0.00', 'AUT000'])('leaves %s unchanged', (word) => {
  expect(repairLetters(word)).toBe(word);
});
