import {
  dismissInsight,
  refreshInsights,
  registerDevice,
  unregisterDevice,
} from '@alcorte/domain/calls/advice';
import { dayAt } from '@alcorte/domain/day';
import { onSchedule } from 'firebase-functions/scheduler';
import { defineCallable, definePublicCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { deletePushToken } from '../push/pushTokens';
import { HOUR_MS, spendTry, type RateLimit } from '../rateLimit';
import { JOB_TIMEOUT_SECONDS, runAdviceJob } from './adviceJob';
import { loadInsights, setInsightDismissed } from './insightStore';
import { enrollDevice } from './schedules';

const REFRESH_LIMIT: RateLimit = { name: 'insight-refreshes', tries: 120, windowMs: HOUR_MS };

export function createAdviceFunctions(dependencies: Dependencies) {
  const { db, now } = dependencies;
  return {
    ...defineCallable(
      dependencies,
      refreshInsights,
      async (_input, { uid, user }) => {
        await spendTry(dependencies, REFRESH_LIMIT, uid);
        const { insights } = await loadInsights(db, uid, dayAt(now(), user.timeZone));
        return { insightCount: insights.length };
      },
      { memory: '512MiB', concurrency: 20 },
    ),
    ...defineCallable(dependencies, dismissInsight, async ({ insightId, dismissed }, { uid }) => {
      await setInsightDismissed(db, uid, insightId, dismissed);
      return {};
    }),
    ...defineCallable(dependencies, registerDevice, async (target, { uid }) => {
      await enrollDevice(dependencies, uid, target);
      return {};
    }),
    ...definePublicCallable(unregisterDevice, async ({ token }) => {
      await deletePushToken(db, token);
      return {};
    }),
    adviceJob: onSchedule(
      { schedule: 'every 10 minutes', timeoutSeconds: JOB_TIMEOUT_SECONDS, memory: '1GiB' },
      () => runAdviceJob(dependencies),
    ),
  };
}
