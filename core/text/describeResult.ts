import { isTestKey } from '../model/catalog';
import type { Measured, MeasuredValue } from '../model/measurements';
import { isKnownReason } from '../model/reasons';
import { isAnswered, isDeclaredAbsent, isUnconfirmed } from '../model/resultKind';
import { isAppleDevice, type DeviceSystem, type ResultContent } from '../model/session';
import type { ScopedResult } from '../model/sessionScope';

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

export function describeOutcome(t: ResultTranslator, result: ScopedResult): string {
  if (isUnconfirmed(result)) return t('findings.unconfirmed');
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
    return isManual
      ? [`tests.${testKey}.passedManually`]
      : [...reasonKeys, `tests.${testKey}.passed`];
  }
  if (outcome === 'fail' && isManual) {
    // A timeout explains why the question was asked, not what is wrong with the part.
    return [...(reason === 'timeout' ? [] : reasonKeys), `tests.${testKey}.failedManually`];
  }
  return reason === 'timeout' ? [`tests.${testKey}.timedOut`, ...reasonKeys] : reasonKeys;
}

/** The reason's summary is quoted, because summaries are not all clauses that can follow "after". */
function summarizeUnconfirmed(t: ResultTranslator, result: ResultContent, reason: string): string {
  const reading = describeReason(t, reason, result.measured).summary ?? formatUnknownKey(reason);
  if (result.outcome === 'pass') return t(`unconfirmed.pass.${result.method}`, { reading });
  return t(result.outcome === 'unsupported' ? 'unconfirmed.absent' : 'unconfirmed.skipped', {
    reading,
  });
}

/** One line that says what was measured, or why there is no measurement. */
export function summarizeResult(t: ResultTranslator, result: ResultContent): string {
  const { reason } = result;
  if (reason != null && isUnconfirmed(result)) return summarizeUnconfirmed(t, result, reason);
  if (isDeclaredAbsent(result)) return t('reasons.declared_absent.summary');
  if (reason != null && !isKnownReason(reason)) return formatUnknownKey(reason);
  for (const key of listSummaryKeys(result)) {
    const summary = translateOptional(t, key, result.measured ?? {});
    if (summary !== null) return summary;
  }
  return t(`defaultSummaries.${result.outcome}`);
}

/** The outcome and its summary, each only where it adds to the other. */
export function describeResultLine(t: ResultTranslator, result: ScopedResult): string {
  if (isUnconfirmed(result) || isDeclaredAbsent(result)) return summarizeResult(t, result);
  const outcome = describeOutcome(t, result);
  return isAnswered(result) || result.reason != null
    ? `${outcome} · ${summarizeResult(t, result)}`
    : outcome;
}

/** What a fault affects, or what a pass does not prove. */
export function describeImplication(t: ResultTranslator, result: ResultContent): string | null {
  const { testKey, outcome, measured } = result;
  if (outcome === 'fail') return translateOptional(t, `tests.${testKey}.affects`, measured ?? {});
  if (outcome === 'pass')
    return translateOptional(t, `tests.${testKey}.limitation`, measured ?? {});
  return null;
}

function formatPlainValue(t: ResultTranslator, value: MeasuredValue): string {
  return typeof value === 'boolean' ? t(value ? 'booleans.true' : 'booleans.false') : String(value);
}

export function formatMeasurement(
  t: ResultTranslator,
  field: string,
  value: MeasuredValue
): string {
  return (
    translateOptional(t, `measurements.${field}.options.${String(value)}`) ??
    translateOptional(t, `measurements.${field}.value`, { value }) ??
    formatPlainValue(t, value)
  );
}

/** The fields from a later release, by name. */
export function listUnknownMeasurements(
  t: ResultTranslator,
  result: ResultContent
): MeasurementRow[] {
  return Object.entries<MeasuredValue>(result.measured ?? {})
    .filter(([field]) => !Object.hasOwn(RESULT_TEXTS.measurements, field))
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([field, value]) => ({
      label: formatUnknownKey(field),
      value: formatPlainValue(t, value),
      limit: null,
    }));
}

/** The rows have the order of the texts, because the key order of `measured` is not preserved. */
export function listMeasurements(t: ResultTranslator, result: ResultContent): MeasurementRow[] {
  const measured = result.measured ?? {};
  const values = new Map<string, MeasuredValue>(Object.entries(measured));
  const knownRows = Object.entries(RESULT_TEXTS.measurements).flatMap(([field, texts]) => {
    const value = values.get(field);
    if (value === undefined || texts === null) return [];
    return {
      label: translateOptional(t, `measurements.${field}.label`) ?? field,
      value: formatMeasurement(t, field, value),
      limit: translateOptional(t, `measurements.${field}.limit`, measured),
    };
  });
  return [...knownRows, ...listUnknownMeasurements(t, result)];
}
