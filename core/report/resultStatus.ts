import { isUnconfirmed } from '../model/resultKind';
import type { ResultContent } from '../model/session';

export const STATUS_SYMBOLS = {
  pass: '✓',
  fail: '✕',
  unconfirmed: '!',
  skipped: '○',
  pending: '○',
  unsupported: '–',
};

export type ResultStatus = keyof typeof STATUS_SYMBOLS;

/** The outcome as it is marked in a list, where an unconfirmed pass gets no tick. */
export function getResultStatus(result: ResultContent): ResultStatus {
  return isUnconfirmed(result) ? 'unconfirmed' : result.outcome;
}
