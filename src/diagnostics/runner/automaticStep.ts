import { raceWithAbort } from '@/utils/async';

import type { AutomaticCheck, Step } from './step';
import type { Verdict, Verdicts } from './verdict';

/** Shorter than the runner's own grace period, so that one hung check cannot discard the others. */
const ABORT_GRACE_MS = 500;

/** The step that runs `checks` concurrently. Its progress is the verdicts so far. */
export function createAutomaticStep(checks: readonly AutomaticCheck[]): Step<Verdicts, never> {
  return {
    id: 'automatic',
    testKeys: checks.map(({ testKey }) => testKey),
    permissions: Object.fromEntries(checks.map(({ testKey, permission }) => [testKey, permission])),
    async runProcedure({ services, testKeys, signal, reportProgress }) {
      const verdicts: Verdicts = {};
      reportProgress({});
      const requestedChecks = checks.filter(({ testKey }) => testKeys.includes(testKey));
      await Promise.all(
        requestedChecks.map(async ({ testKey, runCheck }) => {
          const pendingVerdict = runCheck(services, signal).catch((error: unknown): Verdict => ({
            status: 'error',
            error,
          }));
          const verdict = await raceWithAbort(pendingVerdict, signal, ABORT_GRACE_MS);
          if (verdict === null) return;
          verdicts[testKey] = verdict;
          reportProgress({ ...verdicts });
        })
      );
      return verdicts;
    },
  };
}
