import type { TestKey } from '@probewise/core';

import type { DepthCameraSide } from '@/services/depth/depthServices';
import { observeUntil, waitForDuration } from '@/utils/async';

import { askAboutFault } from '../common/askAboutFault';
import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { computeObservedShare, type DepthAssessment } from './assessment';
import { createAnalyzer } from './createAnalyzer';
import type { DepthAnalyzer } from './DepthAnalyzer';
import { createDotField, type DotField } from './dotField';
import { streamFrames } from './streamFrames';
import { summarizeAnalysis } from './summarizeAnalysis';
import { LIVE_LIMITS } from './thresholds';
import { validateFrame } from './validateFrame';

export interface DepthProgress {
  /** Null while no frames arrive. */
  dotField: DotField | null;
  /** Null during the manual prompt, when the person judges. */
  assessment: DepthAssessment | null;
}

/** The progress is null while the camera is not open. */
type DepthContext = StepContext<DepthProgress | null>;

const REOPEN_DELAY_MS = 1000;

/** Streams into `analyzer` until it has seen enough for a pass, or a failure has lasted. */
function analyzeStream(context: DepthContext, side: DepthCameraSide, analyzer: DepthAnalyzer) {
  let hasStreamStarted = false;
  let failureStartTimeMs: number | null = null;
  return streamFrames(context.services, side, context.signal, frame => {
    if (frame !== null) analyzer.addFrame(frame);
    else if (hasStreamStarted) analyzer.addMissingFrame();
    hasStreamStarted ||= frame !== null;

    const assessment = analyzer.getAssessment();
    context.reportProgress({ dotField: frame && createDotField(frame, side), assessment });

    const { verdict, frameProblem, figures } = assessment;
    if (verdict === 'fail') {
      failureStartTimeMs ??= Date.now();
      return Date.now() - failureStartTimeMs >= LIVE_LIMITS.failureConfirmationMs;
    }
    failureStartTimeMs = null;
    const isObserved = frameProblem === null && computeObservedShare(figures) >= 1;
    return verdict === 'pass' && isObserved;
  });
}

/** Reopens the camera after an interruption, so that the person never judges a paused view. */
async function showLiveView(context: DepthContext, side: DepthCameraSide, signal: AbortSignal) {
  while (!signal.aborted) {
    context.reportProgress(null);
    const streamEnd = await streamFrames(context.services, side, signal, frame => {
      if (frame !== null) validateFrame(frame);
      context.reportProgress({ dotField: frame && createDotField(frame, side), assessment: null });
      return false;
    });
    if (streamEnd === 'aborted') return;
    context.reportProgress(null);
    await waitForDuration(REOPEN_DELAY_MS, signal);
  }
}

async function testSensor(context: DepthContext, side: DepthCameraSide): Promise<Verdict> {
  const { lifecycle } = context.services;
  const analyzer = createAnalyzer(side);
  context.reportProgress(null);
  const streamEnd = await analyzeStream(context, side, analyzer);
  const { reason } = analyzer.getAssessment();
  const measured = summarizeAnalysis(analyzer);

  switch (streamEnd) {
    case 'complete':
      return reason === null ? { status: 'pass', measured } : { status: 'fail', reason, measured };
    case 'aborted':
      return {
        status: 'inconclusive',
        reason: reason ?? 'too_few_frames',
        measured,
        runDemonstration: signal => showLiveView(context, side, signal),
      };
    case 'interrupted':
      return {
        status: 'blocked',
        reason: 'interrupted',
        measured,
        waitForChange: signal =>
          observeUntil(lifecycle.subscribeToForeground, signal, isForeground => isForeground),
      };
    case 'failed':
      return { ...askAboutFault('depth_camera_error'), measured };
  }
}

function createDepthStep(
  id: string,
  testKey: TestKey,
  side: DepthCameraSide
): Step<DepthProgress | null, never> {
  return {
    id,
    testKeys: [testKey],
    permissions: { [testKey]: 'camera' },
    runProcedure: async context => ({ [testKey]: await testSensor(context, side) }),
  };
}

export const depthSensorStep = createDepthStep('depthSensor', 'depth_sensor', 'rear');
export const faceMappingStep = createDepthStep('faceMapping', 'face_mapping', 'front');
