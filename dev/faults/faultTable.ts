import { getTestDefinition } from '@probewise/core';

import type { DeviceSpec } from '../devices';

import { AUDIO_CONDITIONS, AUDIO_FAULTS } from './audio';
import { CAMERA_CONDITIONS, CAMERA_FAULTS } from './camera';
import { CONTROL_CONDITIONS, CONTROL_FAULTS } from './controls';
import { DEPTH_CONDITIONS, DEPTH_FAULTS } from './depth';
import { POWER_CONDITIONS, POWER_FAULTS } from './power';
import type { Condition, Fault, Row } from './row';
import { SENSOR_CONDITIONS, SENSOR_FAULTS } from './sensors';
import { TOTAL_FAULTS } from './totalFaults';

export const FAULTS: Record<string, Fault> = {
  ...DEPTH_FAULTS,
  ...AUDIO_FAULTS,
  ...CAMERA_FAULTS,
  ...CONTROL_FAULTS,
  ...POWER_FAULTS,
  ...SENSOR_FAULTS,
  ...TOTAL_FAULTS,
};

export const CONDITIONS: Record<string, Condition> = {
  ...DEPTH_CONDITIONS,
  ...AUDIO_CONDITIONS,
  ...CAMERA_CONDITIONS,
  ...CONTROL_CONDITIONS,
  ...POWER_CONDITIONS,
  ...SENSOR_CONDITIONS,
};

export function isRowApplicable({ platform, testKeys }: Row, spec: DeviceSpec): boolean {
  return (
    (platform ?? spec.info.platform) === spec.info.platform &&
    testKeys.some(testKey => !spec.absentComponents.includes(getTestDefinition(testKey).component))
  );
}
