import { simulateCheckup } from '../../dev/simulateCheckup';

/** Runs `testKeys` on `simulator` with the simulated user, and returns the results by test key. */
export async function simulateTests(simulator, testKeys, role = 'truthful') {
  const { record } = await simulateCheckup(simulator, testKeys, role);
  return Object.fromEntries(record.results.map(result => [result.testKey, result]));
}

export async function simulateTest(simulator, testKey, role = 'truthful') {
  return (await simulateTests(simulator, [testKey], role))[testKey];
}

/** The result that the runner records when the user never records a fault. */
export function simulateAffirmedTest(simulator, testKey) {
  return simulateTest(simulator, testKey, 'affirming');
}
