import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('read:receipt exits 0 when it refuses a file right after starting the OCR workers', () => {
  const directory = mkdtempSync(join(tmpdir(), 'alcorte-receipt-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'truncated.jpg');
  writeFileSync(path, Buffer.from('ffd8ffe00010', 'hex'));

  const { status, stdout } = spawnSync('npm', ['run', '-s', 'read:receipt', '--', path]);

  expect(JSON.parse(stdout)).toMatchObject({ reason: 'not-image' });
  expect(status).toBe(0);
});
