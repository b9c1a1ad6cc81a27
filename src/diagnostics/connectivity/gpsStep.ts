import type { LocationFix } from '@/services/connectivity/connectivityServices';
import type { Services } from '@/services/services';
import { observeUntil, runInScope } from '@/utils/async';
import { pollUntil } from '@/utils/polling';

import { waitForPrecondition } from '../common/waitForPrecondition';
import type { Step, StepContext } from '../runner/step';
import type { BlockedPrompt, Verdict } from '../runner/verdict';

import { isFreshFix, judgeGps, type GpsReadings } from './judgeGps';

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
  onChange: (readings: GpsReadings) => void
): Promise<void> {
  let readings = NO_READINGS;
  let previousFix: LocationFix | null = null;
  const updateReadings = (changes: Partial<GpsReadings>) => {
    readings = { ...readings, ...changes };
    onChange(readings);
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

/** Runs the receiver until it has a satellite fix or `signal` aborts, and judges its last readings. */
async function waitForFix(
  services: Services,
  signal: AbortSignal,
  onChange?: (readings: GpsReadings, verdict: Verdict) => void
): Promise<Verdict> {
  const { platform } = services.device.info;
  const controller = new AbortController();
  let verdict = judgeGps(NO_READINGS, platform);
  onChange?.(NO_READINGS, verdict);
  await runReceiver(services, AbortSignal.any([signal, controller.signal]), readings => {
    if (controller.signal.aborted) return;
    verdict = judgeGps(readings, platform);
    onChange?.(readings, verdict);
    if (verdict.status === 'pass') controller.abort();
  });
  return verdict;
}

/** Searches until the test has a result, or until the settings no longer allow it. */
function searchForFix(context: StepContext<GpsReadings, GpsInput>): Promise<unknown> {
  const { services, reportVerdict } = context;
  let measured: Verdict['measured'];
  const handleReadings = (readings: GpsReadings, verdict: Verdict) => {
    measured = verdict.measured;
    context.reportProgress(readings);
    if (verdict.status === 'pass') reportVerdict('gps', verdict);
    else context.reportProvisionalVerdict('gps', verdict);
  };
  const skipIndoors = () => {
    reportVerdict('gps', { status: 'skipped', reason: 'gps_no_fix', measured });
    return true;
  };
  return runInScope(context.signal, signal =>
    Promise.race([
      waitForFix(services, signal, handleReadings),
      observeUntil(context.subscribeToInput, signal, skipIndoors),
      pollUntil(async () => (await checkLocationSettings(services)) !== null, signal),
    ])
  );
}

export const gpsStep: Step<GpsReadings, GpsInput> = {
  id: 'gps',
  stage: 'accessories',
  getInstruction: () => 'findSatellites',
  async measureInBackground(services, _testKey, signal) {
    return (await checkLocationSettings(services)) ?? waitForFix(services, signal);
  },
  async runProcedure(context) {
    while (await waitForPrecondition(context, () => checkLocationSettings(context.services))) {
      await searchForFix(context);
    }
  },
};
