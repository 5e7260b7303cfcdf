import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { BUILD, run, SetupError } from '../processes';
import { assertNoToolingSources } from './sourceMap';

const PLATFORMS = ['ios', 'android'];

/** Exports the production entry for each phone platform, and checks what it bundles. */
export async function checkAppBundles(): Promise<void> {
  const outputDirectory = join(BUILD, 'release');
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  for (const platform of PLATFORMS) args.push('--platform', platform);
  // The Hermes compiler has no Linux arm64 binary.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await run('expo', args, { stdio: ['ignore', 'ignore', 'inherit'] });

  for (const platform of PLATFORMS) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
    const sourceMap = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
    if (!sourceMap) throw new SetupError(`${bundleDirectory} has no source map.`);
    assertNoToolingSources(platform, join(bundleDirectory, sourceMap));
  }
}
