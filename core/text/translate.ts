import { createInstance, type i18n, type TFunction } from 'i18next';

import { formatCapacity } from '../model/storageCapacity';

import { RESULT_TEXTS } from './resultTexts';

export type ResultTranslator = TFunction<'result'>;

/** Adds the formats that `RESULT_TEXTS` names. */
export function addResultFormatters(instance: i18n): void {
  instance.services.formatter?.add('capacity', formatCapacity);
}

/** A translator for code outside React. Its output is plain text, to be escaped by the caller. */
export function createResultTranslator(): ResultTranslator {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { result: RESULT_TEXTS } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  addResultFormatters(instance);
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
