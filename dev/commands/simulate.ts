import { createPayload } from '@probewise/core';

import { DEVICE_IDS, findDeviceId } from '../devices';
import { simulateCheckup } from '../simulateCheckup';
import { createSimulator } from '../simulator';

import { printJsonLine, runCommand } from './runCommand';

runCommand(async commandArguments => {
  const deviceName = commandArguments.join(' ');
  const deviceId = findDeviceId(deviceName);
  if (deviceId === undefined) {
    throw new Error(`Unknown device "${deviceName}". Expected one of: ${DEVICE_IDS.join(', ')}`);
  }
  const { record } = await simulateCheckup(createSimulator(deviceId));
  printJsonLine(createPayload(record));
});
