import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { pressButton, renderApp, startSingleTest, waitForText } from '../support/renderApp';

it('offers to load the data again after a failed read', async () => {
  const simulator = createSimulator('iphone-pro');
  jest
    .spyOn(simulator.services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('SQLITE_BUSY'));
  await renderApp(simulator);

  await pressButton('Try again');

  expect(simulator.system.state.restartCount).toBe(1);
});

it('shows the results and says that they are not saved while the disk is full', async () => {
  const simulator = createSimulator('iphone-pro');
  await renderApp(simulator);
  jest
    .spyOn(simulator.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await startSingleTest('Hardware', 'Storage');
  await waitForText('Results');

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
});
