import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { ROOT } from './processes';

test('a script delivers all of its output to a slow pipe before it exits', () => {
  const source = `require('./dev/scripts/processes.ts').script(async () => console.log('x'.repeat(999_999)))`;
  const byteCount = execSync(`node --require tsx/cjs -e "${source}" | (sleep 1; wc -c)`, {
    cwd: ROOT,
    encoding: 'utf8',
  });
  expect(Number(byteCount)).toBe(1_000_000);
});
