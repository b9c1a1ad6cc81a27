import type { DepthCameraSide } from '@/services/depth/depthServices';
import { observeUntil } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';

import { computeObservedShare, type DepthAssessment } from './assessment';
import { createAnalyzer } from './createAnalyzer';
import { createDotField, type DotField } from './dotField';
import { streamFrames } from './streamFrames';
import { summarizeAnalysis } from './summarizeAnalysis';
import { LIVE_LIMITS } from './thresholds';

export interface DepthProgress {
  /** Null while no frames arrive. */
  dotField: DotField | null;
  assessment: DepthAssessment;
}

/** The progress is null while the camera is not open. */
type DepthContext = StepContext<DepthProgress | null>;

const TEST_KEYS = { rear: 'depth_sensor', front: 'face_mapping' } as const;

/** Analyzes frames until the sensor has passed, or a failure has lasted. */
function analyzeStream(context: DepthContext, side: DepthCameraSide) {
  const testKey = TEST_KEYS[side];
  const analyzer = createAnalyzer(side);
  let hasStreamStarted = false;
  let failureStartTimeMs: number | null = null;
  return streamFrames(context.services, side, context.signal, frame => {
    if (frame !== null) analyzer.addFrame(frame);
    else if (hasStreamStarted) analyzer.addMissingFrame();
    hasStreamStarted ||= frame !== null;

    const assessment = analyzer.getAssessment();
    const { verdict, frameProblem, figures } = assessment;
    const reason = assessment.reason ?? 'too_few_frames';
    const measured = summarizeAnalysis(analyzer);
    context.reportProgress({ dotField: frame && createDotField(frame, side), assessment });
    context.reportProvisionalVerdict(testKey, {
      status: 'suspect',
      isLive: true,
      reason,
      measured,
    });

    if (verdict !== 'fail' || failureStartTimeMs === null) failureStartTimeMs = Date.now();
    if (Date.now() - failureStartTimeMs >= LIVE_LIMITS.failureConfirmationMs) {
      context.reportVerdict(testKey, { status: 'fail', reason, measured });
    }
    const isObserved = frameProblem === null && computeObservedShare(figures) >= 1;
    if (verdict === 'pass' && isObserved)
      context.reportVerdict(testKey, { status: 'pass', measured });
    return context.signal.aborted;
  });
}

async function testSensor(context: DepthContext, side: DepthCameraSide): Promise<void> {
  const { services, signal, reportVerdict } = context;
  const testKey = TEST_KEYS[side];
  while (!signal.aborted) {
    context.withdrawPrompt(testKey);
    context.reportProgress(null);
    const streamEnd = await analyzeStream(context, side);
    if (streamEnd === 'failed')
      reportVerdict(testKey, { status: 'suspect', reason: 'depth_camera_error' });
    if (streamEnd !== 'interrupted') return;

    reportVerdict(testKey, { status: 'blocked', reason: 'interrupted' });
    await observeUntil(
      services.lifecycle.subscribeToForeground,
      signal,
      isForeground => isForeground
    );
  }
}

export const depthSensorStep: Step<DepthProgress | null> = {
  id: 'depthSensor',
  stage: 'look',
  passDisplayMs: 2000,
  getInstruction: () => 'lookAround',
  runProcedure: context => testSensor(context, 'rear'),
};

export const faceMappingStep: Step<DepthProgress | null> = {
  id: 'faceMapping',
  stage: 'face',
  passDisplayMs: 2000,
  getInstruction: () => 'faceScreen',
  runProcedure: context => testSensor(context, 'front'),
};
