import { buttonsStep, getActiveButton } from '@/diagnostics/hardware/buttonsStep';
import { vibrationStep } from '@/diagnostics/hardware/vibrationStep';

import { presentStep, type AreaPresentation } from '../runner/stepPresentation';

import { ButtonsView } from './ButtonsView';
import { VibrationView } from './VibrationView';

export const hardwarePresentation: AreaPresentation = {
  steps: [
    presentStep(buttonsStep, {
      View: ButtonsView,
      getInstruction: (t, testKeys) =>
        t(`hardware.buttons.${getActiveButton(testKeys)}.instruction`),
      getPrompt: (t, testKey) => ({
        question: t(`hardware.buttons.${getActiveButton([testKey])}.question`),
        hint: t(`hardware.buttons.${getActiveButton([testKey])}.hint`),
        passLabel: t('hardware.buttons.pass'),
        failLabel: t('hardware.buttons.fail'),
      }),
    }),
    presentStep(vibrationStep, {
      View: VibrationView,
      getInstruction: t => t('hardware.vibration.instruction'),
      getPrompt: (t, _testKey, _reason, { platform }) => ({
        question: t('hardware.vibration.question'),
        hint: t(`hardware.vibration.hints.${platform}`),
        passLabel: t('hardware.vibration.pass'),
        failLabel: t('hardware.vibration.fail'),
        replayLabel: t('hardware.vibration.replay'),
      }),
    }),
  ],
};
