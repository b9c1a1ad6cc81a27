import type { DepthCameraSide } from '@/services/depth/depthServices';
import { observeUntil } from '@/utils/async';

import type { Stage, Step, StepId } from '../runner/step';
import type { Prompt } from '../runner/verdict';

import {
  analyzeStream,
  DEPTH_TEST_KEYS,
  type DepthContext,
  type DepthProgress,
} from './analyzeStream';
import { CLOUD_DISPLAY_MS } from './projectPointCloud';
import { selectInstruction } from './selectInstruction';
import type { StreamEnd } from './streamFrames';

const STREAM_END_PROMPTS = {
  interrupted: { status: 'blocked', reason: 'interrupted' },
  overheated: { status: 'blocked', reason: 'depth_overheated' },
  misaligned: { status: 'blocked', reason: 'depth_misaligned' },
  failed: { status: 'suspect', reason: 'depth_camera_error' },
} satisfies Partial<Record<StreamEnd, Prompt>>;

/**
 * Some Android sensors declare formats that hold no depth, so the second is tried before a failure.
 * Only the first format, which is the most likely to be right, can fail the sensor by itself.
 */
async function analyzeFormats(context: DepthContext, side: DepthCameraSide): Promise<StreamEnd> {
  const formatCount = await context.services.depthCamera.countFormats(side);
  for (const formatIndex of formatCount > 1 ? [0, 1] : []) {
    const streamEnd = await analyzeStream(context, { side, formatIndex, isTrial: true });
    if (streamEnd !== 'abandoned' && streamEnd !== 'failed') return streamEnd;
  }
  return analyzeStream(context, { side, formatIndex: 0, isTrial: false });
}

async function testSensor(context: DepthContext, side: DepthCameraSide): Promise<void> {
  const { services, signal } = context;
  const testKey = DEPTH_TEST_KEYS[side];
  while (!signal.aborted) {
    context.withdrawPrompt(testKey);
    const streamEnd = await analyzeFormats(context, side);
    if (streamEnd === 'abandoned' || streamEnd === 'aborted') return;

    context.reportProgress(null);
    context.reportVerdict(testKey, STREAM_END_PROMPTS[streamEnd]);
    if (streamEnd !== 'interrupted') return;
    await observeUntil(
      services.lifecycle.subscribeToForeground,
      signal,
      isForeground => isForeground
    );
  }
}

function createDepthStep(
  id: StepId,
  stage: Stage,
  side: DepthCameraSide
): Step<DepthProgress | null> {
  return {
    id,
    stage,
    passDisplayMs: CLOUD_DISPLAY_MS,
    getInstruction: () => selectInstruction(side, null),
    runProcedure: context => {
      context.reportProgress(null);
      return testSensor(context, side);
    },
  };
}

export const depthSensorStep = createDepthStep('depthSensor', 'look', 'rear');
export const faceMappingStep = createDepthStep('faceMapping', 'face', 'front');
