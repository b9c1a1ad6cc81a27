import {
  COMPONENT_KEYS,
  convertToLabel,
  type ComponentKey,
  type DeviceProfile,
} from '@probewise/core';

import { findAppleModel } from '@/config/appleModels';
import type { DeviceInfo } from '@/services/device/deviceService';
import type { Services } from '@/services/services';
import { raceWithTimeout, waitForDuration } from '@/utils/async';

import { audioProbes } from '../audio/audioProbes';
import { cameraProbes } from '../camera/cameraProbes';
import { connectivityProbes } from '../connectivity/connectivityProbes';
import { depthProbes } from '../depth/depthProbes';
import { hardwareProbes } from '../hardware/hardwareProbes';
import { sensorsProbes } from '../sensors/sensorsProbes';

import { readKnownComponents } from './knownComponents';
import type { ComponentProbes } from './probe';

const PROBES: ComponentProbes = {
  ...audioProbes,
  ...cameraProbes,
  ...connectivityProbes,
  ...depthProbes,
  ...hardwareProbes,
  ...sensorsProbes,
};

const PROBE_TIMEOUT_MS = 3000;

/** Intact phones sometimes list no cameras for a moment, so a missing part is probed twice. */
const PROBE_RETRY_DELAY_MS = 1000;

/** Null when there is no probe, or when it throws or hangs: neither is evidence of absence. */
async function probeComponent(services: Services, component: ComponentKey) {
  const runProbe = PROBES[component];
  if (runProbe === undefined) return null;
  try {
    return await raceWithTimeout(runProbe(services), PROBE_TIMEOUT_MS);
  } catch (error) {
    services.crashReporter.reportError(error, `probe ${component}`);
    return null;
  }
}

export function getModelName(info: DeviceInfo): string {
  return findAppleModel(info.modelId)?.name ?? info.modelName;
}

/** A component that the model is known to have counts as present, so that its removal fails. */
export async function detectDeviceProfile(services: Services): Promise<DeviceProfile> {
  const knownComponents = await readKnownComponents(services.device);
  const capabilities = await Promise.all(
    COMPONENT_KEYS.map(async component => {
      const isKnown = knownComponents[component];
      if (isKnown === true) return [component, true] as const;
      return [component, (await probeComponent(services, component)) ?? isKnown ?? true] as const;
    })
  );
  return {
    id: services.createUuid(),
    model: convertToLabel(getModelName(services.device.info)),
    osVersion: convertToLabel(services.device.info.osVersion),
    isTablet: services.device.info.isTablet,
    totalStorageBytes: services.disk.getSpace()?.totalBytes ?? 0,
    capabilities: Object.fromEntries(capabilities),
    detectedAt: new Date().toISOString(),
  };
}

/** Whether the system does not list `component`, even after a retry. Rejects when its probe does. */
export async function isComponentMissing(
  services: Services,
  component: ComponentKey,
  signal: AbortSignal
): Promise<boolean> {
  const isUnlisted = async () => (await PROBES[component]?.(services)) === false;
  if (!(await isUnlisted())) return false;
  await waitForDuration(PROBE_RETRY_DELAY_MS, signal);
  return !signal.aborted && isUnlisted();
}
