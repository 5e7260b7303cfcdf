import { readFileSync } from 'node:fs';
import { SetupError } from '../processes';

const TOOLING_PATH = /(^|\/)(dev|test)\/|\.test\.tsx?$/;

/** Throws if the bundle that `sourceMapPath` describes includes a file from dev/ or test/. */
export function assertNoToolingSources(bundleName: string, sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const projectSources = sources.filter((path) => !path.includes('node_modules/'));
  if (!projectSources.some((path) => path.includes('domain/'))) {
    throw new SetupError(`${sourceMapPath} lists no file from domain/, so it cannot be checked.`);
  }
  const toolingSources = projectSources.filter((path) => TOOLING_PATH.test(path));
  if (toolingSources.length > 0) {
    throw new SetupError(`The ${bundleName} bundle includes ${toolingSources.join(', ')}.`);
  }
  console.log(`${bundleName}: ${projectSources.length} project files, none from dev/ or test/.`);
}
