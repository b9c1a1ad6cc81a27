import type { ConnectivityServices } from './connectivityServices';

export function createConnectivityServices(): ConnectivityServices {
  return {};
}
