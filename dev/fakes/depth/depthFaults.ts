import type { FaultReason } from '@/diagnostics/depth/assessment';
import { createCenteredBounds } from '@/diagnostics/depth/frameGeometry';
import { getQuantile, sortMeasuredDepths } from '@/diagnostics/depth/statistics';
import type { Bounds, DepthCameraSide, DepthFrame } from '@/services/depth/depthServices';

import type { Random } from '../../random';

/** Turns each frame of a healthy stream into the faulty sensor's; null when it delivers none. */
export type FaultInjector = (frame: DepthFrame) => DepthFrame | null;

/** `severity` runs from 0, the mildest fault that must be caught, to 1. */
type InjectorFactory = (random: Random, severity: number) => FaultInjector;

const COMMON_FAULTS = [
  'no_frames',
  'no_signal',
  'frozen',
  'dead_zone',
  'excess_noise',
  'intermittent',
] as const;

export const TOTAL_DEPTH_FAULTS: Record<DepthCameraSide, readonly FaultReason[]> = {
  rear: [...COMMON_FAULTS, 'static_depth'],
  front: [...COMMON_FAULTS, 'flat_face', 'wrong_scale'],
};

const MAX_DEPTH_MM = 0xffff;
const INNER_BOUNDS = createCenteredBounds(0.8, 0.8);

/** A LiDAR keeps its depth, which the system fills in from the colour camera. */
export function removeSignal(frame: DepthFrame, isLost: (index: number) => boolean): DepthFrame {
  const clearPixel = (value: number, index: number) => (isLost(index) ? 0 : value);
  return frame.kind === 'lidar'
    ? { ...frame, confidence: frame.confidence?.map(clearPixel) ?? null }
    : { ...frame, depthMm: frame.depthMm.map(clearPixel) };
}

export function mapDepth(
  frame: DepthFrame,
  convert: (depthMm: number, index: number) => number
): DepthFrame {
  const { max, min, round } = Math;
  const depthMm = frame.depthMm.map((value, index) =>
    value === 0 ? 0 : min(MAX_DEPTH_MM, max(1, round(convert(value, index))))
  );
  return { ...frame, depthMm };
}

/** The pixels inside `bounds`, with coordinates from -1 to 1 across them. */
export function listPixels({ width, height }: DepthFrame, bounds: Bounds) {
  return Array.from({ length: width * height }, (_, index) => ({
    index,
    x: ((((index % width) + 0.5) / width - bounds.x) / bounds.width) * 2 - 1,
    y: (((Math.floor(index / width) + 0.5) / height - bounds.y) / bounds.height) * 2 - 1,
  })).filter(({ x, y }) => x * x <= 1 && y * y <= 1);
}

/** A disc, a corner or a band that covers `fraction` of the face, or of `viewBounds` without one. */
export function chooseRegion(
  frame: DepthFrame,
  viewBounds: Bounds,
  fraction: number,
  random: Random
): Set<number> {
  const centerX = random.nextUniform() * 1.4 - 0.7;
  const centerY = random.nextUniform() * 1.4 - 0.7;
  const shapeChoice = random.nextUniform();
  const measureDistance = (x: number, y: number) => {
    if (shapeChoice < 0.4) return Math.hypot(x - centerX, y - centerY);
    if (shapeChoice < 0.7) return x * Math.sign(centerX) + y * Math.sign(centerY);
    return Math.abs(shapeChoice < 0.85 ? x - centerX : y - centerY);
  };
  const pixels = listPixels(frame, frame.faceBounds ?? viewBounds)
    .filter(({ x, y }) => frame.faceBounds === null || x * x + y * y <= 1)
    .map(({ index, x, y }) => ({ index, distance: measureDistance(x, y) }))
    .sort((first, second) => first.distance - second.distance);
  return new Set(pixels.slice(0, Math.ceil(fraction * pixels.length)).map(({ index }) => index));
}

function createFreezer(): (frame: DepthFrame) => DepthFrame {
  let firstFrame: DepthFrame | undefined;
  return frame => ({ ...(firstFrame ??= frame), timestampMs: frame.timestampMs, pose: frame.pose });
}

const INJECTOR_FACTORIES: Record<FaultReason, InjectorFactory> = {
  no_frames: () => () => null,
  no_signal: (random, severity) => frame => {
    const pixelCount = frame.depthMm.length;
    const strayCount = Math.floor(pixelCount * 0.01 * (1 - severity));
    const strayPixels = new Set(
      Array.from({ length: strayCount }, () => Math.floor(random.nextUniform() * pixelCount))
    );
    return removeSignal(frame, index => !strayPixels.has(index));
  },
  frozen: createFreezer,
  dead_zone: (random, severity) => {
    let deadPixels: Set<number> | undefined;
    return frame => {
      const pixels = (deadPixels ??= chooseRegion(
        frame,
        INNER_BOUNDS,
        0.1 + 0.3 * severity,
        random
      ));
      return removeSignal(frame, index => pixels.has(index));
    };
  },
  excess_noise: (random, severity) => frame =>
    mapDepth(frame, depthMm => depthMm * (1 + (0.05 + 0.1 * severity) * random.nextGaussian())),
  intermittent: (random, severity) => {
    const periodFrameCount = 5 + Math.floor(random.nextUniform() * 11);
    const burstFrameCount = Math.ceil(periodFrameCount * (0.3 + 0.3 * severity));
    let phase = Math.floor(random.nextUniform() * periodFrameCount);
    return frame => {
      phase = (phase + 1) % periodFrameCount;
      return phase < burstFrameCount ? removeSignal(frame, () => true) : frame;
    };
  },
  static_depth: (random, severity) => {
    const freezeFrame = createFreezer();
    return frame =>
      mapDepth(freezeFrame(frame), depthMm => depthMm + (2 - severity) * random.nextGaussian());
  },
  flat_face: random => {
    const tiltX = (random.nextUniform() - 0.5) * 0.4;
    const tiltY = (random.nextUniform() - 0.5) * 0.4;
    return frame => {
      const distanceMm = getQuantile(sortMeasuredDepths(frame.depthMm), 0.1);
      const depthMm = frame.depthMm.slice();
      for (const { index, x, y } of listPixels(frame, frame.faceBounds ?? INNER_BOUNDS)) {
        depthMm[index] = distanceMm * (1 + tiltX * x + tiltY * y) + 0.5 * random.nextGaussian();
      }
      return { ...frame, depthMm };
    };
  },
  wrong_scale: () => frame => mapDepth(frame, depthMm => depthMm * 2.5),
};

export function createFaultInjector(
  fault: FaultReason,
  random: Random,
  severity: number
): FaultInjector {
  return INJECTOR_FACTORIES[fault](random, severity);
}

export function injectFault(frames: readonly DepthFrame[], injector: FaultInjector): DepthFrame[] {
  return frames.flatMap(frame => injector(frame) ?? []);
}
