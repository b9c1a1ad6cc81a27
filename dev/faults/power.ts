import { INITIAL_BATTERY_LEVEL } from '../fakes/hardware/createFakeBattery';

import type { Condition, Fault } from './row';

export const POWER_FAULTS: Record<string, Fault> = {
  power_intermittent: {
    label: 'Loose charging port',
    testKeys: ['charging_wired'],
    setEnabled: ({ hardware }, isEnabled) => {
      hardware.battery.portCycle = isEnabled ? { onMs: 1200, offMs: 300 } : null;
    },
  },
  port_no_charge: {
    label: 'Drains while plugged in',
    // iOS reports a discharging battery as unplugged, like a dead cable.
    acceptedAffirmingOutcomes: { ios: 'skip' },
    testKeys: ['charging_wired'],
    setEnabled: ({ hardware }, isEnabled) => {
      hardware.battery.level = isEnabled ? 0.2 : INITIAL_BATTERY_LEVEL;
      hardware.battery.doesPortCharge = !isEnabled;
    },
  },
};

export const POWER_CONDITIONS: Record<string, Condition> = {
  cable_no_power: {
    label: 'No power from the first cable',
    testKeys: ['charging_wired'],
    setEnabled: ({ hardware }, isEnabled) => {
      hardware.battery.isCableFaulty = isEnabled;
    },
  },
  service_hang: {
    label: 'Reading the battery level hangs',
    testKeys: ['battery_level', 'charging_wired', 'charging_wireless'],
    setEnabled: ({ hardware }, isEnabled) => {
      hardware.battery.doesLevelReadHang = isEnabled;
    },
  },
};
