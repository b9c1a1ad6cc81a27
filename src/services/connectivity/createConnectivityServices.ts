import type { ConnectivityServices } from './connectivityServices';
import { createNetworkAdapter } from './createNetworkAdapter';

export function createConnectivityServices(): ConnectivityServices {
  return { network: createNetworkAdapter() };
}
