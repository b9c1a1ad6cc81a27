import { buttonsStep, type ButtonTestKey } from '@/diagnostics/hardware/buttonsStep';
import { vibrationStep } from '@/diagnostics/hardware/vibrationStep';

import { presentStep } from '../runner/stepPresentation';

import { ButtonsView } from './ButtonsView';
import { VibrationView } from './VibrationView';

export const hardwarePresentations = {
  buttons: presentStep(buttonsStep, {
    View: ButtonsView,
    getQuestion: (t, testKey) => {
      const button = testKey as ButtonTestKey;
      return {
        question: t(`hardware.buttons.${button}.question`),
        hint: t(`hardware.buttons.${button}.hint`),
        passLabel: t('hardware.buttons.pass'),
        failLabel: t('hardware.buttons.fail'),
      };
    },
  }),
  vibration: presentStep(vibrationStep, {
    View: VibrationView,
    getQuestion: (t, _testKey, reason, { platform }) => ({
      question: t('hardware.vibration.question'),
      hint: t(
        `hardware.vibration.hints.${reason === 'vibration_not_detected' ? 'undetected' : platform}`
      ),
      passLabel: t('hardware.vibration.pass'),
      failLabel: t('hardware.vibration.fail'),
      replayLabel: t('hardware.vibration.replay'),
    }),
  }),
};
