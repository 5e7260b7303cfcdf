import { copyFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from './package.json';
import { WORKER_PATH } from './src/ocr/recognitionPool';

/** Bundles `entry` with domain/ into `outfile`. The packages in package.json stay external. */
export async function bundleFunctions(entry: string, outfile: string) {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
    logLevel: 'warning',
  });
  await copyFile(WORKER_PATH, join(dirname(outfile), basename(WORKER_PATH)));
}
