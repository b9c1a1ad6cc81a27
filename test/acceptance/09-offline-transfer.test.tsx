import { act, screen } from '@testing-library/react-native';

import { openFinishedCheckup, waitForText } from '../support/renderApp';
import { sendByCode } from '../support/sendByCode';

it('queues a transfer without a network and sends it after reconnecting', async () => {
  const { simulator, record } = await openFinishedCheckup();
  simulator.connectivity.setOnline(false);

  await sendByCode('ABC23XYZ');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  act(() => simulator.connectivity.setOnline(true));

  expect(await waitForText('Sent to Stand-in Repairs')).toBeOnTheScreen();
  expect(simulator.shop.state.receivedPayloads).toMatchObject([record]);
});
