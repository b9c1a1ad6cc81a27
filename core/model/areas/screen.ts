import type { ReasonEvidence } from './evidence';

export const TOUCH_LIMITS = { handsOffSec: 3 } as const;

export const SCREEN_REASONS = {
  system_gesture: 'neutral',
  touch_unfinished: 'neutral',
  ghost_touches: 'adverse',
  app_in_window: 'neutral',
} as const satisfies ReasonEvidence;

export interface ScreenMeasurements {
  cellCount: number;
  missedCellCount: number;
  columnCount: number;
  /** Row-major, with `1` for each cell that was touched and `0` for each other one. */
  touchedCellMap: string;
  peakTouchCount: number;
  requiredTouchCount: number;
  ghostTouchCount: number;
}
