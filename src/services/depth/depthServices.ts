export const DEPTH_SENSOR_KINDS = ['lidar', 'tof', 'truedepth'] as const;

/** `tof` is any Android depth camera, on either side. Only `truedepth` comes with a face detector. */
export type DepthSensorKind = (typeof DEPTH_SENSOR_KINDS)[number];
export type DepthCameraSide = 'rear' | 'front';

/** Frames are subsampled to this length without averaging, which would hide noise and holes. */
export const MAX_FRAME_SIDE_PX = 160;

/** A rectangle, as fractions of the frame's width and height. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface DepthFrame {
  kind: DepthSensorKind;
  width: number;
  height: number;
  timestampMs: number;
  /** Row-major; 0 is no reading. */
  depthMm: Uint16Array;
  /** Row-major; 0 low, 1 medium, 2 high. Required for LiDAR and ignored otherwise. */
  confidence: Uint8Array | null;
  /** The clockwise turn that makes the frame upright on the screen: 0, 90, 180 or 270. */
  rotationDegrees: number;
  focalLengthPx: number | null;
  faceBounds: Bounds | null;
}

export interface DepthReading {
  /** `interrupted` is a call, heat or another app; `failed` is an error from the camera itself. */
  state: 'running' | 'interrupted' | 'failed';
  /** The newest frame; null when none has arrived since the previous reading. */
  frame: DepthFrame | null;
}

export interface DepthCamera {
  /** Whether the system lists the sensor. Needs no permission. */
  isAvailable: (side: DepthCameraSide) => Promise<boolean>;
  startCapture: (side: DepthCameraSide) => Promise<void>;
  readFrame: () => Promise<DepthReading>;
  stopCapture: () => Promise<void>;
}

export interface DepthServices {
  depthCamera: DepthCamera;
}
