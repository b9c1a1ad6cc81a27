import { z } from 'zod';

import type { AudioMeasurements } from './areas/audio';
import type { CameraMeasurements } from './areas/camera';
import type { ConnectivityMeasurements } from './areas/connectivity';
import type { DepthMeasurements } from './areas/depth';
import type { HardwareMeasurements } from './areas/hardware';
import type { ScreenMeasurements } from './areas/screen';
import type { SensorMeasurements } from './areas/sensors';

const MAX_FIELD_COUNT = 24;

/** Measured values are stored and sent, so a released field is never renamed or removed. */
export type Measured = Partial<
  ScreenMeasurements &
    AudioMeasurements &
    CameraMeasurements &
    DepthMeasurements &
    HardwareMeasurements &
    SensorMeasurements &
    ConnectivityMeasurements
>;

export type MeasuredValue = number | boolean | string;

/**
 * Summary values only: the bounds leave no room for a recording or a frame. It also keeps the
 * fields that `Measured` does not declare, which come from a later release.
 */
export const measuredSchema: z.ZodType<Measured> = z
  .record(
    z.string().max(40),
    z.union(
      [z.number(), z.boolean(), z.string().max(600)],
      'Invalid input: expected a number, a boolean or a string'
    )
  )
  .refine(measured => Object.keys(measured).length <= MAX_FIELD_COUNT, {
    error: `Too many fields: expected at most ${MAX_FIELD_COUNT}`,
  });
