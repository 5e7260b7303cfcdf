import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { assertNoToolingSources } from './sourceMap';

function checkSources(sources) {
  const directory = mkdtempSync(join(tmpdir(), 'alcorte-source-map-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const sourceMapPath = join(directory, 'index.map');
  writeFileSync(sourceMapPath, JSON.stringify({ sources }));
  assertNoToolingSources('ios', sourceMapPath);
}

test.each(['/dev/standIns/localMedia.ts', '../../test/support/server.ts'])(
  'rejects a bundle that includes %s',
  (path) => {
    expect(() => checkSources(['/domain/money.ts', path])).toThrow(path);
  },
);

test('accepts a library that has its own dev directory', () => {
  expect(() =>
    checkSources(['/domain/money.ts', '/node_modules/library/dev/index.js']),
  ).not.toThrow();
});
