import { flashStep } from '@/diagnostics/camera/flashStep';
import { rearLensesStep } from '@/diagnostics/camera/lensSteps';
import type { CameraServices } from '@/services/camera/cameraServices';

import { defineUserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { FakeCameraHardware } from './FakeCameraHardware';

export function createFakeCamera(phone: SimulatedPhone) {
  const hardware = new FakeCameraHardware(phone);

  const lensScript = defineUserScript(rearLensesStep, {
    answerPrompt: ({ status }) =>
      status === 'question' && hardware.hasFocusMoved ? 'pass' : 'fail',
  });
  const flashScript = defineUserScript(flashStep, {
    answerPrompt: ({ status }) => {
      if (status === 'suspect') return 'skip';
      return hardware.hasEmittedLight ? 'pass' : 'fail';
    },
  });

  const services: CameraServices = {
    cameraProbe: hardware.probeService,
    cameraPreview: hardware.previewService,
  };
  return { services, userScripts: [lensScript, flashScript], hardware };
}
