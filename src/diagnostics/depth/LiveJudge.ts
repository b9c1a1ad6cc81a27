import type { DepthAssessment, DepthReason } from './assessment';
import { LIVE_LIMITS } from './thresholds';

/** What keeps a live test from passing, other than time. */
export type LiveProblem = Exclude<DepthReason, 'too_few_frames'> | 'distances_unchecked';

export interface LiveJudgement {
  /** `stalled` means that `problem` has lasted for `confirmationMs`, and may be the scene's. */
  status: 'measuring' | 'stalled' | 'pass' | 'fail';
  /** Debounced by `debounceMs`. */
  problem: LiveProblem | null;
  /** `problem`, once the user has had `reactionMs` to follow the first instruction. */
  hint: LiveProblem | null;
}

const { reactionMs, debounceMs, confirmationMs, distanceWaitMs, minSignalLossCount } = LIVE_LIMITS;

function findProblem(
  { reason, frameProblem, metrics }: DepthAssessment,
  elapsedMs: number
): LiveProblem | null {
  const isMotionDue = elapsedMs >= reactionMs;
  switch (reason) {
    case null:
      return isMotionDue && metrics.distanceFit === 'unchecked' ? 'distances_unchecked' : null;
    case 'too_few_frames':
      return frameProblem;
    case 'static_depth':
      return isMotionDue ? reason : null;
    case 'intermittent':
      return metrics.signalLossCount >= minSignalLossCount ? reason : null;
    default:
      return reason;
  }
}

function hasPassed({ verdict, frameProblem, metrics }: DepthAssessment): boolean {
  const extraMs = metrics.distanceFit === 'unchecked' ? distanceWaitMs : 0;
  return (
    verdict === 'pass' && frameProblem === null && metrics.steadyMs >= metrics.minSteadyMs + extraMs
  );
}

/** Turns the assessments of a running stream, which can change with every frame, into decisions. */
export class LiveJudge {
  private problem: LiveProblem | null = null;
  private problemStartMs = 0;
  private problemLastSeenMs = 0;
  private failureStartMs = 0;

  /** `elapsedMs` counts from the opening of the camera. */
  judgeAssessment(
    assessment: DepthAssessment,
    elapsedMs: number,
    hasColorFrames: boolean
  ): LiveJudgement {
    this.updateProblem(findProblem(assessment, elapsedMs), elapsedMs);
    // A dead colour camera or motion sensor also stops the depth frames.
    const isCertain =
      assessment.verdict === 'fail' && (assessment.reason !== 'no_frames' || hasColorFrames);
    if (!isCertain) this.failureStartMs = elapsedMs;

    const { problem } = this;
    const details = { problem, hint: elapsedMs >= reactionMs ? problem : null };
    if (hasPassed(assessment)) return { status: 'pass', ...details };
    if (elapsedMs - this.failureStartMs >= confirmationMs) return { status: 'fail', ...details };
    const needsUser = problem !== null && problem !== 'distances_unchecked' && !isCertain;
    const isStalled = needsUser && elapsedMs - this.problemStartMs >= confirmationMs;
    return { status: isStalled ? 'stalled' : 'measuring', ...details };
  }

  private updateProblem(currentProblem: LiveProblem | null, elapsedMs: number): void {
    if (currentProblem !== this.problem) {
      if (elapsedMs - this.problemLastSeenMs < debounceMs) return;
      this.problem = currentProblem;
      this.problemStartMs = this.problemLastSeenMs;
    }
    this.problemLastSeenMs = elapsedMs;
  }
}
