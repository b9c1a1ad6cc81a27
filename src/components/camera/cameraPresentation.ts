import { flashStep } from '@/diagnostics/camera/flashStep';
import { frontLensStep, rearLensesStep } from '@/diagnostics/camera/lensSteps';

import { presentStep } from '../runner/stepPresentation';

import { FlashView } from './FlashView';
import { LensView } from './LensView';

export const cameraPresentations = {
  rearLenses: presentStep(rearLensesStep, {
    View: LensView,
    getQuestion: t => ({
      question: t('camera.autofocus.question'),
      hint: t('camera.autofocus.hint'),
      passLabel: t('camera.autofocus.pass'),
      failLabel: t('camera.no'),
    }),
  }),
  frontLens: presentStep(frontLensStep, { View: LensView }),
  flash: presentStep(flashStep, {
    View: FlashView,
    getQuestion: t => ({
      question: t('camera.flash.question'),
      passLabel: t('camera.flash.pass'),
      failLabel: t('camera.no'),
      replayLabel: t('camera.flash.replay'),
    }),
  }),
};
