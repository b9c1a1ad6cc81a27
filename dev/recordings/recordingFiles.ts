import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { convertToError } from '@/utils/async';

export function decodeFile<Content>(
  directory: string,
  fileName: string,
  decode: (bytes: Buffer) => Content
) {
  try {
    return decode(readFileSync(path.join(directory, fileName)));
  } catch (error) {
    throw new Error(`${fileName}: ${convertToError(error).message}`);
  }
}

export function decompressPixels(
  compressedBytes: Buffer,
  meta: Record<'frameCount' | 'height' | 'width', number>,
  bytesPerPixel: number
): Buffer {
  const { frameCount, height, width } = meta;
  const bytes = gunzipSync(compressedBytes);
  if (bytes.length !== frameCount * height * width * bytesPerPixel) {
    throw new Error(
      `length ${bytes.length / bytesPerPixel} does not match frameCount ${frameCount} × height ${height} × width ${width}`
    );
  }
  return bytes;
}
