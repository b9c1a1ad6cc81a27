import type { LensProgress } from '@/diagnostics/camera/CameraSession';
import { frontLensStep, rearLensesStep } from '@/diagnostics/camera/lensSteps';
import type { CameraServices } from '@/services/camera/cameraServices';

import { defineUserScript, USER_DURATIONS_MS, type UserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import type { CameraAim } from './CameraAim';
import { FakeCameraHardware } from './FakeCameraHardware';
import type { Shot } from './renderLuma';

/** Of the frame's height. A person calls less than this soft, not faulty. */
const VISIBLE_BLUR_RADIUS_FRACTION = 0.02;

function isVisiblyFaulty(shot: Shot | null): boolean {
  if (shot === null) return true;
  return shot.defects.length > 0 || shot.blurRadiusFraction >= VISIBLE_BLUR_RADIUS_FRACTION;
}

export function createFakeCamera(phone: SimulatedPhone) {
  const hardware = new FakeCameraHardware(phone);
  const user = { isMoving: true };

  const createScript = (aim: CameraAim): Omit<UserScript<LensProgress>, 'stepId'> => ({
    performStep: async ({ instruction, signal, waitFor }) => {
      if (!user.isMoving || instruction === 'faceScreen') return;
      aim.sweepUntilAborted(signal);
      if (instruction === 'lookAround') return;
      await waitFor(USER_DURATIONS_MS.gesture);
      aim.scene = 'room';
    },
    answerPrompt: ({ status }, { testKeys: [testKey] }) => {
      const isQuestion = status === 'question';
      if (testKey === 'autofocus') return hardware.hasPreviewRefocused ? 'pass' : 'fail';
      if (testKey === 'flash' && !isQuestion) return 'skip';
      if (testKey === 'flash') return hardware.hasEmittedLight ? 'pass' : 'fail';
      if (isVisiblyFaulty(hardware.shownShot)) return 'fail';
      return isQuestion ? 'pass' : 'skip';
    },
  });

  const services: CameraServices = {
    cameraProbe: hardware.probeService,
    cameraPreview: hardware.previewService,
  };
  const userScripts = [
    defineUserScript(rearLensesStep, createScript(hardware.aims.back)),
    defineUserScript(frontLensStep, createScript(hardware.aims.front)),
  ];
  return { services, userScripts, hardware, user };
}
