import { createAudioServices } from './audio/createAudioServices';
import { createCameraServices } from './camera/createCameraServices';
import { createConnectivityServices } from './connectivity/createConnectivityServices';
import { createLocalCrashReporter } from './crash/crashReporter';
import { createDepthServices } from './depth/createDepthServices';
import { createDeviceService } from './device/createDeviceService';
import { createHardwareServices } from './hardware/createHardwareServices';
import { createPermissionService } from './permissions/createPermissionService';
import { createSensorsServices } from './sensors/createSensorsServices';
import type { Services } from './services';
import { createSystemServices } from './system/createSystemServices';

export function createPhoneServices(): Services {
  const systemServices = createSystemServices();
  return {
    ...systemServices,
    ...createAudioServices(),
    ...createCameraServices(),
    ...createDepthServices(),
    ...createHardwareServices(),
    ...createSensorsServices(),
    ...createConnectivityServices(),
    device: createDeviceService(),
    permissions: createPermissionService(),
    crashReporter: createLocalCrashReporter(systemServices.keyValueStorage),
  };
}
