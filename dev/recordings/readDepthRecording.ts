import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { frameSchema, parseFields } from '@/diagnostics/depth/validateFrame';
import {
  MAX_FRAME_SIDE_PX,
  type DepthCameraSide,
  type DepthFrame,
} from '@/services/depth/depthServices';

import { decodeFile, decompressPixels } from './recordingFiles';

const CONFIDENCE_FILE_NAME = 'confidence.u8.gz';
const POSES_FILE_NAME = 'poses.json';
const MAX_CONFIDENCE = 2;

const metaSchema = frameSchema.pick({ kind: true, width: true, height: true }).extend({
  frameCount: z.int().nonnegative(),
  frameIntervalMs: z.number().positive().default(100),
  intrinsics: z
    .object({
      fx: z.number().positive(),
      fy: z.number().positive(),
      cx: z.number(),
      cy: z.number(),
    })
    .partial({ fy: true, cx: true, cy: true })
    .nullish(),
  faceBounds: frameSchema.shape.faceBounds.default(null),
  expected: z.string().optional(),
});

type Meta = z.infer<typeof metaSchema>;

export interface DepthRecording {
  name: string;
  side: DepthCameraSide;
  frames: DepthFrame[];
  /** `pass` when the frames suffice for one; `not_fail` for a healthy sensor in a poor scene. */
  expected: string | undefined;
}

function decodeConfidence(compressedBytes: Buffer, meta: Meta): Buffer {
  const levels = decompressPixels(compressedBytes, meta, 1);
  const invalidLevel = levels.find(level => level > MAX_CONFIDENCE);
  if (invalidLevel !== undefined) {
    throw new Error(`confidence is ${invalidLevel} (expected 0 to ${MAX_CONFIDENCE})`);
  }
  return levels;
}

/** One pose for each frame; null where tracking was lost. */
function decodePoses(bytes: Buffer, { frameCount }: Meta) {
  const posesSchema = z.array(frameSchema.shape.pose).length(frameCount);
  return parseFields('poses', posesSchema, JSON.parse(bytes.toString()));
}

/** Subsamples one frame as the native module does. */
function extractFrame(
  meta: Meta,
  depthBytes: Buffer,
  levels: Buffer | null,
  frameIndex: number
): Omit<DepthFrame, 'pose'> {
  const stride = Math.ceil(Math.max(meta.width, meta.height) / MAX_FRAME_SIDE_PX);
  const width = Math.floor(meta.width / stride);
  const height = Math.floor(meta.height / stride);
  const sourceIndexes = Array.from({ length: width * height }, (_, index) => {
    const sourceRow = frameIndex * meta.height + Math.floor(index / width) * stride;
    return sourceRow * meta.width + (index % width) * stride;
  });
  return {
    kind: meta.kind,
    width,
    height,
    timestampMs: frameIndex * meta.frameIntervalMs,
    depthMm: Uint16Array.from(sourceIndexes, index => depthBytes.readUInt16LE(index * 2)),
    confidence: levels && Uint8Array.from(sourceIndexes, index => levels.readUInt8(index)),
    rotationDegrees: 0,
    focalLengthPx: meta.intrinsics == null ? null : meta.intrinsics.fx / stride,
    faceBounds: meta.faceBounds,
    hasAbsoluteScale: true,
  };
}

/** Reads the format in docs/depth-tests.md. An error names the file, the field and its value. */
export function readDepthRecording(directory: string): DepthRecording {
  const meta = decodeFile(directory, 'meta.json', bytes =>
    parseFields('meta', metaSchema, JSON.parse(bytes.toString()))
  );
  const depthBytes = decodeFile(directory, 'depth.u16.gz', bytes =>
    decompressPixels(bytes, meta, 2)
  );
  const levels =
    meta.kind === 'lidar' || existsSync(path.join(directory, CONFIDENCE_FILE_NAME))
      ? decodeFile(directory, CONFIDENCE_FILE_NAME, bytes => decodeConfidence(bytes, meta))
      : null;
  const poses = existsSync(path.join(directory, POSES_FILE_NAME))
    ? decodeFile(directory, POSES_FILE_NAME, bytes => decodePoses(bytes, meta))
    : [];
  return {
    name: path.basename(directory),
    side: meta.kind === 'truedepth' ? 'front' : 'rear',
    frames: Array.from({ length: meta.frameCount }, (_, frameIndex) => ({
      ...extractFrame(meta, depthBytes, levels, frameIndex),
      pose: poses[frameIndex] ?? null,
    })),
    expected: meta.expected,
  };
}
