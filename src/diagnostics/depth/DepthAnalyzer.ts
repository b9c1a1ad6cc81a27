import type { DepthFrame } from '@/services/depth/depthServices';

import type {
  Check,
  DepthAssessment,
  DepthFigures,
  GeometryFigures,
  PositionReason,
} from './assessment';
import { CoverageGrid } from './CoverageGrid';
import { sampleRegion, type Region, type RegionSamples } from './sampleRegion';
import { RollingWindow } from './statistics';
import { StreamMonitor } from './StreamMonitor';
import { EVIDENCE_LIMITS, LIVE_LIMITS, NOISE_LIMITS, SIGNAL_LIMITS } from './thresholds';
import { validateFrame } from './validateFrame';

interface RegionLimits {
  gridSize: number;
  minSignalShare: number;
  maxBlindShare: number;
}

/**
 * The checks that both depth tests share. The assessment depends on the frames alone, and the
 * state does not grow with their number.
 */
export abstract class DepthAnalyzer {
  protected readonly coverage: CoverageGrid;
  protected readonly noiseShares = new RollingWindow();
  protected distanceMm = 0;
  private readonly signalShares = new RollingWindow();
  private readonly stream = new StreamMonitor();
  private frameProblem: DepthAssessment['frameProblem'] = null;
  private frameCount = 0;
  private observedMs = 0;
  private previousTimestampMs = Infinity;

  constructor(readonly limits: RegionLimits) {
    this.coverage = new CoverageGrid(limits.gridSize);
  }

  /** The part of `frame` to judge, or why there is none. */
  protected abstract selectRegion(frame: DepthFrame): Region | PositionReason;

  /** Records the geometry of a frame that has a signal, or returns why the frame is not usable. */
  protected abstract addGeometry(
    frame: DepthFrame,
    samples: RegionSamples,
    region: Region
  ): PositionReason | null;

  protected abstract isNoisy(): boolean;
  protected abstract getGeometryFigures(): GeometryFigures;
  protected abstract listGeometryChecks(): Check[];

  /** Throws when `frame` is malformed. */
  addFrame(frame: DepthFrame): void {
    validateFrame(frame);
    const intervalMs = Math.max(0, frame.timestampMs - this.previousTimestampMs);
    this.previousTimestampMs = frame.timestampMs;
    this.frameCount += 1;
    this.frameProblem = this.collectEvidence(frame);
    if (this.frameProblem === null) {
      this.observedMs += Math.min(intervalMs, LIVE_LIMITS.maxFrameGapMs);
    }
  }

  /** Records that a running stream did not deliver a frame when one was due. */
  addMissingFrame(): void {
    this.stream.addLostFrame(null);
    this.frameProblem = 'no_signal';
  }

  getAssessment(): DepthAssessment {
    const figures: DepthFigures = {
      frameCount: this.frameCount,
      observedMs: this.observedMs,
      distanceMm: this.distanceMm,
      signalShare: this.signalShares.getMedian(),
      noiseShare: this.noiseShares.getMedian(),
      blindShare: this.coverage.computeBlindShare(),
      ...this.stream.getFigures(),
      ...this.getGeometryFigures(),
    };
    const violatedChecks = this.listChecks(figures).filter(check => check.isViolated);
    const violations = violatedChecks.map(check => check.reason);
    const details = { violations, frameProblem: this.frameProblem, figures };
    const [firstCheck] = violatedChecks;
    if (firstCheck === undefined) return { verdict: 'pass', reason: null, ...details };
    const verdict = firstCheck.isCertain === true ? 'fail' : 'inconclusive';
    return { verdict, reason: firstCheck.reason, ...details };
  }

  private collectEvidence(frame: DepthFrame): DepthAssessment['frameProblem'] {
    const region = this.selectRegion(frame);
    if (typeof region === 'string') return region;

    const samples = sampleRegion(frame, region, this.limits.gridSize);
    if (samples.signalShare < SIGNAL_LIMITS.minUsableShare) {
      this.stream.addLostFrame(samples.signalShare);
      return 'no_signal';
    }
    const positionReason = this.addGeometry(frame, samples, region);
    if (positionReason !== null) return positionReason;

    this.stream.addUsableFrame(frame.depthMm, samples.signalShare);
    this.coverage.addSamples(samples);
    this.signalShares.addValue(samples.signalShare);
    this.noiseShares.addValue(samples.noiseShare);
    return null;
  }

  private listChecks(figures: DepthFigures): Check[] {
    const { frameCount, usableFrameCount, signalShare, blindShare } = figures;
    const { frameProblem, limits } = this;
    const isOutOfPosition = frameProblem !== null && frameProblem !== 'no_signal';
    return [
      { reason: 'no_frames', isViolated: frameCount === 0, isCertain: true },
      ...(isOutOfPosition ? [{ reason: frameProblem, isViolated: true }] : []),
      { reason: 'too_few_frames', isViolated: frameCount < EVIDENCE_LIMITS.minFrameCount },
      ...this.stream.listChecks(),
      { reason: 'too_few_frames', isViolated: usableFrameCount < EVIDENCE_LIMITS.minFrameCount },
      { reason: 'dead_zone', isViolated: blindShare > limits.maxBlindShare },
      {
        reason: 'no_signal',
        isViolated: this.signalShares.isFrequently(share => share < limits.minSignalShare),
      },
      {
        reason: 'excess_noise',
        isViolated: this.isNoisy(),
        isCertain:
          signalShare >= NOISE_LIMITS.minCertainSignalShare &&
          this.noiseShares.isPermanently(share => share >= NOISE_LIMITS.minCertainNoiseShare),
      },
      ...this.listGeometryChecks(),
    ];
  }
}
