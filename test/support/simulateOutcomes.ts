import { simulateTests } from './simulateTests';

/** Runs `testKeys`, and returns the keys that ended with each outcome. */
export async function simulateOutcomes(simulator, testKeys) {
  const results = await simulateTests(simulator, testKeys);
  const keysByOutcome = {};
  for (const testKey of testKeys) (keysByOutcome[results[testKey].outcome] ??= []).push(testKey);
  return keysByOutcome;
}
