import { screen } from '@testing-library/react-native';

import { createSimulator } from '../../dev/simulator';
import { getSavedResult, pressButton, renderApp, waitForText } from '../support/renderApp';

async function leaveAtDisplayTest({ detachUser }) {
  await pressButton('Start full checkup');
  await waitForText('Show the colours');
  detachUser();
  await pressButton('Leave checkup');
  await pressButton('Leave');
}

it('lists a checkup that was left as incomplete, and resumes at its next pending test', async () => {
  const runtime = await renderApp(createSimulator('iphone-pro'), 'truthful');
  await leaveAtDisplayTest(runtime);

  await pressButton('History');
  expect(screen.getByText(/^Incomplete/)).toBeOnTheScreen();
  await pressButton('Resume checkup');

  expect(screen.getByText('Show the colours')).toBeOnTheScreen();
  expect(getSavedResult(runtime, 'touch_grid').outcome).toBe('pass');
});

it('resumes the last checkup from Home, and goes on counting', async () => {
  await leaveAtDisplayTest(await renderApp(createSimulator('iphone-pro'), 'truthful'));

  await pressButton('Resume checkup');

  expect(screen.getByText('Show the colours')).toBeOnTheScreen();
  expect(screen.getByText('37 of 41')).toBeOnTheScreen();
});
