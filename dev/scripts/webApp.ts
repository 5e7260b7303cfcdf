import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { LOOPBACK } from '../ports';
import { BUILD, ROOT, run } from './processes';

/** Exports the dev entry for the browser and serves it. `ALCORTE_WEB_BUILD` names an export to reuse. */
export async function serveWebApp(port: number): Promise<void> {
  const folder = process.env.ALCORTE_WEB_BUILD ?? join(BUILD, 'web');
  if (!process.env.ALCORTE_WEB_BUILD) {
    await run('expo', ['export', '--platform', 'web', '--output-dir', folder], {
      cwd: join(ROOT, 'dev'),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  await once(
    createServer(sirv(folder, { single: true, etag: true })).listen(port, LOOPBACK),
    'listening',
  );
}
