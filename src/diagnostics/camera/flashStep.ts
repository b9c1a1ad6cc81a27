import type { PreviewTarget } from '@/services/camera/cameraServices';
import { waitForDuration } from '@/utils/async';

import { askAboutFault } from '../common/askAboutFault';
import type { Step, StepContext } from '../runner/step';
import { DemonstrationBlockedError } from '../runner/verdict';

import { runWithPreview } from './cameraSession';
import { findMainLens } from './lenses';

/** Under one flash a second, well below the rate that can trigger photosensitive seizures. */
const BLINK_PHASE_MS = 600;
const BLINK_COUNT = 5;

export interface FlashProgress {
  isTorchOn: boolean;
}

async function blinkTorch(
  { services, reportProgress }: StepContext<FlashProgress>,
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
  if (!hasOpened && !signal.aborted) throw new DemonstrationBlockedError('needs_main_camera');
}

export const flashStep: Step<FlashProgress, never> = {
  id: 'flash',
  testKeys: ['flash'],
  permissions: { flash: 'camera' },
  async runProcedure(context) {
    const lens = await findMainLens(context.services.cameraProbe);
    if (lens?.previewTarget == null) {
      return { flash: { status: 'blocked', reason: 'needs_main_camera' } };
    }
    if (!lens.isTorchAvailable) return { flash: askAboutFault('torch_unavailable') };
    const { previewTarget } = lens;
    const runDemonstration = (signal: AbortSignal) => blinkTorch(context, previewTarget, signal);
    return { flash: { status: 'inconclusive', runDemonstration } };
  },
};
