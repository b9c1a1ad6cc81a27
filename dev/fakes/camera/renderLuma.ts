import type { LumaFrame } from '@/diagnostics/camera/analyzeFrame';

import { createRandom } from '../../random';

import {
  addDefect,
  addNoise,
  blurFrame,
  downsampleFrame,
  mapPixels,
  type PictureDefect,
} from './pictureDefects';
import { SCENE_BOUNDS, SCENES, type SceneId, type Shape } from './scenes';

/** Smaller than real frames, which keeps a simulated checkup cheap. */
export const FRAME_SIZE = { width: 96, height: 72 };

/** A hand-held camera is never quite level. */
export const ROLL_SLOPE = 0.04;

/** What a torch adds to the luma of a lit room at about 1.5 m. */
export const TORCH_GAIN = 1.05;

const SUPERSAMPLING_FACTOR = 2;
const NOISE_LUMA = 1;

/** What a lens is aimed at, and what its optics and its sensor do to that. */
export interface Shot {
  scene: SceneId;
  fieldOfViewDeg: number;
  yawDeg: number;
  pitchDeg: number;
  /** Of the frame's height. */
  blurRadiusFraction: number;
  isTorchLit: boolean;
  defects: readonly PictureDefect[];
}

/** The luma of a sensor that shows no scene. `noise` is uniform in [0, 1). */
const DEAD_PATTERNS = {
  black: () => 3,
  flat: (x: number) => 110 + x / 2,
  stripes: (x: number) => (x % 14 < 7 ? 40 : 200),
  static: (_x: number, noise: number) => 250 * noise,
};

export type DeadPattern = keyof typeof DEAD_PATTERNS;

const frameCache = new Map<string, LumaFrame>();

function getCachedFrame(keyParts: unknown[], createFrame: () => LumaFrame): LumaFrame {
  const key = keyParts.join();
  const frame = frameCache.get(key) ?? createFrame();
  frameCache.set(key, frame);
  return frame;
}

function createEmptyFrame(width: number, height: number): LumaFrame {
  return { luma: new Uint8Array(width * height), width, height };
}

function convertToLuma(color: string): number {
  const rgb = parseInt(color.slice(1), 16);
  return 0.299 * (rgb >> 16) + 0.587 * ((rgb >> 8) & 0xff) + 0.114 * (rgb & 0xff);
}

function rasterizeShapes(shapes: readonly Shape[], pixelsPerDeg: number): LumaFrame {
  const [sceneLeft, sceneTop, sceneWidth, sceneHeight] = SCENE_BOUNDS;
  const convertToPx = (angleDeg: number) => Math.max(0, Math.round(angleDeg * pixelsPerDeg));
  const frame = createEmptyFrame(convertToPx(sceneWidth), convertToPx(sceneHeight));
  for (const { kind, color, bounds } of shapes) {
    const [left, top, width, height] = bounds;
    const luma = convertToLuma(color);
    const endX = Math.min(frame.width, convertToPx(left + width - sceneLeft));
    for (let x = convertToPx(left - sceneLeft); x < endX; x += 1) {
      const yawDeg = sceneLeft + (x + 0.5) / pixelsPerDeg;
      const offset = kind === 'rect' ? 0 : (2 * (yawDeg - left)) / width - 1;
      const halfHeight = (height / 2) * Math.sqrt(Math.max(0, 1 - offset ** 2));
      const center = top + height / 2 + ROLL_SLOPE * yawDeg - sceneTop;
      const endY = Math.min(frame.height, convertToPx(center + halfHeight));
      for (let y = convertToPx(center - halfHeight); y < endY; y += 1) {
        frame.luma[y * frame.width + x] = luma;
      }
    }
  }
  return frame;
}

/** The whole scene at the lens's resolution, of which a frame is a crop. */
function getPanorama(shot: Shot, noiseSeed: number): LumaFrame {
  const { scene, fieldOfViewDeg, blurRadiusFraction, isTorchLit } = shot;
  const opticsKey = [scene, fieldOfViewDeg, blurRadiusFraction];
  const image = getCachedFrame(opticsKey, () => {
    const pixelsPerDeg = (SUPERSAMPLING_FACTOR * FRAME_SIZE.width) / fieldOfViewDeg;
    const radiusPx = Math.round(SUPERSAMPLING_FACTOR * blurRadiusFraction * FRAME_SIZE.height);
    const blurredImage = blurFrame(rasterizeShapes(SCENES[scene], pixelsPerDeg), radiusPx);
    return downsampleFrame(blurredImage, SUPERSAMPLING_FACTOR);
  });
  return getCachedFrame([...opticsKey, isTorchLit, noiseSeed], () => {
    const litImage = isTorchLit ? mapPixels(image, value => TORCH_GAIN * value) : image;
    return addNoise(litImage, NOISE_LUMA, createRandom(noiseSeed));
  });
}

/** Frames with an even and an odd `frameIndex` differ by sensor noise. */
export function renderLuma(picture: Shot | DeadPattern, frameIndex: number): LumaFrame {
  const { width, height } = FRAME_SIZE;
  const noiseSeed = frameIndex % 2;
  const frame = createEmptyFrame(width, height);
  if (typeof picture === 'string') {
    const random = createRandom(noiseSeed);
    const getLuma = (_: number, x: number) => DEAD_PATTERNS[picture](x, random.nextUniform());
    return getCachedFrame([picture, noiseSeed], () =>
      addNoise(mapPixels(frame, getLuma), NOISE_LUMA, random)
    );
  }

  const panorama = getPanorama(picture, noiseSeed);
  const pixelsPerDeg = width / picture.fieldOfViewDeg;
  const left = Math.round((panorama.width - width) / 2 + picture.yawDeg * pixelsPerDeg);
  const top = Math.round((panorama.height - height) / 2 + picture.pitchDeg * pixelsPerDeg);
  for (let y = 0; y < height; y += 1) {
    const start = (top + y) * panorama.width + left;
    frame.luma.set(panorama.luma.subarray(start, start + width), y * width);
  }
  return picture.defects.reduce(addDefect, frame);
}
