import type { DepthCameraSide, DepthFrame } from '@/services/depth/depthServices';

import { FACE_GUIDE, getUprightSize, listCellCenters, mapUprightPositions } from './frameGeometry';
import { getJudgedExtent } from './RearAnalyzer';
import { getReliableConfidence } from './sampleRegion';
import { getQuantile, sortMeasuredDepths } from './statistics';
import { SIGNAL_LIMITS } from './thresholds';

export const DEPTH_BAND_COUNT = 10;

/** An upright picture of a frame, one unit a dot. Only measured pixels have a dot. */
export interface DotField {
  columnCount: number;
  rowCount: number;
  /** SVG path data for each band of distance, nearest first. Round caps turn it into dots. */
  paths: string[];
  /** The distances that the bands span; null when nothing was measured. */
  range: { nearMm: number; farMm: number } | null;
}

const REAR_DOTS_PER_LONG_SIDE = 46;
const FACE_DOTS_PER_SHORT_SIDE = 50;

/** The front view and its oval guide, in dots. */
export const FACE_VIEW = {
  columnCount: 38,
  rowCount: 46,
  guideWidth: FACE_GUIDE.width * FACE_DOTS_PER_SHORT_SIDE,
  guideHeight: FACE_GUIDE.height * FACE_DOTS_PER_SHORT_SIDE,
} as const;

/** The smallest ratio of the far end to the near end, so that noise on a wall stays one colour. */
const MIN_RANGE_FACTOR = 1.25;

/** An empty room stays dim in the front view, so that the oval shows against it. */
const MAX_FRONT_NEAR_MM = 800;

/** In the front view, anything beyond this multiple of the nearest distance is background. */
const BACKGROUND_FACTOR = 1.5;

const MAX_DOTS_PER_SIDE = Math.max(REAR_DOTS_PER_LONG_SIDE, FACE_VIEW.rowCount);
const DOT_COMMANDS = Array.from({ length: MAX_DOTS_PER_SIDE }, (_, row) =>
  Array.from({ length: MAX_DOTS_PER_SIDE }, (_, column) => `M${column} ${row}h.01`)
);

/** The rear view drops only the margin of the long side, so every judged pixel is in view. */
function getDotGrid(frame: DepthFrame, side: DepthCameraSide) {
  const { width, height } = getUprightSize(frame);
  if (side === 'front') {
    return { ...FACE_VIEW, spacingPx: Math.min(width, height) / FACE_DOTS_PER_SHORT_SIDE };
  }
  const longSidePx = Math.max(width, height);
  const spacingPx = longSidePx / REAR_DOTS_PER_LONG_SIDE;
  const countDots = (sidePx: number) =>
    Math.floor(Math.min(sidePx / spacingPx, REAR_DOTS_PER_LONG_SIDE * getJudgedExtent(frame.kind)));
  return { columnCount: countDots(width), rowCount: countDots(height), spacingPx };
}

function sampleDots(frame: DepthFrame, side: DepthCameraSide) {
  const { width, height } = getUprightSize(frame);
  const { columnCount, rowCount, spacingPx } = getDotGrid(frame, side);
  const columns = listCellCenters(columnCount, (columnCount * spacingPx) / width);
  const rows = listCellCenters(rowCount, (rowCount * spacingPx) / height);
  if (side === 'front') columns.reverse();
  const { columnOffsets, rowOffsets } = mapUprightPositions(frame, columns, rows);

  const { depthMm } = frame;
  const { minConfidence } = SIGNAL_LIMITS;
  const confidence = getReliableConfidence(frame);
  const depthsMm = new Uint16Array(columnCount * rowCount);
  for (let row = 0; row < rowCount; row += 1) {
    const rowOffset = rowOffsets[row] ?? 0;
    for (let column = 0; column < columnCount; column += 1) {
      const pixelIndex = rowOffset + (columnOffsets[column] ?? 0);
      if (confidence !== null && (confidence[pixelIndex] ?? 0) < minConfidence) continue;
      depthsMm[row * columnCount + column] = depthMm[pixelIndex] ?? 0;
    }
  }
  return { columnCount, rowCount, depthsMm };
}

function selectRange(sortedDepthsMm: Uint16Array, side: DepthCameraSide) {
  if (side === 'rear') {
    const nearMm = getQuantile(sortedDepthsMm, 0.02);
    const farMm = Math.max(nearMm * MIN_RANGE_FACTOR, getQuantile(sortedDepthsMm, 0.98));
    return { nearMm, farMm, backgroundMm: Infinity };
  }
  const noseTipMm = getQuantile(sortedDepthsMm, 0.003);
  const nearMm = Math.min(noseTipMm, MAX_FRONT_NEAR_MM);
  return { nearMm, farMm: nearMm * MIN_RANGE_FACTOR, backgroundMm: noseTipMm * BACKGROUND_FACTOR };
}

export function createDotField(frame: DepthFrame, side: DepthCameraSide): DotField {
  const { columnCount, rowCount, depthsMm } = sampleDots(frame, side);
  const sortedDepthsMm = sortMeasuredDepths(depthsMm);
  if (sortedDepthsMm.length === 0) return { columnCount, rowCount, paths: [], range: null };

  const { nearMm, farMm, backgroundMm } = selectRange(sortedDepthsMm, side);
  const bandsPerMm = DEPTH_BAND_COUNT / (farMm - nearMm);

  const bands = Array.from({ length: DEPTH_BAND_COUNT }, (): string[] => []);
  for (let row = 0; row < rowCount; row += 1) {
    const rowCommands = DOT_COMMANDS[row] ?? [];
    for (let column = 0; column < columnCount; column += 1) {
      const depthMm = depthsMm[row * columnCount + column] ?? 0;
      if (depthMm === 0 || depthMm > backgroundMm) continue;
      const offsetMm = depthMm > nearMm ? depthMm - nearMm : 0;
      const bandIndex = depthMm < farMm ? (offsetMm * bandsPerMm) | 0 : DEPTH_BAND_COUNT - 1;
      bands[bandIndex]?.push(rowCommands[column] ?? '');
    }
  }
  const paths = bands.map(commands => commands.join(''));
  return { columnCount, rowCount, paths, range: { nearMm, farMm } };
}
