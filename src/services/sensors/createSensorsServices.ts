import type { SensorsServices } from './sensorsServices';

export function createSensorsServices(): SensorsServices {
  return {};
}
