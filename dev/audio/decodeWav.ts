import type { PcmAudio } from '@/services/audio/audioServices';
import { WAV_FORMAT_PCM } from '@/services/audio/encodeWav';

import { convertToPcm } from './synthesis';

const WAV_FORMAT_FLOAT = 3;
const WAV_FORMAT_EXTENSIBLE = 0xfffe;

function findChunk(file: Buffer, chunkId: string): Buffer {
  for (let offset = 12; offset + 8 <= file.length;) {
    const byteCount = file.readUInt32LE(offset + 4);
    if (file.toString('ascii', offset, offset + 4) === chunkId) {
      return file.subarray(offset + 8, offset + 8 + byteCount);
    }
    offset += 8 + byteCount + (byteCount % 2);
  }
  throw new Error(`WAV file has no "${chunkId}" chunk`);
}

function parseFormat(chunk: Buffer) {
  if (chunk.length < 16) throw new Error(`"fmt " chunk has ${chunk.length} bytes, expected 16`);
  const isExtensible = chunk.readUInt16LE(0) === WAV_FORMAT_EXTENSIBLE && chunk.length >= 26;
  const formatTag = chunk.readUInt16LE(isExtensible ? 24 : 0);
  const channelCount = chunk.readUInt16LE(2);
  const bitDepth = chunk.readUInt16LE(14);
  const isFloat = formatTag === WAV_FORMAT_FLOAT && bitDepth === 32;
  if (!isFloat && !(formatTag === WAV_FORMAT_PCM && [16, 24, 32].includes(bitDepth))) {
    throw new Error(
      `WAV format ${formatTag} with ${bitDepth} bits is unsupported, expected 16, 24 or 32-bit PCM or 32-bit float`
    );
  }
  if (channelCount === 0) throw new Error('channel count is 0, expected at least 1');
  return { isFloat, channelCount, bitDepth, sampleRateHz: chunk.readUInt32LE(4) };
}

/** Mixes the channels down to mono. */
export function decodeWav(file: Buffer): PcmAudio {
  if (file.toString('ascii', 0, 4) !== 'RIFF' || file.toString('ascii', 8, 12) !== 'WAVE') {
    throw new Error('not a WAV file: the RIFF/WAVE header is missing');
  }
  const { isFloat, channelCount, bitDepth, sampleRateHz } = parseFormat(findChunk(file, 'fmt '));
  const data = findChunk(file, 'data');
  const sampleByteCount = bitDepth / 8;
  const readSample = (offset: number) =>
    isFloat
      ? data.readFloatLE(offset)
      : data.readIntLE(offset, sampleByteCount) / 2 ** (bitDepth - 1);

  const frameCount = Math.floor(data.length / (sampleByteCount * channelCount));
  const waveform = new Float64Array(frameCount).map((_, frameIndex) => {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel += 1) {
      sum += readSample((frameIndex * channelCount + channel) * sampleByteCount);
    }
    if (!Number.isFinite(sum))
      throw new Error(`sample ${frameIndex} is ${sum}, expected a finite number`);
    return sum / channelCount;
  });
  return convertToPcm(waveform, sampleRateHz);
}
