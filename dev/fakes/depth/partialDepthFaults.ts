import type { FaultReason } from '@/diagnostics/depth/assessment';
import { createCenteredBounds } from '@/diagnostics/depth/frameGeometry';
import type { DepthFrame } from '@/services/depth/depthServices';

import type { Random } from '../../random';

import {
  chooseRegion,
  listPixels,
  mapDepth,
  removeSignal,
  type FaultInjector,
} from './depthFaults';

interface PartialFault {
  expectedReason: FaultReason;
  /** Whether the sensor that delivered `frame` can have this fault. */
  isApplicable: (frame: DepthFrame) => boolean;
  /** `random` chooses the position, the phase or the direction. */
  createInjector: (random: Random) => FaultInjector;
}

const FULL_BOUNDS = createCenteredBounds(1, 1);
const MEDIUM_CONFIDENCE = 1;
const REGION_FRACTION = 1 / 3;
const EDGE_FRACTION = 0.15;
const LATE_ONSET_MS = 1000;
const DROPOUT_MS = 1000;
const BOW_FRACTION = 0.15;

const isLidar = (frame: DepthFrame) => frame.kind === 'lidar';
const hasPose = (frame: DepthFrame) => frame.pose !== null;

function chooseEither<Value>(random: Random, first: Value, second: Value): Value {
  return random.nextUniform() < 0.5 ? first : second;
}

/** Creates the injector when the first frame gives the stream's size and start time. */
function deferInjector(createInjector: (firstFrame: DepthFrame) => FaultInjector): FaultInjector {
  let injector: FaultInjector | undefined;
  return frame => (injector ??= createInjector(frame))(frame);
}

/** Blind for the first `DROPOUT_MS` of each period. The stream starts `phaseMs` into a period. */
export function createSlowDropout(periodMs: number, phaseMs: number): FaultInjector {
  return deferInjector(firstFrame => frame => {
    const isBlind = (frame.timestampMs - firstFrame.timestampMs + phaseMs) % periodMs < DROPOUT_MS;
    return isBlind ? removeSignal(frame, () => true) : frame;
  });
}

/** Faults of a sensor that still measures. */
export const PARTIAL_DEPTH_FAULTS = {
  depth_medium_region: {
    expectedReason: 'dead_zone',
    isApplicable: isLidar,
    createInjector: random =>
      deferInjector(firstFrame => {
        const region = chooseRegion(firstFrame, FULL_BOUNDS, REGION_FRACTION, random);
        const limitLevel = (level: number, index: number) =>
          region.has(index) ? Math.min(level, MEDIUM_CONFIDENCE) : level;
        return frame => ({ ...frame, confidence: frame.confidence?.map(limitLevel) ?? null });
      }),
  },
  depth_dead_edge: {
    expectedReason: 'dead_zone',
    isApplicable: isLidar,
    createInjector: random =>
      deferInjector(firstFrame => {
        const axis = chooseEither(random, 'x', 'y');
        const sign = chooseEither(random, -1, 1);
        const edge = new Set(
          listPixels(firstFrame, FULL_BOUNDS)
            .filter(pixel => sign * pixel[axis] > 1 - 2 * EDGE_FRACTION)
            .map(pixel => pixel.index)
        );
        return frame => removeSignal(frame, index => edge.has(index));
      }),
  },
  depth_late_dead_zone: {
    expectedReason: 'dead_zone',
    isApplicable: () => true,
    createInjector: random =>
      deferInjector(firstFrame => {
        const region = chooseRegion(firstFrame, FULL_BOUNDS, REGION_FRACTION, random);
        return frame =>
          frame.timestampMs - firstFrame.timestampMs < LATE_ONSET_MS
            ? frame
            : removeSignal(frame, index => region.has(index));
      }),
  },
  depth_slow_dropout: {
    expectedReason: 'intermittent',
    isApplicable: () => true,
    createInjector: random => {
      const periodMs = chooseEither(random, 5000, 6000);
      return createSlowDropout(periodMs, random.nextUniform() * periodMs);
    },
  },
  depth_scale: {
    expectedReason: 'wrong_scale',
    isApplicable: hasPose,
    createInjector: random => {
      const scale = chooseEither(random, 0.72, 1.3);
      return frame => mapDepth(frame, depthMm => depthMm * scale);
    },
  },
  depth_warp: {
    expectedReason: 'wrong_scale',
    isApplicable: hasPose,
    createInjector: random =>
      deferInjector(firstFrame => {
        const bow = chooseEither(random, -BOW_FRACTION, BOW_FRACTION);
        // 0.5 bows the view like a bowl, and 0 or 1 like a cylinder.
        const weightX = random.nextUniform();
        const factors = listPixels(firstFrame, FULL_BOUNDS).map(
          ({ x, y }) => 1 + bow * (weightX * x * x + (1 - weightX) * y * y)
        );
        return frame => mapDepth(frame, (depthMm, index) => depthMm * (factors[index] ?? 1));
      }),
  },
} as const satisfies Record<string, PartialFault>;

export type PartialDepthFaultId = keyof typeof PARTIAL_DEPTH_FAULTS;
