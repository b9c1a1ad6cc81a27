import { TOUCH_LIMITS, type Measured } from '@probewise/core';

import { observeUntil, waitForAbort, waitForDuration } from '@/utils/async';

import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { judgeTouchTimeout, startClockAtFirstTouch, type TouchesInput } from './touches';
import { applyTouches, createEmptyGrid, measureGrid, type TouchGrid } from './touchGrid';
import { TouchTracker } from './TouchTracker';
import { waitForFullScreen } from './waitForFullScreen';

/** The time to read the instruction and lift the hand. */
const HANDS_OFF_DELAY_MS = 3000;

const TICK_MS = 100;

export interface TouchGridProgress extends TouchGrid {
  /** `finishing` follows the report of a dead area, while the user fills the other cells. */
  stage: 'filling' | 'finishing' | 'handsOff';
}

export type TouchGridInput =
  TouchesInput | { type: 'rotate' | 'reportDeadArea' | 'confirmDeadArea' };

type Context = StepContext<TouchGridProgress, TouchGridInput>;

/** Waits for `durationMs` in which touches can reach the grid. */
async function waitUncovered({ signal, isCovered }: Context, durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  while (remainingMs > 0 && !signal.aborted) {
    await waitForDuration(TICK_MS, signal);
    if (!isCovered()) remainingMs -= TICK_MS;
  }
}

/** Counts the points that are down, or land, while the user is asked to touch nothing. */
async function checkGhostTouches(
  context: Context,
  tracker: TouchTracker,
  counts: Measured
): Promise<Verdict> {
  let ghostTouchCount = 0;
  const judgeCount = (): Verdict => {
    const measured = { ...counts, ghostTouchCount };
    return ghostTouchCount === 0
      ? { status: 'pass', measured }
      : { status: 'suspect', reason: 'ghost_touches', measured };
  };
  let isCounting = false;
  const unsubscribe = context.subscribeToInput(input => {
    if (input.type !== 'touches') return;
    const newPointCount = input.points.length - tracker.points.length;
    tracker.addEvent(input.points);
    if (!isCounting || newPointCount <= 0) return;
    ghostTouchCount += newPointCount;
    context.reportProvisionalVerdict('touch_grid', judgeCount());
  });

  context.showInstruction('handsOff');
  await waitUncovered(context, HANDS_OFF_DELAY_MS);
  isCounting = true;
  ghostTouchCount = tracker.points.length;
  await waitUncovered(context, 1000 * TOUCH_LIMITS.handsOffSec);
  unsubscribe();
  return judgeCount();
}

/** Resolves to the grid when it is full, when the user confirms a dead area, or on abort. */
async function fillGrid(context: Context, tracker: TouchTracker): Promise<TouchGrid> {
  const { services, signal } = context;
  const emptyGrid = createEmptyGrid(services.device.info.isTablet);
  let progress: TouchGridProgress = { ...emptyGrid, stage: 'filling' };
  const updateProgress = (changes: Partial<TouchGridProgress>) => {
    progress = { ...progress, ...changes };
    const measured = measureGrid(progress);
    const touchedFraction = 1 - measured.missedCellCount / measured.cellCount;
    context.reportProgress(progress);
    context.reportProvisionalVerdict('touch_grid', judgeTouchTimeout(touchedFraction, measured));
  };

  updateProgress({});
  startClockAtFirstTouch(context);
  await observeUntil(context.subscribeToInput, signal, input => {
    if (input.type === 'touches') {
      const grid = applyTouches(progress, tracker.addEvent(input.points));
      if (grid !== progress) updateProgress(grid);
    }
    // After a rotation the cells lie over other parts of the screen, so the grid starts again.
    if (input.type === 'rotate') updateProgress(emptyGrid);
    if (input.type === 'reportDeadArea') {
      void context.waitUntimed(waitForAbort(signal));
      context.showInstruction('finishGrid');
      updateProgress({ stage: 'finishing' });
    }
    const isConfirmed = input.type === 'confirmDeadArea' && progress.stage === 'finishing';
    return isConfirmed || !progress.touchedCells.includes(false);
  });
  return progress;
}

async function testTouchGrid(context: Context): Promise<Verdict> {
  const tracker = new TouchTracker();
  const grid = await fillGrid(context, tracker);
  const counts = measureGrid(grid);
  if (counts.missedCellCount > 0) return { status: 'fail', method: 'manual', measured: counts };
  if (!tracker.hasExtraPoints) return { status: 'pass', measured: counts };

  context.reportProgress({ ...grid, stage: 'handsOff' });
  return context.waitUntimed(checkGhostTouches(context, tracker, counts));
}

export const touchGridStep: Step<TouchGridProgress, TouchGridInput> = {
  id: 'touchGrid',
  stage: 'screen',
  getInstruction: () => 'fillGrid',
  async runProcedure(context) {
    if (!(await waitForFullScreen(context))) return;
    context.reportVerdict('touch_grid', await testTouchGrid(context));
  },
};
