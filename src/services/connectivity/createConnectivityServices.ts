import NfcManager from 'react-native-nfc-manager';

import { bluetoothAdapter } from './bluetoothAdapter';
import { cellularAdapter } from './cellularAdapter';
import type { ConnectivityServices } from './connectivityServices';
import { createNetworkAdapter } from './createNetworkAdapter';
import { locationAdapter } from './locationAdapter';

export function createConnectivityServices(): ConnectivityServices {
  return {
    network: createNetworkAdapter(),
    cellular: cellularAdapter,
    bluetooth: bluetoothAdapter,
    nfc: { isAvailable: () => NfcManager.isSupported(), isEnabled: () => NfcManager.isEnabled() },
    location: locationAdapter,
  };
}
