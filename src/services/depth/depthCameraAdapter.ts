import {
  DepthCameraModule,
  type NativeDepthFrame,
  type NativeDepthReading,
} from '../../../modules/depth-camera';
import { readUprightRotation } from '../camera/readUprightRotation';

import {
  MAX_FRAME_SIDE_PX,
  type DepthCamera,
  type DepthCameraSide,
  type DepthFrame,
  type DepthReading,
} from './depthServices';

/** From `serious` on, heat lowers the quality of the depth before it interrupts the session. */
const OVERHEATED_LEVELS: readonly NativeDepthReading['systemPressureLevel'][] = [
  'serious',
  'critical',
  'shutdown',
];

/** Subsampling changes an aspect ratio by about 0.01. Portrait 4:3 and 16:9 differ by 0.19. */
const ASPECT_RATIO_TOLERANCE = 0.05;

function isMisaligned({ width, height, colorAspectRatio }: NativeDepthFrame): boolean {
  return (
    colorAspectRatio !== undefined &&
    Math.abs(colorAspectRatio - width / height) > ASPECT_RATIO_TOLERANCE
  );
}

function convertState({
  state,
  frame,
  systemPressureLevel,
}: NativeDepthReading): DepthReading['state'] {
  if (OVERHEATED_LEVELS.includes(systemPressureLevel)) return 'overheated';
  return frame != null && isMisaligned(frame) ? 'misaligned' : state;
}

async function convertFrame(frame: NativeDepthFrame, side: DepthCameraSide): Promise<DepthFrame> {
  const { depthBytes, sensorRotationDegrees, ...fields } = frame;
  return {
    ...fields,
    depthMm: new Uint16Array(depthBytes.buffer, depthBytes.byteOffset, depthBytes.length / 2),
    rotationDegrees: await readUprightRotation(sensorRotationDegrees, side === 'front'),
    confidence: fields.confidence ?? null,
    focalLengthPx: fields.focalLengthPx ?? null,
    faceBounds: fields.faceBounds ?? null,
    pose: fields.pose ?? null,
    hasAbsoluteScale: fields.hasAbsoluteScale ?? true,
  };
}

export function createDepthCameraAdapter(): DepthCamera {
  let activeSide: DepthCameraSide = 'rear';
  return {
    countFormats: side => DepthCameraModule.countFormats(side),
    startCapture: (side, formatIndex) => {
      activeSide = side;
      return DepthCameraModule.startCapture(side, formatIndex, MAX_FRAME_SIDE_PX);
    },
    readFrame: async () => {
      const reading = await DepthCameraModule.readFrame();
      const { frame, error, hasColorFrames = false } = reading;
      return {
        state: convertState(reading),
        frame: frame == null ? null : await convertFrame(frame, activeSide),
        hasColorFrames,
        error: error == null ? null : Object.assign(new Error(error.message), { code: error.code }),
      };
    },
    stopCapture: () => DepthCameraModule.stopCapture(),
  };
}
