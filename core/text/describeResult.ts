import { isTestKey } from '../model/catalog';
import type { Measured, MeasuredValue } from '../model/measurements';
import { isKnownReason } from '../model/reasons';
import {
  isAppleDevice,
  type DeviceSystem,
  type ResultContent,
  type TestResult,
} from '../model/session';

import type { ReasonTexts } from './areaTexts';
import { RESULT_TEXTS } from './resultTexts';
import { translateOptional, type ResultTranslator } from './translate';

export interface MeasurementRow {
  label: string;
  value: string;
  limit: string | null;
}

/** Shows a key from a later release as words: `lens_fogged` and `lensFogged` give "Lens fogged". */
function formatUnknownKey(key: string): string {
  const words = key.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

/** With an Apple `device`, the parts that Apple has its own names for get those. */
export function getTestName(t: ResultTranslator, testKey: string, device?: DeviceSystem): string {
  if (!isTestKey(testKey)) return formatUnknownKey(testKey);
  const name = t(`tests.${testKey}.name`);
  const isApple = device !== undefined && isAppleDevice(device);
  return isApple ? (translateOptional(t, `appleTestNames.${testKey}`) ?? name) : name;
}

export function describeOutcome(t: ResultTranslator, result: TestResult): string {
  return result.outcome === 'pass' && result.hasFailedBefore === true
    ? t('passedOnRetest')
    : t(`outcomes.${result.outcome}`);
}

export function describeReason(t: ResultTranslator, reason: string, measured?: Measured | null) {
  const translateField = (field: keyof ReasonTexts) =>
    translateOptional(t, `reasons.${reason}.${field}`, measured ?? {});
  return {
    summary: isKnownReason(reason) ? translateField('summary') : formatUnknownKey(reason),
    advice: translateField('advice'),
    skipLabel: translateField('skipLabel'),
    failLabel: translateField('failLabel'),
  };
}

/** The text keys that can summarize `result`, most specific first. */
function listSummaryKeys({ testKey, outcome, method, reason }: ResultContent): string[] {
  const isManual = method === 'manual';
  const reasonKeys = reason == null ? [] : [`reasons.${reason}.summary`];
  if (outcome === 'pass') {
    return [`tests.${testKey}.${isManual ? 'passedManually' : 'passed'}`];
  }
  if (outcome === 'fail' && isManual) {
    // A timeout explains why the question was asked, not what is wrong with the part.
    return [...(reason === 'timeout' ? [] : reasonKeys), `tests.${testKey}.failedManually`];
  }
  return reason === 'timeout' ? [`tests.${testKey}.timedOut`, ...reasonKeys] : reasonKeys;
}

/** One line that says what was measured, or why there is no measurement. */
export function summarizeResult(t: ResultTranslator, result: ResultContent): string {
  const { reason } = result;
  if (reason != null && !isKnownReason(reason)) return formatUnknownKey(reason);
  for (const key of listSummaryKeys(result)) {
    const summary = translateOptional(t, key, result.measured ?? {});
    if (summary !== null) return summary;
  }
  return t(`defaultSummaries.${result.outcome}`);
}

/** What a fault affects, or what a pass does not prove. */
export function explainResult(t: ResultTranslator, result: TestResult): string | null {
  const { testKey, outcome, measured } = result;
  if (outcome === 'fail') return translateOptional(t, `tests.${testKey}.affects`, measured ?? {});
  if (outcome === 'pass')
    return translateOptional(t, `tests.${testKey}.limitation`, measured ?? {});
  return null;
}

function formatPlainValue(t: ResultTranslator, value: MeasuredValue): string {
  return typeof value === 'boolean' ? t(value ? 'booleans.true' : 'booleans.false') : String(value);
}

function formatMeasurement(t: ResultTranslator, field: string, value: MeasuredValue): string {
  return (
    translateOptional(t, `measurements.${field}.options.${String(value)}`) ??
    translateOptional(t, `measurements.${field}.value`, { value }) ??
    formatPlainValue(t, value)
  );
}

/** The rows have the order of the texts, because the key order of `measured` is not preserved. */
export function listMeasurements(t: ResultTranslator, result: ResultContent): MeasurementRow[] {
  const measured = result.measured ?? {};
  const values = new Map<string, MeasuredValue>(Object.entries(measured));
  const textsByField = new Map(Object.entries(RESULT_TEXTS.measurements));
  const fields = new Set([...textsByField.keys(), ...[...values.keys()].sort()]);
  return [...fields].flatMap(field => {
    const value = values.get(field);
    const texts = textsByField.get(field);
    if (value === undefined || texts === null) return [];
    if (texts === undefined) {
      return { label: formatUnknownKey(field), value: formatPlainValue(t, value), limit: null };
    }
    return {
      label: translateOptional(t, `measurements.${field}.label`) ?? field,
      value: formatMeasurement(t, field, value),
      limit: translateOptional(t, `measurements.${field}.limit`, measured),
    };
  });
}
