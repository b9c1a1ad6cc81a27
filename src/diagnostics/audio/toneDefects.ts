import { computeQuantile } from '@/utils/math';

import {
  findSettledPhasor,
  getDifferencePower,
  getPower,
  type Envelope,
  type Phasor,
} from './envelope';
import { summarizeBand, type PowerSpectrum } from './fft';
import { convertToDb } from './levels';

/** Working speakers reach -18 dB in orders 4 to 9, and stay under -49 dB in these. */
const BUZZ_ORDERS = { min: 10, max: 20 };

/** A harmonic counts when it is this far above the median within `FLOOR_HALF_WIDTH_HZ` of it. */
const MIN_LINE_SNR_DB = 10;
const FLOOR_HALF_WIDTH_HZ = 250;

/** A sine has 29% of its samples within a tenth of its peak; one that is clipped has more. */
const CLIPPING = { peakFraction: 0.9, minSampleFraction: 0.45 };

export const GAP_DEPTH_DB = 10;

/** In steps of the envelope. */
const MIN_GAP_LENGTH = 2;
const ONSET_LENGTH = 4;

export function isClipped(samples: Int16Array): boolean {
  const magnitudes = new Int32Array(samples).map(Math.abs);
  const limit = CLIPPING.peakFraction * magnitudes.reduce((max, value) => Math.max(max, value), 0);
  const nearPeakCount = magnitudes.filter(magnitude => magnitude > limit).length;
  return nearPeakCount > CLIPPING.minSampleFraction * samples.length;
}

/** The power of the harmonics in `BUZZ_ORDERS` over that of the tone; -Infinity when none counts. */
export function measureBuzzDb(spectrum: PowerSpectrum, toneHz: number): number {
  const { powers, binWidthHz } = spectrum;
  const getLinePower = (order: number) =>
    summarizeBand(spectrum, order * toneHz, binWidthHz).peakPower;
  const maxHz = powers.length * binWidthHz - FLOOR_HALF_WIDTH_HZ;
  let buzzPower = 0;
  for (
    let order = BUZZ_ORDERS.min;
    order <= Math.min(BUZZ_ORDERS.max, maxHz / toneHz);
    order += 1
  ) {
    const floorPower = summarizeBand(spectrum, order * toneHz, FLOOR_HALF_WIDTH_HZ).medianPower;
    const linePower = getLinePower(order);
    if (convertToDb(linePower / floorPower) >= MIN_LINE_SNR_DB) buzzPower += linePower;
  }
  return convertToDb(buzzPower / getLinePower(1));
}

/** The number of gaps after the tone's onset. 0 when the noise alone could cancel the tone. */
export function countDropouts(envelope: Envelope): number {
  const settled = findSettledPhasor(envelope);
  const gapPower = getPower(settled) / 10 ** (GAP_DEPTH_DB / 10);
  const stepPowers = envelope.map((phasor, index) =>
    getDifferencePower(phasor, envelope[index - 1] ?? phasor)
  );
  if (computeQuantile(stepPowers, 0.75) > gapPower) return 0;

  const isTone = (phasor: Phasor) => getDifferencePower(phasor, settled) < getPower(settled) / 3;
  let toneLength = 0;
  let gapLength = 0;
  let dropoutCount = 0;
  for (const phasor of envelope) {
    if (toneLength < ONSET_LENGTH) {
      toneLength = isTone(phasor) ? toneLength + 1 : 0;
    } else {
      gapLength = getPower(phasor) < gapPower ? gapLength + 1 : 0;
      if (gapLength === MIN_GAP_LENGTH) dropoutCount += 1;
    }
  }
  return dropoutCount;
}
