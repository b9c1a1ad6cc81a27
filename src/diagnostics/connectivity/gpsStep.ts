import type { LocationFix } from '@/services/connectivity/connectivityServices';
import type { Services } from '@/services/services';
import { observeUntil, runInScope } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';

import { blockOnSetting } from '../common/blockOnSetting';
import type { Step } from '../runner/step';
import type { BlockedVerdict } from '../runner/verdict';

import { hasSatelliteFix, isFreshFix, judgeGps, summarizeGps, type GpsReadings } from './judgeGps';

export type GpsInput = 'indoors';

const NO_READINGS: GpsReadings = { fix: null, satellites: null, hasMockedFix: false };

async function checkLocationSettings(services: Services): Promise<BlockedVerdict | null> {
  const { isEnabled, isPrecise } = services.location;
  if (!(await isEnabled())) {
    return blockOnSetting(services, {
      reason: 'location_off',
      page: 'location',
      isResolved: isEnabled,
    });
  }
  if (await isPrecise()) return null;
  return {
    ...blockOnSetting(services, {
      reason: 'location_approximate',
      page: 'location',
      isResolved: isPrecise,
    }),
    openSettings: services.openSettings,
  };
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

function waitForSatelliteFix(
  services: Services,
  parentSignal: AbortSignal,
  onChange: (readings: GpsReadings) => void
): Promise<unknown> {
  const changes = createEmitter<GpsReadings>();
  return runInScope(parentSignal, signal =>
    Promise.race([
      observeUntil(changes.subscribe, signal, readings => {
        onChange(readings);
        return hasSatelliteFix(readings, services.device.info.platform);
      }),
      runReceiver(services, signal, changes.emit),
    ])
  );
}

export const gpsStep: Step<GpsReadings, GpsInput> = {
  id: 'gps',
  testKeys: ['gps'],
  permissions: { gps: 'location' },
  async startWarmUp(services, signal) {
    if ((await checkLocationSettings(services)) === null) await runReceiver(services, signal);
  },
  async runProcedure({ services, signal, reportProgress, subscribeToInput }) {
    const blockedVerdict = await checkLocationSettings(services);
    if (blockedVerdict !== null) return { gps: blockedVerdict };

    let readings = NO_READINGS;
    reportProgress(readings);
    const outcome = await runInScope(signal, scopeSignal =>
      Promise.race([
        observeUntil(subscribeToInput, scopeSignal, () => true),
        waitForSatelliteFix(services, scopeSignal, nextReadings => {
          readings = nextReadings;
          reportProgress(readings);
        }),
      ])
    );

    if (outcome === 'indoors') {
      return { gps: { status: 'skipped', reason: 'gps_no_fix', measured: summarizeGps(readings) } };
    }
    // Location may have been switched off during the countdown.
    const settingsVerdict = signal.aborted ? await checkLocationSettings(services) : null;
    if (settingsVerdict !== null) return { gps: settingsVerdict };

    const verdict = judgeGps(readings, services.device.info.platform);
    // A cold start can take minutes, so the search goes on while the user is asked where they are.
    const waitForChange = (waitSignal: AbortSignal) =>
      waitForSatelliteFix(services, waitSignal, reportProgress);
    return { gps: verdict.status === 'blocked' ? { ...verdict, waitForChange } : verdict };
  },
};
