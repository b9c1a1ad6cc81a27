import type { Check } from './assessment';
import { computeFraction } from './statistics';
import { STREAM_LIMITS } from './thresholds';

function isSameDepth(first: Uint16Array, second: Uint16Array): boolean {
  const pixelCount = first.length;
  if (pixelCount !== second.length) return false;
  for (let index: number = STREAM_LIMITS.headerPixelCount; index < pixelCount; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Counts lost and repeated frames over the whole attempt, so that a good stretch hides none. */
export class StreamMonitor {
  private usableFrameCount = 0;
  private lostFrameCount = 0;
  private burstFrameCount = 0;
  private burstMs = 0;
  private steadyMs = 0;
  private minSteadyMs: number = STREAM_LIMITS.minSteadyMs;
  private hasDroppedOut = false;
  private signalLossCount = 0;
  private cutoffCount = 0;
  private repeatCount = 0;
  private repeatStreak = 0;
  private previousSignalFraction = 0;
  private previousDepthMm = new Uint16Array(0);

  addUsableFrame(depthMm: Uint16Array, signalFraction: number, durationMs: number): void {
    const isRepeated = isSameDepth(depthMm, this.previousDepthMm);
    if (isRepeated) this.repeatCount += 1;
    this.repeatStreak = isRepeated ? this.repeatStreak + 1 : 0;
    this.usableFrameCount += 1;
    this.burstFrameCount = 0;
    this.burstMs = 0;
    this.steadyMs += durationMs;
    this.previousSignalFraction = signalFraction;
    this.previousDepthMm = depthMm.slice();
  }

  /** `signalFraction` is null for a frame that never arrived. */
  addLostFrame(signalFraction: number | null, durationMs: number): void {
    const hasHadSignal = this.usableFrameCount > 0;
    if (hasHadSignal && this.burstFrameCount === 0) this.signalLossCount += 1;
    this.burstFrameCount += 1;
    this.burstMs += durationMs;
    if (this.burstMs >= STREAM_LIMITS.minDropoutMs) {
      this.hasDroppedOut = true;
      this.steadyMs = 0;
      if (hasHadSignal) this.minSteadyMs = STREAM_LIMITS.minSteadyAfterDropoutMs;
    }
    if (!this.isObstructed()) this.lostFrameCount += 1;
    if (
      signalFraction === 0 &&
      this.previousSignalFraction >= STREAM_LIMITS.minFractionBeforeCutoff
    ) {
      this.cutoffCount += 1;
    }
    this.previousSignalFraction = signalFraction ?? 0;
  }

  getMetrics() {
    const { usableFrameCount, lostFrameCount, steadyMs, minSteadyMs, signalLossCount } = this;
    return {
      usableFrameCount,
      steadyMs,
      minSteadyMs,
      signalLossCount,
      dropoutFraction: computeFraction(lostFrameCount, lostFrameCount + usableFrameCount),
      repeatFraction: computeFraction(this.repeatCount, usableFrameCount),
    };
  }

  listChecks(): Check[] {
    const { usableFrameCount, dropoutFraction, repeatFraction } = this.getMetrics();
    const isStuck = this.repeatStreak >= STREAM_LIMITS.minCertainRepeatCount;
    const hasRecentDropout = this.hasDroppedOut && this.steadyMs < this.minSteadyMs;
    return [
      { reason: 'no_signal', isViolated: usableFrameCount === 0 || this.isObstructed() },
      {
        reason: 'frozen',
        isViolated: isStuck || repeatFraction > STREAM_LIMITS.maxRepeatFraction,
        isCertain: isStuck,
      },
      {
        reason: 'intermittent',
        isViolated: hasRecentDropout || dropoutFraction > STREAM_LIMITS.maxDropoutFraction,
        isCertain: this.cutoffCount >= STREAM_LIMITS.minCertainCutoffCount,
      },
    ];
  }

  /** Whether the current burst has lasted so long that something must be covering the sensor. */
  isObstructed(): boolean {
    const { maxInitialBurstFrameCount, maxBurstFrameCount } = STREAM_LIMITS;
    const limit = this.usableFrameCount === 0 ? maxInitialBurstFrameCount : maxBurstFrameCount;
    return this.burstFrameCount > limit;
  }
}
