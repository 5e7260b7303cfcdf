import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { LOOPBACK, type Ports } from '../ports';
import { SetupError } from './processes';

/** The path of the first of these programs that is installed. */
export function findProgram(names: string[], advice: string): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find(existsSync);
  if (!found) throw new SetupError(`${names[0]} is not on the PATH. ${advice}`);
  return found;
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram(
      ['chromium', 'chromium-browser', 'google-chrome'],
      'Install Chromium, or set CHROMIUM_PATH.',
    )
  );
}

export async function requireFreePorts(ports: Ports, setting: string): Promise<void> {
  for (const port of Object.values(ports)) {
    const server = createServer().listen(port, LOOPBACK);
    await once(server, 'listening').catch(() => {
      throw new SetupError(
        `Port ${port} is busy. Stop what uses it, or set ${setting} to the first of nine free ports.`,
      );
    });
    await once(server.close(), 'close');
  }
}
