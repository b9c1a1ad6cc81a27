import type { TestKey } from './catalog';
import { isAdverseReason, isKnownReason } from './reasons';
import type { ResultContent } from './session';

/** The source of a pass or failure: the part's readings, a system status or a manual answer. */
export type ResultKind = 'measured' | 'status' | 'judged';

const STATUS_ONLY_KEYS: readonly string[] = [
  'battery_level',
  'charging_state',
  'ultra_wideband',
  'nfc',
  'bluetooth',
] satisfies TestKey[];

export function isAnswered({ outcome }: Pick<ResultContent, 'outcome'>): boolean {
  return outcome === 'pass' || outcome === 'fail';
}

/** Null for a result that is neither a pass nor a failure. */
export function getResultKind(result: ResultContent): ResultKind | null {
  if (!isAnswered(result)) return null;
  if (result.method === 'manual') return 'judged';
  if (result.measured?.isAdvertisementHeard === true) return 'measured';
  return STATUS_ONLY_KEYS.includes(result.testKey) ? 'status' : 'measured';
}

/**
 * Whether a person passed, skipped or denied a part after readings that were against it. An unknown
 * reason counts on a manual pass, so that a reader never ignores a later release's adverse reason.
 */
export function isUnconfirmed({ outcome, method, reason }: ResultContent): boolean {
  if (outcome === 'fail' || outcome === 'pending' || reason == null) return false;
  return isKnownReason(reason)
    ? isAdverseReason(reason)
    : outcome === 'pass' && method === 'manual';
}

/** Whether `unsupported` is the user's statement and not the system's. */
export function isDeclaredAbsent({ outcome, method }: ResultContent): boolean {
  return outcome === 'unsupported' && method === 'manual';
}
