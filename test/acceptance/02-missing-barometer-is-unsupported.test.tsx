import { getTestDefinition } from '@probewise/core';
import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { getActiveRecord, pressButton, renderApp, waitForText } from '../support/renderApp';

it('shows a missing barometer as not available and leaves it out of the score', async () => {
  const simulator = createSimulator('android-budget');
  // With one failure of weight 1, the score reveals its denominator.
  simulator.phone.brokenComponents.add('vibration');
  const runtime = await renderApp(simulator, 'truthful');

  await pressButton('Start full checkup');
  await waitForText('Results');
  await pressButton(/^Sensors/);

  const { session, results } = getActiveRecord(runtime);
  const passedWeight = results
    .filter(({ testKey, outcome }) => outcome === 'pass' && testKey !== 'barometer')
    .reduce((sum, { testKey }) => sum + getTestDefinition(testKey).weight, 0);
  expect(screen.getByRole('button', { name: /^Barometer/ })).toHaveTextContent(/Not available/);
  expect(session.score).toBeCloseTo((100 * passedWeight) / (passedWeight + 1), 5);
});
