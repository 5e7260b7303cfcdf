import { randomUUID } from 'node:crypto';
import { extractStatement } from '@alcorte/domain/calls/imports';
import { deleteAccount } from '@alcorte/domain/calls/membership';
import { put, remove } from '@alcorte/domain/changes';
import { MAX_STATEMENT_BYTES } from '@alcorte/domain/entities/statement';
import { normalizeMerchant } from '@alcorte/domain/merchant';
import { describe, expect, test, vi } from 'vitest';
import { createMember, writeToCloud } from '../../dev/samples/members';
import { aTransaction } from '../../dev/samples/records';
import { statementPdf } from '../../dev/samples/statementPdf';
import { sampleStatement } from '../../dev/samples/statements/spec';
import { readRecords } from '../../functions/src/records';
import { readStatement } from '../../functions/src/statements/readStatement';
import { aGuest, listAllDocuments, openServer } from '../support/server';

vi.mock('../../functions/src/statements/readStatement', { spy: true });

const server = openServer();
const UNKNOWN_CHARGE = { date: '2026-05-09', description: 'COMERCIAL RIMEX', amount: '-641.37' };

const createPdf = (fields = {}) =>
  statementPdf({ ...sampleStatement({ month: '2026-05' }), rows: [UNKNOWN_CHARGE], ...fields });

function uploadPdf(caller, bytes, input = {}) {
  const pdf = Buffer.from(bytes).toString('base64');
  return server.call(caller, extractStatement, {
    importId: randomUUID(),
    fileName: 'mayo.pdf',
    pdf,
    ...input,
  });
}

async function dumpDatabase() {
  const documents = await listAllDocuments(server.db);
  return documents.map((doc) => `${doc.ref.path} ${JSON.stringify(doc.data())}`);
}

const readImports = ({ uid }) => readRecords(server.db, 'imports', uid);

/** Runs `action` after the next call has started its extraction, and before it stores the result. */
function runDuringExtraction(action) {
  readStatement.mockImplementationOnce(async (...args) => {
    await action();
    return readStatement(...args);
  });
}

test('a signed-out caller is refused', async () => {
  await expect(uploadPdf(null, await createPdf())).rejects.toThrow('needs-account');
});

describe('a guest', () => {
  test('leaves only counters and a digest on the server', async () => {
    const before = await dumpDatabase();
    const result = await uploadPdf(aGuest(), await createPdf());
    const written = (await dumpDatabase()).filter((document) => !before.includes(document));
    expect(result.statement.rows).toMatchObject([UNKNOWN_CHARGE]);
    expect(written.map((document) => document.split('/')[0]).sort()).toEqual([
      'allowances',
      'rateLimits',
    ]);
    expect(written.join()).not.toMatch(/rimex|641\.37|bbva|mayo\.pdf|"7310"|2026-05/i);
  });

  test('gets one success from ten parallel uploads of different files', async () => {
    const guest = aGuest();
    const pdfs = await Promise.all(
      Array.from({ length: 10 }, (_, index) => createPdf({ last4: `100${index}` })),
    );
    const results = await Promise.allSettled(pdfs.map((pdf) => uploadPdf(guest, pdf)));
    const outcomes = results.map((result) => result.value?.status ?? result.reason.reason);
    expect(outcomes.sort()).toEqual([...Array(9).fill('guest-allowance-used'), 'ready']);
  });

  test('can upload the same file again', async () => {
    const [guest, pdf] = [aGuest(), await createPdf()];
    await uploadPdf(guest, pdf);
    expect((await uploadPdf(guest, pdf)).status).toBe('ready');
  });

  test.each([
    ['not-pdf', () => Buffer.from('fecha,monto')],
    ['too-large', () => Buffer.alloc(MAX_STATEMENT_BYTES + 1, '%PDF-')],
    ['damaged', async () => (await createPdf()).subarray(0, 300)],
    ['no-transactions', () => createPdf({ rows: [] })],
    ['password', () => createPdf({ password: 'XAXX010101000' })],
  ])('is not charged for a %s failure', async (error, createFile) => {
    const guest = aGuest();
    expect(await uploadPdf(guest, await createFile())).toEqual({ status: 'failed', error });
    expect((await uploadPdf(guest, await createPdf())).status).toBe('ready');
  });
});

describe('a member’s import', () => {
  test('is extracting with a deadline, and then holds the result', async () => {
    const member = await createMember(server);
    let pending;
    runDuringExtraction(async () => ([pending] = await readImports(member)));
    const { statement } = await uploadPdf(member, await createPdf());
    expect(pending.status).toBe('extracting');
    expect(pending.deadline).toBeGreaterThan(server.clock.now);
    expect(await readImports(member)).toMatchObject([
      { status: 'ready', deadline: null, statement },
    ]);
  });

  test('is failed when the reader throws', async () => {
    const member = await createMember(server);
    readStatement.mockRejectedValueOnce(new RangeError('Out of memory'));
    await uploadPdf(member, await createPdf());
    expect(await readImports(member)).toMatchObject([{ status: 'failed', error: 'interrupted' }]);
  });

  test('is ready after a retry with the password, which is not stored', async () => {
    const member = await createMember(server);
    const password = 'XAXX010101000';
    const pdf = await createPdf({ password });
    await uploadPdf(member, pdf, { importId: 'locked', password: 'wrong' });
    expect(await readImports(member)).toMatchObject([
      { status: 'failed', error: 'wrong-password' },
    ]);
    await uploadPdf(member, pdf, { importId: 'locked', password });
    expect(await readImports(member)).toMatchObject([{ status: 'ready', error: null }]);
    expect((await dumpDatabase()).join()).not.toContain(password);
  });

  test('is neither recreated nor charged when discarded during extraction', async () => {
    const member = await createMember(server);
    runDuringExtraction(() =>
      writeToCloud(server.db, member.uid, [remove('imports', 'discarded')]),
    );
    await uploadPdf(member, await createPdf(), { importId: 'discarded' });
    expect(await readImports(member)).toEqual([]);
    expect(await readRecords(server.db, 'users', member.uid)).toMatchObject([{ usage: null }]);
  });

  test('is not recreated when the account is deleted during extraction', async () => {
    const member = await createMember(server);
    runDuringExtraction(() => server.call(member, deleteAccount, { confirmation: 'DELETE' }));
    await uploadPdf(member, await createPdf());
    expect(await readImports(member)).toEqual([]);
  });
});

test.each([
  ['pro', 'pets'],
  ['plus', 'other'],
])('on the %s plan, a merchant confirmed as pets is suggested as %s', async (plan, expected) => {
  const merchantKey = normalizeMerchant(UNKNOWN_CHARGE.description).key;
  const confirmed = aTransaction({
    date: '2026-04-02',
    amount: '-500.00',
    merchantKey,
    categoryId: 'pets',
  });
  const member = await createMember(server, { plan }, [put('transactions', confirmed)]);
  const { statement } = await uploadPdf(member, await createPdf());
  expect(statement.rows[0].suggestedCategoryId).toBe(expected);
});
