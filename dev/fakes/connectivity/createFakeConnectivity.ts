import type {
  BluetoothState,
  ConnectivityServices,
} from '@/services/connectivity/connectivityServices';
import { createEmitter } from '@/utils/emitter';

import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeCellular } from './createFakeCellular';
import { createFakeLocation } from './createFakeLocation';

/** A broken radio stays off, whatever its switch says. */
export function createFakeConnectivity(phone: SimulatedPhone) {
  const state = {
    isOnline: true,
    isWifiOn: true,
    isNfcOn: true,
    /** What a working adapter reports once it has left `unknown`. */
    bluetoothState: 'on' as BluetoothState,
    bluetoothStartupMs: 300,
  };
  const onlineChanges = createEmitter<boolean>();
  const cellular = createFakeCellular(phone);
  const location = createFakeLocation(phone);

  function setOnline(isOnline: boolean): void {
    state.isOnline = isOnline;
    onlineChanges.emit(isOnline);
  }

  const services: ConnectivityServices = {
    network: {
      isOnline: () => Promise.resolve(state.isOnline),
      subscribeToOnline: onlineChanges.subscribe,
      isWifiJoined: () =>
        Promise.resolve(state.isOnline && state.isWifiOn && phone.isWorking('wifi')),
    },
    bluetooth: {
      subscribeToState: listener => {
        listener('unknown');
        const timer = setTimeout(
          () => listener(phone.isWorking('bluetooth') ? state.bluetoothState : 'off'),
          state.bluetoothStartupMs
        );
        return () => clearTimeout(timer);
      },
    },
    nfc: {
      isAvailable: () => Promise.resolve(phone.components.has('nfc')),
      isEnabled: () => Promise.resolve(state.isNfcOn && phone.isWorking('nfc')),
    },
    cellular: cellular.service,
    location: location.service,
  };
  return {
    services,
    userScripts: [cellular.userScript],
    state,
    setOnline,
    cellular: cellular.state,
    location: location.state,
  };
}
