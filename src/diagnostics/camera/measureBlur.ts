import type { LumaFrame } from './analyzeFrame';
import { getLineLayout, LINE_DIRECTIONS, type LineDirection } from './lineLayout';

const { abs, floor, max, min, round } = Math;

const SCAN_LINE_COUNT = 16;

/** How far to each side of an edge its contrast is read, as a fraction of the short side. */
const EDGE_RADIUS_FRACTION = 0.06;

/** The part of a scan line's steepest step that sensor noise accounts for. */
const NOISE_STEP_LUMA = 4;

/** The contrast around each scan line's steepest step, over that step. */
function measureEdgeWidthPx(frame: LumaFrame, direction: LineDirection, radiusPx: number): number {
  const { luma } = frame;
  const { lineCount, lineLength, lineStride, pixelStride } = getLineLayout(frame, direction);
  let contrastSum = 0;
  let stepSum = 0;
  for (let scanIndex = 0; scanIndex < SCAN_LINE_COUNT; scanIndex += 1) {
    const start = floor(((scanIndex + 0.5) * lineCount) / SCAN_LINE_COUNT) * lineStride;
    const end = start + (lineLength - radiusPx) * pixelStride;
    let edgeIndex = start + radiusPx * pixelStride;
    let edgeStep = 0;
    for (let index = edgeIndex; index < end; index += pixelStride) {
      const step = abs((luma[index] ?? 0) - (luma[index - pixelStride] ?? 0));
      if (step <= edgeStep) continue;
      edgeStep = step;
      edgeIndex = index;
    }
    const edgeLumas = Array.from(
      { length: 2 * radiusPx },
      (_, offset) => luma[edgeIndex + (offset - radiusPx) * pixelStride] ?? 0
    );
    contrastSum += max(...edgeLumas) - min(...edgeLumas);
    stepSum += max(1, edgeStep - NOISE_STEP_LUMA);
  }
  return contrastSum / stepSum;
}

/**
 * The width of the steepest edges, in percent of the frame's short side. A pan smears the edges across
 * its own direction only, so the sharper direction counts.
 */
export function measureBlurPercent(frame: LumaFrame): number {
  const shortSidePx = min(frame.width, frame.height);
  const radiusPx = round(EDGE_RADIUS_FRACTION * shortSidePx);
  const widthsPx = LINE_DIRECTIONS.map(direction => measureEdgeWidthPx(frame, direction, radiusPx));
  return (100 * min(...widthsPx)) / shortSidePx;
}
