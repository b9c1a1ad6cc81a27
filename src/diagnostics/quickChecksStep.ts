import type { TestKey } from '@probewise/core';

import type { Services } from '@/services/services';
import { waitForDuration } from '@/utils/async';

import {
  checkBluetooth,
  checkCellularNetwork,
  checkNfc,
  checkWifi,
} from './connectivity/radioChecks';
import { checkBatteryLevel, checkChargingState } from './hardware/batteryChecks';
import { checkStorage } from './hardware/checkStorage';
import type { Step, StepContext } from './runner/step';
import { APP_ERROR_PROMPT, type Verdict } from './runner/verdict';
import { checkBarometer } from './sensors/checkBarometer';
import { checkUltraWideband } from './sensors/checkUltraWideband';
import { SILENT_SENSOR_VERDICT } from './sensors/sensorAccess';

const REPEAT_INTERVAL_MS = 1000;

interface QuickCheck {
  testKey: TestKey;
  runCheck: (services: Services, signal: AbortSignal) => Promise<Verdict>;
  /** For a check that waits for readings. */
  timeoutVerdict?: Verdict;
}

const QUICK_CHECKS: readonly QuickCheck[] = [
  { testKey: 'storage', runCheck: checkStorage },
  { testKey: 'battery_level', runCheck: checkBatteryLevel },
  { testKey: 'charging_state', runCheck: checkChargingState },
  { testKey: 'wifi', runCheck: checkWifi },
  { testKey: 'cellular_network', runCheck: checkCellularNetwork },
  { testKey: 'bluetooth', runCheck: checkBluetooth },
  { testKey: 'nfc', runCheck: checkNfc },
  { testKey: 'ultra_wideband', runCheck: checkUltraWideband },
  { testKey: 'barometer', runCheck: checkBarometer, timeoutVerdict: SILENT_SENSOR_VERDICT },
];

/** Repeats the check while its prompt is shown, so that a changed setting settles it. */
async function repeatCheck(
  context: StepContext,
  { testKey, runCheck, timeoutVerdict }: QuickCheck
) {
  const { services, reportVerdict } = context;
  const signal = context.getTestSignal(testKey);
  if (timeoutVerdict !== undefined) context.reportProvisionalVerdict(testKey, timeoutVerdict);
  try {
    while (!signal.aborted) {
      const verdict = await runCheck(services, signal);
      const isObstacle = verdict.status === 'blocked' || verdict.status === 'suspect';
      reportVerdict(testKey, isObstacle ? { ...verdict, isLive: true } : verdict);
      await waitForDuration(REPEAT_INTERVAL_MS, signal);
    }
  } catch (error) {
    services.crashReporter.reportError(error, `check ${testKey}`);
    reportVerdict(testKey, APP_ERROR_PROMPT);
  }
}

/** Runs the tests that need no person, all at once. */
export const quickChecksStep: Step<never> = {
  id: 'quickChecks',
  stage: 'still',
  getInstruction: () => 'keepStill',
  measureInBackground: async (services, testKey, signal) =>
    QUICK_CHECKS.find(check => check.testKey === testKey)?.runCheck(services, signal),
  async runProcedure(context) {
    const checks = QUICK_CHECKS.filter(({ testKey }) => context.testKeys.includes(testKey));
    await Promise.all(checks.map(check => repeatCheck(context, check)));
  },
};
