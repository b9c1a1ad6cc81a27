import { readShopUrl } from '@/config/environment';

import { createAudioServices } from './audio/createAudioServices';
import { createCameraServices } from './camera/createCameraServices';
import { createConnectivityServices } from './connectivity/createConnectivityServices';
import { createLocalCrashReporter } from './crash/crashReporter';
import { createDepthServices } from './depth/createDepthServices';
import { createDeviceService } from './device/createDeviceService';
import { documentAdapter } from './documents/documentAdapter';
import { createHardwareServices } from './hardware/createHardwareServices';
import { createPermissionService } from './permissions/createPermissionService';
import { createSensorsServices } from './sensors/createSensorsServices';
import type { Services } from './services';
import { createShopGateway } from './shop/createShopGateway';
import { createCableStream } from './station/createCableStream';
import { createStationLink } from './station/createStationLink';
import { createSystemServices } from './system/createSystemServices';

export function createPhoneServices(): Services {
  const systemServices = createSystemServices();
  const cableStream = createCableStream(systemServices.lifecycle);
  const shopUrl = readShopUrl();
  return {
    ...systemServices,
    ...createAudioServices(),
    ...createCameraServices(),
    ...createDepthServices(),
    ...createHardwareServices(),
    ...createSensorsServices(),
    ...createConnectivityServices(),
    device: createDeviceService(),
    documents: documentAdapter,
    shopGateway: shopUrl === null ? null : createShopGateway(shopUrl),
    stationLink: createStationLink(cableStream),
    permissions: createPermissionService(),
    crashReporter: createLocalCrashReporter(
      systemServices.keyValueStorage,
      __DEV__ ? console.error : undefined
    ),
  };
}
