import fc from 'fast-check';

import { encodeFrame, FrameDecoder } from '../frames';

it('writes a big-endian count of UTF-8 bytes', () => {
  expect(Buffer.from(encodeFrame(['é'])).toString('hex')).toBe('000000065b22c3a9225d');
});

it('recovers every message however the stream is split and joined', () => {
  const messagesArbitrary = fc.array(fc.array(fc.string({ unit: 'binary' })));
  const property = fc.property(
    messagesArbitrary,
    fc.array(fc.nat(), { size: 'medium' }),
    (messages, positions) => {
      const stream = Buffer.concat(messages.map(encodeFrame));
      const offsets = [0, ...positions.map(position => position % (stream.length + 1))].sort(
        (first, second) => first - second
      );
      const decoder = new FrameDecoder();

      const bodies = offsets.flatMap((offset, index) => [
        ...decoder.decodeChunk(stream.subarray(offset, offsets[index + 1])),
      ]);

      expect(bodies.map(body => JSON.parse(Buffer.from(body).toString()))).toEqual(messages);
      expect(decoder.hasPartialFrame).toBe(false);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('refuses an oversized length from the header alone', () => {
  expect(() => [...new FrameDecoder().decodeChunk(Uint8Array.of(0, 4, 0, 1))]).toThrow(
    'frame length 262145'
  );
});

it('yields an empty frame without waiting for more bytes', () => {
  expect([...new FrameDecoder().decodeChunk(new Uint8Array(4))]).toEqual([new Uint8Array(0)]);
});
