import { encodeAck, encodeFrame } from '@probewise/core';

import { createFakeStation } from '../../../../dev/fakes/station/createFakeStation';
import { createTestPayload } from '../../../../test/support/records';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['15 s of silence', () => {}, 'station_timeout'],
  ['a pulled cable', station => station.setAttached(false), 'station_disconnected'],
  [
    'an acknowledgement of another session',
    station => station.sendBytes(encodeAck('other')),
    'station_timeout',
  ],
  [
    'an oversized length',
    station => station.sendBytes(Uint8Array.of(255, 0, 0, 0)),
    'station_error',
  ],
])('does not report "sent" after %s', async (_name, causeEvent, expectedResult) => {
  const station = createFakeStation();
  station.state.latencyMs = 60_000;
  station.setAttached(true);
  const result = station.link.send(createTestPayload());
  await jest.advanceTimersByTimeAsync(0);

  causeEvent(station);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe(expectedResult);
});

it('sends nothing to a station with an unknown protocol version', async () => {
  const station = createFakeStation();

  station.sendBytes(encodeFrame({ type: 'hello', protocolVersion: 2, shopName: 'Shop' }));

  expect(station.link.getStation()).toEqual({ isCompatible: false });
  expect(await station.link.send(createTestPayload())).toBe('station_disconnected');
});
