import type { DepthScene, SceneCamera, Vector } from './depthScene';

// Looked up once: inside Jest's sandbox each access to a global is slow.
const { cos, max, min, sin } = Math;

type Range = readonly [start: number, end: number];

function createBox([left, right]: Range, [top, bottom]: Range, [front, back]: Range) {
  return { left, right, top, bottom, front, back };
}

type Box = ReturnType<typeof createBox>;

const FLOOR_Y = 1250;
const ROOM = createBox([-1100, 1900], [-1300, FLOOR_Y], [-2000, 2600]);
const CORRIDOR = createBox([-1000, 1000], [-1300, FLOOR_Y], [-2000, 30_000]);

const FURNITURE = Object.values({
  chairSeat: createBox([-430, 130], [830, 1130], [1500, 2050]),
  chairBack: createBox([-430, 130], [270, 900], [1950, 2100]),
  chairLeftArm: createBox([-560, -430], [620, FLOOR_Y], [1470, 2100]),
  chairRightArm: createBox([130, 260], [620, FLOOR_Y], [1470, 2100]),
  tableTop: createBox([420, 840], [660, 720], [1650, 2050]),
  tableLeg: createBox([595, 665], [720, FLOOR_Y], [1810, 1880]),
  lampStem: createBox([600, 660], [330, 660], [1820, 1880]),
  lampShade: createBox([490, 770], [90, 330], [1710, 1990]),
});

/** A positive `yaw` turns the camera to the right and a positive `pitch` down, both in radians. */
function createCamera(position: Vector, yaw: number, pitch: number): SceneCamera {
  return {
    position,
    right: [cos(yaw), 0, -sin(yaw)],
    down: [-sin(pitch) * sin(yaw), cos(pitch), -sin(pitch) * cos(yaw)],
    forward: [cos(pitch) * sin(yaw), sin(pitch), cos(pitch) * cos(yaw)],
  };
}

/** The view of `camera` from inside `walls`. */
function createInterior(camera: SceneCamera, walls: Box, furniture: Box[]): DepthScene {
  const { position, right, down, forward } = camera;
  const [cameraX, cameraY, cameraZ] = position;
  const findExitMm = (box: Box, rayX: number, rayY: number, rayZ: number) =>
    min(
      max((box.left - cameraX) / rayX, (box.right - cameraX) / rayX),
      max((box.top - cameraY) / rayY, (box.bottom - cameraY) / rayY),
      max((box.front - cameraZ) / rayZ, (box.back - cameraZ) / rayZ)
    );

  return {
    camera,
    traceRay: (slopeX, slopeY) => {
      const rayX = slopeX * right[0] + slopeY * down[0] + forward[0];
      const rayY = slopeX * right[1] + slopeY * down[1] + forward[1];
      const rayZ = slopeX * right[2] + slopeY * down[2] + forward[2];
      let depthMm = findExitMm(walls, rayX, rayY, rayZ);
      for (const box of furniture) {
        // A ray enters a box where the opposite ray leaves it.
        const entryMm = -findExitMm(box, -rayX, -rayY, -rayZ);
        if (entryMm > 0 && entryMm < depthMm && entryMm < findExitMm(box, rayX, rayY, rayZ)) {
          depthMm = entryMm;
        }
      }
      return depthMm;
    },
  };
}

/** A furnished room, after the user has swept the phone across it for `motionSec`. */
export function createRoomScene(motionSec: number): DepthScene {
  const sweep = sin(motionSec * 0.8);
  const position = [350 - 330 * sweep, 0, 260 * sin(motionSec * 1.1) - 200] as const;
  return createInterior(createCamera(position, -0.12 + 0.2 * sweep, 0.38), ROOM, FURNITURE);
}

/** A walk along a corridor whose end is beyond any sensor's range. */
export function createCorridorScene(motionSec: number): DepthScene {
  const position = [60 * sin(motionSec * 2), 0, 1500 * sin(motionSec * 0.3)] as const;
  return createInterior(createCamera(position, 0.02 * sin(motionSec), 0.1), CORRIDOR, []);
}

/** A sweep across a bare wall 1 m away, which gives world tracking nothing to follow. */
export function createPlainWallScene(motionSec: number): DepthScene {
  const sweep = sin(motionSec * 0.8);
  const camera = createCamera([400 - 330 * sweep, 0, 1600], 0.2 * sweep, 0.1);
  return { traceRay: createInterior(camera, ROOM, []).traceRay };
}
