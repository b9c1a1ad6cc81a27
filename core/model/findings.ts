import { isDeclaredAbsent } from './resultKind';
import type { SessionRecord } from './session';
import {
  filterFindings,
  getFindingKind,
  listScopedResults,
  type FindingKind,
  type ScopedResult,
} from './sessionScope';

/** One numbered row of Results and of the report. */
export interface Finding {
  kind: FindingKind;
  number: number;
  /** The result with the highest weight. The others in `testKeys` have its outcome and reason. */
  result: ScopedResult;
  testKeys: string[];
}

function hasSameCause(first: ScopedResult, second: ScopedResult): boolean {
  return first.outcome === second.outcome && (first.reason ?? null) === (second.reason ?? null);
}

/** Each failure, each unconfirmed result, then the tests without a result, grouped by cause. */
export function listFindings(record: SessionRecord): Finding[] {
  const results = listScopedResults(record);
  const findings: Finding[] = [];
  const addFinding = (kind: FindingKind, result: ScopedResult) =>
    findings.push({ kind, number: findings.length + 1, result, testKeys: [result.testKey] });

  for (const kind of ['failed', 'unconfirmed'] as const) {
    for (const result of filterFindings(results, kind)) addFinding(kind, result);
  }
  const absentResults = results.filter(
    result => isDeclaredAbsent(result) && getFindingKind(result) === null
  );
  for (const result of [...filterFindings(results, 'untested'), ...absentResults]) {
    const group = findings.find(finding => hasSameCause(finding.result, result));
    if (group === undefined) addFinding('untested', result);
    else group.testKeys.push(result.testKey);
  }
  return findings;
}
