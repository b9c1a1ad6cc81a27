import { computeCellGrid, type LumaFrame } from '@/diagnostics/camera/analyzeFrame';
import {
  getLineLayout,
  LINE_DIRECTIONS,
  type LineDirection,
} from '@/diagnostics/camera/lineLayout';

import type { Random } from '../../random';

// Looked up once: inside Jest's sandbox each access to a global is slow.
const { max, min, round, sqrt, PI } = Math;

/** Positions and sizes are fractions of the frame, and `level` is a luma. */
interface LineDefect {
  kind: 'lines';
  direction: LineDirection;
  starts: readonly number[];
  thickness: number;
  level: number;
  /** At 1 the lines are stuck at `level`; below, the scene shows through. */
  opacity: number;
}

interface SpotDefect {
  kind: 'spot';
  x: number;
  y: number;
  areaFraction: number;
  opacity: number;
  /** The width of the rim over which the spot fades, as a fraction of its radius. */
  softness: number;
}

export type PictureDefect = LineDefect | SpotDefect;

export function mapPixels(
  { luma, width, height }: LumaFrame,
  getLuma: (value: number, x: number, y: number) => number
): LumaFrame {
  const result = new Uint8ClampedArray(luma.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      result[y * width + x] = getLuma(luma[y * width + x] ?? 0, x, y);
    }
  }
  return { luma: new Uint8Array(result.buffer), width, height };
}

export function addNoise(frame: LumaFrame, standardDeviation: number, random: Random): LumaFrame {
  const range = standardDeviation * sqrt(12);
  return mapPixels(frame, value => value + range * (random.nextUniform() - 0.5));
}

/** Averages blocks of `factor` × `factor` pixels, as the native module does. */
export function downsampleFrame(frame: LumaFrame, factor: number): LumaFrame {
  const { means, columnCount, rowCount } = computeCellGrid(frame, factor);
  return { luma: new Uint8Array(means), width: columnCount, height: rowCount };
}

/** A box blur. */
export function blurFrame(frame: LumaFrame, radiusPx: number): LumaFrame {
  return LINE_DIRECTIONS.reduce((source, direction) => {
    const { lineLength, pixelStride } = getLineLayout(source, direction);
    return mapPixels(source, (_, x, y) => {
      const position = direction === 'rows' ? x : y;
      const firstOffset = -min(radiusPx, position);
      const lastOffset = min(radiusPx, lineLength - 1 - position);
      let sum = 0;
      for (let offset = firstOffset; offset <= lastOffset; offset += 1) {
        sum += source.luma[y * source.width + x + offset * pixelStride] ?? 0;
      }
      return sum / (lastOffset - firstOffset + 1);
    });
  }, frame);
}

export function getSpotRadiusPx(spot: SpotDefect, size: Omit<LumaFrame, 'luma'>): number {
  return sqrt((spot.areaFraction * size.width * size.height) / PI);
}

function addSpot(frame: LumaFrame, spot: SpotDefect): LumaFrame {
  const radiusPx = getSpotRadiusPx(spot, frame);
  return mapPixels(frame, (value, x, y) => {
    const distance =
      sqrt((x - spot.x * frame.width) ** 2 + (y - spot.y * frame.height) ** 2) / radiusPx;
    const coverage = max(0, min(1, 0.5 + (1 - distance) / spot.softness));
    return value * (1 - spot.opacity * coverage);
  });
}

function addLines(frame: LumaFrame, defect: LineDefect): LumaFrame {
  const { direction, level } = defect;
  const { lineCount } = getLineLayout(frame, direction);
  const opacities = new Float64Array(lineCount);
  for (const start of defect.starts) {
    const line = round(start * lineCount);
    opacities.fill(defect.opacity, line, line + max(1, round(defect.thickness * lineCount)));
  }
  return mapPixels(
    frame,
    (value, x, y) => value + (level - value) * (opacities[direction === 'rows' ? y : x] ?? 0)
  );
}

export function addDefect(frame: LumaFrame, defect: PictureDefect): LumaFrame {
  return defect.kind === 'spot' ? addSpot(frame, defect) : addLines(frame, defect);
}
