import type { ConnectivityServices } from '@/services/connectivity/connectivityServices';
import { createEmitter } from '@/utils/emitter';

import type { UserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

export function createFakeConnectivity(phone: SimulatedPhone) {
  let isOnline = true;
  const onlineChanges = createEmitter<boolean>();
  function setOnline(value: boolean): void {
    isOnline = value;
    onlineChanges.emit(value);
  }
  const services: ConnectivityServices = {
    network: {
      isOnline: () => Promise.resolve(isOnline),
      subscribeToOnline: onlineChanges.subscribe,
      isWifiJoined: () => Promise.resolve(isOnline && phone.isWorking('wifi')),
    },
  };
  const userScripts: UserScript[] = [];
  return { services, userScripts, setOnline };
}
