import { waitForDuration } from '@/utils/async';
import type { Unsubscribe } from '@/utils/emitter';

import type { StepContext } from '../runner/step';
import { isFinalVerdict, type Verdicts } from '../runner/verdict';

import { SILENT_SENSOR_VERDICT, waitForSensorAccess } from './sensorAccess';

const UPDATE_INTERVAL_MS = 100;

interface MonitorOptions {
  /** Each starts a sensor that feeds `judgeReadings`. All have stopped when the promise settles. */
  subscribers: readonly (() => Unsubscribe)[];
  /** The verdicts that hold if no further reading arrives. */
  judgeReadings: () => Verdicts;
}

/** For tests that share a gesture. A prompt or a silent sensor's failure waits for the timeout. */
export async function monitorSensors(
  context: StepContext,
  { subscribers, judgeReadings }: MonitorOptions
): Promise<void> {
  const { signal } = context;
  if (!(await waitForSensorAccess(context))) return;

  const subscriptions: Unsubscribe[] = [];
  try {
    for (const subscribe of subscribers) subscriptions.push(subscribe());
    while (!signal.aborted) {
      const verdicts = judgeReadings();
      for (const testKey of context.testKeys) {
        const verdict = verdicts[testKey] ?? SILENT_SENSOR_VERDICT;
        const isCertain = isFinalVerdict(verdict) && verdict !== SILENT_SENSOR_VERDICT;
        if (isCertain) context.reportVerdict(testKey, verdict);
        else context.reportProvisionalVerdict(testKey, verdict);
      }
      await waitForDuration(UPDATE_INTERVAL_MS, signal);
    }
  } finally {
    for (const unsubscribe of subscriptions) unsubscribe();
  }
}
