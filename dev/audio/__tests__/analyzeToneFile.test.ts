import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeWav } from '@/services/audio/encodeWav';

import { analyzeToneFile } from '../analyzeToneFile';
import { decodeWav } from '../decodeWav';

const directory = mkdtempSync(path.join(tmpdir(), 'tone-'));
afterAll(() => rmSync(directory, { recursive: true }));

function analyzeContent(content) {
  const filePath = path.join(directory, 'recording.wav');
  writeFileSync(filePath, content);
  return analyzeToneFile(filePath);
}

it.each(['left', 'right', 'both'])('detects the bundled tone_%s.wav after 250 ms', channel => {
  const tonePath = path.join(__dirname, `../../../assets/tones/tone_${channel}.wav`);
  const { samples, sampleRateHz } = decodeWav(readFileSync(tonePath));
  const delayedSamples = Int16Array.from([...new Int16Array(sampleRateHz / 4), ...samples]);

  const result = analyzeContent(encodeWav(delayedSamples, sampleRateHz));

  expect(result).toMatchObject({ isDetected: true, peakHz: 1000 });
});

it('skips an odd-sized chunk before the samples', () => {
  const file = Buffer.from(encodeWav(Int16Array.of(5, -7), 16_000));
  const listChunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');

  const audio = decodeWav(Buffer.concat([file.subarray(0, 36), listChunk, file.subarray(36)]));

  expect([...audio.samples]).toEqual([5, -7]);
});

it.each([
  ['an empty file', 'not a WAV file', ''],
  ['a truncated header', 'no "data" chunk', encodeWav(new Int16Array(1), 16_000).slice(0, 38)],
  ['a low sample rate', 'sample rate is 8000 Hz', encodeWav(new Int16Array(10_000), 8000)],
  ['a short recording', 'duration is 500 ms', encodeWav(new Int16Array(8000), 16_000)],
])('rejects %s with "%s"', (_, expectedMessage, content) => {
  expect(() => analyzeContent(content)).toThrow(expectedMessage);
});

it('rejects a float sample that is not a number', () => {
  const offsets = { formatTag: 20, bitDepth: 34, firstSample: 44 };
  const file = Buffer.from(encodeWav(new Int16Array(2), 16_000));
  file.writeUInt16LE(3, offsets.formatTag);
  file.writeUInt16LE(32, offsets.bitDepth);
  file.writeFloatLE(NaN, offsets.firstSample);

  expect(() => decodeWav(file)).toThrow('sample 0 is NaN');
});
