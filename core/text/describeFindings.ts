import type { TestKey } from '../model/catalog';
import type { Finding } from '../model/findings';
import { isUnconfirmed } from '../model/resultKind';
import { isAppleDevice, type DeviceSystem, type SessionRecord } from '../model/session';
import { MAX_NAMED_TEST_COUNT } from '../model/sessionSummary';

import { describeResultLine, summarizeResult } from './describeResult';
import { joinTestNames, listTestNames } from './describeSession';
import type { ResultTranslator } from './translate';

export function describeFinding(t: ResultTranslator, finding: Finding, device: DeviceSystem) {
  const { kind, result, testKeys } = finding;
  const cause = kind === 'untested' ? summarizeResult(t, result) : describeResultLine(t, result);
  if (testKeys.length <= MAX_NAMED_TEST_COUNT) {
    return { title: joinTestNames(t, testKeys, device), description: cause };
  }
  return {
    title: t('testCount', { count: testKeys.length }),
    description: `${cause}: ${listTestNames(t, testKeys, device)}`,
  };
}

/** What it points to when one of face mapping and unlocking passes and the other fails. */
export function describeFaceUnlock(t: ResultTranslator, record: SessionRecord): string | null {
  const getOutcome = (testKey: TestKey) =>
    record.results.find(result => result.testKey === testKey && !isUnconfirmed(result))?.outcome;
  const mappingOutcome = getOutcome('face_mapping');
  const unlockOutcome = getOutcome('biometrics');
  const platform = isAppleDevice(record.deviceProfile) ? 'ios' : 'android';
  if (mappingOutcome === 'pass' && unlockOutcome === 'fail')
    return t(`faceUnlock.${platform}.unlockFailed`);
  if (mappingOutcome === 'fail' && unlockOutcome === 'pass')
    return t(`faceUnlock.${platform}.mappingFailed`);
  return null;
}
