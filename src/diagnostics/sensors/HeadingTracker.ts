import type { Vector } from '@/services/sensors/sensorsServices';

import { computeDistance, computeMagnitude } from './vector';

/** Earth's field is 22 to 67 µT. The margin allows for steel in buildings. */
const MIN_FIELD_UT = 15;
const MAX_FIELD_UT = 80;

/** An eighth of a turn moves the reading by 8 µT where the horizontal field is a weak 10 µT. */
const MIN_CHORD_UT = 6;

/** Noise alone gives chords of up to about three times the mean step between samples. */
const MIN_CHORD_TO_STEP_RATIO = 5;

/** A reading that retraces a straight line, as with a dead axis, comes out close to 360°. */
const MAX_ARC_DEG = 240;

/** By the law of cosines. A path through three points of a circle bends by half of their arc. */
function computeArcDeg(firstChord: number, secondChord: number, endToEnd: number): number {
  const cosine =
    (endToEnd ** 2 - firstChord ** 2 - secondChord ** 2) / (2 * firstChord * secondChord);
  return (360 / Math.PI) * Math.acos(Math.max(-1, Math.min(1, cosine)));
}

/**
 * Measures how far the compass heading has changed. A turn moves the field reading along a circle,
 * and the arc covered equals the angle turned wherever the centre is, so the constant offset of the
 * device's own magnets needs no calibration.
 */
export class HeadingTracker {
  turnedDeg = 0;
  fieldUt = 0;
  hasResponded = false;
  private readonly samples: Vector[] = [];
  private pathLengthUt = 0;

  get sampleCount(): number {
    return this.samples.length;
  }

  /** False near a magnet, and for a sensor that is not calibrated. */
  get isFieldNatural(): boolean {
    return this.fieldUt >= MIN_FIELD_UT && this.fieldUt <= MAX_FIELD_UT;
  }

  addSample(sample: Vector): void {
    const fieldUt = computeMagnitude(sample);
    if (!Number.isFinite(fieldUt)) return;
    this.fieldUt = fieldUt;
    this.pathLengthUt += computeDistance(sample, this.samples.at(-1) ?? sample);
    this.samples.push(sample);

    const start = this.samples[0] ?? sample;
    this.hasResponded ||= computeDistance(start, sample) >= MIN_CHORD_UT;
    this.turnedDeg = Math.max(this.turnedDeg, this.measureArcDeg(start, sample));
  }

  private measureArcDeg(start: Vector, end: Vector): number {
    let shortChordUt = 0;
    let longChordUt = 0;
    for (const middle of this.samples) {
      const chordsUt = [computeDistance(start, middle), computeDistance(middle, end)];
      if (Math.min(...chordsUt) <= shortChordUt) continue;
      shortChordUt = Math.min(...chordsUt);
      longChordUt = Math.max(...chordsUt);
    }

    const noiseLimitUt = (MIN_CHORD_TO_STEP_RATIO * this.pathLengthUt) / this.sampleCount;
    if (shortChordUt < Math.max(MIN_CHORD_UT, noiseLimitUt)) return 0;
    // Only a moving magnet changes the reading by more than the field's diameter.
    if (longChordUt > 2 * MAX_FIELD_UT) return 0;
    const arcDeg = computeArcDeg(shortChordUt, longChordUt, computeDistance(start, end));
    return arcDeg <= MAX_ARC_DEG ? arcDeg : 0;
  }
}
