import { computeMean } from '@/utils/math';

import type { CellGrid, Region } from './analyzeFrame';

const { abs, ceil, exp, floor, log, max, min } = Math;

/** Keeps the noise of black pixels from becoming large ratios. */
const BLACK_OFFSET_LUMA = 4;

/** A frame is another view when this fraction of its blocks has changed by `MIN_LOG_CHANGE`. */
const MIN_CHANGED_FRACTION = 0.15;
const MIN_LOG_CHANGE = 0.1;

/** In cells: just outside a spot that covers 3% of the frame. */
const RING_RADIUS = 3;
const RING_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7].map(octant => ({
  column: Math.round(RING_RADIUS * Math.cos((octant * Math.PI) / 4)),
  row: Math.round(RING_RADIUS * Math.sin((octant * Math.PI) / 4)),
}));

/** More than half, so that the dark side of a straight edge is no spot. */
const MIN_BRIGHTER_FRACTION = 0.6;

const MAX_STREAK_LOG_CONTRAST = 0.1;

/** Older views fade from the average, so that a lens passes once it has been wiped. */
const MAX_AVERAGED_VIEW_COUNT = 60;

/** A pan along a shelf or a horizon leaves a streak, which is as dark at two opposite ring points. */
function isStreak(contrasts: readonly (number | null)[]): boolean {
  return contrasts.some((contrast, octant) => {
    if (contrast === null) return false;
    const oppositeContrast = contrasts[(octant + 4) % 8] ?? contrast;
    return (contrast + oppositeContrast) / 2 < MAX_STREAK_LOG_CONTRAST;
  });
}

interface Spot {
  darknessPercent: number;
  region: Region;
}

/** A block, and the block at each of `RING_OFFSETS`; null where that is outside the frame. */
interface Candidate {
  index: number;
  octantIndexes: (number | null)[];
  ringIndexes: number[];
}

function createCandidate({ columnCount, rowCount }: CellGrid, index: number): Candidate {
  const octantIndexes = RING_OFFSETS.map(offset => {
    const column = (index % columnCount) + offset.column;
    const row = floor(index / columnCount) + offset.row;
    const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
    return isInside ? row * columnCount + column : null;
  });
  return { index, octantIndexes, ringIndexes: octantIndexes.filter(value => value !== null) };
}

/**
 * Follows the log luma of each block over different views. A spot on the lens is darker than its
 * surroundings on average, and never as bright as they get. A pan ends both for a dark object.
 */
export class SpotAnalyzer {
  viewCount = 0;
  private readonly candidates: Candidate[] = [];
  private readonly logMeans: Float64Array;
  private readonly logPeaks: Float64Array;
  private lastView: Float64Array;

  constructor(private readonly layout: CellGrid) {
    const { columnCount, rowCount, means } = layout;
    for (let row = 1; row < rowCount - 1; row += 1) {
      for (let column = 1; column < columnCount - 1; column += 1) {
        this.candidates.push(createCandidate(layout, row * columnCount + column));
      }
    }
    this.logMeans = new Float64Array(means.length);
    this.logPeaks = new Float64Array(means.length).fill(-Infinity);
    this.lastView = new Float64Array(means.length).fill(Infinity);
  }

  addFrame({ means }: CellGrid): void {
    const { lastView, logMeans, logPeaks } = this;
    const logs = means.map(mean => log(mean + BLACK_OFFSET_LUMA));
    // Relative to the frame's mean, so that a change of exposure is no new view.
    const meanLog = computeMean(logs);
    const view = logs.map(value => value - meanLog);
    const changes = view.filter(
      (value, index) => abs(value - (lastView[index] ?? 0)) >= MIN_LOG_CHANGE
    );
    if (changes.length < MIN_CHANGED_FRACTION * view.length) return;

    this.viewCount += 1;
    this.lastView = view;
    const weight = 1 / min(this.viewCount, MAX_AVERAGED_VIEW_COUNT);
    view.forEach((value, index) => {
      logMeans[index] = (1 - weight) * (logMeans[index] ?? 0) + weight * value;
      logPeaks[index] = max(logPeaks[index] ?? 0, value);
    });
  }

  /** Returns null when no spot is darker than `maxDarknessPercent`. */
  findDarkestSpot(maxDarknessPercent: number): Spot | null {
    const maxContrast = -log(1 - maxDarknessPercent / 100);
    let darkest = { contrast: maxContrast, index: 0 };
    for (const candidate of this.candidates) {
      const peakContrast = this.measurePeakContrast(candidate);
      if (peakContrast <= darkest.contrast) continue;
      const contrast = min(peakContrast, this.measureMeanContrast(candidate, darkest.contrast));
      if (contrast > darkest.contrast) darkest = { contrast, index: candidate.index };
    }
    if (darkest.contrast === maxContrast) return null;

    const { columnCount, cellSizePx } = this.layout;
    const getStartPx = (blockPosition: number) => (blockPosition + 1 - RING_RADIUS) * cellSizePx;
    const sizePx = 2 * RING_RADIUS * cellSizePx;
    return {
      darknessPercent: 100 * (1 - exp(-darkest.contrast)),
      region: {
        x: getStartPx(darkest.index % columnCount),
        y: getStartPx(floor(darkest.index / columnCount)),
        width: sizePx,
        height: sizePx,
      },
    };
  }

  /** By how much the ring's highest log luma exceeds the block's. */
  private measurePeakContrast({ index, ringIndexes }: Candidate): number {
    const { logPeaks } = this;
    let ringPeak = -Infinity;
    for (let position = 0; position < ringIndexes.length; position += 1) {
      const peak = logPeaks[ringIndexes[position] ?? 0] ?? 0;
      if (peak > ringPeak) ringPeak = peak;
    }
    return ringPeak - (logPeaks[index] ?? 0);
  }

  /** By how much most of the ring exceeds the block on average; 0 up to `minContrast`. */
  private measureMeanContrast(candidate: Candidate, minContrast: number): number {
    const { logMeans } = this;
    const { index, octantIndexes, ringIndexes } = candidate;
    const center = logMeans[index] ?? 0;
    const requiredCount = ceil(MIN_BRIGHTER_FRACTION * ringIndexes.length);
    const brighterIndexes = ringIndexes.filter(
      other => (logMeans[other] ?? 0) > center + minContrast
    );
    if (brighterIndexes.length < requiredCount) return 0;

    const getContrast = (other: number) => (logMeans[other] ?? 0) - center;
    if (isStreak(octantIndexes.map(other => (other === null ? null : getContrast(other)))))
      return 0;
    const contrasts = brighterIndexes.map(getContrast).sort((first, second) => second - first);
    return contrasts[requiredCount - 1] ?? 0;
  }
}
