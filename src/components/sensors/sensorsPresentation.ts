import { biometricsStep } from '@/diagnostics/sensors/biometricsStep';
import { coverStep } from '@/diagnostics/sensors/coverStep';
import { turnStep } from '@/diagnostics/sensors/turnStep';

import { presentStep, type AreaPresentation } from '../runner/stepPresentation';

import { BiometricsActions, BiometricsView } from './BiometricsViews';
import { CoverView } from './CoverView';
import { TurnView } from './TurnView';

export const sensorsPresentation: AreaPresentation = {
  steps: [
    presentStep(biometricsStep, {
      View: BiometricsView,
      Actions: BiometricsActions,
      getInstruction: t => t('sensors.biometrics.instruction'),
    }),
    presentStep(turnStep, {
      View: TurnView,
      getTitle: t => t('sensors.turn.title'),
      getInstruction: t => t('sensors.turn.instruction'),
    }),
    presentStep(coverStep, {
      View: CoverView,
      getTitle: t => t('sensors.cover.title'),
      getInstruction: t => t('sensors.cover.instruction'),
      getPrompt: (t, testKey) => {
        const promptKey = testKey === 'proximity' ? 'proximityPrompt' : 'lightPrompt';
        return {
          question: t(`sensors.cover.${promptKey}.question`),
          hint: t(`sensors.cover.${promptKey}.hint`),
          passLabel: t('sensors.cover.pass'),
          failLabel: t('sensors.cover.fail'),
        };
      },
    }),
  ],
};
