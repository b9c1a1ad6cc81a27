import type { DepthScene } from './depthScene';

// Looked up once: inside Jest's sandbox each access to a global is slow.
const { abs, max, min, sin, sqrt } = Math;

export const READING_DISTANCE_MM = 290;
const WALL_BEHIND_USER_MM = 1400;
const HEAD_RADII = { x: 74, y: 110, z: 46 };

/** iOS reports a square box that is as wide as the face. */
const FACE_BOX = { offsetY: 16, size: 144 };

/** Smooth bumps and hollows on the skull. Each is mirrored about the middle of the face. */
const FEATURES = Object.values({
  brow: { x: 24, y: -33, radiusX: 42, radiusY: 16, height: 6 },
  eyeSocket: { x: 30, y: -15, radiusX: 27, radiusY: 19, height: -16 },
  eyeball: { x: 32, y: -14, radiusX: 16, radiusY: 9, height: 5 },
  cheek: { x: 40, y: 18, radiusX: 28, radiusY: 28, height: 4 },
  nostril: { x: 13, y: 27, radiusX: 11, radiusY: 10, height: 7 },
  jaw: { x: 0, y: 58, radiusX: 44, radiusY: 36, height: 6 },
  upperLip: { x: 0, y: 50, radiusX: 31, radiusY: 9, height: 8 },
  mouth: { x: 0, y: 57, radiusX: 34, radiusY: 5, height: -6 },
  lowerLip: { x: 0, y: 64, radiusX: 27, radiusY: 9, height: 10 },
  chin: { x: 0, y: 92, radiusX: 32, radiusY: 20, height: 12 },
});

const NOSE = { rootY: -28, tipY: 22, baseY: 35, height: 23, rootRadius: 11, tipRadius: 20 };

/** A ridge that rises and widens from between the eyes to the tip, and rounds off below it. */
function computeNoseHeight(x: number, y: number): number {
  if (y <= NOSE.rootY || y >= NOSE.baseY) return 0;
  const rise = min(1, (y - NOSE.rootY) / (NOSE.tipY - NOSE.rootY));
  const fall = max(0, (y - NOSE.tipY) / (NOSE.baseY - NOSE.tipY));
  const radius = NOSE.rootRadius + rise * (NOSE.tipRadius - NOSE.rootRadius);
  return NOSE.height * rise * (1 - fall * fall) * max(0, 1 - (x / radius) ** 2) ** 2;
}

function computeFeatureHeight(x: number, y: number): number {
  let heightMm = computeNoseHeight(x, y);
  for (const feature of FEATURES) {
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
  const turn = 0.1 * sin(timeSec * 1.05);
  const outlineMm = distanceMm + 20 + 6 * sin(timeSec * 0.7);

  return {
    faceBox: {
      centerX: centerX / outlineMm,
      centerY: (centerY + FACE_BOX.offsetY) / outlineMm,
      size: FACE_BOX.size / outlineMm,
    },
    traceRay: (slopeX, slopeY) => {
      const x = slopeX * outlineMm - centerX;
      const y = slopeY * outlineMm - centerY;
      const unitY = y / HEAD_RADII.y;
      const jawTaper = 1 - 0.24 * min(1, max(0, unitY)) ** 2;
      const unitX = x / (HEAD_RADII.x * jawTaper);
      const radiusSquared = unitX * unitX + unitY * unitY * (0.6 + 0.4 * abs(unitY));
      // The projector sits beside the camera, so the head casts a shadow on one side.
      if (radiusSquared >= 1) return x > 0 && radiusSquared < 1.15 ? 0 : WALL_BEHIND_USER_MM;
      // The forehead and the chin recede less than an ellipsoid's would.
      const skullMm = HEAD_RADII.z * sqrt(1 - radiusSquared) * (1 + 0.3 * unitY * unitY);
      return outlineMm + 30 + turn * x - skullMm - computeFeatureHeight(x - turn * skullMm, y);
    },
  };
}
