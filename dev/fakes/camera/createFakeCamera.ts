import { flashStep } from '@/diagnostics/camera/flashStep';
import { lensStep } from '@/diagnostics/camera/lensStep';
import type { CameraServices } from '@/services/camera/cameraServices';

import { defineUserScript } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

import { FakeCameraHardware } from './FakeCameraHardware';

export function createFakeCamera(phone: SimulatedPhone) {
  const hardware = new FakeCameraHardware(phone);

  const lensScript = defineUserScript(lensStep, {
    judgePrompt: testKey =>
      Promise.resolve(
        hardware.isPictureLive() && (testKey !== 'autofocus' || phone.isWorking('autofocus'))
      ),
  });
  const flashScript = defineUserScript(flashStep, {
    judgePrompt: () => Promise.resolve(hardware.hasEmittedLight),
  });

  const services: CameraServices = {
    cameraProbe: hardware.probeService,
    cameraPreview: hardware.previewService,
  };
  return { services, userScripts: [lensScript, flashScript], hardware };
}
