import { createSimulator } from '../../dev/simulator';
import {
  advanceTime,
  getSavedResult,
  pressButton,
  renderApp,
  startSingleTest,
  waitForText,
} from '../support/renderApp';

it('asks the user when the tone of a covered speaker cannot be detected', async () => {
  const simulator = createSimulator('iphone-pro');
  simulator.phone.brokenComponents.add('loudspeaker');
  const runtime = await renderApp(simulator);

  await startSingleTest('Audio', 'Loudspeaker');
  expect(await waitForText('Did you hear the tone clearly?', 20_000)).toBeOnTheScreen();
  await advanceTime(3000);
  await pressButton('Yes, clearly');

  const result = getSavedResult(runtime, 'loudspeaker');
  expect(result).toMatchObject({ outcome: 'pass', method: 'manual' });
});
