import type { TestKey } from '@probewise/core';

import { headphonesStep } from '@/diagnostics/audio/headphonesStep';
import { loopbackStep } from '@/diagnostics/audio/loopbackStep';
import type { AppTranslator } from '@/i18n';

import { presentStep, type QuestionTexts } from '../runner/stepPresentation';

import { HeadphonesActions, HeadphonesView } from './HeadphonesViews';
import { LoopbackView } from './LoopbackViews';

function getAnswerLabels(t: AppTranslator) {
  return { passLabel: t('audio.yes'), failLabel: t('audio.no'), replayLabel: t('audio.playAgain') };
}

function getLoopbackPrompt(t: AppTranslator, testKey: TestKey): QuestionTexts {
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
  };
}

export const audioPresentations = {
  loopback: presentStep(loopbackStep, {
    View: LoopbackView,
    getQuestion: getLoopbackPrompt,
  }),
  headphones: presentStep(headphonesStep, {
    View: HeadphonesView,
    Actions: HeadphonesActions,
    getQuestion: t => ({ ...getAnswerLabels(t), question: t('audio.headphones.question') }),
  }),
};
