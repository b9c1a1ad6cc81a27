import { createSimulator } from '../../../../dev/simulator';
import { startRun } from '../../../../test/support/startRun';

it('accepts no answer before a call has been placed', async () => {
  const run = startRun(createSimulator('iphone-pro'), ['cellular_call']);
  await run.advanceTime(500);

  await run.sendInput({ type: 'answer', answer: 'pass' });

  expect(run.results).toEqual({});
});
