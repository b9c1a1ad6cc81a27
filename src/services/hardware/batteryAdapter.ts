import { getBatteryLevelAsync } from 'expo-battery';

import type { BatteryService } from './hardwareServices';

export const batteryAdapter: BatteryService = {
  getLevel: async () => {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : level;
  },
};
