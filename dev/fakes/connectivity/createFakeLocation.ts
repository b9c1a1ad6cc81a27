import type {
  LocationFix,
  LocationService,
  SatelliteStatus,
} from '@/services/connectivity/connectivityServices';
import type { Unsubscribe } from '@/utils/emitter';

import type { SimulatedPhone } from '../SimulatedPhone';

const FIRST_FIX_DELAY_MS = 15_000;
const UPDATE_INTERVAL_MS = 1000;
const SKY_SATELLITE_COUNT = 14;

/** Calls `update` at once, as the system does with its latest value, and then every second. */
function startUpdates(update: () => void): Unsubscribe {
  const timer = setInterval(update, UPDATE_INTERVAL_MS);
  update();
  return () => clearInterval(timer);
}

/** Without satellites, indoors or with a broken receiver, the system still gives network fixes. */
export function createFakeLocation(phone: SimulatedPhone) {
  const state = {
    isEnabled: true,
    isPrecise: true,
    isIndoors: false,
    /** Replaces fields of every fix. */
    fixOverrides: {} as Partial<LocationFix>,
  };
  let watcherCount = 0;
  let startTimeMs = 0;

  /** From 0 when the receiver starts to 1 at its first fix. */
  function getAcquisition(): number {
    if (state.isIndoors || !phone.isWorking('gps')) return 0;
    return Math.min(1, (Date.now() - startTimeMs) / FIRST_FIX_DELAY_MS);
  }

  function readFix(): LocationFix {
    const accuracy =
      getAcquisition() === 1
        ? { horizontalAccuracyM: 4.7, verticalAccuracyM: 3.4 }
        : { horizontalAccuracyM: 165 - 130 * getAcquisition(), verticalAccuracyM: null };
    return { timestampMs: Date.now(), isMocked: false, ...accuracy, ...state.fixOverrides };
  }

  function readSatellites(): SatelliteStatus {
    return {
      visibleCount: Math.floor(SKY_SATELLITE_COUNT * getAcquisition()),
      usedCount: getAcquisition() === 1 ? 9 : 0,
    };
  }

  const service: LocationService = {
    isEnabled: () => Promise.resolve(state.isEnabled),
    isPrecise: () => Promise.resolve(state.isPrecise),
    watchFixes: listener => {
      if (watcherCount === 0) startTimeMs = Date.now();
      watcherCount += 1;
      const stopActivity = phone.startActivity('GPS receiver on');
      const stopUpdates = startUpdates(() => listener(readFix()));
      return Promise.resolve(() => {
        watcherCount -= 1;
        stopUpdates();
        stopActivity();
      });
    },
    subscribeToSatellites: listener =>
      phone.spec.info.platform === 'android'
        ? startUpdates(() => listener(readSatellites()))
        : () => undefined,
  };
  return { service, state };
}
