import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { getActiveRecord, pressButton, renderApp, waitForText } from '../support/renderApp';

it('grades C when every test passes except the touch grid', async () => {
  const simulator = createSimulator('android-budget');
  simulator.phone.brokenComponents.add('touchscreen');
  simulator.screen.state.deadStrip = { top: 0.9, bottom: 1 };
  const runtime = await renderApp(simulator, 'truthful');

  await pressButton('Start full checkup');
  await waitForText('Results');

  const failures = getActiveRecord(runtime).results.filter(({ outcome }) => outcome === 'fail');
  expect(failures.map(({ testKey }) => testKey)).toEqual(['touch_grid']);
  expect(screen.getByLabelText('Grade C')).toBeOnTheScreen();
  expect(screen.getByText(/Grade limited to C.*Touch screen/)).toBeOnTheScreen();
});
