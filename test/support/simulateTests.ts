import { simulateCheckup } from '../../dev/simulateCheckup';

/** Runs `testKeys` on `simulator` with the simulated user, and returns the results by test key. */
export async function simulateTests(simulator, testKeys) {
  const { record } = await simulateCheckup(simulator, testKeys);
  return Object.fromEntries(record.results.map(result => [result.testKey, result]));
}

export async function simulateTest(simulator, testKey) {
  return (await simulateTests(simulator, [testKey]))[testKey];
}
