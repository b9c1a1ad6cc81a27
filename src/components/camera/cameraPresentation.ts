import type { Reason, TestKey } from '@probewise/core';

import { frontLensStep, rearLensesStep } from '@/diagnostics/camera/lensSteps';
import type { AppTranslator } from '@/i18n';

import { presentStep, type QuestionTexts } from '../runner/stepPresentation';

import { LensView } from './LensView';

function getQuestion(t: AppTranslator, testKey: TestKey, reason?: Reason): QuestionTexts {
  if (reason === 'picture_spot' || reason === 'picture_stripes' || reason === 'picture_blurred') {
    return {
      question: t(`camera.findings.${reason}.question`),
      hint: t(`camera.findings.${reason}.hint`),
      passLabel: t(`camera.findings.${reason}.pass`),
      failLabel: t(`camera.findings.${reason}.fail`),
    };
  }
  if (testKey === 'flash') {
    return {
      question: t('camera.flash.question'),
      hint: t('camera.flash.hint'),
      passLabel: t('camera.flash.pass'),
      failLabel: t('camera.no'),
      replayLabel: t('camera.flash.replay'),
    };
  }
  return {
    question: t('camera.autofocus.question'),
    hint: t('camera.autofocus.hint'),
    passLabel: t('camera.autofocus.pass'),
    failLabel: t('camera.no'),
  };
}

export const cameraPresentations = {
  rearLenses: presentStep(rearLensesStep, { View: LensView, getQuestion }),
  frontLens: presentStep(frontLensStep, { View: LensView, getQuestion }),
};
