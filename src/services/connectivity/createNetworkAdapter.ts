import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkService } from './connectivityServices';

const UNASSIGNED_ADDRESS = '0.0.0.0';

/** For a named interface, `isConnected` still describes the default one; only `details` differ. */
async function hasWifiAddress(): Promise<boolean> {
  const { details } = await NetInfo.fetch('wifi');
  const address = details !== null && 'ipAddress' in details ? details.ipAddress : null;
  return typeof address === 'string' && address !== UNASSIGNED_ADDRESS;
}

export function createNetworkAdapter(): NetworkService {
  // By default NetInfo polls a third-party server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected === true,
    subscribeToOnline: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true)),
    // iOS sends no change events in the background, so the cached state can be out of date.
    isWifiJoined: async () =>
      (await NetInfo.refresh()).type === NetInfoStateType.wifi || hasWifiAddress(),
  };
}
