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
  /**
   * A row-major 4 × 4 camera-to-world matrix in metres, with the camera's x right, y down and z
   * forward in the unrotated frame. Only LiDAR has one, while tracking is normal.
   */
  pose: readonly number[] | null;
  /** False when the system says that the distances are right only relative to each other. */
  hasAbsoluteScale: boolean;
}

export interface DepthReading {
  /**
   * `interrupted` is a call or another app, and `failed` an error from the camera itself.
   * `misaligned` means that the depth and colour buffers do not cover the same view.
   */
  state: 'running' | 'interrupted' | 'overheated' | 'misaligned' | 'failed';
  /** The newest frame; null when none has arrived since the previous reading. */
  frame: DepthFrame | null;
  /** Whether the colour camera of the same session has delivered a frame. Android opens none. */
  hasColorFrames: boolean;
  /** The native cause of an `interrupted` or `failed` state. */
  error: Error | null;
}

export interface DepthCamera {
  /** The number of depth formats; 0 when the system lists no sensor. Needs no permission. */
  countFormats: (side: DepthCameraSide) => Promise<number>;
  /** The format at `formatIndex` 0 is the most likely to hold depth. */
  startCapture: (side: DepthCameraSide, formatIndex: number) => Promise<void>;
  readFrame: () => Promise<DepthReading>;
  stopCapture: () => Promise<void>;
}

export interface DepthServices {
  depthCamera: DepthCamera;
}
