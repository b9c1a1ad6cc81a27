import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkService } from './connectivityServices';

/** No address, or a link-local one, which the device gives itself. */
const UNASSIGNED_ADDRESS_PATTERN = /^(0\.0\.0\.0$|169\.254\.)/;

/** For a named interface, `isConnected` still describes the default one; only `details` differ. */
async function hasWifiAddress(): Promise<boolean> {
  const { details } = await NetInfo.fetch('wifi');
  const address = details !== null && 'ipAddress' in details ? details.ipAddress : null;
  return typeof address === 'string' && !UNASSIGNED_ADDRESS_PATTERN.test(address);
}

export function createNetworkAdapter(): NetworkService {
  // By default NetInfo polls a third-party server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected === true,
    subscribeToOnline: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true)),
    isWifiJoined: async () =>
      (await NetInfo.fetch()).type === NetInfoStateType.wifi || hasWifiAddress(),
  };
}
