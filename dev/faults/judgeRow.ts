import {
  isKnownResult,
  isUnconfirmed,
  TEST_KEYS,
  type KnownResult,
  type TestKey,
} from '@probewise/core';

import { DEVICE_SPECS, FULLY_EQUIPPED_SPECS, type DeviceSpec } from '../devices';
import { simulateCheckup } from '../simulateCheckup';
import { createSimulator } from '../simulator';
import type { UserRole } from '../user/createUserContext';

import { isRowApplicable } from './faultTable';
import type { Fault, Row } from './row';

const CANDIDATE_SPECS = [
  DEVICE_SPECS['iphone-pro'],
  DEVICE_SPECS['android-tof'],
  ...FULLY_EQUIPPED_SPECS,
];

/** One device for each platform that `row` applies to. */
export function listRowDevices(row: Row): DeviceSpec[] {
  return ['ios', 'android'].flatMap(
    platform =>
      CANDIDATE_SPECS.find(spec => spec.info.platform === platform && isRowApplicable(row, spec)) ??
      []
  );
}

export async function simulateRow(
  row: Row | null,
  spec: DeviceSpec,
  role: UserRole,
  testKeys: readonly TestKey[] = TEST_KEYS
): Promise<KnownResult[]> {
  const simulator = createSimulator(spec);
  row?.setEnabled(simulator, true);
  return (await simulateCheckup(simulator, testKeys, role)).record.results.filter(isKnownResult);
}

export function isFaultCaught(
  fault: Fault,
  { info }: DeviceSpec,
  role: UserRole,
  results: readonly KnownResult[]
): boolean {
  const acceptedOutcome = fault.acceptedAffirmingOutcomes?.[info.platform];
  const isAccepted = (result: KnownResult) =>
    isUnconfirmed(result) ||
    acceptedOutcome === 'any' ||
    (acceptedOutcome === 'skip' && result.outcome === 'skipped');
  return results
    .filter(({ testKey }) => fault.testKeys.includes(testKey))
    .some(result => result.outcome === 'fail' || (role === 'affirming' && isAccepted(result)));
}
