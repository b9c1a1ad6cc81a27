import { biometricsStep } from '@/diagnostics/sensors/biometricsStep';
import { coverStep } from '@/diagnostics/sensors/coverStep';
import { turnStep } from '@/diagnostics/sensors/turnStep';

import { presentStep } from '../runner/stepPresentation';

import { BiometricsActions, BiometricsView } from './BiometricsViews';
import { CoverView } from './CoverView';
import { TurnView } from './TurnView';

export const sensorsPresentations = {
  biometrics: presentStep(biometricsStep, {
    View: BiometricsView,
    Actions: BiometricsActions,
  }),
  motion: presentStep(turnStep, {
    View: TurnView,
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
