import type { LumaFrame } from './analyzeFrame';

export const LINE_DIRECTIONS = ['rows', 'columns'] as const;
export type LineDirection = (typeof LINE_DIRECTIONS)[number];

/** Pixel `position` of line `line` has the index `line * lineStride + position * pixelStride`. */
export function getLineLayout(
  { width, height }: Omit<LumaFrame, 'luma'>,
  direction: LineDirection
) {
  return direction === 'rows'
    ? { lineCount: height, lineLength: width, lineStride: width, pixelStride: 1 }
    : { lineCount: width, lineLength: height, lineStride: 1, pixelStride: width };
}
