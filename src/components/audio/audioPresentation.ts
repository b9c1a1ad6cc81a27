import type { TestKey } from '@probewise/core';

import { headphonesStep } from '@/diagnostics/audio/headphonesStep';
import { loopbackStep } from '@/diagnostics/audio/loopbackStep';
import type { AppTranslator } from '@/i18n';

import { presentStep, type AreaPresentation, type PromptTexts } from '../runner/stepPresentation';

import { HeadphonesActions, HeadphonesView } from './HeadphonesViews';
import { LoopbackActions, LoopbackView } from './LoopbackViews';

function getAnswerLabels(t: AppTranslator) {
  return { passLabel: t('audio.yes'), failLabel: t('audio.no'), replayLabel: t('audio.playAgain') };
}

function getLoopbackPrompt(t: AppTranslator, testKey: TestKey): PromptTexts {
  if (testKey === 'loudspeaker' || testKey === 'earpiece') {
    return {
      ...getAnswerLabels(t),
      question: t('audio.speakerPrompt.question'),
      hint: t(`audio.speakerPrompt.${testKey}Hint`),
    };
  }
  return {
    ...getAnswerLabels(t),
    question: t('audio.microphonePrompt.question'),
    hint: t('audio.microphonePrompt.hint'),
    replayLabel: t('audio.microphonePrompt.replay'),
  };
}

export const audioPresentation: AreaPresentation = {
  steps: [
    presentStep(loopbackStep, {
      View: LoopbackView,
      Actions: LoopbackActions,
      getTitle: t => t('audio.loopback.title'),
      getInstruction: t => t('audio.loopback.instruction'),
      getPrompt: getLoopbackPrompt,
    }),
    presentStep(headphonesStep, {
      View: HeadphonesView,
      Actions: HeadphonesActions,
      getInstruction: t => t('audio.headphones.instruction'),
      getPrompt: t => ({ ...getAnswerLabels(t), question: t('audio.headphones.question') }),
    }),
  ],
};
