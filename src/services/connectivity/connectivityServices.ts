export type ConnectivityServices = object;
