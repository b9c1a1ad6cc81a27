import { z } from 'zod';

import { DEPTH_SENSOR_KINDS, type DepthFrame } from '@/services/depth/depthServices';

const MIN_FRAME_SIDE_PX = 8;
const MAX_INPUT_TEXT_LENGTH = 40;

/** A face that is partly out of view has bounds beyond the frame. Bounds in pixels are rejected. */
const offsetSchema = z.number().gt(-1).lt(1);
const extentSchema = z.number().positive().max(3);

export const frameSchema = z.object({
  kind: z.enum(DEPTH_SENSOR_KINDS),
  width: z.int().min(MIN_FRAME_SIDE_PX),
  height: z.int().min(MIN_FRAME_SIDE_PX),
  timestampMs: z.number(),
  depthMm: z.instanceof(Uint16Array),
  confidence: z.instanceof(Uint8Array).nullable(),
  rotationDegrees: z.literal([0, 90, 180, 270]),
  focalLengthPx: z.number().positive().nullable(),
  faceBounds: z
    .object({ x: offsetSchema, y: offsetSchema, width: extentSchema, height: extentSchema })
    .nullable(),
  pose: z.array(z.number()).length(16).nullable(),
  hasAbsoluteScale: z.boolean(),
});

function formatInput(input: unknown): string {
  // JSON has no text for undefined, NaN or Infinity.
  if (input === undefined || typeof input === 'number') return String(input);
  return JSON.stringify(input).slice(0, MAX_INPUT_TEXT_LENGTH);
}

/** Throws an error that names each invalid field of `subject` and its value. */
export function parseFields<Output>(subject: string, schema: z.ZodType<Output>, value: unknown) {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(
    ({ path, input, message }) =>
      `${[subject, ...path].join('.')} is ${formatInput(input)} (${message})`
  );
  throw new Error(descriptions.join('; '));
}

export function validateFrame(frame: DepthFrame): void {
  const { kind, width, height, depthMm, confidence } = parseFields('frame', frameSchema, frame);
  if (kind === 'lidar' && confidence === null) {
    throw new Error('frame.confidence is null, but kind lidar requires it');
  }
  for (const [field, pixels] of Object.entries({ depthMm, confidence })) {
    if (pixels !== null && pixels.length !== width * height) {
      throw new Error(
        `frame.${field} length ${pixels.length} does not match width ${width} × height ${height}`
      );
    }
  }
}
