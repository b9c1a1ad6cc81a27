import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/system/systemServices';

import { DEVICE_SPECS, type DeviceId, type DeviceSpec } from './devices';
import { createFakeAudio } from './fakes/audio/createFakeAudio';
import { createFakeCamera } from './fakes/camera/createFakeCamera';
import { createFakeConnectivity } from './fakes/connectivity/createFakeConnectivity';
import { createFakeDepth } from './fakes/depth/createFakeDepth';
import { createFakeDocuments } from './fakes/documents/createFakeDocuments';
import { createFakeHardware } from './fakes/hardware/createFakeHardware';
import { createFakeScreen } from './fakes/screen/createFakeScreen';
import { createFakeSensors } from './fakes/sensors/createFakeSensors';
import { createFakeShop } from './fakes/shop/createFakeShop';
import { SimulatedPhone } from './fakes/SimulatedPhone';
import { createFakeStation } from './fakes/station/createFakeStation';
import { createFakeSystem } from './fakes/system/createFakeSystem';
import { MemoryStorage } from './fakes/system/MemoryStorage';

/** A simulated device: its services for the app, and each area's controls for tests. */
export function createSimulator(
  device: DeviceId | DeviceSpec,
  keyValueStorage: KeyValueStorage = new MemoryStorage()
) {
  const phone = new SimulatedPhone(typeof device === 'string' ? DEVICE_SPECS[device] : device);
  const system = createFakeSystem(phone, keyValueStorage);
  const areas = {
    screen: createFakeScreen(phone),
    audio: createFakeAudio(phone),
    camera: createFakeCamera(phone),
    depth: createFakeDepth(phone),
    hardware: createFakeHardware(phone),
    sensors: createFakeSensors(phone),
    connectivity: createFakeConnectivity(phone),
  };
  const documents = createFakeDocuments();
  const shop = createFakeShop(areas.connectivity.services.network.isOnline);
  const station = createFakeStation();
  const services: Services = {
    ...system.services,
    ...areas.audio.services,
    ...areas.camera.services,
    ...areas.depth.services,
    ...areas.hardware.services,
    ...areas.sensors.services,
    ...areas.connectivity.services,
    screen: areas.screen.service,
    documents: documents.service,
    shopGateway: shop.gateway,
    stationLink: station.link,
  };
  const userScripts = Object.values(areas).flatMap(area => area.userScripts);
  return { phone, services, userScripts, system, documents, shop, station, ...areas };
}

export type Simulator = ReturnType<typeof createSimulator>;
