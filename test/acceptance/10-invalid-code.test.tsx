import { openFinishedCheckup, waitForText } from '../support/renderApp';
import { sendByCode } from '../support/sendByCode';

it('shows "Code not recognised", fails the transfer and sends no session', async () => {
  const { simulator, runtime } = await openFinishedCheckup();
  simulator.shop.state.forcedReply = { status: 'invalid' };

  await sendByCode('ABC23XYZ');

  expect(await waitForText('Code not recognised')).toBeOnTheScreen();
  expect(runtime.store.getState().transfers.items).toMatchObject([{ status: 'failed' }]);
  expect(simulator.shop.state.requests).toEqual(['validateCode']);
});
