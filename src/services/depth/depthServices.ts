export type DepthServices = object;
