import { build } from 'esbuild';
import { dependencies } from './package.json';

/** One file of our own code, domain/ included. The packages in package.json are installed beside it. */
export function bundleFunctions(entry: string, outfile: string) {
  return build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
    logLevel: 'warning',
  });
}
