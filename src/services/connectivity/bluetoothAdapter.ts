import { BleManager, ScanMode, type State } from 'react-native-ble-plx';

import { convertSubscription } from '@/utils/convertSubscription';

import type { BluetoothService, BluetoothState } from './connectivityServices';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

export const bluetoothAdapter: BluetoothService = {
  // BleManager is a singleton. Its first construction shows the iOS dialog, so it must not be at launch.
  subscribeToState: listener =>
    convertSubscription(
      new BleManager().onStateChange(state => listener(BLUETOOTH_STATES[state]), true)
    ),
  subscribeToAdvertisements: listener => {
    const manager = new BleManager();
    // Before Android 12 a scan is refused without location. That equals hearing nothing.
    const ignoreRefusal = () => undefined;
    manager
      .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (_error, device) => {
        if (device !== null) listener();
      })
      .catch(ignoreRefusal);
    return () => void manager.stopDeviceScan().catch(ignoreRefusal);
  },
};
