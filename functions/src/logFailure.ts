import * as logger from 'firebase-functions/logger';

/** Logs where something failed but not the error's message, which can quote financial content. */
export function logFailure(task: string, error: unknown): void {
  const { name, code, stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  logger.error(`${task} failed`, { kind: name, code, frames });
}
