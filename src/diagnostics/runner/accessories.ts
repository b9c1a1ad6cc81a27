import type { ComponentKey, Reason, TestKey } from '@probewise/core';

import type { Services } from '@/services/services';

import { isRegisteredWithSim } from '../connectivity/cellularStatus';

export const ACCESSORIES = ['cable', 'pad', 'sim', 'wifi', 'headphones'] as const;
export type Accessory = (typeof ACCESSORIES)[number];

/** `partAbsent` is the user's statement that the device has no coil or no port. */
export type AccessoryAnswer = 'atHand' | 'missing' | 'partAbsent';

export interface AccessoryInput {
  accessory: Accessory;
  answer: AccessoryAnswer;
}

export interface AccessoryRow extends AccessoryInput {
  /** Null where the device cannot tell. */
  isDetected: boolean | null;
  canPartBeAbsent: boolean;
}

interface AccessoryDefinition {
  testKeys: readonly TestKey[];
  missingReason: Reason;
  /** A component that no API lists, so that only the model table or the user knows of it. */
  unlistedComponent?: ComponentKey;
  detectAccessory?: (services: Services) => Promise<boolean | null>;
}

export const ACCESSORY_DEFINITIONS: Record<Accessory, AccessoryDefinition> = {
  cable: { testKeys: ['charging_wired'], missingReason: 'charger_missing' },
  pad: {
    testKeys: ['charging_wireless'],
    missingReason: 'pad_missing',
    unlistedComponent: 'charging_wireless',
  },
  sim: {
    testKeys: ['cellular_network', 'cellular_call'],
    missingReason: 'sim_absent',
    detectAccessory: ({ cellular }) => cellular.getStatus().then(isRegisteredWithSim),
  },
  wifi: {
    testKeys: ['wifi'],
    missingReason: 'wifi_not_joined',
    detectAccessory: ({ network }) => network.isWifiJoined(),
  },
  headphones: {
    testKeys: ['headphones'],
    missingReason: 'no_headphones',
    unlistedComponent: 'headphones',
  },
};
