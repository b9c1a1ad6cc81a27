import { createSimulator } from '../../dev/simulator';
import {
  getSavedResult,
  pressButton,
  renderApp,
  startSingleTest,
  waitForText,
} from '../support/renderApp';

it('shows "Permission needed" without the microphone permission, and records a skip', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.permissions.microphone = 'denied';
  const runtime = await renderApp(simulator);

  await startSingleTest('Audio', 'Bottom microphone');
  expect(await waitForText('Permission needed')).toBeOnTheScreen();
  await pressButton('Skip');

  expect(getSavedResult(runtime, 'microphone_bottom').outcome).toBe('skipped');
});
