import { expect, test } from 'vitest';
import { createPercentSchema } from './percentSchema';

test.each(['12.5', '12,5', ' 12.5 % ', '１２.５'])('parses "%s"', (text) => {
  expect(createPercentSchema(100).parse(text)).toBe('12.5');
});

test.each(['', '.', '-3', '1e1', '100.01', 'doce'])('rejects "%s"', (text) => {
  expect(createPercentSchema(100).safeParse(text).success).toBe(false);
});
