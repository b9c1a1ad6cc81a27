import type { Measured, TestResult } from '../model/session';

import type { ReasonTexts } from './areaTexts';
import { RESULT_TEXTS, type Reason } from './resultTexts';
import { translateOptional, type ResultTranslator } from './translate';

type ResultContent = Pick<TestResult, 'testKey' | 'outcome' | 'method' | 'measured' | 'reason'>;

export interface MeasurementRow {
  label: string;
  value: string;
  limit: string | null;
}

export function describeOutcome(t: ResultTranslator, result: TestResult): string {
  return result.outcome === 'pass' && result.hasFailedBefore === true
    ? t('passedOnRetest')
    : t(`outcomes.${result.outcome}`);
}

export function describeReason(t: ResultTranslator, reason: Reason, measured?: Measured | null) {
  const translateField = (field: keyof ReasonTexts) =>
    translateOptional(t, `reasons.${reason}.${field}`, measured ?? {});
  return {
    summary: translateField('summary'),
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

function formatMeasurement(t: ResultTranslator, field: string, value: Measured[string]): string {
  const text =
    translateOptional(t, `measurements.${field}.options.${String(value)}`) ??
    translateOptional(t, `measurements.${field}.value`, { value });
  if (text !== null) return text;
  return typeof value === 'boolean' ? t(value ? 'booleans.true' : 'booleans.false') : String(value);
}

/** The rows have the order of the texts, because the key order of `measured` is not preserved. */
export function listMeasurements(t: ResultTranslator, result: TestResult): MeasurementRow[] {
  const measured = result.measured ?? {};
  return Object.keys(RESULT_TEXTS.measurements).flatMap(field => {
    const value = measured[field];
    if (value === undefined) return [];
    const label = translateOptional(t, `measurements.${field}.label`);
    if (label === null) return [];
    const limit = translateOptional(t, `measurements.${field}.limit`, measured);
    return [{ label, value: formatMeasurement(t, field, value), limit }];
  });
}
