import { biometricsStep } from '@/diagnostics/sensors/biometricsStep';
import { coverStep } from '@/diagnostics/sensors/coverStep';
import { motionStep } from '@/diagnostics/sensors/motion/motionStep';

import { presentStep } from '../runner/stepPresentation';

import { BiometricsActions, BiometricsView } from './BiometricsViews';
import { CoverView } from './CoverView';
import { MotionView } from './MotionView';

export const sensorsPresentations = {
  biometrics: presentStep(biometricsStep, {
    View: BiometricsView,
    Actions: BiometricsActions,
    getQuestion: t => ({
      question: t('sensors.biometrics.question'),
      hint: t('sensors.biometrics.hint'),
      passLabel: t('sensors.biometrics.pass'),
      failLabel: t('sensors.biometrics.fail'),
      cannotTellLabel: t('sensors.biometrics.cannotTell'),
    }),
  }),
  motion: presentStep(motionStep, {
    View: MotionView,
  }),
  cover: presentStep(coverStep, {
    View: CoverView,
    getQuestion: (t, testKey) => {
      const promptKey = testKey === 'proximity' ? 'proximityPrompt' : 'lightPrompt';
      return {
        question: t(`sensors.cover.${promptKey}.question`),
        hint: t(`sensors.cover.${promptKey}.hint`),
        passLabel: t('sensors.cover.pass'),
        failLabel: t('sensors.cover.fail'),
      };
    },
  }),
};
