import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { getSavedResult, pressButton, renderApp, waitForText } from '../support/renderApp';

let simulator, runtime;

beforeEach(async () => {
  simulator = createSimulator('iphone-pro');
  runtime = await renderApp(simulator);
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

async function crashTouchTest() {
  await pressButton(/^Screen/);
  await pressButton(/^Run all/);
  await waitForText('Rest five fingers on it');
  act(() => runtime.runnerChannel.updateState({ countedTestKeys: null }));
  await pressButton('Back to Home');
}

function listCrashKeys() {
  return [...simulator.services.keyValueStorage.values.keys()].filter(key =>
    key.startsWith('crash:')
  );
}

it('returns to Home with the session kept', async () => {
  await crashTouchTest();

  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  expect(getSavedResult(runtime, 'touch_grid').outcome).toBe('pass');
});

it('records the error on the device', async () => {
  await crashTouchTest();

  expect(listCrashKeys()).toHaveLength(1);
});

it('records nothing when crash reporting is off', async () => {
  await pressButton('Settings');
  fireEvent.press(screen.getByRole('switch', { name: /^Crash reporting/ }));
  await pressButton('Home');

  await crashTouchTest();

  expect(listCrashKeys()).toEqual([]);
});
