import type { Bounds, DepthFrame } from '@/services/depth/depthServices';

import {
  isPositionReason,
  type Check,
  type DepthAssessment,
  type DepthMetrics,
  type GeometryMetrics,
  type PositionReason,
} from './assessment';
import { CoverageGrid } from './CoverageGrid';
import { listRegionCells, sampleRegion, type Region, type RegionSamples } from './sampleRegion';
import { RollingWindow } from './statistics';
import { StreamMonitor } from './StreamMonitor';
import { EVIDENCE_LIMITS, LIVE_LIMITS, NOISE_LIMITS, SIGNAL_LIMITS } from './thresholds';
import { validateFrame } from './validateFrame';

interface RegionLimits {
  gridSize: number;
  minSignalFraction: number;
  maxBlindFraction: number;
  maxInnerBlindFraction: number;
}

/**
 * A healthy sensor has holes along the rim of `bounds`. So a hole counts only when it reaches
 * `innerBounds`, and its part inside them has a stricter limit.
 */
export interface JudgedRegion extends Region {
  innerBounds: Bounds;
}

/**
 * The checks that both depth tests share. The assessment depends on the frames alone, and the
 * state does not grow with their number.
 */
export abstract class DepthAnalyzer {
  protected readonly coverage: CoverageGrid;
  private readonly noiseFractions = new RollingWindow();
  protected distanceMm = 0;
  private readonly signalFractions = new RollingWindow();
  private readonly stream = new StreamMonitor();
  private frameProblem: DepthAssessment['frameProblem'] = null;
  private frameCount = 0;
  /** The total duration of the usable frames. */
  private observedMs = 0;
  private coverageMetrics: Pick<DepthMetrics, 'blindFraction' | 'maxBlindFraction'>;
  private previousTimestampMs = Infinity;

  constructor(readonly limits: RegionLimits) {
    this.coverage = new CoverageGrid(limits.gridSize);
    this.coverageMetrics = { blindFraction: 0, maxBlindFraction: limits.maxInnerBlindFraction };
  }

  /** The part of `frame` to judge, or why there is none. */
  protected abstract selectRegion(frame: DepthFrame): JudgedRegion | PositionReason;

  /** Records the geometry of a frame that has a signal, or returns why the frame is not usable. */
  protected abstract addGeometry(
    frame: DepthFrame,
    samples: RegionSamples,
    region: Region
  ): PositionReason | null;

  protected abstract isNoisy(metrics: DepthMetrics): boolean;
  protected abstract getGeometryMetrics(): GeometryMetrics;
  protected abstract listGeometryChecks(): Check[];

  /** These precede the coverage checks, because a still scene's holes look like a dead zone. */
  protected listMotionChecks(): Check[] {
    return [];
  }

  /** Throws when `frame` is malformed. */
  addFrame(frame: DepthFrame): void {
    validateFrame(frame);
    const intervalMs = Math.max(0, frame.timestampMs - this.previousTimestampMs);
    this.previousTimestampMs = frame.timestampMs;
    this.frameCount += 1;
    this.frameProblem = this.collectEvidence(
      frame,
      Math.min(intervalMs, LIVE_LIMITS.maxFrameGapMs)
    );
  }

  /** Records that no frame has arrived for `maxFrameGapMs`. A slow start is no dropout. */
  addMissingFrame(): void {
    if (this.frameCount === 0) return;
    this.stream.addLostFrame(null, LIVE_LIMITS.maxFrameGapMs);
    this.frameProblem = 'no_signal';
  }

  getAssessment(): DepthAssessment {
    const metrics: DepthMetrics = {
      frameCount: this.frameCount,
      distanceMm: this.distanceMm,
      signalFraction: this.stream.isObstructed() ? 0 : this.signalFractions.getLow(),
      noiseFraction: this.noiseFractions.getHigh(),
      ...this.coverageMetrics,
      ...this.stream.getMetrics(),
      ...this.getGeometryMetrics(),
    };
    const violatedChecks = this.listChecks(metrics).filter(check => check.isViolated);
    const violations = violatedChecks.map(check => check.reason);
    const details = { violations, frameProblem: this.frameProblem, metrics };
    const [firstCheck] = violatedChecks;
    if (firstCheck === undefined) return { verdict: 'pass', reason: null, ...details };
    const verdict = firstCheck.isCertain === true ? 'fail' : 'inconclusive';
    return { verdict, reason: firstCheck.reason, ...details };
  }

  private collectEvidence(frame: DepthFrame, durationMs: number): DepthAssessment['frameProblem'] {
    const region = this.selectRegion(frame);
    if (typeof region === 'string') return region;

    const samples = sampleRegion(frame, region, this.limits.gridSize);
    if (samples.signalFraction < SIGNAL_LIMITS.minUsableFraction) {
      this.stream.addLostFrame(samples.signalFraction, durationMs);
      return 'no_signal';
    }
    const positionReason = this.addGeometry(frame, samples, region);
    if (positionReason !== null) return positionReason;

    this.observedMs += durationMs;
    this.stream.addUsableFrame(frame.depthMm, samples.signalFraction, durationMs);
    this.updateCoverage(samples, region);
    this.signalFractions.addValue(samples.signalFraction);
    this.noiseFractions.addValue(samples.noiseFraction);
    return null;
  }

  private updateCoverage(samples: RegionSamples, { shape, innerBounds }: JudgedRegion): void {
    const { coverage } = this;
    const { gridSize, maxBlindFraction, maxInnerBlindFraction } = this.limits;
    coverage.addSamples(samples, this.observedMs);
    const innerCellIndexes = listRegionCells({ shape, bounds: innerBounds }, gridSize);
    const blindFraction = coverage.computeBlindFraction(samples.cellIndexes, innerCellIndexes);
    const innerFraction = coverage.computeBlindFraction(innerCellIndexes);
    this.coverageMetrics =
      blindFraction / maxBlindFraction > innerFraction / maxInnerBlindFraction
        ? { blindFraction, maxBlindFraction }
        : { blindFraction: innerFraction, maxBlindFraction: maxInnerBlindFraction };
  }

  private listChecks(metrics: DepthMetrics): Check[] {
    const { frameCount, usableFrameCount, signalFraction, blindFraction, maxBlindFraction } =
      metrics;
    const { frameProblem, limits } = this;
    return [
      { reason: 'no_frames', isViolated: frameCount === 0, isCertain: true },
      ...(isPositionReason(frameProblem) ? [{ reason: frameProblem, isViolated: true }] : []),
      { reason: 'too_few_frames', isViolated: frameCount < EVIDENCE_LIMITS.minFrameCount },
      ...this.stream.listChecks(),
      { reason: 'too_few_frames', isViolated: usableFrameCount < EVIDENCE_LIMITS.minFrameCount },
      {
        reason: 'excess_noise',
        isViolated: this.isNoisy(metrics),
        isCertain:
          signalFraction >= NOISE_LIMITS.minCertainSignalFraction &&
          this.noiseFractions.getLow() >= NOISE_LIMITS.minCertainNoiseFraction,
      },
      ...this.listMotionChecks(),
      { reason: 'dead_zone', isViolated: blindFraction > maxBlindFraction },
      { reason: 'no_signal', isViolated: signalFraction < limits.minSignalFraction },
      ...this.listGeometryChecks(),
    ];
  }
}
