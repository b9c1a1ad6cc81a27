import { getTestDefinition, type TestKey } from '@probewise/core';

import type { IconName } from '../common/Icon';
import { CATEGORY_ICONS } from '../results/icons';

const TEST_ICONS: Partial<Record<TestKey, IconName>> = {
  storage: 'server-outline',
  battery_level: 'battery-half-outline',
  charging_state: 'flash-outline',
  wifi: 'wifi',
  cellular_network: 'cellular-outline',
  bluetooth: 'bluetooth',
  nfc: 'card-outline',
  ultra_wideband: 'radio-outline',
  barometer: 'speedometer-outline',
  headphones: 'headset-outline',
  charging_wired: 'flash-outline',
  charging_wireless: 'disc-outline',
  cellular_call: 'call-outline',
  gps: 'navigate-outline',
};

export function getTestIcon(testKey: TestKey): IconName {
  return TEST_ICONS[testKey] ?? CATEGORY_ICONS[getTestDefinition(testKey).category];
}
