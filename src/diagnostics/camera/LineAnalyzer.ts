import type { LumaFrame, Region } from './analyzeFrame';
import { getLineLayout, type LineDirection } from './lineLayout';

const { abs, floor, max, min } = Math;

const WINDOW_BIT_COUNT = 3;

/** The frames over which a line is averaged, and for which it must not change to count as stuck. */
export const WINDOW_FRAME_COUNT = 2 ** WINDOW_BIT_COUNT;

const SAMPLES_PER_LINE = 24;

/** Smaller differences between neighbouring lines are noise or shading. */
const MIN_STEP_LUMA = 5;

/** This near to black or white, clipping removes the noise that makes a live line change. */
const MIN_UNCLIPPED_LUMA = 20;
const MAX_UNCLIPPED_LUMA = 230;

/** The standard deviation along a blank line. Shading alone varies a wall or a sky by more. */
const MAX_BLANK_DEVIATION_LUMA = 2;

/** A sensor's blank lines end abruptly along this much of their length; a shadow or a glare fades. */
const MIN_BOUNDARY_FRACTION = 0.65;

/** A stripe steps up and down again along this much of its length. */
const MIN_STRIPE_FRACTION = 0.6;
const MAX_STRIPE_LINE_COUNT = 4;

/** A stripe is averaged over this many windows, so that a passing edge of the scene cannot hide it. */
const MAX_WINDOW_COUNT = 50;

interface Line {
  /** Each sampled pixel's running mean times `WINDOW_FRAME_COUNT`. Integers are faster without a JIT. */
  sums: Uint16Array;
  lastChangeFrameNumber: number;
  isBlank: boolean;
  isClipped: boolean;
  /** The fraction of the samples that differ from the previous line's. */
  stepFraction: number;
  /** From -1 when every sample has been darker than in the previous line, to 1 when brighter. */
  stepBalance: number;
}

type LineRange = [start: number, end: number];

function findRanges(flags: readonly boolean[]): LineRange[] {
  return flags.flatMap((flag, start): LineRange[] =>
    flag && flags[start - 1] !== true ? [[start, [...flags, false].indexOf(false, start)]] : []
  );
}

/** Finds the rows, or the columns, that do not show the scene. */
export class LineAnalyzer {
  private readonly layout: ReturnType<typeof getLineLayout>;
  private readonly lines: Line[];
  private readonly sampleOffsets: number[];
  private frameCount = 0;
  private ridges: LineRange[] = [];

  constructor(
    private previousFrame: LumaFrame,
    private readonly direction: LineDirection
  ) {
    this.layout = getLineLayout(previousFrame, direction);
    const { lineCount, lineLength, pixelStride } = this.layout;
    this.sampleOffsets = Array.from(
      { length: SAMPLES_PER_LINE },
      (_, sample) => floor(((sample + 0.5) * lineLength) / SAMPLES_PER_LINE) * pixelStride
    );
    this.lines = Array.from({ length: lineCount }, () => ({
      sums: new Uint16Array(SAMPLES_PER_LINE),
      lastChangeFrameNumber: 0,
      isBlank: false,
      isClipped: false,
      stepFraction: 0,
      stepBalance: 0,
    }));
  }

  addFrame(frame: LumaFrame): void {
    this.frameCount += 1;
    this.lines.forEach((line, lineIndex) => this.updateLine(line, lineIndex, frame));
    this.previousFrame = frame;
    // A sensor's stripes never go away, so ridges after a window without any are the scene's.
    if (this.frameCount === WINDOW_FRAME_COUNT || this.ridges.length > 0) {
      this.ridges = this.findRidges();
    }
  }

  findDefects(): { bands: Region[]; stripes: Region[] } {
    const ranges = [...this.findStuckRanges(), ...this.findBlankRanges(), ...this.ridges];
    const isStripe = ([start, end]: LineRange) => end - start <= MAX_STRIPE_LINE_COUNT;
    return {
      bands: ranges.filter(range => !isStripe(range)).map(range => this.getRegion(range)),
      stripes: ranges.filter(isStripe).map(range => this.getRegion(range)),
    };
  }

