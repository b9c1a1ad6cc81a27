import type { LocationFix } from '@/services/connectivity/connectivityServices';
import type { Services } from '@/services/services';
import { observeUntil, runInScope } from '@/utils/async';
import { pollUntil } from '@/utils/polling';

import { waitForPrecondition } from '../common/waitForPrecondition';
import type { Step, StepContext } from '../runner/step';
import type { BlockedPrompt } from '../runner/verdict';

import { isFreshFix, judgeGps, summarizeGps, type GpsReadings } from './judgeGps';

export type GpsInput = 'indoors';

const NO_READINGS: GpsReadings = { fix: null, satellites: null, hasMockedFix: false };

async function checkLocationSettings(services: Services): Promise<BlockedPrompt | null> {
  const { location, openSettings } = services;
  if (!(await location.isEnabled())) {
    return {
      status: 'blocked',
      reason: 'location_off',
      openSettings: () => services.openSystemSettings('location'),
    };
  }
  return (await location.isPrecise())
    ? null
    : { status: 'blocked', reason: 'location_approximate', openSettings };
}

/** Runs the receiver until `signal` aborts. */
async function runReceiver(
  { location }: Services,
  signal: AbortSignal,
  onChange?: (readings: GpsReadings) => void
): Promise<void> {
  let readings = NO_READINGS;
  let previousFix: LocationFix | null = null;
  const updateReadings = (changes: Partial<GpsReadings>) => {
    readings = { ...readings, ...changes };
    onChange?.(readings);
  };

  const stopFixes = await location.watchFixes(fix => {
    if (fix.isMocked) updateReadings({ hasMockedFix: true });
    else if (isFreshFix(fix, previousFix)) updateReadings({ fix });
    previousFix = fix;
  });
  await observeUntil(location.subscribeToSatellites, signal, satellites => {
    updateReadings({ satellites });
    return false;
  }).finally(stopFixes);
}

/** Searches until the test has a result, or until the settings no longer allow it. */
function searchForFix(context: StepContext<GpsReadings, GpsInput>): Promise<void> {
  const { services, reportVerdict } = context;
  let readings = NO_READINGS;
  const judgeReadings = (nextReadings: GpsReadings) => {
    readings = nextReadings;
    const verdict = judgeGps(readings, services.device.info.platform);
    context.reportProgress(readings);
    if (verdict.status === 'pass') reportVerdict('gps', verdict);
    else context.reportProvisionalVerdict('gps', verdict);
  };
  const skipIndoors = () => {
    reportVerdict('gps', {
      status: 'skipped',
      reason: 'gps_no_fix',
      measured: summarizeGps(readings),
    });
    return true;
  };

  judgeReadings(readings);
  return runInScope(context.signal, async signal => {
    await Promise.race([
      runReceiver(services, signal, judgeReadings),
      observeUntil(context.subscribeToInput, signal, skipIndoors),
      pollUntil(async () => (await checkLocationSettings(services)) !== null, signal),
    ]);
  });
}

export const gpsStep: Step<GpsReadings, GpsInput> = {
  id: 'gps',
  stage: 'accessories',
  getInstruction: () => 'findSatellites',
  async startWarmUp(services, signal) {
    if ((await checkLocationSettings(services)) === null) await runReceiver(services, signal);
  },
  async runProcedure(context) {
    while (await waitForPrecondition(context, () => checkLocationSettings(context.services))) {
      await searchForFix(context);
    }
  },
};
