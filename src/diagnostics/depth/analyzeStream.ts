import type { Measured } from '@probewise/core';

import type { StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { isPositionReason, type DepthAssessment, type DepthMetrics } from './assessment';
import { createAnalyzer } from './createAnalyzer';
import { createDotField, type DotField } from './dotField';
import { LiveJudge, type LiveJudgement, type LiveProblem } from './LiveJudge';
import { createPointCloud, type PointCloud } from './pointCloud';
import { selectInstruction } from './selectInstruction';
import { streamFrames, type StreamEnd, type StreamSource } from './streamFrames';
import { summarizeAnalysis } from './summarizeAnalysis';

export const DEPTH_TEST_KEYS = { rear: 'depth_sensor', front: 'face_mapping' } as const;

export interface DepthProgress {
  /** Null while no frames arrive. */
  dotField: DotField | null;
  /** The last frame of a pass. */
  cloud: PointCloud | null;
  metrics: DepthMetrics;
  measured: Measured;
  problem: LiveProblem | null;
  /** Whether a face detector sees a face. */
  hasFace: boolean;
}

/** The progress is null while the camera is not open. */
export type DepthContext = StepContext<DepthProgress | null>;

export interface StreamOptions extends StreamSource {
  /** A trial ends without a verdict when the format may hold no depth. */
  isTrial: boolean;
}

/** The verdict that would apply if the test ended now. */
function createVerdict(
  { status, problem }: LiveJudgement,
  { reason }: DepthAssessment,
  measured: Measured,
  hasFaceDetector: boolean
): Verdict {
  if (status === 'fail' && reason !== null) return { status, reason, measured };
  if (status === 'pass') {
    const isUnchecked = measured.depthDistanceFit === 'unchecked';
    return { status, reason: isUnchecked ? 'distances_unchecked' : undefined, measured };
  }
  if (problem === null || problem === 'distances_unchecked') {
    return { status: 'blocked', isLive: true, reason: 'too_few_frames', measured };
  }
  const evidence = { isLive: true, reason: problem, measured };
  if (!isPositionReason(problem)) {
    const hasTrackedMovement = (measured.depthDistanceFit ?? 'unchecked') !== 'unchecked';
    const dependsOnUser = problem === 'static_depth' && !hasTrackedMovement;
    return { ...evidence, status: 'suspect', dependsOnUser };
  }
  if (hasFaceDetector) return { ...evidence, status: 'blocked' };
  // Without a face detector the position comes from the depth itself, so a fault can cause it.
  const faultReason = problem === 'no_face' ? 'flat_face' : 'wrong_scale';
  return { ...evidence, status: 'suspect', faultReason };
}

/** Analyzes frames, and reports hints, prompts and the verdict before the camera is closed. */
export function analyzeStream(context: DepthContext, options: StreamOptions): Promise<StreamEnd> {
  const { side, isTrial } = options;
  const testKey = DEPTH_TEST_KEYS[side];
  const analyzer = createAnalyzer(side);
  const judge = new LiveJudge();
  const hasFaceDetector = context.services.device.info.platform === 'ios';
  let previousProblem: LiveProblem | null = null;

  return streamFrames(context.services, options, context.signal, (reading, elapsedMs) => {
    const { frame, hasColorFrames } = reading;
    if (frame === null) analyzer.addMissingFrame();
    else analyzer.addFrame(frame);
    const assessment = analyzer.getAssessment();
    const judgement = judge.judgeAssessment(assessment, elapsedMs, hasColorFrames);
    const { status, problem, hint } = judgement;
    if (isTrial && (status === 'fail' || (status === 'stalled' && problem === 'no_frames')))
      return true;

    const measured = summarizeAnalysis(analyzer);
    context.showInstruction(selectInstruction(side, hint));
    context.reportProgress({
      dotField: frame && createDotField(frame, side),
      cloud: status === 'pass' ? frame && createPointCloud(frame, side) : null,
      metrics: assessment.metrics,
      measured,
      problem,
      hasFace: frame?.faceBounds != null,
    });

    const verdict = createVerdict(judgement, assessment, measured, hasFaceDetector);
    if (problem !== previousProblem && verdict.reason === 'too_few_frames')
      context.withdrawPrompt(testKey);
    previousProblem = problem;
    if (status === 'measuring') context.reportProvisionalVerdict(testKey, verdict);
    else context.reportVerdict(testKey, verdict);
    return false;
  });
}
