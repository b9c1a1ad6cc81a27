import { openURL } from 'expo-linking';

import { DeviceHardware } from '../../../modules/device-hardware';

import type { CellularService, CellularStatus } from './connectivityServices';

/** By `TelephonyManager.SIM_STATE_*`: 2 to 4 need a PIN, a PUK or a network code. */
const SIM_STATES: Record<number, CellularStatus['simState']> = {
  1: 'absent',
  2: 'locked',
  3: 'locked',
  4: 'locked',
  5: 'ready',
};

export const cellularAdapter: CellularService = {
  hasModem: () => DeviceHardware.hasModem(),
  canPlaceCalls: () => DeviceHardware.canPlaceCalls(),
  getStatus: async () => {
    const { simState = 0, isRegistered } = await DeviceHardware.getCellularStatus();
    return { simState: SIM_STATES[simState] ?? 'unknown', isRegistered };
  },
  // iOS rejects when the user cancels. The error's message holds the number, so it is not kept.
  openDialer: phoneNumber =>
    openURL(`tel:${phoneNumber}`).then(
      () => true,
      () => false
    ),
};
