import { useEffect, useEffectEvent } from 'react';
import { withTimeout } from '../api/withTimeout';

type SignOutTask = () => Promise<unknown>;

const TASK_TIMEOUT_MS = 5000;

const tasks = new Set<SignOutTask>();

/** Runs `task` when the member signs out, while their login is still valid. */
export function useBeforeSignOut(task: SignOutTask): void {
  const runTask = useEffectEvent(task);
  useEffect(() => {
    const runRegisteredTask = async () => runTask();
    tasks.add(runRegisteredTask);
    return () => void tasks.delete(runRegisteredTask);
  }, []);
}

/** A task that fails or times out does not block the sign-out, which must work offline. */
export async function runSignOutTasks(): Promise<void> {
  await Promise.allSettled([...tasks].map((task) => withTimeout(task(), TASK_TIMEOUT_MS)));
}
