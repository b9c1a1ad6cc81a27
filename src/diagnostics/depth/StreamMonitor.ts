import type { Check } from './assessment';
import { computeShare } from './statistics';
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
  private cutoffCount = 0;
  private repeatCount = 0;
  private repeatStreak = 0;
  private previousSignalShare = 0;
  private previousDepthMm = new Uint16Array(0);

  addUsableFrame(depthMm: Uint16Array, signalShare: number): void {
    const isRepeated = isSameDepth(depthMm, this.previousDepthMm);
    if (isRepeated) this.repeatCount += 1;
    this.repeatStreak = isRepeated ? this.repeatStreak + 1 : 0;
    this.usableFrameCount += 1;
    this.burstFrameCount = 0;
    this.previousSignalShare = signalShare;
    this.previousDepthMm = depthMm.slice();
  }

  /** `signalShare` is null for a frame that never arrived. */
  addLostFrame(signalShare: number | null): void {
    this.burstFrameCount += 1;
    if (!this.isObstructed()) this.lostFrameCount += 1;
    if (signalShare === 0 && this.previousSignalShare >= STREAM_LIMITS.minShareBeforeCutoff) {
      this.cutoffCount += 1;
    }
    this.previousSignalShare = signalShare ?? 0;
  }

  getFigures() {
    const { usableFrameCount, lostFrameCount } = this;
    return {
      usableFrameCount,
      lostFrameCount,
      dropoutShare: computeShare(lostFrameCount, lostFrameCount + usableFrameCount),
      repeatShare: computeShare(this.repeatCount, usableFrameCount),
    };
  }

  listChecks(): Check[] {
    const { usableFrameCount, dropoutShare, repeatShare } = this.getFigures();
    const isStuck = this.repeatStreak >= STREAM_LIMITS.minCertainRepeatCount;
    return [
      { reason: 'no_signal', isViolated: usableFrameCount === 0 || this.isObstructed() },
      {
        reason: 'frozen',
        isViolated: isStuck || repeatShare > STREAM_LIMITS.maxRepeatShare,
        isCertain: isStuck,
      },
      {
        reason: 'intermittent',
        isViolated: dropoutShare > STREAM_LIMITS.maxDropoutShare,
        isCertain: this.cutoffCount >= STREAM_LIMITS.minCertainCutoffCount,
      },
    ];
  }

  /** Whether the current burst has lasted so long that something must be covering the sensor. */
  private isObstructed(): boolean {
    const { maxInitialBurstFrameCount, maxBurstFrameCount } = STREAM_LIMITS;
    const limit = this.usableFrameCount === 0 ? maxInitialBurstFrameCount : maxBurstFrameCount;
    return this.burstFrameCount > limit;
  }
}
