import { getTestDefinition, type TestKey } from '@probewise/core';

import type { Services } from '@/services/services';

import type { Verdict } from '../runner/verdict';

import { isComponentMissing } from './detectCapabilities';
import { readKnownComponents } from './knownComponents';

/** The verdict of a test whose component the system does not list; null when the test can run. */
export async function judgeMissingComponent(
  services: Services,
  testKey: TestKey,
  signal: AbortSignal
): Promise<Verdict | null> {
  const { component } = getTestDefinition(testKey);
  if (!(await isComponentMissing(services, component, signal))) return null;
  const isExpected = (await readKnownComponents(services.device))[component] === true;
  if (!isExpected) return { status: 'unsupported' };

  // The Apple model table is certain, but Android vendors declare parts that they never fitted.
  return services.device.info.platform === 'ios'
    ? { status: 'fail', reason: 'not_detected' }
    : { status: 'suspect', reason: 'not_detected', canBeAbsent: true, isPartSpecific: true };
}
