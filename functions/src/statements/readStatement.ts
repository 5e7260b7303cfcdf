import {
  MAX_STATEMENT_BYTES,
  MAX_STATEMENT_PAGES,
  MAX_STATEMENT_ROWS,
  type Statement,
  type StatementResult,
} from '@alcorte/domain/entities/statement';
import type { Categorizer } from '../categories/categorizer';
import type { LanguageModel } from '../languageModel';
import { buildStatement } from './buildStatement';
import { interpretLines, isBankDocument, isMatch } from './interpretLines';
import { LAYOUTS } from './layouts';
import type { Layout } from './layouts/layout';
import { sumBy } from './numbers';
import { openPdf, type PdfDocument } from './pdf/document';
import { discardPdfium } from './pdf/pdfium';
import { ReadError } from './readError';
import { retryWithLanguageModel } from './retries/languageModel';
import { retryWithOcr } from './retries/ocr';
import { buildLines } from './text/buildLines';

export interface ReadOptions {
  categorize: Categorizer;
  password?: string | null;
  languageModel?: LanguageModel | null;
  /** The issuers' declarations. Defaults to all of them. */
  layouts?: readonly Layout[];
}

/** The PDF signature may follow up to this many bytes of other data. */
const SIGNATURE_WINDOW_BYTES = 1024;

async function readPdf(
  pdf: PdfDocument,
  { categorize, languageModel, layouts = LAYOUTS }: ReadOptions,
): Promise<Statement> {
  if (pdf.pageCount > MAX_STATEMENT_PAGES) throw new ReadError('too-many-pages');
  const pages = Array.from({ length: pdf.pageCount }, (_, pageIndex) => pdf.readText(pageIndex));
  const lines = pages.flatMap(({ words, isHidden }, pageIndex) =>
    isHidden ? buildLines(pageIndex, [], words) : buildLines(pageIndex, words),
  );

  let interpretation = interpretLines(lines, layouts);
  if (!isMatch(interpretation) || pages.some(({ isHidden }) => isHidden)) {
    interpretation = await retryWithOcr(pdf, pages, interpretation, layouts);
  }
  if (languageModel && !isMatch(interpretation) && isBankDocument(interpretation.document)) {
    interpretation = await retryWithLanguageModel(languageModel, interpretation);
  }
  if (!interpretation.main) throw new ReadError('no-transactions');

  const statement = buildStatement(interpretation.document, interpretation.main, categorize);
  const rowCount = sumBy([statement, ...statement.otherAccounts], ({ rows }) => rows.length);
  if (rowCount > MAX_STATEMENT_ROWS) throw new ReadError('too-many-pages');
  return statement;
}

/** Reads a bank statement PDF, checks its rows against its own totals and categorises them. */
export async function readStatement(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<StatementResult> {
  if (bytes.length > MAX_STATEMENT_BYTES) return { status: 'failed', reason: 'too-large' };
  if (!Buffer.from(bytes.subarray(0, SIGNATURE_WINDOW_BYTES)).includes('%PDF-')) {
    return { status: 'failed', reason: 'not-pdf' };
  }
  try {
    const pdf = await openPdf(bytes, options.password ?? '');
    try {
      return { status: 'ready', ...(await readPdf(pdf, options)) };
    } finally {
      pdf.close();
    }
  } catch (error) {
    if (error instanceof ReadError) return { status: 'failed', reason: error.reason };
    if (!(error instanceof WebAssembly.RuntimeError)) throw error;
    discardPdfium();
    return { status: 'failed', reason: 'damaged' };
  }
}
