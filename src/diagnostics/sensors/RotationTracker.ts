import type { MotionSample } from '@/services/sensors/sensorsServices';

import { addScaled, computeDistance, computeMagnitude, ZERO_VECTOR } from './vector';

/** Uncalibrated bias is at most about 6°/s; a deliberate turn is 30°/s or more. */
const MAX_REST_RATE_DPS = 10;
const MIN_TURN_RATE_DPS = 15;

/** A longer gap between samples is a pause in delivery, not rotation. */
const MAX_SAMPLE_GAP_SEC = 0.5;

/** Integrates gyroscope samples into the angle that the device has turned, about any axis. */
export class RotationTracker {
  sampleCount = 0;
  peakRateDps = 0;
  /** The rotation vector, in degrees. */
  rotation = ZERO_VECTOR;
  private minRateDps = Infinity;
  private peakAngleDeg = 0;
  private previousSample: MotionSample | null = null;

  /** Zero until the sensor has also read rest: one stuck at a high rate integrates without a turn. */
  get turnedDeg(): number {
    return this.minRateDps < MAX_REST_RATE_DPS ? this.peakAngleDeg : 0;
  }

  get hasResponded(): boolean {
    return this.peakRateDps - this.minRateDps >= MIN_TURN_RATE_DPS;
  }

  addSample(sample: MotionSample): void {
    const rateDps = computeMagnitude(sample);
    if (!Number.isFinite(rateDps)) return;
    const previousSample = this.previousSample ?? sample;
    this.previousSample = sample;
    this.sampleCount += 1;
    this.peakRateDps = Math.max(this.peakRateDps, rateDps);
    this.minRateDps = Math.min(this.minRateDps, rateDps);

    // A hand changes the rate gradually. Noise changes it by its own size on every sample.
    const isSmooth = computeDistance(sample, previousSample) < rateDps / 2;
    const elapsedSec = sample.timestampSec - previousSample.timestampSec;
    if (rateDps < MIN_TURN_RATE_DPS || !isSmooth || elapsedSec > MAX_SAMPLE_GAP_SEC) return;
    this.rotation = addScaled(this.rotation, sample, elapsedSec);
    this.peakAngleDeg = Math.max(this.peakAngleDeg, computeMagnitude(this.rotation));
  }
}