  private updateLine(line: Line, lineIndex: number, { luma }: LumaFrame): void {
    const { sampleOffsets } = this;
    const { sums } = line;
    const neighbourSums = this.lines[lineIndex - 1]?.sums ?? sums;
    const previousLuma = this.previousFrame.luma;
    const isWindowFull = this.frameCount > WINDOW_FRAME_COUNT;
    const minStep = MIN_STEP_LUMA * WINDOW_FRAME_COUNT;
    const lineStart = lineIndex * this.layout.lineStride;
    let total = 0;
    let squareTotal = 0;
    let riseCount = 0;
    let fallCount = 0;
    let hasChanged = false;
    for (let sample = 0; sample < SAMPLES_PER_LINE; sample += 1) {
      const index = lineStart + (sampleOffsets[sample] ?? 0);
      const value = luma[index] ?? 0;
      hasChanged ||= value !== previousLuma[index];
      const previousSum = sums[sample] ?? 0;
      const sum = previousSum + value - (isWindowFull ? previousSum >> WINDOW_BIT_COUNT : 0);
      sums[sample] = sum;
      total += sum;
      squareTotal += sum * sum;
      const step = sum - (neighbourSums[sample] ?? 0);
      if (step >= minStep) riseCount += 1;
      else if (step <= -minStep) fallCount += 1;
    }
    if (hasChanged) line.lastChangeFrameNumber = this.frameCount;
    const lineMean = total / SAMPLES_PER_LINE / WINDOW_FRAME_COUNT;
    const variance = squareTotal / SAMPLES_PER_LINE / WINDOW_FRAME_COUNT ** 2 - lineMean ** 2;
    line.isClipped = lineMean < MIN_UNCLIPPED_LUMA || lineMean > MAX_UNCLIPPED_LUMA;
    line.isBlank = variance <= MAX_BLANK_DEVIATION_LUMA ** 2;
    line.stepFraction = (riseCount + fallCount) / SAMPLES_PER_LINE;
    const windowCount = min(MAX_WINDOW_COUNT, max(1, this.frameCount - WINDOW_FRAME_COUNT + 1));
    const balance = (riseCount - fallCount) / SAMPLES_PER_LINE;
    line.stepBalance += (balance - line.stepBalance) / windowCount;
  }

  private findStuckRanges(): LineRange[] {
    return findRanges(
      this.lines.map(
        line =>
          !line.isClipped && this.frameCount - line.lastChangeFrameNumber >= WINDOW_FRAME_COUNT
      )
    );
  }

  /** Downsampling can spread a boundary over two lines. */
  private findBlankRanges(): LineRange[] {
    const isBoundary = (line: Line | undefined) =>
      line !== undefined && line.stepFraction >= MIN_BOUNDARY_FRACTION;
    return findRanges(this.lines.map(line => line.isBlank)).filter(([start, end]) =>
      [start - 1, start, end, end + 1].some(lineIndex => isBoundary(this.lines[lineIndex]))
    );
  }

  /** Lines that are brighter, or darker, than those on both sides of them. */
  private findRidges(): LineRange[] {
    const steps = this.lines.map(line => line.stepBalance);
    return steps.flatMap((step, start): LineRange[] => {
      if (abs(step) < MIN_STRIPE_FRACTION) return [];
      const lineCount = steps
        .slice(start, start + MAX_STRIPE_LINE_COUNT + 1)
        .findIndex(endStep => endStep * step < 0 && abs(endStep) >= MIN_STRIPE_FRACTION);
      return lineCount > 0 ? [[start, start + lineCount]] : [];
    });
  }

  private getRegion([start, end]: LineRange): Region {
    const { lineLength } = this.layout;
    return this.direction === 'rows'
      ? { x: 0, y: start, width: lineLength, height: end - start }
      : { x: start, y: 0, width: end - start, height: lineLength };
  }
}
