import path from 'node:path';

import { z } from 'zod';

import type { LumaFrame } from '@/diagnostics/camera/analyzeFrame';
import { parseFields } from '@/diagnostics/depth/validateFrame';

import { downsampleFrame } from '../fakes/camera/pictureDefects';

import { decodeFile, decompressPixels } from './recordingFiles';

/** The long side of the native module's frames. */
const MAX_SIDE_PX = 160;
const MIN_SIDE_PX = 48;
const MAX_ASPECT_RATIO = 3;

const metaSchema = z.object({
  width: z.int().min(MIN_SIDE_PX),
  height: z.int().min(MIN_SIDE_PX),
  frameCount: z.int().nonnegative(),
  frameIntervalMs: z.number().positive().optional(),
  expected: z.string().optional(),
});

export interface CameraClip {
  name: string;
  frames: LumaFrame[];
  /** `pass` when the light and the detail suffice; `not_fail` for a healthy lens in a poor scene. */
  expected: string | undefined;
}

function decodeMeta(bytes: Buffer) {
  const meta = parseFields('meta', metaSchema, JSON.parse(bytes.toString()));
  const { width, height } = meta;
  if (Math.max(width / height, height / width) > MAX_ASPECT_RATIO) {
    throw new Error(`width ${width} × height ${height} exceeds aspect ratio ${MAX_ASPECT_RATIO}`);
  }
  return meta;
}

/** Reads `meta.json` and `luma.u8.gz`. An error names the file, the field and its value. */
export function readCameraClip(directory: string): CameraClip {
  const meta = decodeFile(directory, 'meta.json', decodeMeta);
  const pixels = decodeFile(directory, 'luma.u8.gz', bytes => decompressPixels(bytes, meta, 1));
  const { width, height, frameCount, expected } = meta;
  const factor = Math.ceil(Math.max(width, height) / MAX_SIDE_PX);
  const frames = Array.from({ length: frameCount }, (_, index) => {
    const luma = pixels.subarray(index * width * height, (index + 1) * width * height);
    return downsampleFrame({ luma, width, height }, factor);
  });
  return { name: path.basename(directory), frames, expected };
}
