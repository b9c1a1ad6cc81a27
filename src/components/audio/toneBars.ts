import { AUDIO_LIMITS } from '@probewise/core';

import type { ToneAnalysis } from '@/diagnostics/audio/detectTone';
import { summarizeBand } from '@/diagnostics/audio/fft';
import { convertToDb } from '@/diagnostics/audio/levels';
import { GAP_DEPTH_DB } from '@/diagnostics/audio/toneDefects';
import type { ColorName } from '@/theme';

export interface Bar {
  heightFraction: number;
  color: ColorName;
}

/** The tone's band is the middle one of `TONE_BANDS`. */
export const TONE_BANDS = { count: 13, widthHz: AUDIO_LIMITS.toneHz / 7 };
export const BUZZ_BANDS = { count: 40, widthHz: AUDIO_LIMITS.toneHz / 2 };

const MIN_RANGE_DB = 40;
const FLOOR_HEIGHT_DB = 5;

/** A band this far above the quietest one is drawn as a sound, not as noise. */
const PROMINENT_LEVEL_DB = 15;
const STEPS_PER_BAR = 4;

export const SILENT_BARS = new Array<Bar>(TONE_BANDS.count).fill({
  heightFraction: 0,
  color: 'borderStrong',
});

export function listSpectrumBars(
  { spectrum, isDetected, defect }: ToneAnalysis,
  { count, widthHz }: typeof TONE_BANDS
): Bar[] {
  const levelsDb = Array.from({ length: count }, (_, index) =>
    convertToDb(1 + summarizeBand(spectrum, (index + 1) * widthHz, widthHz / 4).peakPower)
  );
  const floorDb = Math.min(...levelsDb);
  const rangeDb = Math.max(MIN_RANGE_DB, Math.max(...levelsDb) - floorDb) + FLOOR_HEIGHT_DB;
  const bandsPerOrder = Math.round(AUDIO_LIMITS.toneHz / widthHz);
  return levelsDb.map((levelDb, index) => {
    const order = (index + 1) / bandsPerOrder;
    const isBuzz =
      defect === 'buzz' && Number.isInteger(order) && levelDb - floorDb > PROMINENT_LEVEL_DB;
    const otherColor = isBuzz ? 'warning' : 'borderStrong';
    return {
      heightFraction: (levelDb - floorDb + FLOOR_HEIGHT_DB) / rangeDb,
      color: order === 1 && isDetected ? 'accent' : otherColor,
    };
  });
}

/** The tone's level over time, from its onset. Each bar shows the lowest level of its steps. */
export function listEnvelopeBars({ envelopeDb, levelDb }: ToneAnalysis): Bar[] {
  const onsetIndex = envelopeDb.findIndex(stepDb => stepDb > levelDb - GAP_DEPTH_DB);
  const stepsDb = envelopeDb.slice(onsetIndex + 1);
  return Array.from({ length: Math.floor(stepsDb.length / STEPS_PER_BAR) }, (_, index) => {
    const depthDb =
      levelDb - Math.min(...stepsDb.slice(index * STEPS_PER_BAR, (index + 1) * STEPS_PER_BAR));
    return {
      heightFraction: Math.max(0.12, 0.9 - depthDb / MIN_RANGE_DB),
      color: depthDb > GAP_DEPTH_DB ? 'warning' : 'accent',
    };
  });
}
