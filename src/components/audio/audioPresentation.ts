import type { Reason, TestKey } from '@probewise/core';

import { headphonesStep } from '@/diagnostics/audio/headphonesStep';
import { loopbackStep } from '@/diagnostics/audio/loopbackStep';
import { isSpeakerTest } from '@/diagnostics/audio/obstacles';
import type { AppTranslator } from '@/i18n';

import { presentStep, type QuestionTexts } from '../runner/stepPresentation';

import { HeadphonesActions, HeadphonesView } from './HeadphonesViews';
import { LoopbackView } from './LoopbackViews';

function getAnswerLabels(t: AppTranslator) {
  return { passLabel: t('audio.yes'), failLabel: t('audio.no'), replayLabel: t('audio.playAgain') };
}

const HINTED_REASONS = [
  'speaker_buzz',
  'speaker_dropout',
  'speaker_weak',
  'microphone_weak',
  'room_too_loud',
] as const;

function getLoopbackQuestion(t: AppTranslator, testKey: TestKey, reason?: Reason): QuestionTexts {
  if (reason === 'speaker_not_located' || reason === 'bottom_speaker_silent') {
    return { ...getAnswerLabels(t), ...t('audio.originQuestion', { returnObjects: true }) };
  }
  const part = isSpeakerTest(testKey) ? testKey : 'microphone';
  const texts = {
    ...getAnswerLabels(t),
    ...t(`audio.testQuestions.${part}`, { returnObjects: true }),
  };
  const hintedReason = HINTED_REASONS.find(candidate => candidate === reason);
  if (hintedReason === undefined) return texts;
  const hint = t(`audio.findingHints.${hintedReason}`);
  return { ...texts, hint: part === 'earpiece' ? `${hint} ${texts.hint}` : hint };
}

export const audioPresentations = {
  loopback: presentStep(loopbackStep, {
    View: LoopbackView,
    getQuestion: getLoopbackQuestion,
  }),
  headphones: presentStep(headphonesStep, {
    View: HeadphonesView,
    Actions: HeadphonesActions,
    getQuestion: t => ({
      ...getAnswerLabels(t),
      question: t('audio.headphones.question'),
      hint: t('audio.headphones.hint'),
    }),
  }),
};
