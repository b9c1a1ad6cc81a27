import { DepthCameraModule, type NativeDepthFrame } from '../../../modules/depth-camera';

import {
  MAX_FRAME_SIDE_PX,
  type DepthCamera,
  type DepthCameraSide,
  type DepthFrame,
} from './depthServices';

function convertFrame(nativeFrame: NativeDepthFrame, side: DepthCameraSide): DepthFrame {
  const { depthBytes, sensorRotationDegrees, displayRotationDegrees, ...fields } = nativeFrame;
  // The two cameras face opposite ways, so turning the device turns their pictures oppositely.
  const turnDegrees = side === 'front' ? displayRotationDegrees : 360 - displayRotationDegrees;
  return {
    ...fields,
    depthMm: new Uint16Array(depthBytes.buffer, depthBytes.byteOffset, depthBytes.length / 2),
    rotationDegrees: (sensorRotationDegrees + turnDegrees) % 360,
    confidence: fields.confidence ?? null,
    focalLengthPx: fields.focalLengthPx ?? null,
    faceBounds: fields.faceBounds ?? null,
  };
}

export function createDepthCameraAdapter(): DepthCamera {
  let activeSide: DepthCameraSide = 'rear';
  return {
    isAvailable: side => DepthCameraModule.isAvailable(side),
    startCapture: side => {
      activeSide = side;
      return DepthCameraModule.startCapture(side, MAX_FRAME_SIDE_PX);
    },
    readFrame: async () => {
      const { state, frame } = await DepthCameraModule.readFrame();
      return { state, frame: frame == null ? null : convertFrame(frame, activeSide) };
    },
    stopCapture: () => DepthCameraModule.stopCapture(),
  };
}
