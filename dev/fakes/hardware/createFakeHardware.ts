import type { HardwareServices } from '@/services/hardware/hardwareServices';

import type { UserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

export function createFakeHardware(phone: SimulatedPhone) {
  const totalBytes = phone.spec.totalStorageBytes;
  const state = { freeBytes: Math.round(totalBytes * 0.556), batteryLevel: 0.78 };
  const services: HardwareServices = {
    disk: {
      getSpace: () => ({ totalBytes, freeBytes: state.freeBytes }),
      writeAndReadBack: content =>
        Promise.resolve(phone.isWorking('storage') ? content : content.slice(1)),
    },
    battery: { getLevel: () => Promise.resolve(state.batteryLevel) },
  };
  const userScripts: UserScript[] = [];
  return { services, userScripts, state };
}
