import { DISPLAY_COLORS, displayStep, type DisplayDefect } from '@/diagnostics/screen/displayStep';
import { multitouchStep } from '@/diagnostics/screen/multitouchStep';
import { touchGridStep, type TouchPoint } from '@/diagnostics/screen/touchGridStep';

import { defineUserScript, USER_DURATIONS_MS } from '../../user/userScript';
import type { SimulatedPhone } from '../SimulatedPhone';

const FINGER_POSITIONS: TouchPoint[] = [
  { x: 0.17, y: 0.76 },
  { x: 0.2, y: 0.42 },
  { x: 0.46, y: 0.32 },
  { x: 0.73, y: 0.37 },
  { x: 0.85, y: 0.55 },
];

/** The screen has no service: its raw readings are the touches that reach the views. */
export function createFakeScreen(phone: SimulatedPhone) {
  const state = {
    brokenDisplayDefect: 'both' as DisplayDefect,
    /** Where a broken touchscreen reports nothing, as fractions of its height. */
    deadStrip: { top: 0.34, bottom: 0.44 },
  };
  const isSensed = ({ y }: TouchPoint) =>
    phone.isWorking('touchscreen') || y < state.deadStrip.top || y > state.deadStrip.bottom;

  const touchGridScript = defineUserScript(touchGridStep, {
    async performStep({ getProgress, sendGesture, waitFor }) {
      const grid = getProgress();
      if (grid === null) return;
      const { columnCount, touchedCells } = grid;
      const rowCount = touchedCells.length / columnCount;
      for (let index = 0; index < touchedCells.length; index += 1) {
        const rowIndex = Math.floor(index / columnCount);
        const offset = ((index % columnCount) + 0.5) / columnCount;
        const point = {
          x: rowIndex % 2 === 0 ? offset : 1 - offset,
          y: (rowIndex + 0.5) / rowCount,
        };
        await waitFor(USER_DURATIONS_MS.touchGrid / touchedCells.length);
        sendGesture({ type: 'touches', points: [point].filter(isSensed) });
      }
    },
  });

  const multitouchScript = defineUserScript(multitouchStep, {
    async performStep({ sendGesture, waitFor }) {
      for (let count = 1; count <= FINGER_POSITIONS.length; count += 1) {
        await waitFor(USER_DURATIONS_MS.gesture / FINGER_POSITIONS.length);
        sendGesture({ type: 'touches', points: FINGER_POSITIONS.slice(0, count).filter(isSensed) });
      }
    },
  });

  const displayScript = defineUserScript(displayStep, {
    async performStep({ tapButton, waitFor }) {
      for (let pageIndex = 0; pageIndex <= DISPLAY_COLORS.length; pageIndex += 1) {
        await tapButton({ type: 'advance' });
      }
      await waitFor(USER_DURATIONS_MS.reading);
      if (phone.isWorking('display')) return tapButton({ type: 'answer', defect: 'none' });
      await tapButton({ type: 'advance' });
      await tapButton({ type: 'answer', defect: state.brokenDisplayDefect });
    },
  });

  return { state, userScripts: [touchGridScript, multitouchScript, displayScript] };
}
