import type { Bounds, DepthFrame } from '@/services/depth/depthServices';

import { FACE_LIMITS } from './thresholds';

export type FrameLayout = Pick<DepthFrame, 'width' | 'height' | 'rotationDegrees'>;

/** The upright oval on the screen, as fractions of the frame's short side. */
export const FACE_GUIDE = { width: 0.66, height: 0.86 } as const;

function isSideways({ rotationDegrees }: FrameLayout): boolean {
  return rotationDegrees % 180 !== 0;
}

export function getUprightSize(layout: FrameLayout) {
  const { width, height } = layout;
  return isSideways(layout) ? { width: height, height: width } : { width, height };
}

export function createCenteredBounds(width: number, height: number): Bounds {
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Scales `bounds` about their centre. */
export function scaleBounds({ x, y, width, height }: Bounds, factor: number): Bounds {
  const inset = (1 - factor) / 2;
  return {
    x: x + width * inset,
    y: y + height * inset,
    width: width * factor,
    height: height * factor,
  };
}

export function getFocalLengthPx({ width, height, focalLengthPx }: DepthFrame): number {
  return focalLengthPx ?? FACE_LIMITS.defaultFocalLengthFraction * Math.max(width, height);
}

/** The centres of `count` equal cells that span the middle `extent` of the range 0–1. */
export function listCellCenters(count: number, extent = 1): number[] {
  const centers: number[] = [];
  for (let index = 0; index < count; index += 1) {
    centers.push(0.5 + ((index + 0.5) / count - 0.5) * extent);
  }
  return centers;
}

/**
 * Maps positions in the upright picture (0–1, exclusive) to the frame. A pixel's index is the sum
 * of its column's offset and its row's offset.
 */
export function mapUprightPositions(layout: FrameLayout, columns: number[], rows: number[]) {
  const { width, height, rotationDegrees } = layout;
  const getOffsetX = (position: number) => Math.floor(position * width);
  const getOffsetY = (position: number) => Math.floor(position * height) * width;
  const getColumnOffset = isSideways(layout) ? getOffsetY : getOffsetX;
  const getRowOffset = isSideways(layout) ? getOffsetX : getOffsetY;
  const areColumnsReversed = rotationDegrees === 90 || rotationDegrees === 180;
  const areRowsReversed = rotationDegrees >= 180;
  return {
    columnOffsets: columns.map(column => getColumnOffset(areColumnsReversed ? 1 - column : column)),
    rowOffsets: rows.map(row => getRowOffset(areRowsReversed ? 1 - row : row)),
  };
}
