export type SensorsServices = object;
