import { StationLink } from '../../../../modules/station-link';
import { createCableStream } from '../createCableStream';

jest.mock('../../../../modules/station-link', () => ({
  StationLink: { startListening: jest.fn(), stopListening: jest.fn() },
}));

let isListening, setForeground, stream;

beforeEach(() => {
  let isForeground = true;
  isListening = false;
  StationLink.startListening.mockImplementation(port => (isListening = port === 27460));
  StationLink.stopListening.mockImplementation(() => (isListening = false));
  stream = createCableStream({
    isForeground: () => isForeground,
    subscribeToForeground: listener => {
      setForeground = value => listener((isForeground = value));
    },
  });
});

it('does not listen on an iPhone without a request', () => {
  setForeground(true);

  expect(isListening).toBe(false);
});

it('listens until the last request is released', () => {
  const [releaseFirst, releaseSecond] = [stream.requestListening(), stream.requestListening()];

  releaseFirst();
  expect(isListening).toBe(true);
  releaseSecond();
  expect(isListening).toBe(false);
});

it('stops listening while the app is in the background', () => {
  stream.requestListening();

  setForeground(false);
  expect(isListening).toBe(false);
  setForeground(true);
  expect(isListening).toBe(true);
});
