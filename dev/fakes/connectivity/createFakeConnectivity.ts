import { gpsStep } from '@/diagnostics/connectivity/gpsStep';
import type {
  BluetoothState,
  ConnectivityServices,
} from '@/services/connectivity/connectivityServices';
import { createEmitter } from '@/utils/emitter';

import { defineUserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { createFakeCellular } from './createFakeCellular';
import { createFakeLocation } from './createFakeLocation';
import { createRadioScript } from './createRadioScript';

const ADVERTISEMENT_INTERVAL_MS = 1000;

/** A broken radio stays off, whatever its switch says. */
export function createFakeConnectivity(phone: SimulatedPhone) {
  const state = {
    isOnline: true,
    isNfcOn: true,
    /** What a working adapter reports once it has left `unknown`. */
    bluetoothState: 'on' as BluetoothState,
    bluetoothStartupMs: 300,
    hasNearbyDevice: true,
  };
  const isWifiExpected = () => state.isOnline && !phone.missingAccessories.has('wifi');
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
      isWifiJoined: () => Promise.resolve(isWifiExpected() && phone.isWorking('wifi')),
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
      subscribeToAdvertisements: phone.trackSubscriptions('Scanning for Bluetooth', listener => {
        const timer = setInterval(() => {
          if (state.hasNearbyDevice) listener();
        }, ADVERTISEMENT_INTERVAL_MS);
        return () => clearInterval(timer);
      }),
    },
    nfc: {
      // iOS has no switch, and does not list a chip that fails to start.
      isAvailable: () =>
        Promise.resolve(
          phone.spec.info.platform === 'ios' ? phone.isWorking('nfc') : phone.components.has('nfc')
        ),
      isEnabled: () => Promise.resolve(state.isNfcOn && phone.isWorking('nfc')),
    },
    cellular: cellular.service,
    location: location.service,
  };
  return {
    services,
    userScripts: [
      ...cellular.userScripts,
      createRadioScript('wifi', isWifiExpected),
      createRadioScript('bluetooth', () => state.bluetoothState === 'on'),
      createRadioScript('nfc', () => state.isNfcOn),
      defineUserScript(gpsStep, {
        answerPrompt: () => (location.state.isIndoors ? 'skip' : 'fail'),
      }),
    ],
    state,
    setOnline,
    cellular: cellular.state,
    location: location.state,
  };
}
