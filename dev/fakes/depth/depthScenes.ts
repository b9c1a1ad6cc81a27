/** Lengths are in millimetres. The camera looks along z, with x to the right and y down. */
export interface DepthScene {
  /** The depth at which the ray through (`slopeX`, `slopeY`, 1) meets a surface; 0 for none. */
  traceRay: (slopeX: number, slopeY: number) => number;
  /** What a face detector would report, as ray slopes. */
  faceBox?: { centerX: number; centerY: number; width: number; height: number };
}

// Looked up once: inside Jest's sandbox each access to a global is slow.
const { abs, cos, max, min, sin, sqrt } = Math;

type Range = readonly [start: number, end: number];

function createBox([left, right]: Range, [top, bottom]: Range, [front, back]: Range) {
  return { left, right, top, bottom, front, back };
}

const FLOOR_Y = 1250;
const BACK_WALL_Z = 2900;
const SIDE_WALL_X = 1500;
const CAMERA_PITCH = 0.42;

/** An armchair (seat, back and two arms) and a side table (top and leg). */
const FURNITURE = [
  createBox([-430, 130], [830, 1130], [1500, 2050]),
  createBox([-430, 130], [270, 900], [1950, 2100]),
  createBox([-560, -430], [620, FLOOR_Y], [1470, 2100]),
  createBox([130, 260], [620, FLOOR_Y], [1470, 2100]),
  createBox([450, 870], [660, 700], [1650, 2050]),
  createBox([625, 695], [700, FLOOR_Y], [1810, 1880]),
];

/** A furnished room, after the user has swept the phone across it for `motionSec`. */
export function createRoomScene(motionSec: number): DepthScene {
  const cameraX = 350 - 330 * sin(motionSec * 0.8);
  const cameraZ = 260 * sin(motionSec * 1.1);
  const yaw = -0.2 + 0.24 * sin(motionSec * 0.8);
  const [sinYaw, cosYaw] = [sin(yaw), cos(yaw)];
  const [sinPitch, cosPitch] = [sin(CAMERA_PITCH), cos(CAMERA_PITCH)];

  return {
    traceRay: (slopeX, slopeY) => {
      const forward = cosPitch - slopeY * sinPitch;
      const rayX = slopeX * cosYaw + forward * sinYaw;
      const rayY = slopeY * cosPitch + sinPitch;
      const rayZ = forward * cosYaw - slopeX * sinYaw;
      let depthMm = min(
        (BACK_WALL_Z - cameraZ) / rayZ,
        abs(((rayX > 0 ? SIDE_WALL_X : -SIDE_WALL_X) - cameraX) / rayX),
        FLOOR_Y / max(rayY, 0)
      );
      for (const box of FURNITURE) {
        const entryMm = max(
          ((rayX > 0 ? box.left : box.right) - cameraX) / rayX,
          box.top / rayY,
          (box.front - cameraZ) / rayZ
        );
        const exitMm = min(
          ((rayX > 0 ? box.right : box.left) - cameraX) / rayX,
          box.bottom / rayY,
          (box.back - cameraZ) / rayZ
        );
        if (entryMm < exitMm) depthMm = min(depthMm, entryMm);
      }
      return depthMm;
    },
  };
}

const HEAD_RADII = { x: 78, y: 110, z: 62 };
const WALL_BEHIND_USER_MM = 1400;
export const READING_DISTANCE_MM = 290;

/** Nose tip, bridge, brow, eyes, cheeks, lips and chin. Each is mirrored about the middle. */
const FACE_FEATURES = [
  { x: 0, y: 18, radiusX: 21, radiusY: 21, height: 19 },
  { x: 0, y: -4, radiusX: 13, radiusY: 34, height: 11 },
  { x: 26, y: -40, radiusX: 38, radiusY: 15, height: 6 },
  { x: 31, y: -19, radiusX: 23, radiusY: 16, height: -13 },
  { x: 40, y: 18, radiusX: 26, radiusY: 28, height: 5 },
  { x: 0, y: 54, radiusX: 32, radiusY: 13, height: 10 },
  { x: 0, y: 88, radiusX: 30, radiusY: 21, height: 14 },
];

function computeFeatureHeight(x: number, y: number): number {
  let heightMm = 0;
  for (const feature of FACE_FEATURES) {
    const offsetX = (abs(x) - feature.x) / feature.radiusX;
    const offsetY = (y - feature.y) / feature.radiusY;
    const weight = 1 - offsetX * offsetX - offsetY * offsetY;
    if (weight > 0) heightMm += feature.height * weight * weight;
  }
  return heightMm;
}

export const EMPTY_SCENE: DepthScene = { traceRay: () => WALL_BEHIND_USER_MM };

/** A head that sways a little, `distanceMm` from the phone and in front of a wall. */
export function createFaceScene(timeSec: number, distanceMm = READING_DISTANCE_MM): DepthScene {
  const centerX = 5 * sin(timeSec * 1.3);
  const centerY = 3 * sin(timeSec * 0.9);
  const turn = 0.1 * sin(timeSec * 1.1);
  const outlineMm = distanceMm + 20 + 6 * sin(timeSec * 0.7);

  return {
    faceBox: {
      centerX: centerX / outlineMm,
      centerY: (centerY + 8) / outlineMm,
      width: 140 / outlineMm,
      height: 180 / outlineMm,
    },
    traceRay: (slopeX, slopeY) => {
      const x = slopeX * outlineMm - centerX;
      const y = slopeY * outlineMm - centerY;
      const unitY = y / HEAD_RADII.y;
      const jawTaper = 1 - 0.14 * min(1, max(0, unitY));
      const unitX = x / (HEAD_RADII.x * jawTaper);
      const radiusSquared = unitX * unitX + unitY * unitY;
      // The projector sits beside the camera, so the head casts a shadow on one side.
      if (radiusSquared >= 1) return x > 0 && radiusSquared < 1.15 ? 0 : WALL_BEHIND_USER_MM;
      const skullMm = HEAD_RADII.z * sqrt(1 - radiusSquared);
      return outlineMm + 35 + turn * x - skullMm - computeFeatureHeight(x - turn * skullMm, y);
    },
  };
}
