import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { pressButton, renderApp, restartApp } from '../support/renderApp';

it('shows "No checkups yet" on Home', async () => {
  await renderApp(createSimulator('iphone-pro'));

  expect(screen.getByText('No checkups yet')).toBeOnTheScreen();
});

it('shows an empty History', async () => {
  await renderApp(createSimulator('iphone-pro'));

  await pressButton('History');

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

it('does not show the welcome again once it is dismissed', async () => {
  const simulator = createSimulator('iphone-pro');
  await renderApp(simulator);

  await pressButton('Dismiss');
  await restartApp(simulator);

  expect(screen.queryByText(/^Know before you buy/)).toBeNull();
});

it('asks for no permission and opens no hardware at launch', async () => {
  const simulator = createSimulator('iphone-pro');
  const requests = Object.values(simulator.services.permissions).map(permission =>
    jest.spyOn(permission, 'requestAccess')
  );
  const startActivity = jest.spyOn(simulator.phone, 'startActivity');

  await renderApp(simulator);

  expect([...requests, startActivity].flatMap(spy => spy.mock.calls)).toEqual([]);
});
