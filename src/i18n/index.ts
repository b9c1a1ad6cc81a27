import { addResultFormatters, RESULT_TEXTS } from '@probewise/core';
import { createInstance, type TFunction } from 'i18next';

import { audio } from './en/audio';
import { buyerGuide } from './en/buyerGuide';
import { camera } from './en/camera';
import { common } from './en/common';
import { connectivity } from './en/connectivity';
import { cosmetic } from './en/cosmetic';
import { depth } from './en/depth';
import { hardware } from './en/hardware';
import { history } from './en/history';
import { home } from './en/home';
import { instructions } from './en/instructions';
import { privacy } from './en/privacy';
import { results } from './en/results';
import { preparation, runner } from './en/runner';
import { screen } from './en/screen';
import { sensors } from './en/sensors';
import { settings } from './en/settings';
import { shop } from './en/shop';

const ENGLISH_RESOURCES = {
  app: {
    audio,
    buyerGuide,
    camera,
    common,
    connectivity,
    cosmetic,
    depth,
    hardware,
    history,
    home,
    privacy,
    instructions,
    preparation,
    results,
    runner,
    screen,
    sensors,
    settings,
    shop,
  },
  result: RESULT_TEXTS,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export type AppTranslator = TFunction;

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'app',
  resources: { en: ENGLISH_RESOURCES },
  // React Native never parses text as markup.
  interpolation: { escapeValue: false },
  initAsync: false,
});
addResultFormatters(i18n);
