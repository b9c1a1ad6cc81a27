import { createInstance, type TFunction } from 'i18next';

import { RESULT_TEXTS } from './resultTexts';

export type ResultTranslator = TFunction<'result'>;

/** A translator for code outside React. Its output is plain text, to be escaped by the caller. */
export function createResultTranslator(): ResultTranslator {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { result: RESULT_TEXTS } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance.getFixedT('en', 'result');
}

/** Returns null when `key` has no text, or when `values` lacks a field that the text names. */
export function translateOptional(
  t: ResultTranslator,
  key: string,
  values: object = {}
): string | null {
  const text: string = t(key, { defaultValue: '', replace: values });
  return text === '' || text.includes('{{') ? null : text;
}
