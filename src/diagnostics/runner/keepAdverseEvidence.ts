import { isAdverseReason, type ResultContent } from '@probewise/core';

/** A skip, or a pass for which the app measured nothing, as in a loud room. */
function lacksReadings({ outcome, method, measured }: ResultContent): boolean {
  if (outcome !== 'pass') return outcome === 'skipped';
  return method === 'manual' && Object.keys(measured ?? {}).length === 0;
}

/** Only new readings clear adverse ones, so a result without any takes over `earlierEvidence`. */
export function keepAdverseEvidence<Result extends ResultContent>(
  result: Result,
  earlierEvidence: Pick<ResultContent, 'reason' | 'measured'> = {}
): Result {
  const { reason, measured } = earlierEvidence;
  const isHidden = isAdverseReason(reason) && !isAdverseReason(result.reason);
  return isHidden && lacksReadings(result) ? { ...result, reason, measured } : result;
}
