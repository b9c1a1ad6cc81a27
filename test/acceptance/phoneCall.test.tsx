import { fireEvent, screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import {
  getSavedResult,
  pressButton,
  renderApp,
  restartApp,
  startSingleTest,
  waitForText,
} from '../support/renderApp';

async function dialNumber(phoneNumber, simulator = createSimulator('iphone-pro')) {
  const runtime = await renderApp(simulator);
  await startSingleTest('Connectivity', 'Phone call');
  fireEvent.changeText(screen.getByLabelText('Number to call'), phoneNumber);
  await pressButton('Open the dialer');
  return { simulator, runtime };
}

it('hands the dialer the number without its punctuation', async () => {
  const { simulator } = await dialNumber('+1 (202) 555-0199');

  expect(simulator.connectivity.cellular.dialedNumbers).toEqual(['+12025550199']);
});

it.each([
  ['', /Enter a phone number/],
  ['*#21#', /Enter a phone number/],
  ['911', /emergency number/],
])('refuses to dial "%s"', async (phoneNumber, expectedError) => {
  const { simulator } = await dialNumber(phoneNumber);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(simulator.connectivity.cellular.dialedNumbers).toEqual([]);
});

it('never stores the number', async () => {
  const simulator = createSimulator('iphone-pro');
  const setItem = jest.spyOn(simulator.services.keyValueStorage, 'setItem');
  await dialNumber('2025550199', simulator);

  await pressButton('Yes, it did');
  await waitForText('Results');

  expect(setItem.mock.calls.join()).not.toContain('2025550199');
});

it('does not ask about a call that the user cancelled', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.services.cellular.openDialer = async () => false;

  await dialNumber('2025550199', simulator);

  expect(screen.getByDisplayValue('2025550199')).toBeOnTheScreen();
  expect(screen.queryByText('Did the call connect?')).toBeNull();
});

it('skips when the SIM turns out to have no credit', async () => {
  const { runtime } = await dialNumber('2025550199');

  await pressButton('No SIM or credit');

  expect(getSavedResult(runtime, 'cellular_call').outcome).toBe('skipped');
});

it('resumes at the question after the app restarts during the call', async () => {
  const { simulator } = await dialNumber('2025550199');

  const runtime = await restartApp(simulator);
  await pressButton('History');
  await pressButton(/^Resume/);
  await pressButton('Yes, it did');

  expect(getSavedResult(runtime, 'cellular_call').outcome).toBe('pass');
  expect(simulator.connectivity.cellular.dialedNumbers).toHaveLength(1);
});
