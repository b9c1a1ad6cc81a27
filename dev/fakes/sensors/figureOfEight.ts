import {
  addScaled,
  computeCrossProduct,
  createAxisVector,
  scaleVector,
  type Axis,
} from '@/diagnostics/sensors/vector';
import type { Vector } from '@/services/sensors/sensorsServices';

const GRAVITY_M_PER_SEC2 = 9.81;
const DERIVATIVE_STEP_SEC = 0.001;

export interface FigureOfEight {
  durationSec: number;
  /** The largest turn of the wrist to either side. */
  tiltDeg: number;
  widthM: number;
}

/** The true motion of a device at one moment, in its own axes. */
export interface DeviceMotion {
  /** Includes gravity, and points up at rest. */
  accelerationG: Vector;
  rateDps: Vector;
  convertFromWorld: (vector: Vector) => Vector;
}

/** The coordinates of `vector` in axes that have turned by `angleDeg` about `axis`. */
function rotateAxes(vector: Vector, axis: Axis, angleDeg: number): Vector {
  const angleRad = (angleDeg * Math.PI) / 180;
  const normal = computeCrossProduct(vector, createAxisVector(axis, 1));
  const rotated = addScaled(scaleVector(vector, Math.cos(angleRad)), normal, Math.sin(angleRad));
  return { ...rotated, [axis]: vector[axis] };
}

/** The device starts and ends flat and at rest. The angles apply about z, then x, then y. */
function computePose({ durationSec, tiltDeg, widthM }: FigureOfEight, timeSec: number) {
  const linearPhase = 2 * Math.PI * Math.min(1, Math.max(0, timeSec / durationSec));
  const phase = linearPhase - Math.sin(linearPhase);
  return {
    anglesDeg: scaleVector(
      { x: 0.7 * Math.sin(2 * phase), y: Math.sin(phase), z: (1 - Math.cos(phase)) / 2 },
      tiltDeg
    ),
    positionM: scaleVector({ x: Math.sin(phase) / 2, y: 0, z: Math.sin(2 * phase) / 4 }, widthM),
  };
}

/** `timeSec` counts from the start of `figure`. World axes are x east, y north and z up. */
export function computeDeviceMotion(figure: FigureOfEight, timeSec: number): DeviceMotion {
  const previous = computePose(figure, timeSec - DERIVATIVE_STEP_SEC);
  const { anglesDeg, positionM } = computePose(figure, timeSec);
  const next = computePose(figure, timeSec + DERIVATIVE_STEP_SEC);
  const applyTilt = (vector: Vector) =>
    rotateAxes(rotateAxes(vector, 'x', anglesDeg.x), 'y', anglesDeg.y);
  const convertFromWorld = (vector: Vector) => applyTilt(rotateAxes(vector, 'z', anglesDeg.z));

  const angleRatesDps = scaleVector(
    addScaled(next.anglesDeg, previous.anglesDeg, -1),
    1 / (2 * DERIVATIVE_STEP_SEC)
  );
  const secondDifferenceM = addScaled(
    addScaled(next.positionM, previous.positionM, 1),
    positionM,
    -2
  );
  const worldAccelerationG = addScaled(
    createAxisVector('z', 1),
    secondDifferenceM,
    1 / (GRAVITY_M_PER_SEC2 * DERIVATIVE_STEP_SEC ** 2)
  );
  return {
    accelerationG: convertFromWorld(worldAccelerationG),
    rateDps: addScaled(
      applyTilt({ ...angleRatesDps, y: 0 }),
      createAxisVector('y', angleRatesDps.y),
      1
    ),
    convertFromWorld,
  };
}
