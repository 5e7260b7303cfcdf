import { MAX_STATEMENT_BYTES } from '@alcorte/domain/entities/statement';
import { validatePdf } from '@alcorte/domain/imports/validatePdf';
import { expect, test } from 'vitest';

test.each([
  ['a PDF of exactly the size limit', Buffer.alloc(MAX_STATEMENT_BYTES, '%PDF-'), null],
  ['a PDF with leading bytes', Buffer.from('\ufeff\r\n%PDF-1.4'), null],
  ['a PDF one byte over the limit', Buffer.alloc(MAX_STATEMENT_BYTES + 1, '%PDF-'), 'too-large'],
  ['a web page', Buffer.from('<!doctype html>'), 'not-pdf'],
  ['an empty file', Buffer.alloc(0), 'not-pdf'],
])('validates %s', (_, bytes, expected) => {
  expect(validatePdf(bytes)).toBe(expected);
});
