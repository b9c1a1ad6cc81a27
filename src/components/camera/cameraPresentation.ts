import { flashStep } from '@/diagnostics/camera/flashStep';
import { lensStep } from '@/diagnostics/camera/lensStep';

import { presentStep, type AreaPresentation } from '../runner/stepPresentation';

import { FlashView } from './FlashView';
import { LensView } from './LensView';

export const cameraPresentation: AreaPresentation = {
  steps: [
    presentStep(lensStep, {
      View: LensView,
      getTitle: t => t('camera.lenses.title'),
      getInstruction: t => t('camera.lenses.instruction'),
      getPrompt: (t, testKey) => {
        const section = testKey === 'autofocus' ? 'autofocus' : 'lenses';
        return {
          question: t(`camera.${section}.question`),
          hint: t(`camera.${section}.hint`),
          passLabel: t(`camera.${section}.pass`),
          failLabel: t('camera.no'),
        };
      },
    }),
    presentStep(flashStep, {
      View: FlashView,
      getInstruction: t => t('camera.flash.instruction'),
      getPrompt: t => ({
        question: t('camera.flash.question'),
        passLabel: t('camera.flash.pass'),
        failLabel: t('camera.no'),
        replayLabel: t('camera.flash.replay'),
      }),
    }),
  ],
};
