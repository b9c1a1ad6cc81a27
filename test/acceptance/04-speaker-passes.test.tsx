import { createSimulator } from '../../dev/simulator';
import {
  getSavedResult,
  pressButton,
  renderApp,
  startSingleTest,
  waitForText,
} from '../support/renderApp';

it('passes the speaker automatically in a quiet room, with a peak at 1000 Hz', async () => {
  const runtime = await renderApp(createSimulator('iphone-pro'));

  await startSingleTest('Audio', 'Loudspeaker');
  await waitForText('Results');
  await pressButton(/^Loudspeaker/);

  expect(getSavedResult(runtime, 'loudspeaker')).toMatchObject({ outcome: 'pass', method: 'auto' });
  expect(await waitForText('1000 Hz')).toBeOnTheScreen();
});
