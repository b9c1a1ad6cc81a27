import { batteryAdapter } from './batteryAdapter';
import { diskAdapter } from './diskAdapter';
import type { HardwareServices } from './hardwareServices';

export function createHardwareServices(): HardwareServices {
  return { disk: diskAdapter, battery: batteryAdapter };
}
