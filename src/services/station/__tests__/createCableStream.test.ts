import { StationLink } from '../../../../modules/station-link';
import { createCableStream } from '../createCableStream';

jest.mock('../../../../modules/station-link', () => ({
  StationLink: { startListening: jest.fn(), stopListening: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks().useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  [true, 'charging', [[27460]]],
  [true, 'full', [[27460]]],
  [true, 'unplugged', []],
  [false, 'charging', []],
])(
  'listens on an iPhone only in the foreground (%s) and on power (%s)',
  async (isForeground, chargeState, expectedCalls) => {
    createCableStream(
      { isForeground: () => isForeground, subscribeToForeground: () => {} },
      { getPowerStatus: async () => ({ chargeState }) }
    );

    await jest.advanceTimersByTimeAsync(1000);

    expect(StationLink.startListening.mock.calls).toEqual(expectedCalls);
  }
);
