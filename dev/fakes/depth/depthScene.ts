export type Vector = readonly [x: number, y: number, z: number];

/** The position of the upright camera, and its axes as unit vectors. */
export interface SceneCamera {
  position: Vector;
  right: Vector;
  down: Vector;
  forward: Vector;
}

/** Lengths are in millimetres. The camera looks along z, with x to the right and y down. */
export interface DepthScene {
  /** The depth at which the ray through (`slopeX`, `slopeY`, 1) meets a surface; 0 for none. */
  traceRay: (slopeX: number, slopeY: number) => number;
  /** What a face detector would report, as ray slopes. */
  faceBox?: { centerX: number; centerY: number; size: number };
  /** What world tracking would report; absent when it has no detail to track. */
  camera?: SceneCamera;
}
