import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import {
  advanceTime,
  getActiveRecord,
  getSavedResult,
  pressButton,
  renderApp,
  startSingleTest,
  waitForText,
} from '../support/renderApp';

async function failStorageTest() {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('storage');
  const runtime = await renderApp(simulator);
  await startSingleTest('Hardware', 'Storage');
  await waitForText('Storage failed');
  await pressButton('Continue');
  return { simulator, runtime };
}

it('labels a single test as a partial run', async () => {
  await renderApp(createSimulator('iphone-pro'));

  await startSingleTest('Hardware', 'Storage');

  expect(await waitForText(/^Grade A for Storage only/)).toBeOnTheScreen();
});

it('recomputes the grade and says so when a retest passes', async () => {
  const { simulator } = await failStorageTest();
  expect(screen.getByText(/^Grade F/)).toBeOnTheScreen();

  simulator.phone.brokenComponents.clear();
  await pressButton('Retest Storage');

  expect(await waitForText(/^Passed on retest/)).toBeOnTheScreen();
  expect(screen.getByText(/^Grade A/)).toBeOnTheScreen();
});

it('opens what was measured from a result row', async () => {
  await failStorageTest();

  await pressButton(/^Storage/);

  expect(screen.getByText('Advertised capacity')).toBeOnTheScreen();
  expect(screen.getByText('256 GB')).toBeOnTheScreen();
});

it('keeps the screen awake only while the runner is open', async () => {
  const simulator = createSimulator('iphone-pro');
  await renderApp(simulator);

  await startSingleTest('Screen', 'Multitouch');
  expect(simulator.system.state.isKeptAwake).toBe(true);

  await waitForText('Results');
  expect(simulator.system.state.isKeptAwake).toBe(false);
});

it('stops the timeout while the exit confirmation is open', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('touchscreen');
  const runtime = await renderApp(simulator);
  await startSingleTest('Screen', 'Multitouch');

  await pressButton('Leave checkup');
  await advanceTime(60_000);

  expect(getSavedResult(runtime, 'multitouch').outcome).toBe('pending');
});

it('stays in the runner when the user cancels the exit', async () => {
  const runtime = await renderApp(createSimulator('iphone-pro'));
  await startSingleTest('Screen', 'Dead pixels');

  await pressButton('Leave checkup');
  await pressButton('Keep testing');

  expect(screen.getByText('Show the colours')).toBeOnTheScreen();
  expect(getActiveRecord(runtime).session.status).toBe('in_progress');
});

it.each([
  ['iphone-pro', 'Lenses and 3D sensors'],
  ['tablet-wifi', 'Lenses'],
])('asks for the camera of %s only for parts that it has', async (deviceId, expectedText) => {
  const simulator = createSimulator(deviceId);
  simulator.phone.resetPermissions();
  await renderApp(simulator);

  await pressButton('Start full checkup');

  expect(await waitForText(expectedText)).toBeOnTheScreen();
});
