import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { logFailure } from '../logFailure';
import { adviseUser } from './adviseUser';
import { queryDueSchedules, runScheduledVisit } from './schedules';

export const JOB_TIMEOUT_SECONDS = 540;
/** No visit starts after this, which leaves a minute for those in progress. */
export const TIME_BUDGET_MS = (JOB_TIMEOUT_SECONDS - 60) * 1000;
export const WORKER_COUNT = 20;
const PAGE_SIZE = 100;

async function* paginateQuery(query: Query): AsyncGenerator<QueryDocumentSnapshot> {
  const firstPage = query.limit(PAGE_SIZE);
  let { docs } = await firstPage.get();
  yield* docs;
  while (docs.length === PAGE_SIZE) {
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
    yield* docs;
  }
}

/** Visits the users who are due, longest overdue first. Those it has no time for stay due. */
export async function runAdviceJob(dependencies: Dependencies): Promise<void> {
  const deadline = dependencies.now() + TIME_BUDGET_MS;
  // The workers share this iterator, so each schedule goes to one of them.
  const dueSchedules = paginateQuery(queryDueSchedules(dependencies));

  async function runWorker(): Promise<void> {
    for await (const schedule of dueSchedules) {
      if (dependencies.now() >= deadline) return;
      try {
        await runScheduledVisit(dependencies, schedule, (userId) =>
          adviseUser(dependencies, userId),
        );
      } catch (error) {
        logFailure('adviceJob visit', error);
      }
    }
  }

  // Every worker must finish before the job fails, or a reserved notification could go unsent.
  const workers = Array.from({ length: WORKER_COUNT }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
