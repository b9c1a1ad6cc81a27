import { createPayload } from '@probewise/core';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, openFinishedCheckup, pressButton } from '../support/renderApp';

const BANNER_TEXT = 'Shop station connected. Send this session?';

async function attachStation() {
  const { simulator, record } = await openFinishedCheckup();
  act(() => simulator.station.setAttached(true));
  return { station: simulator.station, record };
}

it('sends the payload to the station when the user confirms the banner', async () => {
  const { station, record } = await attachStation();

  await pressButton('Send by cable');

  expect(station.state.receivedPayloads).toEqual([createPayload(record)]);
  expect(screen.getByText('Sent to Stand-in Repairs')).toBeOnTheScreen();
});

it('shows the banner on a screen that opens after the cable went in', async () => {
  await attachStation();

  await pressButton('Send to shop');

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/^Stand-in Repairs will get/)).toBeOnTheScreen();
});

it('shows no banner for a computer that is not a station', async () => {
  const { simulator } = await openFinishedCheckup();

  act(() => simulator.station.sendBytes(new TextEncoder().encode('GET / HTTP/1.1')));

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('sends nothing before the user confirms', async () => {
  const { station } = await attachStation();

  await advanceTime(60_000);

  expect(station.state.receivedPayloads).toEqual([]);
});

it('fails when the cable is pulled, and lets the user send again', async () => {
  const { station } = await attachStation();
  station.state.latencyMs = 5000;
  await pressButton('Send by cable');

  await act(async () => station.setAttached(false));
  expect(screen.getByText(/The cable came out/)).toBeOnTheScreen();
  act(() => station.setAttached(true));
  await pressButton('Send again');
  await advanceTime(5000);

  expect(station.state.receivedPayloads).toHaveLength(1);
});

it('leads from Home to the banner of the last checkup', async () => {
  await attachStation();
  await pressButton('Back');

  await pressButton('Open the last checkup');

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('still shows a finished transfer on the next screen', async () => {
  await attachStation();
  await pressButton('Send by cable');

  await pressButton('Send to shop');

  expect(screen.getByText('Sent to Stand-in Repairs')).toBeOnTheScreen();
});
