import type { PreviewTarget } from '@/services/camera/cameraServices';
import { waitForDuration } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';

import { runWithPreview } from './cameraSession';
import { findMainLens } from './lenses';

/** Under one flash a second, well below the rate that can trigger photosensitive seizures. */
const BLINK_PHASE_MS = 600;
const BLINK_COUNT = 5;

export interface FlashProgress {
  isTorchOn: boolean;
}

async function blinkTorch(
  { services, reportProgress, reportVerdict }: StepContext<FlashProgress>,
  target: PreviewTarget,
  signal: AbortSignal
): Promise<void> {
  const holdTorch = (isTorchOn: boolean) => {
    services.cameraPreview.setTorch(isTorchOn);
    reportProgress({ isTorchOn });
    return waitForDuration(BLINK_PHASE_MS, signal);
  };
  const hasOpened = await runWithPreview({ services, signal }, target, async () => {
    for (let index = 0; index < BLINK_COUNT && !signal.aborted; index += 1) {
      await holdTorch(true);
      await holdTorch(false);
    }
  });
  if (!hasOpened && !signal.aborted)
    reportVerdict('flash', { status: 'blocked', reason: 'needs_main_camera' });
}

export const flashStep: Step<FlashProgress> = {
  id: 'flash',
  stage: 'look',
  getInstruction: () => 'lookAround',
  async runProcedure(context) {
    const { services, reportVerdict } = context;
    const lens = await findMainLens(services.cameraProbe);
    const previewTarget = lens?.previewTarget ?? null;
    if (previewTarget === null) {
      reportVerdict('flash', { status: 'blocked', reason: 'needs_main_camera' });
    } else if (lens?.isTorchAvailable !== true) {
      reportVerdict('flash', { status: 'suspect', reason: 'torch_unavailable' });
    } else {
      const playStimulus = (signal: AbortSignal) => blinkTorch(context, previewTarget, signal);
      reportVerdict('flash', { status: 'question', playStimulus });
    }
  },
};
