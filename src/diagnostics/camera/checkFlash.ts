import { CAMERA_LIMITS } from '@probewise/core';

import { waitForDuration } from '@/utils/async';

import type { Verdict } from '../runner/verdict';

import { measureBrightnessPercent } from './analyzeFrame';
import { OPEN_FAILURE_PROMPTS, type CameraSession } from './CameraSession';
import type { Lens } from './lenses';
import { measureFlashStep, type TorchPhase } from './measureFlashStep';

/**
 * Irregular, so that no flicker follows it. It takes over a second, so its two flashes stay within the
 * three a second that WCAG 2.3.1 allows for photosensitive people.
 */
const TORCH_PATTERN = [
  { isOn: true, frameCount: 5 },
  { isOn: false, frameCount: 9 },
  { isOn: true, frameCount: 7 },
  { isOn: false, frameCount: 5 },
];

/** A person looks at these blinks, so there is less than one a second. */
const BLINK_PHASE_MS = 600;
const BLINK_COUNT = 5;

/** Resolves to a pass when the picture follows the torch, and otherwise to null. */
async function measureFlash(session: CameraSession, signal: AbortSignal): Promise<Verdict | null> {
  const { cameraProbe } = session.context.services;
  const readBrightness = () => session.measureNextFrame(signal, measureBrightnessPercent);
  await cameraProbe.lockExposure();
  let previousBrightness = await readBrightness();
  const phases: TorchPhase[] = [];
  for (const { isOn, frameCount } of TORCH_PATTERN) {
    if (Number.isNaN(previousBrightness)) return null;
    await cameraProbe.setTorch(isOn);
    session.updateProgress({ isTorchOn: isOn });
    const brightnessChanges: number[] = [];
    while (brightnessChanges.length < frameCount) {
      const brightness = await readBrightness();
      brightnessChanges.push(brightness - previousBrightness);
      previousBrightness = brightness;
    }
    phases.push({ isOn, brightnessChanges });
  }
  const stepPercent = measureFlashStep(phases);
  if (stepPercent === null || stepPercent < CAMERA_LIMITS.minFlashStepPercent) return null;
  return { status: 'pass', measured: { flashStepPercent: Math.floor(10 * stepPercent) / 10 } };
}

async function blinkTorch(session: CameraSession, lens: Lens, signal: AbortSignal): Promise<void> {
  const { services, reportVerdict } = session.context;
  const holdTorch = (isTorchOn: boolean) => {
    services.cameraPreview.setTorch(isTorchOn);
    session.updateProgress({ isTorchOn });
    return waitForDuration(BLINK_PHASE_MS, signal);
  };
  const hasOpened = await session.runWithPreview(lens, signal, async () => {
    for (let index = 0; index < BLINK_COUNT && !signal.aborted; index += 1) {
      await holdTorch(true);
      await holdTorch(false);
    }
  });
  if (!hasOpened && !signal.aborted) {
    reportVerdict('flash', { status: 'blocked', reason: 'needs_main_camera' });
  }
}

/** Passes when the picture of the main `lens` follows the torch, and otherwise asks the person. */
export async function checkFlash(session: CameraSession, lens: Lens): Promise<Verdict> {
  if (!lens.isTorchAvailable) return { status: 'suspect', reason: 'torch_unavailable' };
  const signal = session.context.getTestSignal('flash');
  const status = await session.openLens(lens, signal);
  if (status === 'busy') return OPEN_FAILURE_PROMPTS.busy;

  if (status === 'opened') {
    // A turn of the sweep can mask one measurement.
    const verdict = (await measureFlash(session, signal)) ?? (await measureFlash(session, signal));
    await session.closeLens();
    if (verdict !== null) return verdict;
  }
  // Daylight or distance hides a working flash from the camera, so the question has no adverse reason.
  return {
    status: 'question',
    playStimulus: stimulusSignal => blinkTorch(session, lens, stimulusSignal),
  };
}
