import { GPS_LIMITS, type Measured } from '@probewise/core';

import type { LocationFix, SatelliteStatus } from '@/services/connectivity/connectivityServices';
import type { DeviceInfo } from '@/services/device/deviceService';

import type { Verdict } from '../runner/verdict';

const MAX_FIX_AGE_MS = 10_000;

export interface GpsReadings {
  /** The newest fix that is fresh and not mocked. */
  fix: LocationFix | null;
  /** Null on iOS. */
  satellites: SatelliteStatus | null;
  hasMockedFix: boolean;
}

/** A fix that closely follows another is live, even if the device's clock is wrong after a reset. */
export function isFreshFix(fix: LocationFix, previousFix: LocationFix | null): boolean {
  const intervalMs = fix.timestampMs - (previousFix ?? fix).timestampMs;
  const isStreaming = intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS;
  return isStreaming || Math.abs(Date.now() - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

function hasSatelliteFix(
  { fix, satellites }: GpsReadings,
  platform: DeviceInfo['platform']
): boolean {
  if (fix === null || (fix.horizontalAccuracyM ?? Infinity) > GPS_LIMITS.maxHorizontalErrorM)
    return false;
  // iOS names no source. An accurate altitude is the closest evidence of satellites.
  return platform === 'android'
    ? (satellites?.usedCount ?? 0) >= GPS_LIMITS.minSatelliteCount
    : (fix.verticalAccuracyM ?? Infinity) <= GPS_LIMITS.maxVerticalErrorM;
}

function summarizeGps({ fix, satellites }: GpsReadings): Measured {
  return {
    ...(fix?.horizontalAccuracyM != null && { gpsAccuracyM: Math.ceil(fix.horizontalAccuracyM) }),
    ...(satellites !== null && {
      visibleSatelliteCount: satellites.visibleCount,
      usedSatelliteCount: satellites.usedCount,
    }),
  };
}

export function judgeGps(readings: GpsReadings, platform: DeviceInfo['platform']): Verdict {
  const measured = summarizeGps(readings);
  if (hasSatelliteFix(readings, platform)) return { status: 'pass', measured };
  if (readings.hasMockedFix) return { status: 'blocked', reason: 'gps_mocked', measured };
  // A cold start can take minutes, so the search goes on while the user is asked where they are.
  return {
    status: 'suspect',
    reason: 'gps_no_fix',
    faultReason: 'timeout',
    isLive: true,
    measured,
  };
}
